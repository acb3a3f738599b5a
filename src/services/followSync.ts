import { createFollow, needsUpload } from '../domain/follows/follow';
import { addFollows, findFollow, type FollowList } from '../domain/follows/followList';
import type { CallApi } from './api/client';
import { hasErrorCode } from './api/errors';
import type { ApiSchemas } from './api/types';
import { readSnapshot } from './followSnapshots';
import type { PlanPackage } from './planPackage';

/** The ids travel in the URL, whose length proxies limit. */
const DELETE_BATCH_SIZE = 40;

export type RemoteFollow = ApiSchemas['FollowPublic'];

/** One account's view of the stored list. The user may edit the list between any two calls. */
export interface FollowSyncContext {
  callApi: CallApi;
  plan: PlanPackage;
  getList(): FollowList;
  updateList(transform: (list: FollowList) => FollowList | Promise<FollowList>): Promise<void>;
}

async function sendRemovals({ callApi, getList, updateList }: FollowSyncContext): Promise<void> {
  while (getList().removedIds.length > 0) {
    const batchIds = getList().removedIds.slice(0, DELETE_BATCH_SIZE);
    await callApi((client) =>
      client.DELETE('/follows', { params: { query: { oldParcelId: batchIds } } }),
    );
    await updateList((list) => ({
      ...list,
      removedIds: list.removedIds.filter((id) => !batchIds.includes(id)),
    }));
  }
}

/** Takes over the follows and unfollows of the account's other devices. */
async function mergeRemoteFollows(
  list: FollowList,
  remoteFollows: RemoteFollow[],
  plan: PlanPackage,
): Promise<FollowList> {
  const remoteIds = new Set(remoteFollows.map((remote) => remote.oldParcelId));
  const follows = list.follows.filter(
    (follow) => follow.syncedVersion === null || remoteIds.has(follow.oldParcelId),
  );
  const restoredFollows = await Promise.all(
    remoteFollows
      .filter(({ oldParcelId: id }) => !findFollow(list, id) && !list.removedIds.includes(id))
      .map(async ({ oldParcelId, createdAt, planVersionSeen }) => ({
        ...createFollow(oldParcelId, await readSnapshot(plan, oldParcelId), Date.parse(createdAt)),
        syncedVersion: planVersionSeen,
      })),
  );
  return addFollows({ ...list, follows }, restoredFollows);
}

/** Resolves to the account's follows after the upload, or to null if nothing was uploaded. */
async function uploadFollows(context: FollowSyncContext): Promise<RemoteFollow[] | null> {
  const follows = context
    .getList()
    .follows.filter(needsUpload)
    .map(({ oldParcelId, snapshot }) => ({ oldParcelId, planVersionSeen: snapshot.plan.version }));
  if (follows.length === 0) return null;
  let reply: ApiSchemas['FollowList'];
  try {
    reply = await context.callApi((client) => client.PUT('/follows', { body: { follows } }));
  } catch (error) {
    // The follows stay on this device, which alerts them itself.
    if (hasErrorCode(error, 'limit_reached')) return null;
    throw error;
  }
  const sentVersions = new Map(follows.map((sent) => [sent.oldParcelId, sent.planVersionSeen]));
  await context.updateList((list) => ({
    ...list,
    follows: list.follows.map((follow) => ({
      ...follow,
      syncedVersion: sentVersions.get(follow.oldParcelId) ?? follow.syncedVersion,
    })),
  }));
  return reply.items;
}

/** Exchanges edits with the account, and resolves to its follows. */
export async function syncFollows(context: FollowSyncContext): Promise<RemoteFollow[]> {
  await sendRemovals(context);
  // Reading first keeps the upload from restoring a follow that another device removed.
  const { items } = await context.callApi((client) => client.GET('/follows'));
  await context.updateList((list) => mergeRemoteFollows(list, items, context.plan));
  return (await uploadFollows(context)) ?? items;
}
