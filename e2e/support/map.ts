import { expect, type Page } from '@playwright/test';

/** The preview's map gives each path its shape's key: "<version>:<level>:<row id>:<part>". */
export function locateShapes(page: Page, keyPart: string) {
  return page.locator(`path[data-key*=":${keyPart}"]`);
}

export async function getMapCenter(page: Page) {
  const map = page.getByRole('application');
  await expect(map).toBeVisible();
  const { x, y, width, height } = (await map.boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Zooms about the map's centre. A step of 1 doubles the scale, and -1 halves it. */
export async function zoomMap(page: Page, stepCount: number) {
  const { x, y } = await getMapCenter(page);
  await page.mouse.move(x, y);
  await page.mouse.wheel(0, -300 * stepCount);
}
