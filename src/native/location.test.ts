import {
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync,
} from 'expo-location';

import { createNativeLocation } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getCurrentPositionAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

const GRANTED = { granted: true, canAskAgain: true };
const NOT_GRANTED = { granted: false, canAskAgain: true };

function setPermission(permission) {
  getForegroundPermissionsAsync.mockResolvedValue(permission);
  requestForegroundPermissionsAsync.mockResolvedValue(permission);
}

beforeEach(() => jest.resetAllMocks());
afterEach(() => jest.useRealTimers());

test('checking the permission shows no prompt', async () => {
  setPermission(NOT_GRANTED);
  expect(await createNativeLocation().isPermissionDenied()).toBe(false);
  expect(requestForegroundPermissionsAsync).not.toHaveBeenCalled();
});

test('a permission that cannot be requested again is denied', async () => {
  setPermission({ granted: false, canAskAgain: false });
  expect(await createNativeLocation().isPermissionDenied()).toBe(true);
});

test('a denied request holds until the permission is granted in the settings', async () => {
  const location = createNativeLocation();
  setPermission(NOT_GRANTED);
  expect(await location.requestPosition()).toBeNull();
  expect(await location.isPermissionDenied()).toBe(true);
  setPermission(GRANTED);
  expect(await location.isPermissionDenied()).toBe(false);
});

test('the position is longitude, then latitude', async () => {
  setPermission(GRANTED);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: 41.2, longitude: 28.6 } });
  expect(await createNativeLocation().requestPosition()).toEqual([28.6, 41.2]);
});

test('a request without a fix rejects after its timeout', async () => {
  jest.useFakeTimers();
  setPermission(GRANTED);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const outcome = createNativeLocation()
    .requestPosition()
    .catch((error) => error.message);
  await jest.runAllTimersAsync();
  expect(await outcome).toBe('No position fix within 20000 ms');
});
