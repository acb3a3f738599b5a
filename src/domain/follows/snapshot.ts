import { z } from 'zod';

import type { ParcelResult } from '../parcelResult';
import type { NewParcel } from '../plan';
import type { PlanVersion } from '../planVersion';

const rightSchema = z.union([z.number(), z.literal('unrestricted')]).nullable();

const entrySchema = z.object({
  number: z
    .object({ neighbourhoodId: z.string().nullable(), block: z.number(), parcel: z.number() })
    .nullable(),
  zoningTypeId: z.string(),
  /** Shown if a later plan lacks the zoning type. */
  zoningNameTr: z.string(),
  areaM2: z.number(),
  rights: z.object({
    far: rightSchema,
    coverage: rightSchema,
    maxHeightM: rightSchema,
    storeyCount: rightSchema,
    frontSetbackM: z.number().nullable(),
    sideSetbackM: z.number().nullable(),
  }),
  planNote: z.string().nullable(),
  relation: z.discriminatedUnion('kind', [
    z.object({ kind: z.literal('allocation'), areaM2: z.number(), distanceM: z.number() }),
    z.object({ kind: z.literal('overlap'), percent: z.number() }),
  ]),
});

export const snapshotSchema = z.object({
  plan: z.object({ version: z.string(), publishedAt: z.string(), isSample: z.boolean() }),
  /** Null if the plan lacks the parcel. */
  contentHash: z.string().nullable(),
  /** Allocations, then overlaps; each largest first. */
  entries: z.array(entrySchema),
});

/** One new parcel, and its relation to the old parcel. */
export type SnapshotEntry = z.infer<typeof entrySchema>;

/** What one plan version says about an old parcel. It outlives that version's package. */
export type Snapshot = z.infer<typeof snapshotSchema>;

/** The same new parcel in two versions. One side is null if it was added or dropped. */
export type EntryPair =
  { before: SnapshotEntry | null; after: SnapshotEntry } | { before: SnapshotEntry; after: null };

function createEntry(newParcel: NewParcel, relation: SnapshotEntry['relation']): SnapshotEntry {
  const { number, zoningType, areaM2, rights, planNote } = newParcel;
  return {
    number: number && {
      neighbourhoodId: number.neighbourhood?.id ?? null,
      block: number.block,
      parcel: number.parcel,
    },
    zoningTypeId: zoningType.id,
    zoningNameTr: zoningType.names.tr,
    areaM2,
    rights,
    planNote,
    relation,
  };
}

/** `result` is null if the plan lacks the parcel. */
export function createSnapshot(plan: PlanVersion, result: ParcelResult | null): Snapshot {
  const { version, publishedAt, isSample } = plan;
  const allocations = (result?.allocation?.parcels ?? []).map((allocated) =>
    createEntry(allocated.newParcel, {
      kind: 'allocation',
      areaM2: allocated.allocatedAreaM2,
      distanceM: allocated.relocation?.distanceM ?? 0,
    }),
  );
  const overlaps = (result?.overlaps ?? []).map(({ newParcel, percent }) =>
    createEntry(newParcel, { kind: 'overlap', percent }),
  );
  return {
    plan: { version, publishedAt, isSample },
    contentHash: result?.oldParcel.contentHash ?? null,
    entries: [...allocations, ...overlaps],
  };
}

/** Public land often has no number, so its zoning type identifies it. */
function getEntryKey({ number, zoningTypeId }: SnapshotEntry): string {
  return number ? `${number.neighbourhoodId}-${number.block}-${number.parcel}` : zoningTypeId;
}

function pairEntries(earlierEntries: SnapshotEntry[], laterEntries: SnapshotEntry[]): EntryPair[] {
  const unmatchedEntries = [...earlierEntries];
  const matches = laterEntries.map((after) => {
    const index = unmatchedEntries.findIndex((entry) => getEntryKey(entry) === getEntryKey(after));
    return index < 0 ? undefined : unmatchedEntries.splice(index, 1)[0];
  });
  const pairs = laterEntries.map((after, index) => ({
    before: matches[index] ?? unmatchedEntries.shift() ?? null,
    after,
  }));
  return [...pairs, ...unmatchedEntries.map((before) => ({ before, after: null }))];
}

/** Pairs new parcels by number, and the rest by size. Allocations never pair with overlaps. */
export function pairSnapshotEntries(before: Snapshot, after: Snapshot): EntryPair[] {
  return (['allocation', 'overlap'] as const).flatMap((kind) => {
    const hasKind = (entry: SnapshotEntry) => entry.relation.kind === kind;
    return pairEntries(before.entries.filter(hasKind), after.entries.filter(hasKind));
  });
}
