import { MONTHLY_ALLOWANCES, type Tier } from './products';
import type { Subscription, Wallet } from './wallet';

export interface Period {
  tier: Tier;
  periodEnd: number;
  periodUsed: number;
  /** Infinity for VIP. */
  remainingCount: number;
  /** The paid period has ended and no renewal is confirmed yet. */
  isProvisional: boolean;
}

/** Adds a calendar month in UTC, so that every time zone names the same period. */
export function addUtcMonth(time: number): number {
  const date = new Date(time);
  const dayOfMonth = date.getUTCDate();
  date.setUTCMonth(date.getUTCMonth() + 1);
  // 31 January overflows into March; day 0 is the last day of the month before.
  if (date.getUTCDate() !== dayOfMonth) date.setUTCDate(0);
  return date.getTime();
}

/** The later `periodEnd` wins, then the later purchase. */
export function selectLaterSubscription(
  first: Subscription | null,
  second: Subscription | null,
): Subscription | null {
  if (!first || !second) return first ?? second;
  const difference = second.periodEnd - first.periodEnd || second.purchasedAt - first.purchasedAt;
  return difference > 0 ? second : first;
}

/** Returns the last confirmed subscription, which may have ended. */
export function getLatestSubscription(wallet: Wallet): Subscription | null {
  return selectLaterSubscription(wallet.subscription, wallet.retainedSubscription);
}

/** Returns the period that contains `now`. A subscription rolls over once without a renewal. */
export function getCurrentPeriod(wallet: Wallet, now: number): Period | null {
  const subscription = getLatestSubscription(wallet);
  if (!subscription) return null;
  const { tier } = subscription;
  const isProvisional = now >= subscription.periodEnd;
  const periodEnd = isProvisional ? addUtcMonth(subscription.periodEnd) : subscription.periodEnd;
  if (now >= periodEnd) return null;
  const periodUsed = wallet.usageByPeriodEnd[periodEnd] ?? 0;
  const remainingCount = Math.max(MONTHLY_ALLOWANCES[tier] - periodUsed, 0);
  return { tier, periodEnd, periodUsed, remainingCount, isProvisional };
}

export function isVip(wallet: Wallet, now: number): boolean {
  return getCurrentPeriod(wallet, now)?.tier === 'vip';
}
