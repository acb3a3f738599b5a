import { isPack, PACK_CREDITS } from './products';
import { getCurrentPeriod, selectLaterSubscription } from './subscription';
import type { Charge, ChargeSource, Purchase, Wallet, WalletEntry } from './wallet';

function applyCharge(wallet: Wallet, { source, periodEnd }: Charge): Wallet {
  if (source === 'free') return { ...wallet, freeLeft: Math.max(wallet.freeLeft - 1, 0) };
  if (source === 'credit') return { ...wallet, credits: Math.max(wallet.credits - 1, 0) };
  const periodKey = String(periodEnd);
  const periodUsed = (wallet.usageByPeriodEnd[periodKey] ?? 0) + 1;
  return { ...wallet, usageByPeriodEnd: { ...wallet.usageByPeriodEnd, [periodKey]: periodUsed } };
}

function applyPurchase(wallet: Wallet, { productId, periodEnd, at }: Purchase): Wallet {
  if (isPack(productId)) return { ...wallet, credits: wallet.credits + PACK_CREDITS[productId] };
  if (periodEnd === null) throw new Error(`periodEnd is required for productId "${productId}"`);
  const purchased = { tier: productId, periodEnd, purchasedAt: at };
  return { ...wallet, subscription: selectLaterSubscription(wallet.subscription, purchased) };
}

/** Changes the counters as the server does when it applies `entry`. */
export function applyEntry(wallet: Wallet, entry: WalletEntry): Wallet {
  return entry.kind === 'charge' ? applyCharge(wallet, entry) : applyPurchase(wallet, entry);
}

export function enqueueEntry(wallet: Wallet, entry: WalletEntry): Wallet {
  return { ...applyEntry(wallet, entry), queue: [...wallet.queue, entry] };
}

/** Returns every credit that this device can spend. */
export function countCredits(wallet: Wallet): number {
  return wallet.credits + wallet.surplusCredits + wallet.retainedCredits;
}

/** Returns how many more parcels can be unlocked: Infinity for a VIP. */
export function countUnits(wallet: Wallet, now: number): number {
  const allowance = getCurrentPeriod(wallet, now)?.remainingCount ?? 0;
  return allowance + wallet.freeLeft + countCredits(wallet);
}

/** Returns what pays for the next query, or null if no unit remains. */
export function selectChargeSource(wallet: Wallet, now: number): ChargeSource | null {
  if ((getCurrentPeriod(wallet, now)?.remainingCount ?? 0) > 0) return 'subscription';
  if (wallet.freeLeft > 0) return 'free';
  return countCredits(wallet) > 0 ? 'credit' : null;
}

/** Spends one unit. Credits that exist only on this device go first, and queue no charge. */
export function spendUnit(
  wallet: Wallet,
  { id, source, at }: Pick<Charge, 'id' | 'source' | 'at'>,
): Wallet {
  if (source === 'credit' && wallet.surplusCredits > 0) {
    return { ...wallet, surplusCredits: wallet.surplusCredits - 1 };
  }
  if (source === 'credit' && wallet.retainedCredits > 0) {
    return { ...wallet, retainedCredits: wallet.retainedCredits - 1 };
  }
  const period = source === 'subscription' ? getCurrentPeriod(wallet, at) : null;
  const periodEnd = period?.periodEnd ?? null;
  return enqueueEntry(wallet, { kind: 'charge', id, source, periodEnd, at });
}
