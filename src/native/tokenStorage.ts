import * as SecureStore from 'expo-secure-store';

import type { TokenStorage } from '../platform/tokenStorage';

const KEY = 'pafta.session';

// The background task reads the token while the phone is locked. A backup never contains it.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const nativeTokenStorage: TokenStorage = {
  read: () => SecureStore.getItemAsync(KEY, OPTIONS),
  write: (text) => SecureStore.setItemAsync(KEY, text, OPTIONS),
};
