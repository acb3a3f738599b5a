import { type CompassDirection, getCompassDirection } from './geometry';
import { apportionPercentages } from './percentages';
import type { NearbyFacility, Neighbourhood, NewParcel, OldParcel, PlanMeta } from './plan';

const REMAINDER_KINDS = ['road', 'canal', 'outside'] as const;

export type RemainderKind = (typeof REMAINDER_KINDS)[number];

interface GroundShare {
  /** area(intersection) / area(old parcel) */
  ratio: number;
  /** The displayed figure. Those of all overlaps and remainders total 100. */
  percent: number;
}

/** What the plan puts on the old ground. It says nothing about ownership. */
export interface Overlap extends GroundShare {
  newParcel: NewParcel;
}

/** Old ground that no new parcel covers. */
export interface Remainder extends GroundShare {
  kind: RemainderKind;
}

export interface AllocatedParcel {
  newParcel: NewParcel;
  allocatedAreaM2: number;
  /** The owner's fraction of the new parcel. */
  ownershipRatio: number;
  estimatedFloorAreaM2: number | null;
  relocation: { distanceM: number; direction: CompassDirection } | null;
}

/** The land that the owner received under Article 18. */
export interface Allocation {
  /** Largest first. */
  parcels: AllocatedParcel[];
  totalAreaM2: number;
  deductionRatio: number;
  estimatedFloorAreaM2: number | null;
}

/** The one model from which Result, the report, the card and the exports take their figures. */
export interface ParcelResult {
  plan: PlanMeta;
  neighbourhood: Neighbourhood;
  oldParcel: OldParcel;
  allocation: Allocation | null;
  /** True for an Article 18 parcel without allocation rows: the land may have moved. */
  isAllocationUnknown: boolean;
  /** Largest first. */
  overlaps: Overlap[];
  remainders: Remainder[];
  /** Distances start at the largest allocated parcel if there is one, else at the old parcel. */
  canalDistanceM: number | null;
  facilities: NearbyFacility[];
}

export interface AllocationRecord {
  newParcel: NewParcel;
  allocatedAreaM2: number;
  movedDistanceM: number;
}

export interface ParcelRecords extends Pick<
  ParcelResult,
  'plan' | 'neighbourhood' | 'oldParcel' | 'canalDistanceM' | 'facilities'
> {
  allocations: AllocationRecord[];
  overlaps: Omit<Overlap, 'percent'>[];
  remainderRatios: Record<RemainderKind, number>;
}

function createAllocatedParcel(oldParcel: OldParcel, record: AllocationRecord): AllocatedParcel {
  const { newParcel, allocatedAreaM2, movedDistanceM } = record;
  const { far } = newParcel.rights;
  const direction = getCompassDirection(oldParcel.labelPosition, newParcel.labelPosition);
  return {
    newParcel,
    allocatedAreaM2,
    ownershipRatio: Math.min(1, allocatedAreaM2 / newParcel.areaM2),
    estimatedFloorAreaM2: typeof far === 'number' ? allocatedAreaM2 * far : null,
    relocation: movedDistanceM > 0 ? { distanceM: movedDistanceM, direction } : null,
  };
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

function createAllocation(oldParcel: OldParcel, records: AllocationRecord[]): Allocation | null {
  if (records.length === 0) return null;
  const parcels = records.map((record) => createAllocatedParcel(oldParcel, record));
  const totalAreaM2 = sumValues(parcels.map((parcel) => parcel.allocatedAreaM2));
  const floorAreas = parcels.map((parcel) => parcel.estimatedFloorAreaM2);
  return {
    parcels,
    totalAreaM2,
    deductionRatio: Math.max(0, 1 - totalAreaM2 / oldParcel.areaM2),
    estimatedFloorAreaM2: floorAreas.every((area) => area !== null) ? sumValues(floorAreas) : null,
  };
}

export function createParcelResult(records: ParcelRecords): ParcelResult {
  const { allocations, overlaps, remainderRatios, ...facts } = records;
  const remainders = REMAINDER_KINDS.map((kind) => ({ kind, ratio: remainderRatios[kind] }));
  const percents = apportionPercentages([...overlaps, ...remainders].map((share) => share.ratio));
  return {
    ...facts,
    allocation: createAllocation(facts.oldParcel, allocations),
    isAllocationUnknown: facts.oldParcel.isArticle18 && allocations.length === 0,
    overlaps: overlaps.map((overlap, index) => ({ ...overlap, percent: percents[index] ?? 0 })),
    remainders: remainders
      .map((remainder, index) => ({
        ...remainder,
        percent: percents[overlaps.length + index] ?? 0,
      }))
      .filter((remainder) => remainder.percent > 0),
  };
}

/** Returns the allocated parcels if there are any, else the overlapping ones; largest first. */
export function getLeadingParcels(result: ParcelResult): NewParcel[] {
  return (result.allocation?.parcels ?? result.overlaps).map((entry) => entry.newParcel);
}
