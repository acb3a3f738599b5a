import { pressButton } from '../support/app';
import { createWalletStorage, WALLETS } from '../support/wallet';
import { captureScreens, scrollToCenter } from './capture';

captureScreens('query', async ({ page, t, open, query, capture }) => {
  await open();
  await capture('home');
  await pressButton(page, t('query.submit'));
  await capture('home-errors');
  await query('Baklalı 999/99');
  await capture('home-not-found');
  await pressButton(page, new RegExp(`^${t('common.neighbourhood')}:`));
  await capture('neighbourhoods');
  await page.getByRole('textbox', { name: t('query.searchNeighbourhoods') }).fill('Kadıköy');
  await capture('neighbourhoods-no-match');
  await pressButton(page, t('common.close'));

  await query('Baklalı 142/7');
  await capture('result');
  await page.getByRole('radio').last().click();
  await capture('result-allocated-parcel');
  await scrollToCenter(page.getByLabel(t('result.rights.far')).first());
  await capture('result-allocation');
  await page.getByText(t('result.remainders.road'), { exact: true }).scrollIntoViewIfNeeded();
  await capture('result-overlaps');
  await page.getByText(t('result.status.final')).scrollIntoViewIfNeeded();
  await capture('result-end');
  await pressButton(page, t('common.back'));

  await query('Boyalık 207/9');
  await capture('result-allocation-unknown');
  await pressButton(page, t('common.back'));
  await query('Çilingir 55/1');
  await capture('result-canal');
});

captureScreens('unusual queries', async ({ page, t, open, query, capture }) => {
  const blockField = page.getByRole('textbox', { name: t('common.block') });
  await open({ storage: createWalletStorage(WALLETS.vip) });
  await blockField.fill('Arnavutköy Yassıören 12 ada 4 parsel satılık');
  await scrollToCenter(blockField);
  await capture('home-pasted');
  await blockField.fill('0');
  await pressButton(page, t('query.submit'));
  await capture('home-no-block');

  for (const [name, text] of Object.entries({ new: 'Baklalı 5671/3', both: 'Boyalık 101/1' })) {
    await query(text);
    await capture(`parcel-choice-${name}`);
    await pressButton(page, t('common.close'));
  }
  for (const [name, text] of Object.entries({
    park: 'Taşoluk 88/1',
    logistics: 'Tayakadın 310/2',
  })) {
    await query(text);
    await scrollToCenter(page.getByText(t('result.oldGroundHint')));
    await capture(`result-${name}`);
    await pressButton(page, t('common.back'));
  }
});
