import { millisecondsInDay } from 'date-fns/constants';

import { isVip } from './subscription';
import type { QueryRecord, Wallet } from './wallet';

export const WINDOW_MS = millisecondsInDay;
export const MAX_HISTORY_LENGTH = 200;

/** Returns null unless `now` is inside the window. One that starts in the future is closed. */
export function getOpenWindowEnd(start: number | null | undefined, now: number): number | null {
  if (start === null || start === undefined) return null;
  return start <= now && now < start + WINDOW_MS ? start + WINDOW_MS : null;
}

export function findRecord(wallet: Wallet, oldParcelId: string): QueryRecord | undefined {
  return wallet.records.find((record) => record.oldParcelId === oldParcelId);
}

export function listHistory(wallet: Wallet): QueryRecord[] {
  return wallet.records.filter((record) => !record.isDeleted);
}

/** Returns the parcels in the history whose Result opens free, the most recent first. */
export function listUnlockedParcelIds(wallet: Wallet, now: number): string[] {
  return listHistory(wallet)
    .filter((record) => isVip(wallet, now) || getOpenWindowEnd(record.at, now) !== null)
    .map((record) => record.oldParcelId);
}

/** Drops deleted records and those past the history's length, once their windows have ended. */
function pruneRecords(records: QueryRecord[], now: number): QueryRecord[] {
  return records.filter(
    (record, index) =>
      now < (record.sceneOpenedAt ?? record.at) + WINDOW_MS ||
      (!record.isDeleted && index < MAX_HISTORY_LENGTH),
  );
}

/** Puts `record` first in the history, in place of its parcel's earlier record. */
export function saveRecord(wallet: Wallet, record: QueryRecord, now: number): Wallet {
  const otherRecords = wallet.records.filter((other) => other.oldParcelId !== record.oldParcelId);
  return { ...wallet, records: pruneRecords([record, ...otherRecords], now) };
}

/** Removes a parcel from the history. Its windows stay open. */
export function deleteRecord(wallet: Wallet, oldParcelId: string, now: number): Wallet {
  const records = wallet.records.map((record) =>
    record.oldParcelId === oldParcelId ? { ...record, isDeleted: true } : record,
  );
  return { ...wallet, records: pruneRecords(records, now) };
}
