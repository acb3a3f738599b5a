import { applyEntry } from './balance';
import { isPack, PACK_CREDITS } from './products';
import type { Wallet, WalletEntry } from './wallet';

/** The server's answer to one batch of the queue. */
export interface SyncResult {
  accountId: string;
  account: Pick<Wallet, 'freeLeft' | 'credits' | 'subscription' | 'usageByPeriodEnd'>;
  acknowledgedIds: string[];
  /** Purchases that count for another account. */
  foreignPurchaseIds: string[];
}

function countPackCredits(entry: WalletEntry): number {
  return entry.kind === 'purchase' && isPack(entry.productId) ? PACK_CREDITS[entry.productId] : 0;
}

function changesCredits(entry: WalletEntry): boolean {
  return entry.kind === 'charge' ? entry.source === 'credit' : isPack(entry.productId);
}

/** In a conflict the device keeps the larger balance: returns its excess over `accountCredits`. */
function computeSurplus(wallet: Wallet, result: SyncResult, accountCredits: number): number {
  const selectEntries = (ids: string[]) => wallet.queue.filter((entry) => ids.includes(entry.id));
  if (!selectEntries(result.acknowledgedIds).some(changesCredits)) return 0;
  const foreignCredits = selectEntries(result.foreignPurchaseIds)
    .map(countPackCredits)
    .reduce((sum, credits) => sum + credits, 0);
  return Math.max(wallet.credits - foreignCredits - accountCredits, 0);
}

function mergeUsage(first: Wallet, second: Wallet): Wallet['usageByPeriodEnd'] {
  const usage = { ...first.usageByPeriodEnd };
  for (const [periodEnd, periodUsed] of Object.entries(second.usageByPeriodEnd)) {
    usage[periodEnd] = Math.max(usage[periodEnd] ?? 0, periodUsed);
  }
  return usage;
}

/**
 * Takes the account's wallet and applies the entries that are still queued, including those made
 * while the sync was in flight. Ignores the result for an account that has since been released.
 */
export function applySyncResult(wallet: Wallet, result: SyncResult): Wallet {
  if (wallet.accountId !== result.accountId) return wallet;
  const settledIds = new Set([...result.acknowledgedIds, ...result.foreignPurchaseIds]);
  const queue = wallet.queue.filter((entry) => !settledIds.has(entry.id));
  const syncedWallet = queue.reduce(applyEntry, { ...wallet, ...result.account, queue });
  return {
    ...syncedWallet,
    freeLeft: Math.min(wallet.freeLeft, syncedWallet.freeLeft),
    surplusCredits: wallet.surplusCredits + computeSurplus(wallet, result, syncedWallet.credits),
    usageByPeriodEnd: mergeUsage(wallet, syncedWallet),
  };
}
