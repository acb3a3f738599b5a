import { expect, test } from '@playwright/test';

import { openApp, openResult, pressButton, selectTab } from './support/app';
import { setUpServer } from './support/server';
import { createWalletStorage, readWallet, WALLETS } from './support/wallet';

const server = setUpServer({ name: 'wallet' });

const EMAIL = 'buyer@example.com';

test('credits bought and spent on one device reach a second one at sign-in', async ({
  page: firstDevice,
  browser,
}) => {
  const apiPort = server.getPort();
  const storage = createWalletStorage(WALLETS.empty);
  await openApp(firstDevice, {
    apiPort,
    storage: { ...storage, ...(await server.createSignedInStorage(EMAIL)) },
  });
  await selectTab(firstDevice, 'Store');
  await pressButton(firstDevice, /^Buy 20 credits/);
  await expect.poll(() => readWallet(firstDevice)).toMatchObject({ credits: 20 });
  await selectTab(firstDevice, 'Query');
  await openResult(firstDevice, 'Baklalı', '142', '7');
  await expect.poll(() => readWallet(firstDevice)).toMatchObject({ credits: 19, queue: [] });

  const secondDevice = await browser.newPage();
  await openApp(secondDevice, { apiPort, storage });
  await selectTab(secondDevice, 'Account');
  await pressButton(secondDevice, 'Sign in');
  await server.signIn(secondDevice, EMAIL);
  await selectTab(secondDevice, 'Query');

  await expect(secondDevice.getByRole('button', { name: '19 credits' })).toBeVisible();
  await secondDevice.close();
});
