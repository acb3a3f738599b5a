import type { SyncResult } from '../domain/wallet/sync';
import type { WalletEntry } from '../domain/wallet/wallet';
import type { CallApi } from './api/client';
import type { ApiSchemas } from './api/types';

/** The most entries that PUT /wallet accepts. */
export const SYNC_BATCH_SIZE = 200;

const formatTimestamp = (time: number) => new Date(time).toISOString();

function serializeEntry(entry: WalletEntry): ApiSchemas['WalletSyncRequest']['entries'][number] {
  const { id, periodEnd } = entry;
  const at = formatTimestamp(entry.at);
  if (entry.kind === 'purchase') {
    return { kind: 'purchase', id, at, productId: entry.productId, receipt: entry.receipt };
  }
  const periodEndText = periodEnd === null ? null : formatTimestamp(periodEnd);
  return { kind: 'charge', id, at, source: entry.source, periodEnd: periodEndText };
}

function parseAccount(wallet: ApiSchemas['WalletPublic']): SyncResult['account'] {
  const { freeLeft, credits, subscriptionTier: tier, periodUsed } = wallet;
  if (tier === 'none' || wallet.periodEnd === null) {
    return { freeLeft, credits, subscription: null, usageByPeriodEnd: {} };
  }
  const periodEnd = Date.parse(wallet.periodEnd);
  // The API omits the purchase time, so a queued purchase for the same period wins until it is sent.
  const subscription = { tier, periodEnd, purchasedAt: 0 };
  return { freeLeft, credits, subscription, usageByPeriodEnd: { [periodEnd]: periodUsed } };
}

/** Sends `entries`, and no balance. With no entries it only reads the account's wallet. */
export async function sendWalletEntries(
  callApi: CallApi,
  entries: WalletEntry[],
): Promise<Omit<SyncResult, 'accountId'>> {
  if (entries.length === 0) {
    const wallet = await callApi((client) => client.GET('/wallet'));
    return { account: parseAccount(wallet), acknowledgedIds: [], foreignPurchaseIds: [] };
  }
  const body = { entries: entries.map(serializeEntry) };
  const { wallet, ...settledIds } = await callApi((client) => client.PUT('/wallet', { body }));
  return { account: parseAccount(wallet), ...settledIds };
}
