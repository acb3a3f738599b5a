import { millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';

import { countCredits, countUnits } from '../domain/wallet/balance';
import { MONTHLY_ALLOWANCES, type Tier } from '../domain/wallet/products';
import type { Period } from '../domain/wallet/subscription';
import type { Wallet } from '../domain/wallet/wallet';
import type { Formatters } from './formatters';

/** "3 free queries", "4 credits", or the total when the units are of several kinds. */
export function formatBalance({ t }: Formatters, wallet: Wallet, now: number): string {
  const count = countUnits(wallet, now);
  if (count === Infinity) return t('wallet.balance.unlimited');
  if (count === 0) return t('wallet.balance.none');
  if (count === wallet.freeLeft) return t('wallet.balance.free', { count });
  if (count === countCredits(wallet)) return t('wallet.balance.credits', { count });
  return t('wallet.balance.mixed', { count });
}

export function formatAllowance({ t }: Formatters, tier: Tier): string {
  if (tier === 'vip') return t('store.tiers.unlimited');
  return t('store.tiers.allowance', { count: MONTHLY_ALLOWANCES[tier] });
}

export function formatUsage({ t, formatInteger }: Formatters, period: Period): string {
  if (period.tier === 'vip') return t('store.tiers.unlimited');
  const allowance = formatInteger(MONTHLY_ALLOWANCES[period.tier]);
  return t('store.plan.usage', { used: formatInteger(period.periodUsed), allowance });
}

/** "Free for 21 h". Hours are rounded down, so the label never promises too much. */
export function formatFreeDuration({ t, formatInteger }: Formatters, durationMs: number): string {
  const hourCount = Math.floor(durationMs / millisecondsInHour);
  if (hourCount > 0) return t('wallet.history.freeHours', { value: formatInteger(hourCount) });
  const minuteCount = Math.max(Math.floor(durationMs / millisecondsInMinute), 1);
  return t('wallet.history.freeMinutes', { value: formatInteger(minuteCount) });
}

/** A price in the app store's currency. A whole amount has no decimals. */
export function formatStorePrice(
  { language }: Formatters,
  { price, currency }: { price: number; currency: string },
): string {
  return price.toLocaleString(language, {
    style: 'currency',
    currency,
    currencyDisplay: 'narrowSymbol',
    minimumFractionDigits: Number.isInteger(price) ? 0 : undefined,
  });
}
