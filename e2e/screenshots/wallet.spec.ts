import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';

import { pressButton, selectTab } from '../support/app';
import {
  createBillingStorage,
  createRecord,
  createSubscription,
  createWalletStorage,
  WALLETS,
} from '../support/wallet';
import { captureScreens, scrollToCenter } from './capture';

captureScreens('purchase', async ({ page, t, open, query, capture }) => {
  const billingStorage = createBillingStorage({ delayMs: 4000, outcome: 'success' });
  await open({ storage: { ...createWalletStorage(WALLETS.empty), ...billingStorage } });
  await query('Baklalı 142/7');
  await page.getByText(t('wallet.preview.title')).waitFor();
  await capture('preview');
  await pressButton(page, t('wallet.preview.continue'));
  await capture('purchase');
  await page.getByRole('button', { name: t('wallet.balance.credits', { count: 5 }) }).click();
  await capture('purchase-pending');
  await page.getByText(t('store.signIn.afterPurchase')).waitFor();
  await capture('purchase-complete');
  await page.getByText(t('store.signIn.afterPurchase')).waitFor({ state: 'hidden' });
  await pressButton(page, t('common.back'));

  await selectTab(page, t('common.tabs.store'));
  await capture('store-signed-out');
  await page.getByRole('button', { name: t('store.tiers.names.professional') }).click();
  await capture('store-subscription-terms');
  await pressButton(page, t('common.close'));
  await scrollToCenter(page.getByRole('link', { name: t('store.privacy') }));
  await capture('store-end');
});

captureScreens('history', async ({ page, t, open, query, capture }) => {
  const now = Date.now();
  const subscription = createSubscription('starter');
  const wallet = {
    freeLeft: 0,
    credits: 4,
    subscription,
    usageByPeriodEnd: { [subscription.periodEnd]: 11 },
    records: [
      createRecord('cilingir-55-1', { at: now - 3 * millisecondsInHour }),
      createRecord('boyalik-207-9', { at: now - 6 * millisecondsInDay }),
    ],
  };
  await open({ storage: createWalletStorage(wallet) });
  await query('Baklalı 142/7');
  await pressButton(page, t('common.back'));
  await scrollToCenter(page.getByRole('button', { name: t('compare.title') }));
  await capture('home-recent');
  await pressButton(page, t('wallet.history.all'));
  await capture('history');
  await page
    .getByRole('button', { name: /^207\/9/ })
    .last()
    .click();
  await page.getByText(t('wallet.preview.title')).waitFor();
  await capture('preview-asks-first');
  await pressButton(page, t('common.back'));

  await selectTab(page, t('common.tabs.store'));
  await capture('store-subscribed');
  await page.context().setOffline(true);
  await page.getByText(t('common.needsConnection')).waitFor();
  await capture('store-offline');
  await selectTab(page, t('common.tabs.account'));
  await capture('account-subscribed');
});

captureScreens('unavailable store', async ({ page, t, open, capture }) => {
  await open({ storage: createBillingStorage({ delayMs: 0, outcome: 'empty' }) });
  await selectTab(page, t('common.tabs.store'));
  await capture('store-unavailable');
});

captureScreens('failed purchase', async ({ page, t, open, capture }) => {
  await open({ storage: createBillingStorage({ delayMs: 0, outcome: 'failed' }) });
  await selectTab(page, t('common.tabs.store'));
  await page.getByRole('button', { name: t('wallet.balance.credits', { count: 5 }) }).click();
  await capture('purchase-failed');
});
