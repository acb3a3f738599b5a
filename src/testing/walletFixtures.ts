import type { ProductId, Tier } from '../domain/wallet/products';
import { isPack } from '../domain/wallet/products';
import { addUtcMonth } from '../domain/wallet/subscription';
import {
  INITIAL_WALLET,
  type Purchase,
  type QueryRecord,
  type Wallet,
} from '../domain/wallet/wallet';

export function createWallet(overrides: Partial<Wallet> = {}): Wallet {
  return { ...INITIAL_WALLET, ...overrides };
}

export function createSubscription(tier: Tier, purchasedAt = Date.now()) {
  return { tier, purchasedAt, periodEnd: addUtcMonth(purchasedAt) };
}

/** A paid query. By default it was made just now, so its parcel is unlocked. */
export function createRecord(
  oldParcelId: string,
  overrides: Partial<QueryRecord> = {},
): QueryRecord {
  return {
    id: `query-${oldParcelId}`,
    oldParcelId,
    at: Date.now(),
    charged: true,
    source: 'credit',
    sceneOpenedAt: null,
    zoning: null,
    isDeleted: false,
    ...overrides,
  };
}

export function createPurchase(productId: ProductId, id: string, at: number): Purchase {
  const periodEnd = isPack(productId) ? null : addUtcMonth(at);
  return { id, productId, receipt: `receipt-${id}`, periodEnd, at };
}

export const WALLETS = {
  empty: { freeLeft: 0 },
  credits: { freeLeft: 0, credits: 20 },
  starter: { freeLeft: 0, subscription: createSubscription('starter') },
  vip: { subscription: createSubscription('vip') },
} satisfies Record<string, Partial<Wallet>>;
