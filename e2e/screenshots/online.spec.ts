import { randomUUID } from 'node:crypto';

import { expect } from '@playwright/test';

import { pressButton, selectTab } from '../support/app';
import { setUpServer } from '../support/server';
import { type CaptureContext, captureScreens } from './capture';

const server = setUpServer({ name: 'online_screenshots' });

const EMPTY_PAGE = { items: [], nextCursor: null };

const createEmail = () => `ayse.${randomUUID().slice(0, 4)}@example.com`;

function fillField({ page }: CaptureContext, name: string, text: string) {
  return page.getByRole('textbox', { name, exact: true }).fill(text);
}

captureScreens('listings and requests', async (context) => {
  const { page, t, open, capture } = context;
  const listingRows = page.getByRole('button', { name: /₺/ });
  await open({ apiPort: server.getPort() });

  await selectTab(page, t('common.tabs.listings'));
  await expect(listingRows.first()).toBeVisible();
  await capture('listings');
  await pressButton(page, new RegExp(`^${t('listings.zoning')}:`));
  await capture('listings-zoning-filter');
  await page.route(/zoningTypeId=/, (route) => route.fulfill({ json: EMPTY_PAGE }));
  await page.getByRole('radio').last().click();
  await capture('listings-no-match');
  await pressButton(page, t('listings.clearFilters'));

  await listingRows.nth(3).click();
  await capture('listing-approximate');
  await pressButton(page, t('common.back'));
  await listingRows.first().click();
  await capture('listing');
  await pressButton(page, t('listings.requestSimilar'));
  await capture('request-form');
  await page.getByRole('radio', { name: t('requests.purposes.invest') }).click();
  await page.getByRole('radio', { name: t('requests.timings.within_3_months') }).click();
  await fillField(context, t('requests.budget.max'), '1500000');
  await fillField(context, t('requests.phone'), '+49 151 23456789');
  await pressButton(page, t('requests.submit'));
  await capture('request-form-errors');
  await pressButton(page, t('common.back'));
  await capture('request-form-discard');
  await pressButton(page, t('requests.discard.cancel'));

  await fillField(context, t('requests.budget.min'), '900000');
  await fillField(context, t('requests.name'), 'Ayşe Yılmaz');
  await fillField(context, t('requests.phone'), '0532 123 45 67');
  await pressButton(page, t('requests.submit'));
  await server.signIn(page, createEmail(), t);
  await page.route('**/requests', (route) => route.abort(), { times: 1 });
  await pressButton(page, t('requests.submit'));
  await page.getByRole('button', { name: t('requests.submit') }).scrollIntoViewIfNeeded();
  await capture('request-form-needs-connection');
  await pressButton(page, t('common.retry'));
  await expect(page.getByRole('heading', { name: t('requests.mine') })).toBeVisible();
  await capture('my-requests');
});

captureScreens('sign-in and deletion', async (context) => {
  const { page, t, open, capture } = context;
  const email = createEmail();
  await open({ apiPort: server.getPort() });

  await selectTab(page, t('common.tabs.account'));
  await capture('account-signed-out');
  await pressButton(page, t('auth.signIn'));
  await fillField(context, t('auth.email'), email);
  await capture('sign-in-email');
  await pressButton(page, t('auth.sendCode'));
  await fillField(context, t('auth.code'), '142');
  await capture('sign-in-code');
  const { code } = await server.readMail(email);
  await fillField(context, t('auth.code'), code === '142000' ? '142001' : '142000');
  await capture('sign-in-wrong-code');
  await fillField(context, t('auth.code'), code);
  await expect(page.getByText(t('auth.signedIn'))).toBeVisible();
  await capture('account-signed-in');
  await expect(page.getByText(t('auth.signedIn'))).toBeHidden();

  await page.getByRole('button', { name: t('requests.mine') }).click();
  await capture('my-requests-empty');
  await pressButton(page, t('common.back'));
  await page.getByRole('button', { name: t('auth.signOut.action') }).click();
  await capture('sign-out');
  await pressButton(page, t('common.cancel'));
  await page.getByRole('button', { name: t('auth.deletion.title') }).click();
  await capture('delete-account');
  await pressButton(page, t('auth.deletion.proceed'));
  await capture('delete-account-confirmation');
});

captureScreens('listings that time out', async ({ page, t, open, capture }) => {
  await open({ apiPort: server.getPort() });
  await page.route('**/listings?*', () => undefined);
  await selectTab(page, t('common.tabs.listings'));
  await capture('listings-loading');
  await expect(page.getByText(t('common.needsConnection'))).toBeVisible();
  await capture('listings-needs-connection');
});

captureScreens('unavailable listings', async ({ page, t, open, capture }) => {
  const firstRow = page.getByRole('button', { name: /₺/ }).first();
  const listingUrl = /\/listings\/\d+$/;
  await open({ apiPort: server.getPort() });
  await selectTab(page, t('common.tabs.listings'));

  await page.route(listingUrl, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), status: 'sold' } });
  });
  await firstRow.click();
  await capture('listing-sold');
  await pressButton(page, t('common.back'));

  await page.route(listingUrl, (route) =>
    route.fulfill({ status: 404, json: { code: 'not_found', message: '', fields: [] } }),
  );
  await firstRow.click();
  await capture('listing-withdrawn');

  await page.route('**/listings?*', (route) => route.fulfill({ json: EMPTY_PAGE }));
  await open({ apiPort: server.getPort() });
  await selectTab(page, t('common.tabs.listings'));
  await capture('listings-empty');
});
