import { useNetInfo } from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { createBoundsAround, getDistanceM } from '../domain/geometry';
import { isInBounds } from '../domain/map/viewport';
import { findParcelResult } from '../services/planRepository';
import { createTestLocation } from '../testing/location';
import { getMapProps, moveMapCamera, tapMap } from '../testing/mapView';
import { openResult, pressButton, renderApp } from '../testing/renderApp';
import { mapColors } from '../theme/mapColors';

const RELOCATED_PARCEL = ['Baklalı', '142', '7'];
const IN_PLACE_PARCEL = ['Sazlıbosna', '118', '23'];

const getZoning = () => getMapProps().polygons.filter((item) => item.fillColor !== mapColors.water);
const getZoningKeys = () => getZoning().map((polygon) => polygon.key);

async function openMap(parcelNumber = RELOCATED_PARCEL, services = {}) {
  const app = await renderApp({ services });
  await openResult(...parcelNumber);
  await pressButton('Map');
  await waitFor(() => expect(getZoning().length).toBeGreaterThan(0));
  const { plan } = app.stores.plan.getState();
  const [{ oldParcelId }] = app.stores.wallet.getState().wallet.records;
  return { ...app, plan, result: await findParcelResult(plan, oldParcelId) };
}

/** Holds back the package's replies until the returned function is called. */
function delayReads(plan) {
  const { getAll } = plan.database;
  let releaseReads;
  const gate = new Promise((resolve) => (releaseReads = resolve));
  jest.spyOn(plan.database, 'getAll').mockImplementationOnce(async (...parameters) => {
    await gate;
    return getAll(...parameters);
  });
  return () => act(async () => releaseReads());
}

test('acceptance 08: Neighbours shows zoning polygons beyond 1 km', async () => {
  const { result } = await openMap(IN_PLACE_PARCEL);
  const isBeyondRadius = ({ rings }) =>
    rings[0].every((position) => getDistanceM(result.oldParcel.labelPosition, position) > 1000);
  expect(getZoning().some(isBeyondRadius)).toBe(false);

  fireEvent.press(screen.getByRole('switch', { name: 'Neighbours' }));

  await waitFor(() => expect(getZoning().some(isBeyondRadius)).toBe(true));
  expect(screen.getByRole('switch', { name: 'Neighbours' })).toBeChecked();
});

test('the map opens on the old and the allocated parcel, and labels both', async () => {
  const { result } = await openMap();
  const { initialBounds } = getMapProps();
  expect(isInBounds(result.oldParcel.labelPosition, initialBounds)).toBe(true);
  expect(isInBounds(result.allocation.parcels[0].newParcel.labelPosition, initialBounds)).toBe(
    true,
  );
  expect(screen.getByText('142/7 · 3,640 m²')).toBeOnTheScreen();
  expect(screen.getByText('Allocated · 2,002 m²')).toBeOnTheScreen();
});

test('the full plan shows the canal and the five bridges', async () => {
  await openMap();
  await pressButton('Layers');
  fireEvent(screen.getByLabelText('Full plan'), 'valueChange', true);

  expect(await screen.findByText('Sazlıbosna Bridge')).toBeOnTheScreen();
  const { polygons, lines } = getMapProps();
  expect(polygons.some((polygon) => polygon.fillColor === mapColors.water)).toBe(true);
  expect(lines.filter((line) => /:bridge:\d+$/.test(line.key))).toHaveLength(5);
});

test('the opacity setting applies to every zoning polygon', async () => {
  await openMap();
  await pressButton('Layers');
  fireEvent.press(screen.getByRole('radio', { name: '25%' }));
  await waitFor(() =>
    expect(getZoning().every((item) => item.fillColor.endsWith('40'))).toBe(true),
  );
});

test("the legend names the plan's zoning types", async () => {
  const { plan } = await openMap();
  await pressButton('Legend');
  for (const { names } of plan.zoningTypes) expect(screen.getByText(names.en)).toBeOnTheScreen();
});

test('a tap on a polygon names its zoning type', async () => {
  const { result } = await openMap();
  const { labelPosition, zoningType } = result.allocation.parcels[0].newParcel;
  await tapMap(labelPosition);
  expect(await screen.findByText(zoningType.names.en)).toBeOnTheScreen();
});

test('polygons stay on the map while the next view is read', async () => {
  const { plan, result } = await openMap();
  const keysBefore = getZoningKeys();
  const releaseReads = delayReads(plan);
  moveMapCamera(createBoundsAround(result.oldParcel.labelPosition, 100));
  expect(getZoningKeys()).toEqual(keysBefore);
  await releaseReads();
  await waitFor(() => expect(getZoningKeys()).not.toEqual(keysBefore));
});

test('a late reply for an earlier view does not replace the current one', async () => {
  const { plan, result } = await openMap();
  const releaseReads = delayReads(plan);
  moveMapCamera(createBoundsAround(result.oldParcel.labelPosition, 100));
  moveMapCamera(createBoundsAround([30, 40], 100));
  await waitFor(() => expect(getZoning()).toEqual([]));
  await releaseReads();
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  expect(getZoning()).toEqual([]);
});

test('a failed read offers Retry, which draws the polygons', async () => {
  const { plan, result } = await openMap();
  jest.spyOn(plan.database, 'getAll').mockRejectedValueOnce(new Error('disk I/O error'));
  moveMapCamera(createBoundsAround(result.oldParcel.labelPosition, 100));
  await pressButton('Retry');
  await waitFor(() => expect(getZoning().length).toBeGreaterThan(0));
  expect(screen.queryByText('Could not read the plan data')).toBeNull();
});

test('offline, polygons are drawn under a note about the imagery', async () => {
  const getOnlineState = useNetInfo.getMockImplementation();
  useNetInfo.mockImplementation(() => ({ isConnected: false }));
  await openMap();
  const note = screen.queryByText('Imagery needs a connection');
  useNetInfo.mockImplementation(getOnlineState);
  expect(note).toBeOnTheScreen();
});

test('3D opens at no further charge, and the map is unmounted beneath it', async () => {
  const { stores } = await openMap();
  await pressButton('3D');
  await waitFor(() =>
    expect(screen.queryByTestId('map', { includeHiddenElements: true })).toBeNull(),
  );
  const { freeLeft, records } = stores.wallet.getState().wallet;
  expect(freeLeft).toBe(2);
  expect(records[0].sceneOpenedAt).not.toBeNull();
});

describe('My location', () => {
  test('is requested only on a tap, and hidden once denied', async () => {
    const { services } = await openMap();
    expect(services.location.requestPosition).not.toHaveBeenCalled();
    await pressButton('My location');
    await waitFor(() => expect(screen.queryByRole('button', { name: 'My location' })).toBeNull());
  });

  test('says that a position is outside the plan, and leaves the camera', async () => {
    await openMap(RELOCATED_PARCEL, { location: createTestLocation([32.85, 39.93]) });
    const { initialBounds } = getMapProps();
    await pressButton('My location');
    expect(await screen.findByText('You are outside the plan area.')).toBeOnTheScreen();
    expect(getMapProps().initialBounds).toEqual(initialBounds);
  });

  test('stays available after a failed fix', async () => {
    const { services } = await openMap();
    services.location.requestPosition.mockRejectedValue(new Error('Location services are off'));
    await pressButton('My location');
    expect(await screen.findByText(/Could not find your location/)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'My location' })).not.toBeBusy();
  });
});
