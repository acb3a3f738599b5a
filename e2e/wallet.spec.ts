import { expect, test } from '@playwright/test';

import { openApp, openResult, pressButton, selectTab, submitQuery } from './support/app';
import { createWalletStorage, readWallet, WALLETS } from './support/wallet';

test('acceptance 01: an offline query on a fresh install leaves two free queries', async ({
  page,
  context,
}) => {
  await openApp(page, { isFreshInstall: true });
  await pressButton(page, 'Skip');
  await expect(page.getByRole('button', { name: '3 free queries' })).toBeVisible();
  await context.setOffline(true);
  await openResult(page, 'Baklalı', '142', '7');

  expect(await readWallet(page)).toMatchObject({ freeLeft: 2 });
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: '2 free queries' })).toBeVisible();
});

test('acceptance 02: buying 5 credits from Preview opens the result and leaves 4', async ({
  page,
}) => {
  await openApp(page, { storage: createWalletStorage(WALLETS.empty) });
  await submitQuery(page, 'Baklalı', '142', '7');
  await expect(page.getByRole('img', { name: 'Hidden parcel list' })).toBeVisible();
  await expect(page.getByTestId('blur-view')).toHaveCSS('backdrop-filter', /blur/);
  await pressButton(page, 'Continue');
  await pressButton(page, /^Buy 5 credits/);

  await expect(page.getByRole('heading', { name: 'Planned on the old ground' })).toBeVisible();
  expect(await readWallet(page)).toMatchObject({ credits: 4 });
  await pressButton(page, 'Back');
  await expect(page.getByRole('button', { name: '4 credits' })).toBeVisible();
});

test('acceptance 03: an unknown parcel leaves the wallet unchanged', async ({ page }) => {
  await openApp(page, { storage: createWalletStorage(WALLETS.credits) });
  const expectedWallet = await readWallet(page);
  await submitQuery(page, 'Baklalı', '999', '99');

  await expect(page.getByText('Parcel not found in plan data')).toBeVisible();
  expect(await readWallet(page)).toEqual(expectedWallet);
});

test('the developer tools make a purchase fail, and no credit is added', async ({ page }) => {
  await openApp(page);
  await pressButton(page, 'Developer tools');
  await page.getByRole('radio', { name: 'failed' }).click();
  await pressButton(page, 'Close developer tools');
  await selectTab(page, 'Store');
  await pressButton(page, /^Buy 20 credits/);

  await expect(page.getByText('The purchase did not go through')).toBeVisible();
  expect(await readWallet(page)).toMatchObject({ credits: 0, queue: [] });
});
