import { selectChargeSource, spendUnit } from './balance';
import { findRecord, getOpenWindowEnd, saveRecord } from './history';
import { isVip } from './subscription';
import type { QueryRecord, Wallet } from './wallet';

/** "Result" stands for Result, Map, PDF and the share card; "Scene" is the 3D view. */
export interface UnlockTarget {
  oldParcelId: string;
  destination: 'Result' | 'Scene';
}

export interface UnlockRequest extends UnlockTarget {
  /** Forbids spending a unit: the user has not agreed to it yet. */
  asksFirst: boolean;
  zoning: QueryRecord['zoning'];
}

/** The id and the time of a new record and its charge. */
export interface UnlockContext {
  id: string;
  now: number;
}

function findUnlockingRecord(wallet: Wallet, target: UnlockTarget, now: number) {
  const record = findRecord(wallet, target.oldParcelId);
  const sceneStart = target.destination === 'Scene' ? record?.sceneOpenedAt : null;
  const windowEnd = getOpenWindowEnd(record?.at, now) ?? getOpenWindowEnd(sceneStart, now);
  return windowEnd === null ? undefined : record;
}

/** Whether `target` opens without spending a unit. */
export function isUnlocked(wallet: Wallet, target: UnlockTarget, now: number): boolean {
  return isVip(wallet, now) || findUnlockingRecord(wallet, target, now) !== undefined;
}

function createRecord(
  oldParcelId: string,
  payment: Pick<QueryRecord, 'charged' | 'source'>,
  { id, now }: UnlockContext,
): QueryRecord {
  const unopened = { sceneOpenedAt: null, zoning: null, isDeleted: false };
  return { id, oldParcelId, at: now, ...payment, ...unopened };
}

function recordOpening(wallet: Wallet, record: QueryRecord, request: UnlockRequest, now: number) {
  const sceneOpenedAt = record.sceneOpenedAt ?? (request.destination === 'Scene' ? now : null);
  const openedRecord = { ...record, sceneOpenedAt, zoning: request.zoning, isDeleted: false };
  return saveRecord(wallet, openedRecord, now);
}

/** Decides what opening a parcel costs. Returns `wallet` itself if the parcel stays locked. */
export function unlockParcel(
  wallet: Wallet,
  request: UnlockRequest,
  context: UnlockContext,
): Wallet {
  const { id, now } = context;
  const unlockingRecord = findUnlockingRecord(wallet, request, now);
  if (unlockingRecord) return recordOpening(wallet, unlockingRecord, request, now);

  const source = selectChargeSource(wallet, now);
  const charged = !isVip(wallet, now);
  if (source === null || (charged && request.asksFirst)) return wallet;

  const paidWallet = charged ? spendUnit(wallet, { id, source, at: now }) : wallet;
  const record = createRecord(request.oldParcelId, { charged, source }, context);
  return recordOpening({ ...paidWallet, queryCount: wallet.queryCount + 1 }, record, request, now);
}

/** Starts a free window for a parcel whose zoning changed, once per parcel and plan version. */
export function unlockFromAlert(
  wallet: Wallet,
  { oldParcelId, planVersion }: { oldParcelId: string; planVersion: string },
  context: UnlockContext,
): Wallet {
  const alertKey = `${oldParcelId}@${planVersion}`;
  if (wallet.usedAlertKeys.includes(alertKey)) return wallet;
  const record = createRecord(oldParcelId, { charged: false, source: 'free' }, context);
  const usedAlertKeys = [...wallet.usedAlertKeys, alertKey];
  return saveRecord({ ...wallet, usedAlertKeys }, record, context.now);
}
