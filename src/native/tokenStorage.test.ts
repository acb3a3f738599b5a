import * as SecureStore from 'expo-secure-store';

import { nativeTokenStorage } from './tokenStorage';

jest.mock('expo-secure-store', () => {
  const values = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'after-first-unlock-this-device-only',
    getItemAsync: async (key) => values.get(key) ?? null,
    setItemAsync: jest.fn(async (key, value) => values.set(key, value)),
  };
});

test('reads what it wrote', async () => {
  await nativeTokenStorage.write('session');

  await expect(nativeTokenStorage.read()).resolves.toBe('session');
});

test('keeps the token readable in the background and out of backups', async () => {
  await nativeTokenStorage.write('session');

  expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith(expect.any(String), 'session', {
    keychainAccessible: 'after-first-unlock-this-device-only',
  });
});
