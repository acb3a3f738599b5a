import { expect, type Page, test } from '@playwright/test';

import { openApp, openResult, pressButton } from './support/app';
import { locateShapes } from './support/map';
import { readWallet } from './support/wallet';

/** Returns the distance in metres from the old parcel to the farthest zoning polygon's centre. */
async function measureZoningReach(page: Page) {
  // The preview's paths are in metres.
  const readCenters = (keyPart: string) =>
    locateShapes(page, keyPart).evaluateAll((paths: SVGPathElement[]) =>
      paths
        .map((path) => path.getBBox())
        .map((box) => [box.x + box.width / 2, box.y + box.height / 2]),
    );
  const [[parcelX, parcelY]] = await readCenters('oldParcel:');
  const centers = [...(await readCenters('zoning')), ...(await readCenters('newParcels:'))];
  return Math.max(...centers.map(([x, y]) => Math.hypot(x - parcelX, y - parcelY)));
}

test('acceptance 08: Neighbours shows zoning polygons beyond 1 km', async ({ page }) => {
  await openApp(page);
  await openResult(page, 'Sazlıbosna', '118', '23');
  await pressButton(page, 'Map');
  await expect(locateShapes(page, 'newParcels:').first()).toBeAttached();
  expect(await measureZoningReach(page)).toBeLessThan(1000);

  await page.getByRole('switch', { name: 'Neighbours' }).click();

  await expect(page.getByRole('switch', { name: 'Neighbours' })).toBeChecked();
  await expect.poll(() => measureZoningReach(page)).toBeGreaterThan(1300);
});

test('a tap on a parcel in Pick from Map opens its result for one query', async ({ page }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ longitude: 28.64, latitude: 41.207 });
  await openApp(page);
  await pressButton(page, 'Pick from map');
  await expect(page.getByText('1. Etap')).toBeVisible();
  await pressButton(page, 'My location');
  await expect(page.getByText('Tap a parcel', { exact: true })).toBeVisible();

  const label = page
    .getByRole('application')
    .getByText(/^\d+\/\d+$/)
    .nth(5);
  const [block, parcel] = (await label.innerText()).split('/');
  await label.click({ force: true });

  await expect(page.getByRole('heading', { name: 'Planned on the old ground' })).toBeVisible();
  const wallet = await readWallet(page);
  expect(wallet.freeLeft).toBe(2);
  expect(wallet.records[0].oldParcelId).toMatch(new RegExp(`-${block}-${parcel}$`));
});

test('the toolbar scrolls to its last tool on a 320-point screen', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp(page);
  await openResult(page, 'Baklalı', '142', '7');
  await pressButton(page, 'Map');
  const lastTool = page.getByRole('toolbar').getByRole('button', { name: '3D' });
  await expect(lastTool).not.toBeInViewport();

  await page.getByRole('toolbar').getByRole('button', { name: 'Layers' }).hover();
  await page.mouse.wheel(1000, 0);

  await expect(lastTool).toBeInViewport({ ratio: 1 });
});
