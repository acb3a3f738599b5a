import { z } from 'zod';

import { type Follow, followSchema } from './follow';

/** Keeps the stored list, with its snapshots, well under Android's 2 MB limit for one value. */
export const MAX_FOLLOW_COUNT = 500;

const editsSchema = z.object({
  /** Newest first. */
  follows: z.array(followSchema),
  /** Unfollows that the account has not received yet. */
  removedIds: z.array(z.string()),
});

export const followListSchema = editsSchema.extend({
  /** The owner of `follows`; null while they belong to the device alone. */
  accountId: z.string().nullable(),
  /** Edits that other accounts did not sync before they signed out. They are never shown. */
  suspendedEdits: z.record(z.string(), editsSchema),
});

export type FollowList = z.infer<typeof followListSchema>;

export const EMPTY_FOLLOW_LIST: FollowList = {
  follows: [],
  removedIds: [],
  accountId: null,
  suspendedEdits: {},
};

export function findFollow(list: FollowList, oldParcelId: string): Follow | undefined {
  return list.follows.find((follow) => follow.oldParcelId === oldParcelId);
}

export function hasUnsyncedEdits({ follows, removedIds }: FollowList): boolean {
  return removedIds.length > 0 || follows.some((follow) => follow.syncedVersion === null);
}

/** Adds the follows whose parcels `list` lacks, and cancels their pending removal. */
export function addFollows(list: FollowList, follows: Follow[]): FollowList {
  const newFollows = follows.filter((follow) => !findFollow(list, follow.oldParcelId));
  const newIds = new Set(newFollows.map((follow) => follow.oldParcelId));
  return {
    ...list,
    follows: [...newFollows, ...list.follows].sort((a, b) => b.createdAt - a.createdAt),
    removedIds: list.removedIds.filter((id) => !newIds.has(id)),
  };
}

export function removeFollow(list: FollowList, oldParcelId: string): FollowList {
  // An unsynced follow is queued for removal too, since its upload may be in progress.
  const removedIds = list.accountId === null ? [] : [...new Set([...list.removedIds, oldParcelId])];
  const follows = list.follows.filter((follow) => follow.oldParcelId !== oldParcelId);
  return { ...list, follows, removedIds };
}

export function updateFollow(
  list: FollowList,
  oldParcelId: string,
  transform: (follow: Follow) => Follow,
): FollowList {
  const follows = list.follows.map((follow) =>
    follow.oldParcelId === oldParcelId ? transform(follow) : follow,
  );
  return { ...list, follows };
}

function releaseAccount(list: FollowList): FollowList {
  const { accountId, removedIds } = list;
  if (accountId === null) return list;
  if (!hasUnsyncedEdits(list)) return { ...EMPTY_FOLLOW_LIST, suspendedEdits: list.suspendedEdits };
  const follows = list.follows.filter((follow) => follow.syncedVersion === null);
  const suspendedEdits = { ...list.suspendedEdits, [accountId]: { follows, removedIds } };
  return { ...EMPTY_FOLLOW_LIST, suspendedEdits };
}

/** Follows made while signed out join `accountId`. Those of another account never do. */
export function switchAccount(list: FollowList, accountId: string | null): FollowList {
  if (list.accountId === accountId) return list;
  const deviceList = releaseAccount(list);
  if (accountId === null) return deviceList;
  const { [accountId]: edits, ...suspendedEdits } = deviceList.suspendedEdits;
  const accountList = { ...EMPTY_FOLLOW_LIST, ...edits, accountId, suspendedEdits };
  return addFollows(accountList, deviceList.follows);
}

/** Removes every trace of a deleted account, whose unsynced edits have no sign-in to wait for. */
export function discardAccount(list: FollowList, accountId: string): FollowList {
  const releasedList = list.accountId === accountId ? releaseAccount(list) : list;
  const suspendedEdits = { ...releasedList.suspendedEdits };
  delete suspendedEdits[accountId];
  return { ...releasedList, suspendedEdits };
}
