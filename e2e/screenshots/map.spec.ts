import { pressButton } from '../support/app';
import { getMapCenter, zoomMap } from '../support/map';
import { captureScreens } from './capture';

const SAZLIBOSNA = { longitude: 28.69, latitude: 41.15 };

captureScreens('map', async ({ page, t, open, query, capture }) => {
  await open();
  await query('Baklalı 142/7');
  await pressButton(page, t('result.actions.map'));
  await getMapCenter(page);
  await capture('map-relocated');
  await page.getByRole('switch', { name: t('map.neighbours') }).click();
  await capture('map-neighbours');
  await pressButton(page, t('map.legend.title'));
  await capture('map-legend');
  await pressButton(page, t('common.close'));
  await page.getByRole('switch', { name: t('map.neighbours') }).click();
  await pressButton(page, t('map.layers.title'));
  await page.getByRole('switch', { name: t('map.layers.fullPlan') }).click();
  await capture('map-layers');
  await pressButton(page, t('common.close'));
  await capture('map-full-plan');
  await pressButton(page, t('common.back'));
  await pressButton(page, t('common.back'));

  await query('Sazlıbosna 118/23');
  await pressButton(page, t('result.actions.map'));
  const { x, y } = await getMapCenter(page);
  await capture('map-parcel');
  await page.mouse.click(x + 40, y - 150);
  await capture('map-zoning-name');
  await zoomMap(page, -1.8);
  await page.context().setOffline(true);
  await capture('map-offline');
});

captureScreens('pick from map', async ({ page, t, open, capture }) => {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ longitude: 29, latitude: 41 });
  await open();
  await pressButton(page, t('query.pickFromMap'));
  await capture('pick-plan-areas');
  await zoomMap(page, 2);
  await pressButton(page, t('map.location.title'));
  await capture('pick-outside-plan');
  await page.context().setGeolocation(SAZLIBOSNA);
  await page.getByText(t('map.location.outside')).waitFor({ state: 'hidden' });
  await pressButton(page, t('map.location.title'));
  await capture('pick-parcels');
});
