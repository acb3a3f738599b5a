import { pressButton } from '../support/app';
import { captureScreens } from './capture';

captureScreens('compare', async ({ page, t, open, query, capture }) => {
  await open();
  for (const text of ['Dursunköy 96/11', 'Sazlıbosna 118/23', 'Baklalı 142/7']) {
    await query(text);
    await pressButton(page, t('common.back'));
  }
  await page.getByRole('button', { name: t('compare.title') }).click();
  await pressButton(page, t('compare.selectAll'));
  await capture('unlocked-parcels');
  await pressButton(page, t('compare.action'));
  await capture('compare');
  await page.getByText(t('compare.footnote')).scrollIntoViewIfNeeded();
  await capture('compare-end');
});
