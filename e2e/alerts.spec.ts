import { expect, test } from '@playwright/test';

import { buildSamplePackage } from '../dev/scripts/python';
import { openApp, openResult, pressButton } from './support/app';
import { setUpServer } from './support/server';
import { readWallet } from './support/wallet';

const server = setUpServer({ name: 'alerts' });

test('acceptance 10: a package that changes a followed parcel sends one alert, which opens Result', async ({
  page,
}) => {
  test.slow();
  const storage = await server.createSignedInStorage();
  await openApp(page, { apiPort: server.getPort(), storage });
  await openResult(page, 'Dursunköy', '96', '11');
  const tokenRegistration = page.waitForResponse(
    (response) => response.url().endsWith('/push-token') && response.request().method() === 'PUT',
  );
  await pressButton(page, 'Follow');
  await tokenRegistration;
  await pressButton(page, 'Back');

  await server.publishPlan(buildSamplePackage('sample-v2'));

  const alerts = page.getByRole('button', { name: /The zoning of Dursunköy 96\/11 changed/ });
  await alerts.click({ timeout: 60_000 });
  await expect(page.getByLabel('Floor area ratio: was 1.00, now 1.50').first()).toBeVisible({
    timeout: 60_000,
  });
  await expect(page.getByText(/^Plan 2027\.02\.1/)).toBeVisible();
  // The worker's push was the only alert: the device settles its own without a notification.
  await page.waitForFunction(() =>
    localStorage.getItem('pafta.follows')?.includes('"pendingAlertSince":null'),
  );
  await expect(alerts).toHaveCount(0);
  expect(await server.send('GET', '/dev/pushes')).toHaveLength(1);
  expect((await readWallet(page))?.freeLeft).toBe(2);
});
