import { expect, type Page, test } from '@playwright/test';
import { PNG } from 'pngjs';

import { openApp, openResult, pressButton } from './support/app';
import { createWalletStorage, readWallet, WALLETS } from './support/wallet';

// Software WebGL is slow, and its cost grows with the viewport.
test.use({ viewport: { width: 320, height: 568 } });
test.setTimeout(240_000);

const THUMB_SIZE = 20;
const SCENE_TIMEOUT = { timeout: 60_000 };
/** The part of the scene between the compass and the bottom controls. */
const SCENE_CLIP = { x: 0, y: 130, width: 320, height: 240 };

const TEN_PARCELS = [
  ['Baklalı', '142', '7'],
  ['Sazlıbosna', '118', '23'],
  ['Boyalık', '207', '4'],
  ['Dursunköy', '96', '11'],
  ['Tayakadın', '310', '2'],
  ['Çilingir', '55', '1'],
  ['Haraççı', '71', '5'],
  ['Haraççı', '71', '6'],
  ['Taşoluk', '88', '1'],
  ['Hadımköy', '12', '4'],
];

async function openScene(page: Page, [neighbourhood, block, parcel] = TEN_PARCELS[0]) {
  await openResult(page, neighbourhood, block, parcel);
  await pressButton(page, '3D');
  await expect(page.getByRole('img', { name: /^3D view of parcel/ })).toBeVisible(SCENE_TIMEOUT);
}

async function readPixels(page: Page) {
  const { data } = PNG.sync.read(await page.screenshot({ clip: SCENE_CLIP, scale: 'css' }));
  return Array.from({ length: data.length / 4 }, (_, index) =>
    data.subarray(4 * index, 4 * index + 3),
  );
}

async function measureBrightness(page: Page) {
  const pixels = await readPixels(page);
  return (
    pixels.reduce((sum, [red, green, blue]) => sum + (red + green + blue) / 3, 0) / pixels.length
  );
}

/** The harp bridge's cables are lit in violet, which nothing else in the scene is. */
async function countVioletPixels(page: Page) {
  const pixels = await readPixels(page);
  return pixels.filter(([red, green, blue]) => red > green + 50 && blue > green + 50 && blue > 140)
    .length;
}

async function dragSlider(page: Page, fromMinute: number, toMinute: number) {
  const box = await page.getByRole('slider', { name: 'Time of day' }).boundingBox();
  const getX = (minute: number) =>
    box.x + THUMB_SIZE / 2 + ((box.width - THUMB_SIZE) * minute) / 1439;
  await page.mouse.move(getX(fromMinute), box.y + box.height / 2);
  await page.mouse.down();
  await page.mouse.move(getX(toMinute), box.y + box.height / 2, { steps: 2 });
  await page.mouse.up();
}

test('acceptance 06: a VIP opens 3D on ten parcels and is charged nothing', async ({ page }) => {
  await openApp(page, { storage: createWalletStorage({ ...WALLETS.vip, credits: 5 }) });

  for (const parcel of TEN_PARCELS) {
    await openScene(page, parcel);
    await pressButton(page, 'Back');
    await pressButton(page, 'Back');
  }

  const wallet = await readWallet(page);
  expect(wallet).toMatchObject({ freeLeft: 3, credits: 5, queue: [] });
  expect(wallet.usageByPeriodEnd).toEqual({});
  expect(wallet.records.map((record) => record.charged)).toEqual(Array(10).fill(false));
});

test('acceptance 07: at 20:00 night falls and the bridge cables are lit', async ({ page }) => {
  await openApp(page);
  await openScene(page);
  await page.getByRole('radio', { name: 'Dursunköy Bridge' }).click();
  await expect(page.frameLocator('iframe').getByText(/^New parcel/)).toBeHidden(SCENE_TIMEOUT);
  expect(await measureBrightness(page)).toBeGreaterThan(120);
  expect(await countVioletPixels(page)).toBeLessThan(20);

  await dragSlider(page, 16.5 * 60, 20 * 60);

  await expect(page.getByText(/^(19:5|20:0)\d$/)).toBeVisible();
  await expect.poll(() => measureBrightness(page), SCENE_TIMEOUT).toBeLessThan(80);
  expect(await countVioletPixels(page)).toBeGreaterThan(500);
});

// Starting the scene is the slow part, so these tests share one.
test.describe.serial('an open scene', () => {
  let page: Page;
  const requestedUrls = [];

  test.beforeAll(async ({ browser }) => {
    test.setTimeout(240_000);
    page = await browser.newPage();
    page.on('request', (request) => {
      if (request.frame() !== page.mainFrame()) requestedUrls.push(request.url());
    });
    // The scene's content security policy would block a request, and say so in the console.
    page.on('console', (message) => {
      if (message.text().includes('Content Security Policy')) requestedUrls.push(message.text());
    });
    await openApp(page);
    await openScene(page);
  });

  test.afterAll(() => page.close());

  test('makes no network request', () => {
    expect(requestedUrls).toEqual([]);
  });

  test('turns north with the compass, and orbits with a drag', async () => {
    const dial = page.getByTestId('compass-dial');
    await pressButton(page, 'Compass: face north');
    await expect(dial).toHaveAttribute('style', /rotate\(0deg\)/, SCENE_TIMEOUT);

    await page.mouse.move(60, 250);
    await page.mouse.down();
    await page.mouse.move(260, 250, { steps: 4 });
    await page.mouse.up();

    await expect(dial).toHaveAttribute('style', /rotate\(-[3-7]\ddeg\)/, SCENE_TIMEOUT);
  });

  test('reports a lost WebGL context, and Retry restores it', async () => {
    const frame = page.frameLocator('iframe');

    await frame
      .locator('canvas')
      .evaluate((canvas: HTMLCanvasElement) =>
        canvas.getContext('webgl2').getExtension('WEBGL_lose_context').loseContext(),
      );
    await pressButton(page, 'Retry');

    await expect(frame.getByText(/^New parcel/)).toBeVisible(SCENE_TIMEOUT);
  });
});
