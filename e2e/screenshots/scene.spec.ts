import { expect } from '@playwright/test';

import { pressButton } from '../support/app';
import { captureScreens } from './capture';

/** Without a GPU, a new viewpoint takes seconds to draw. */
const SOFTWARE_RENDER_DELAY_MS = 3000;

captureScreens('scene', async ({ page, t, open, query, capture }) => {
  const openScene = async (parcel: string) => {
    await query(parcel);
    await pressButton(page, t('result.actions.scene'));
    await expect(page.getByRole('img', { name: parcel.split(' ')[1] })).toBeVisible({
      timeout: 60_000,
    });
  };
  const captureSheet = async (buttonName: string | RegExp, name: string) => {
    await pressButton(page, buttonName);
    await capture(name);
    await pressButton(page, t('common.close'));
  };

  await open();
  await openScene('Baklalı 142/7');
  await capture('scene');
  await captureSheet(new RegExp(t('result.allocated')), 'scene-facts');
  await captureSheet(t('scene.layers'), 'scene-layers');
  await captureSheet(new RegExp(`^${t('scene.season')}:`), 'scene-season');
  await page.getByRole('switch', { name: t('scene.night') }).click();
  await page.getByRole('radio').nth(2).click();
  await page.waitForTimeout(SOFTWARE_RENDER_DELAY_MS);
  await capture('scene-bridge-night');
  await page.frameLocator('iframe').locator('canvas').dispatchEvent('webglcontextlost');
  await capture('scene-context-lost');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await openScene('Çilingir 55/1');
  await capture('scene-canal-parcel');
});
