import { Mutex } from 'async-mutex';

import { applySyncResult } from '../domain/wallet/sync';
import { sendWalletEntries, SYNC_BATCH_SIZE } from '../services/walletSync';
import type { AuthStore } from './authStore';
import type { WalletStore } from './walletStore';

/**
 * Returns a function that syncs the wallet of the signed-in account. Syncs run one at a time, so
 * an old reply never replaces a newer one. It never rejects: after a failure the queue is intact.
 */
export function createWalletSynchronizer(
  walletStore: WalletStore,
  authStore: AuthStore,
): () => Promise<void> {
  const syncMutex = new Mutex();
  let waitingSync: Promise<void> | null = null;

  async function sendQueue(): Promise<void> {
    const { session, callApi } = authStore.getState();
    const { accountId, queue } = walletStore.getState().wallet;
    if (accountId === null || accountId !== session?.accountId) return;
    const result = await sendWalletEntries(callApi, queue.slice(0, SYNC_BATCH_SIZE));
    await walletStore
      .getState()
      .update((wallet) => applySyncResult(wallet, { ...result, accountId }));
    const settledCount = result.acknowledgedIds.length + result.foreignPurchaseIds.length;
    if (settledCount === SYNC_BATCH_SIZE) await sendQueue();
  }

  // A sync that has not started yet will see the latest queue, so later calls share it.
  return () =>
    (waitingSync ??= syncMutex.runExclusive(() => {
      waitingSync = null;
      return sendQueue().catch(() => undefined);
    }));
}
