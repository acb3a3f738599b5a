import { pressButton } from '../support/app';
import { captureScreens } from './capture';

captureScreens('query', async ({ page, t, open, query, capture }) => {
  await open();
  await capture('home');
  await pressButton(page, t('query.submit'));
  await capture('home-errors');
  await query('Baklalı 999/99');
  await capture('home-not-found');
  await pressButton(page, new RegExp(`^${t('common.neighbourhood')}:`));
  await capture('neighbourhoods');
  await pressButton(page, t('common.close'));

  await query('Baklalı 142/7');
  await capture('result');
  await page.getByRole('radio').last().click();
  await capture('result-allocated-parcel');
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
