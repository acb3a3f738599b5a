import type { Page } from '@playwright/test';

import type { FakeBillingSettings } from '../../dev/fakeBilling';
import type { Wallet } from '../../src/domain/wallet/wallet';
import { createWallet } from '../../src/testing/walletFixtures';

export { createRecord, createSubscription, WALLETS } from '../../src/testing/walletFixtures';

const WALLET_STORAGE_KEY = 'pafta.wallet';

/** A `storage` entry: `openApp(page, { storage: createWalletStorage(WALLETS.vip) })`. */
export function createWalletStorage(overrides: Partial<Wallet>) {
  return { [WALLET_STORAGE_KEY]: { version: 1, state: createWallet(overrides) } };
}

/** A `storage` entry with the fake billing's delay and outcome. */
export function createBillingStorage(settings: FakeBillingSettings) {
  return { 'pafta.dev.billing': { version: 1, state: settings } };
}

/** Returns the stored wallet, or null if the app has never written it. */
export async function readWallet(page: Page): Promise<Wallet | null> {
  const text = await page.evaluate((key) => localStorage.getItem(key), WALLET_STORAGE_KEY);
  return text === null ? null : JSON.parse(text).state;
}
