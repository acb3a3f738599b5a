import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';

import { enqueueEntry } from './balance';
import { isPack } from './products';
import { getLatestSubscription } from './subscription';
import type { Order, Purchase, Wallet } from './wallet';

/** How far the store's time of a purchase may lie from the device's time of its order. */
const ORDER_TOLERANCE_MS = millisecondsInDay;
/** An order this old that billing does not know was never paid. */
const ORDER_LIFETIME_MS = millisecondsInWeek;

export function openOrder(wallet: Wallet, order: Order): Wallet {
  return { ...wallet, openOrders: [...wallet.openOrders, order] };
}

export function closeOrder(wallet: Wallet, { productId, at }: Order): Wallet {
  const openOrders = wallet.openOrders.filter(
    (order) => order.productId !== productId || order.at !== at,
  );
  return { ...wallet, openOrders };
}

/** Grants the product and queues the purchase, at most once per transaction. */
export function recordPurchase(wallet: Wallet, purchase: Purchase): Wallet {
  if (wallet.purchaseIds.includes(purchase.id)) return wallet;
  const purchaseIds = [...wallet.purchaseIds, purchase.id];
  return enqueueEntry({ ...wallet, purchaseIds }, { ...purchase, kind: 'purchase' });
}

function restorePurchase(wallet: Wallet, purchase: Purchase): Wallet {
  if (wallet.purchaseIds.includes(purchase.id)) return wallet;
  const order = wallet.openOrders.find(
    ({ productId, at }) =>
      productId === purchase.productId && Math.abs(purchase.at - at) < ORDER_TOLERANCE_MS,
  );
  if (order) return recordPurchase(closeOrder(wallet, order), purchase);
  return isPack(purchase.productId) ? wallet : recordPurchase(wallet, purchase);
}

/**
 * Applies the running subscriptions among `purchases`, and the packs whose order was interrupted on
 * this device. Any other pack was credited where it was bought, and arrives through the account.
 */
export function restorePurchases(wallet: Wallet, purchases: Purchase[], now: number): Wallet {
  const restoredWallet = purchases
    .filter(({ periodEnd }) => periodEnd === null || periodEnd > now)
    .reduce(restorePurchase, wallet);
  const unpaidOrders = restoredWallet.openOrders.filter(({ at }) => now - at > ORDER_LIFETIME_MS);
  return unpaidOrders.reduce(closeOrder, restoredWallet);
}

/** Whether billing may know an outcome that the wallet lacks: of an order, or of a renewal. */
export function needsRestore(wallet: Wallet, now: number): boolean {
  const periodEnd = getLatestSubscription(wallet)?.periodEnd ?? Infinity;
  return wallet.openOrders.length > 0 || now >= periodEnd;
}
