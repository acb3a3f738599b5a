import { expect, test } from '@playwright/test';

import { openApp, openResult, pressButton, selectTab } from './support/app';

test('acceptance 05: Arabic lays out right-to-left, with zoning names in Arabic', async ({
  page,
}) => {
  await openApp(page);
  await selectTab(page, 'Account');
  await pressButton(page, /^Language/);
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.locator('#root > [dir=rtl]')).toBeAttached();
  const blockField = page.getByRole('textbox', { name: 'البلوك' });
  const blockBox = await blockField.boundingBox();
  const parcelBox = await page.getByRole('textbox', { name: 'القطعة' }).boundingBox();
  expect(blockBox.x).toBeGreaterThan(parcelBox.x);

  await blockField.fill('١٤٢/٧');
  await pressButton(page, 'استعلام');
  await expect(page.getByText(/سكن/).first()).toBeVisible();
});

test('typing "142/73" key by key fills both fields', async ({ page }) => {
  await openApp(page);

  await page.getByRole('textbox', { name: 'Block' }).click();
  await page.keyboard.type('142/73', { delay: 50 });

  await expect(page.getByRole('textbox', { name: 'Block' })).toHaveValue('142');
  await expect(page.getByRole('textbox', { name: 'Parcel' })).toHaveValue('73');
});

test('a repeat lookup takes three taps besides typing', async ({ page }) => {
  await openApp(page);
  await openResult(page, 'Boyalık', '207', '4');

  await pressButton(page, 'New query');
  await expect(page.getByRole('textbox', { name: 'Block' })).toBeFocused();
  await page.keyboard.type('207');
  await page.getByRole('textbox', { name: 'Parcel' }).click();
  await page.keyboard.type('9');
  await pressButton(page, 'Query');

  await expect(page.getByLabel('Parcel 9', { exact: true })).toBeVisible();
});
