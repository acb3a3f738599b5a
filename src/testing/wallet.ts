import AsyncStorage from '@react-native-async-storage/async-storage';

import type { Wallet } from '../domain/wallet/wallet';
import { createWalletStore, storedWallet } from '../stores/walletStore';
import { createWallet } from './walletFixtures';

export { createRecord, createSubscription, WALLETS } from './walletFixtures';

/** Stores a wallet for the next `renderApp`: `await seedWallet(WALLETS.vip)`. */
export function seedWallet(overrides: Partial<Wallet>) {
  return storedWallet.write(createWallet(overrides));
}

/** Returns a new store with the stored wallet, as after a restart. */
export async function loadWalletStore() {
  const store = createWalletStore();
  await store.getState().load();
  return store;
}

/** Returns the wallet that is on disk. */
export async function readWallet() {
  return (await loadWalletStore()).getState().wallet;
}

export function failNextStorageWrite() {
  jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('The disk is full'));
}
