import type { ProductId } from '../domain/wallet/products';
import {
  closeOrder,
  openOrder,
  recordPurchase,
  restorePurchases,
} from '../domain/wallet/purchases';
import type { Billing } from '../platform/billing';
import type { WalletStore } from './walletStore';

export type BillingOutcome =
  | 'purchased'
  | 'cancelled'
  | 'failed'
  /** The storage write failed before the user could pay. */
  | 'notStarted'
  /** The user has paid, but the storage write failed. A restore credits the purchase. */
  | 'notSaved'
  | 'restored'
  | 'nothingToRestore'
  | 'restoreFailed';

/** Stores the order before the payment, so that a restore can finish it. Never rejects. */
export async function purchaseProduct(
  billing: Billing,
  walletStore: WalletStore,
  productId: ProductId,
): Promise<BillingOutcome> {
  const { update } = walletStore.getState();
  const order = { productId, at: Date.now() };
  try {
    await update((wallet) => openOrder(wallet, order));
  } catch {
    return 'notStarted';
  }

  // After a rejection it is unknown whether the user has paid, so the order stays open.
  const result = await billing.purchase(productId).catch(() => null);
  if (!result) return 'failed';

  if (result.status !== 'success') {
    await update((wallet) => closeOrder(wallet, order)).catch(() => undefined);
    return result.status;
  }
  try {
    await update((wallet) => recordPurchase(closeOrder(wallet, order), result.purchase));
    return 'purchased';
  } catch {
    return 'notSaved';
  }
}

/** Applies what billing knows and the wallet lacks. Never rejects. */
export async function restoreFromBilling(
  billing: Billing,
  walletStore: WalletStore,
): Promise<BillingOutcome> {
  const countPurchases = () => walletStore.getState().wallet.purchaseIds.length;
  const earlierCount = countPurchases();
  const purchases = await billing.restore().catch(() => null);
  if (!purchases) return 'restoreFailed';
  try {
    await walletStore.getState().update((wallet, now) => restorePurchases(wallet, purchases, now));
    return countPurchases() > earlierCount ? 'restored' : 'nothingToRestore';
  } catch {
    return 'notSaved';
  }
}
