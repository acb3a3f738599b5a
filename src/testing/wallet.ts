import type { Wallet } from '../domain/wallet/wallet';
import { storedWallet } from '../stores/walletStore';
import { createWallet } from './walletFixtures';

export { createRecord, createSubscription, WALLETS } from './walletFixtures';

/** Stores a wallet for the next `renderApp`: `await seedWallet(WALLETS.vip)`. */
export function seedWallet(overrides: Partial<Wallet>) {
  return storedWallet.write(createWallet(overrides));
}
