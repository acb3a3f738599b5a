import { advanceFollow } from '../domain/follows/follow';
import type { FollowList } from '../domain/follows/followList';
import { createSnapshot, type Snapshot } from '../domain/follows/snapshot';
import { supersedesPlan } from '../domain/planVersion';
import type { PlanPackage } from './planPackage';
import { findParcelResult } from './planRepository';

export async function readSnapshot(plan: PlanPackage, oldParcelId: string): Promise<Snapshot> {
  return createSnapshot(plan.meta, await findParcelResult(plan, oldParcelId));
}

/** Compares each follow with `plan`. An older plan, opened as a fallback, is not a change. */
export async function detectChanges(list: FollowList, plan: PlanPackage): Promise<FollowList> {
  const follows = await Promise.all(
    list.follows.map(async (follow) =>
      supersedesPlan(plan.meta, follow.snapshot.plan)
        ? advanceFollow(follow, await readSnapshot(plan, follow.oldParcelId))
        : follow,
    ),
  );
  return { ...list, follows };
}
