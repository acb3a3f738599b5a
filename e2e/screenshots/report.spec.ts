import { LANGUAGE_NAMES } from '../../src/i18n/languageNames';
import { pressButton } from '../support/app';
import { createWalletStorage, WALLETS } from '../support/wallet';
import { captureScreens } from './capture';

captureScreens('report', async ({ page, language, t, open, query, capture }) => {
  const waitForReport = () =>
    page.frameLocator('iframe').getByText(t('common.disclaimer')).first().waitFor();
  const captureCard = async (name: string) => {
    await pressButton(page, t('result.actions.share'));
    await page.getByRole('img', { name: t('report.card.qrCode') }).waitFor();
    await capture(name);
  };

  await open({ path: '/p/baklali-142', storage: createWalletStorage(WALLETS.vip) });
  await capture('link-malformed');
  await query('Baklalı 142/7');
  await page.getByText(t('report.kml.title')).scrollIntoViewIfNeeded();
  await page.getByText(t('links.malformed')).waitFor({ state: 'hidden' });
  await capture('result-kml');
  await captureCard('share-card');
  await pressButton(page, t('common.back'));

  await pressButton(page, t('result.actions.report'));
  await waitForReport();
  await capture('report');
  await pressButton(page, `${t('report.language')}: ${LANGUAGE_NAMES[language]}`);
  await capture('report-language');
  await pressButton(page, t('common.close'));
  await pressButton(page, t('report.author.title'));
  await page.getByRole('textbox', { name: t('report.author.firm') }).fill('Örnek Gayrimenkul');
  await page.getByRole('textbox', { name: t('report.author.phone') }).fill('0532');
  await pressButton(page, t('common.save'));
  await capture('report-author-error');
  await page.getByRole('textbox', { name: t('report.author.phone') }).fill('0532 123 45 67');
  await pressButton(page, t('common.save'));
  await waitForReport();
  await capture('report-with-author');
  await page.getByText(t('report.author.saved')).waitFor({ state: 'hidden' });
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  for (const [name, text] of [
    ['share-card-two-allocations', 'Boyalık 207/4'],
    ['share-card-allocation-unknown', 'Boyalık 207/9'],
    ['share-card-many-parcels', 'Çilingir 60/3'],
  ] as const) {
    await query(text);
    await captureCard(name);
    await pressButton(page, t('common.back'));
    await pressButton(page, t('common.back'));
  }
});
