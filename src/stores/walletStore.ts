import { Mutex } from 'async-mutex';
import { randomUUID } from 'expo-crypto';
import { createStore, type StoreApi } from 'zustand';

import { bindAccount, forgetAccount, releaseAccount } from '../domain/wallet/accounts';
import {
  isUnlocked,
  unlockFromAlert,
  unlockParcel,
  type UnlockRequest,
} from '../domain/wallet/unlocking';
import { INITIAL_WALLET, type Wallet, walletSchema } from '../domain/wallet/wallet';
import { defineStoredValue } from '../services/storedValue';

export const storedWallet = defineStoredValue('pafta.wallet', 1, walletSchema);

/** Every action rejects, and changes nothing, if the storage write fails. */
export interface WalletState {
  wallet: Wallet;
  /** The time at which screens evaluate windows and periods. Every update refreshes it. */
  now: number;
  load(): Promise<void>;
  /** Applies `change` to the latest wallet in one awaited write. Resolves to whether it changed. */
  update(change: (wallet: Wallet, now: number) => Wallet): Promise<boolean>;
  /** Spends at most one unit. Resolves to whether the parcel may open. */
  unlockParcel(request: UnlockRequest): Promise<boolean>;
  /** Free once per parcel and plan version. Resolves to false if that alert was already used. */
  unlockFromAlert(oldParcelId: string, planVersion: string): Promise<boolean>;
  /** For sign-in. It changes nothing if `accountId` is already bound. */
  bindAccount(accountId: string): Promise<void>;
  /** For a deliberate sign-out. A 401 keeps the account bound. */
  releaseAccount(): Promise<void>;
  /** For account deletion: the credits stay on this device. */
  forgetAccount(): Promise<void>;
}

export type WalletStore = StoreApi<WalletState>;

export function createWalletStore(): WalletStore {
  const storageMutex = new Mutex();

  return createStore<WalletState>((set, get) => ({
    wallet: INITIAL_WALLET,
    now: Date.now(),

    load: () =>
      storageMutex.runExclusive(async () => {
        set({ wallet: (await storedWallet.read()) ?? INITIAL_WALLET, now: Date.now() });
      }),

    update: (change) =>
      storageMutex.runExclusive(async () => {
        const now = Date.now();
        const wallet = change(get().wallet, now);
        const hasChanged = wallet !== get().wallet;
        if (hasChanged) await storedWallet.write(wallet);
        set({ wallet, now });
        return hasChanged;
      }),

    async unlockParcel(request) {
      await get().update((wallet, now) => unlockParcel(wallet, request, { id: randomUUID(), now }));
      return isUnlocked(get().wallet, request, get().now);
    },

    unlockFromAlert: (oldParcelId, planVersion) =>
      get().update((wallet, now) =>
        unlockFromAlert(wallet, { oldParcelId, planVersion }, { id: randomUUID(), now }),
      ),

    async bindAccount(accountId) {
      await get().update((wallet) => bindAccount(wallet, accountId));
    },

    async releaseAccount() {
      await get().update(releaseAccount);
    },

    async forgetAccount() {
      await get().update(forgetAccount);
    },
  }));
}
