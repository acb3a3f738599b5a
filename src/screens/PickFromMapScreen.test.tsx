import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { getBoundsSizeM } from '../domain/geometry';
import { getCameraAt } from '../domain/map/camera';
import { findOldParcel } from '../services/planRepository';
import { createTestLocation } from '../testing/location';
import { getMapProps, moveMapCamera, tapMap } from '../testing/mapView';
import { pressButton, renderApp } from '../testing/renderApp';
import { seedWallet, WALLETS } from '../testing/wallet';
import { mapColors } from '../theme/mapColors';

const TAP_HINT = 'Tap a parcel';
const RESULT_HEADING = 'PLANNED ON THE OLD GROUND';
const EMPTY_POSITION = [28.9, 41.4];

const getCameraWidthM = () => getBoundsSizeM(getMapProps().initialBounds).widthM;

async function openPicker(oldParcelId = 'baklali-142-7') {
  const location = createTestLocation();
  const { stores } = await renderApp({ services: { location } });
  const { plan } = stores.plan.getState();
  await pressButton('Pick from map');
  await screen.findByText('1. Etap');
  const { labelPosition } = await findOldParcel(plan, oldParcelId);
  const getWallet = () => stores.wallet.getState().wallet;
  return { stores, plan, location, labelPosition, getWallet };
}

async function zoomToParcels(position, metresPerPoint = 1) {
  moveMapCamera(getCameraAt(position, metresPerPoint, Dimensions.get('window').width));
  await screen.findByText(TAP_HINT);
}

test('it opens with every plan area outlined, and says what a tap costs', async () => {
  const { plan } = await openPicker();
  const areas = await plan.database.getAll('SELECT name FROM plan_areas');
  const outlines = getMapProps().lines.filter((line) => line.color === mapColors.planAreaOutline);
  expect(outlines.length).toBeGreaterThanOrEqual(areas.length);
  for (const { name } of areas) expect(screen.getByText(name)).toBeOnTheScreen();
  expect(screen.getByText(/uses 1 query/)).toBeOnTheScreen();
});

test('up close it shows numbered outlines and no zoning colour', async () => {
  const { labelPosition } = await openPicker();
  await zoomToParcels(labelPosition, 0.5);
  expect(screen.getByText('142/7')).toBeOnTheScreen();
  const fillColors = new Set(getMapProps().polygons.map((polygon) => polygon.fillColor));
  expect([...fillColors]).toEqual([mapColors.cadastreFill]);
});

test('a tap at far zoom zooms in and charges nothing', async () => {
  const { labelPosition, getWallet } = await openPicker();
  const widthBeforeM = getCameraWidthM();
  await tapMap(labelPosition);
  await waitFor(() => expect(getCameraWidthM()).toBeLessThan(widthBeforeM / 2));
  expect(getWallet().freeLeft).toBe(3);
});

test('a tap on a parcel fills in the query and opens its result', async () => {
  const { stores, labelPosition } = await openPicker('sazlibosna-118-23');
  await zoomToParcels(labelPosition);
  await tapMap(labelPosition);
  await screen.findByText(RESULT_HEADING);
  expect(stores.queryForm.getState()).toMatchObject({
    neighbourhoodId: 'sazlibosna',
    blockText: '118',
    parcelText: '23',
  });
});

test('a double tap charges one query', async () => {
  const { labelPosition, getWallet } = await openPicker();
  await zoomToParcels(labelPosition);
  const { onPress } = getMapProps();
  await act(async () => [labelPosition, labelPosition].forEach(onPress));
  await screen.findByText(RESULT_HEADING);
  expect(getWallet().freeLeft).toBe(2);
});

test('a tap on no parcel says so and charges nothing', async () => {
  const { getWallet } = await openPicker();
  await zoomToParcels(EMPTY_POSITION);
  await tapMap(EMPTY_POSITION);
  expect(await screen.findByText(/There is no old parcel here/)).toBeOnTheScreen();
  expect(getWallet().freeLeft).toBe(3);
});

test('a tap on a moving map charges nothing', async () => {
  const { stores, labelPosition, getWallet } = await openPicker();
  await zoomToParcels(labelPosition);
  getMapProps().onCameraMoveStart();
  await tapMap(labelPosition);
  expect(stores.queryForm.getState().blockText).toBe('');
  expect(getWallet().freeLeft).toBe(3);
});

test('a tap on a parcel smaller than a fingertip zooms in and charges nothing', async () => {
  const { plan, getWallet } = await openPicker();
  const [{ id }] = await plan.database.getAll(
    'SELECT id FROM old_parcels ORDER BY area_m2 LIMIT 1',
  );
  const { labelPosition } = await findOldParcel(plan, id);
  await zoomToParcels(labelPosition, 1.5);
  const widthBeforeM = getCameraWidthM();
  await tapMap(labelPosition);
  await waitFor(() => expect(getCameraWidthM()).toBeLessThan(widthBeforeM));
  expect(getWallet().freeLeft).toBe(3);
});

test('with no queries left, a tap opens the preview that the panel announces', async () => {
  await seedWallet(WALLETS.empty);
  const { labelPosition } = await openPicker();
  expect(screen.getByText(/opens a free preview/)).toBeOnTheScreen();
  await zoomToParcels(labelPosition);
  await tapMap(labelPosition);
  expect(await screen.findByText('We found this parcel')).toBeOnTheScreen();
});

test('My location shows the parcels around the user without picking one', async () => {
  const { location, labelPosition, getWallet } = await openPicker();
  location.requestPosition.mockResolvedValue(labelPosition);
  await pressButton('My location');
  expect(await screen.findByText('142/7')).toBeOnTheScreen();
  expect(getMapProps().userPosition).toEqual(labelPosition);
  expect(getWallet().freeLeft).toBe(3);
});

test('the map returns from a result where the user left it', async () => {
  const { labelPosition } = await openPicker();
  await zoomToParcels(labelPosition);
  const { initialBounds } = getMapProps();
  await tapMap(labelPosition);
  await screen.findByText(RESULT_HEADING);
  await pressButton('Back');
  await screen.findByTestId('map');
  expect(getMapProps().initialBounds).toEqual(initialBounds);
});
