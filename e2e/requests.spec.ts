import { expect, type Page, test } from '@playwright/test';

import { openApp, pressButton, selectTab } from './support/app';
import { setUpServer } from './support/server';

const server = setUpServer({ name: 'requests' });

const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function fillChoicesAndContact(page: Page) {
  await page.getByRole('radio', { name: 'Invest' }).click();
  await page.getByRole('radio', { name: 'Within 3 months' }).click();
  await getField(page, 'Name').fill('Ayşe Yılmaz');
  await getField(page, 'Phone').pressSequentially('0090 532 123 45 67');
}

test('acceptance 09: a reversed budget shows an inline error, and the fixed request is submitted', async ({
  page,
}) => {
  await openApp(page, { apiPort: server.getPort() });
  await selectTab(page, 'Account');
  await pressButton(page, 'Sign in');
  await server.signIn(page, 'buyer@example.com');
  await selectTab(page, 'Listings');
  await pressButton(page, 'Request land');
  await fillChoicesAndContact(page);
  await getField(page, 'Minimum budget (₺)').pressSequentially('3000000');
  await getField(page, 'Maximum budget (₺)').pressSequentially('2.000.000');
  await getField(page, 'Minimum size (m²)').fill('300');
  await getField(page, 'Maximum size (m²)').fill('500');

  await pressButton(page, 'Send request');
  await expect(page.getByText('Cannot be less than the minimum.')).toBeVisible();

  await getField(page, 'Minimum budget (₺)').fill('₺1.500.000');
  await pressButton(page, 'Send request');

  await expect(page.getByRole('heading', { name: 'My requests' })).toBeVisible();
  await expect(page.getByText('SUBMITTED')).toBeVisible();
  await expect(page.getByText('₺1,500,000 – ₺2,000,000')).toBeVisible();
  await expect(page.getByText('+90 532 123 45 67')).toBeVisible();
});

test('a retry after a timeout creates one request, whose state then updates live', async ({
  page,
}) => {
  const storage = await server.createSignedInStorage('agent@example.com');
  const { token } = storage['pafta.session'].session;
  await openApp(page, { apiPort: server.getPort(), storage });
  await selectTab(page, 'Listings');
  await page.getByRole('button', { name: /₺/ }).first().click();
  await pressButton(page, 'Request similar');
  await fillChoicesAndContact(page);
  // The server handles the first attempt, but its response never arrives.
  await page.route('**/requests', (route) => route.fetch(), { times: 1 });

  await pressButton(page, 'Send request');
  await pressButton(page, 'Retry');
  await expect(page.getByText('SUBMITTED')).toBeVisible();

  const { items } = await server.send('GET', '/requests/mine', undefined, token);
  expect(items).toHaveLength(1);
  await server.setRequestState(items[0].id, 'seen');
  await expect(page.getByText('SEEN', { exact: true })).toBeVisible();
});
