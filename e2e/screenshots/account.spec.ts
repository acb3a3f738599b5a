import { pressButton, selectTab } from '../support/app';
import { captureScreens } from './capture';

captureScreens('intro', async ({ page, t, open, capture }) => {
  await open({ isFreshInstall: true });
  await capture('intro-query');
  await pressButton(page, t('intro.next'));
  await capture('intro-map');
  await pressButton(page, t('intro.next'));
  await capture('intro-report');
});

captureScreens('account', async ({ page, t, open, capture }) => {
  await open();
  await selectTab(page, t('common.tabs.account'));
  await pressButton(page, new RegExp(`^${t('account.language')}`));
  await capture('account-language');
  await pressButton(page, t('common.close'));
  const aboutRow = page.getByRole('button', { name: t('account.about.subtitle') });
  await aboutRow.scrollIntoViewIfNeeded();
  await capture('account-end');
  await aboutRow.click();
  await capture('about');
  await page.getByText(t('auth.privacy')).scrollIntoViewIfNeeded();
  await capture('about-end');
});
