import { z } from 'zod';

import { compareVersionNames } from '../planVersion';
import { type Snapshot, snapshotSchema } from './snapshot';

const changeSchema = z.object({
  /** The plan version in which this device found the change. */
  planVersion: z.string(),
  /** The parcel as the user last saw it. */
  before: snapshotSchema,
  isSeen: z.boolean(),
  /** While the alert is pending: the version that the device had before the change. */
  pendingAlertSince: z.string().nullable(),
});

export const followSchema = z.object({
  oldParcelId: z.string(),
  createdAt: z.number(),
  /** From the newest plan that this device has opened. */
  snapshot: snapshotSchema,
  /** The plan version last reported to the account; null until the account has the follow. */
  syncedVersion: z.string().nullable(),
  change: changeSchema.nullable(),
});

export type Follow = z.infer<typeof followSchema>;
export type ZoningChange = z.infer<typeof changeSchema>;

export function createFollow(oldParcelId: string, snapshot: Snapshot, createdAt: number): Follow {
  return { oldParcelId, createdAt, snapshot, syncedVersion: null, change: null };
}

export function hasUnseenChange(follow: Follow): boolean {
  return follow.change?.isSeen === false;
}

export function hasLeftPlan(follow: Follow): boolean {
  return follow.snapshot.contentHash === null;
}

export function needsUpload(follow: Follow): boolean {
  return follow.syncedVersion !== follow.snapshot.plan.version;
}

/** Moves `follow` to the snapshot of a newer plan. A difference records a change and its alert. */
export function advanceFollow(follow: Follow, snapshot: Snapshot): Follow {
  const { snapshot: previous, change } = follow;
  if (snapshot.contentHash === previous.contentHash) return { ...follow, snapshot };

  // Unseen changes accumulate, unless the new plan restores what the user last saw.
  const accumulates =
    change?.isSeen === false && change.before.contentHash !== snapshot.contentHash;
  return {
    ...follow,
    snapshot,
    change: {
      planVersion: snapshot.plan.version,
      before: accumulates ? change.before : previous,
      isSeen: false,
      pendingAlertSince: previous.plan.version,
    },
  };
}

export function updateChange(follow: Follow, values: Partial<ZoningChange>): Follow {
  return { ...follow, change: follow.change && { ...follow.change, ...values } };
}

/** Whether the server has pushed this pending change, possibly under a version that was skipped. */
export function wasPushed(change: ZoningChange, pushedVersions: string[]): boolean {
  const { planVersion, pendingAlertSince } = change;
  return pushedVersions.some(
    (version) =>
      version === planVersion ||
      (pendingAlertSince !== null && compareVersionNames(version, pendingAlertSince) > 0),
  );
}
