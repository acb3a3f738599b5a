import { useEffect, useState } from 'react';

import { needsRestore } from '../domain/wallet/purchases';
import { useServices } from '../platform/services';
import { restoreFromBilling } from '../stores/purchasing';
import { useStores } from '../stores/storesContext';
import { createWalletSynchronizer } from '../stores/walletSynchronizer';
import { useSyncTriggers } from './useSyncTriggers';

const CLOCK_INTERVAL_MS = 30_000;

/** Keeps the wallet in step with the account, the app store and the clock. */
export function useWalletSync(): void {
  const { billing } = useServices();
  const { wallet: walletStore, auth: authStore } = useStores();
  const [syncWallet] = useState(() => createWalletSynchronizer(walletStore, authStore));

  useSyncTriggers(() => {
    const now = Date.now();
    walletStore.setState({ now });
    void syncWallet();
    if (needsRestore(walletStore.getState().wallet, now)) {
      void restoreFromBilling(billing, walletStore);
    }
  });

  useEffect(
    () =>
      walletStore.subscribe(({ wallet }, previous) => {
        if (wallet.queue.length > previous.wallet.queue.length) void syncWallet();
      }),
    [syncWallet, walletStore],
  );

  useEffect(() => authStore.getState().addBeforeSignOutTask(syncWallet), [authStore, syncWallet]);

  useEffect(() => {
    const timer = setInterval(() => walletStore.setState({ now: Date.now() }), CLOCK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [walletStore]);
}
