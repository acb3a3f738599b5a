import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { expect, type Page, type Route } from '@playwright/test';

import { buildSamplePackage } from '../../dev/scripts/python';
import { pressButton, selectTab } from '../support/app';
import { createWalletStorage, WALLETS } from '../support/wallet';
import { type CaptureContext, captureScreens, scrollToCenter } from './capture';

const FOLLOWED_PARCELS = ['Baklalı 142/7', 'Yeniköy 400/1', 'Sazlıbosna 118/23', 'Dursunköy 96/11'];
const BUNDLED_PACKAGE_URL = /plan[^/]*\.db/;
const headers = { 'Access-Control-Allow-Origin': '*' };

/** Announces the second sample version. The download stalls until the returned function runs. */
async function announceUpdate(page: Page) {
  const body = readFileSync(buildSamplePackage('sample-v2'));
  const json = {
    version: '2027.02.1',
    formatVersion: 1,
    publishedAt: '2027-02-28',
    isSample: true,
    sizeBytes: body.length,
    sha256: createHash('sha256').update(body).digest('hex'),
    downloadPath: '/plan/files/update',
  };
  await page.route('**/plan/latest', (route) => route.fulfill({ json, headers }));
  const download = new Promise<Route>((resolve) => void page.route('**/plan/files/*', resolve));
  return async () => (await download).fulfill({ body, headers });
}

async function followParcel({ page, t, query }: CaptureContext, parcel: string) {
  await query(parcel);
  await pressButton(page, t('follows.follow'));
  await expect(page.getByRole('button', { name: t('follows.following') })).toBeVisible();
}

async function pressRow(page: Page, text: string) {
  await page.getByRole('button', { name: text }).first().click();
}

captureScreens('follows', async (context) => {
  const { page, t, open, capture } = context;
  await open({ storage: createWalletStorage(WALLETS.credits) });
  for (const parcel of FOLLOWED_PARCELS) {
    await followParcel(context, parcel);
    await capture('result-following');
    await pressButton(page, t('common.back'));
  }
  await selectTab(page, t('common.tabs.account'));
  await expect(page.getByText(t('follows.followed'))).toBeHidden({ timeout: 15_000 });
  await pressRow(page, t('updates.check'));
  await scrollToCenter(page.getByText(t('updates.failures.connection')));
  await capture('plan-update-failed');

  const finishDownload = await announceUpdate(page);
  await pressRow(page, t('updates.check'));
  await capture('plan-update-downloading');
  await finishDownload();
  const dismissButtons = page.getByRole('button', { name: 'Dismiss notification' });
  await expect(dismissButtons).toHaveCount(3, { timeout: 60_000 });
  await capture('alerts');
  for (let index = 0; index < 3; index += 1) await dismissButtons.first().click();
  const toast = page.getByText(t('updates.updated', { version: '2027.02.1' }));
  await expect(toast).toBeHidden({ timeout: 15_000 });
  await capture('plan-update-current');

  await pressRow(page, t('follows.title'));
  await capture('followed-parcels');
  for (const [name, number] of Object.entries({ rights: '96/11', allocation: '118/23' })) {
    await pressRow(page, number);
    await scrollToCenter(page.getByLabel(t('follows.change.dismiss')));
    await capture(`result-changed-${name}`);
    await pressButton(page, t('common.back'));
  }
  await pressRow(page, '400/1');
  await capture('result-left-plan');
});

captureScreens('alerts off', async (context) => {
  const { page, t, open, capture } = context;
  await open({ storage: { 'pafta.dev.notificationPermission': 'blocked' } });
  await followParcel(context, 'Baklalı 142/7');
  await capture('result-following-alerts-off');
  await pressButton(page, t('common.back'));
  await selectTab(page, t('common.tabs.account'));
  await pressRow(page, t('follows.title'));
  await capture('followed-parcels-alerts-off');
  await page.getByRole('button', { name: '142/7' }).last().click();
  await capture('followed-parcels-empty');
});

captureScreens('plan unavailable', async ({ page, t, open, capture }) => {
  await page.route(BUNDLED_PACKAGE_URL, (route) => route.fulfill({ status: 404 }));
  await open();
  await capture('plan-missing');
  await page.route(BUNDLED_PACKAGE_URL, (route) => route.fulfill({ body: 'truncated' }));
  await pressButton(page, t('common.retry'));
  await pressButton(page, t('updates.download'));
  await capture('plan-damaged');
  await announceUpdate(page);
  await pressButton(page, t('updates.download'));
  await capture('plan-downloading');
});
