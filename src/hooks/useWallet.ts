import { useShallow } from 'zustand/react/shallow';

import { listUnlockedParcelIds } from '../domain/wallet/history';
import { useAppStore } from '../stores/storesContext';
import type { WalletState } from '../stores/walletStore';

/** Returns the wallet, and the time at which to evaluate its windows and periods. */
export function useWallet(): Pick<WalletState, 'wallet' | 'now'> {
  const wallet = useAppStore('wallet', (state) => state.wallet);
  const now = useAppStore('wallet', (state) => state.now);
  return { wallet, now };
}

/** Returns the parcels whose Result opens free, newest first. For a VIP, the whole history. */
export function useUnlockedParcelIds(): string[] {
  return useAppStore(
    'wallet',
    useShallow(({ wallet, now }: WalletState) => listUnlockedParcelIds(wallet, now)),
  );
}
