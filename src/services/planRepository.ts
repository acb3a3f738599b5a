import { createParcelResult, type ParcelResult } from '../domain/parcelResult';
import type { NewParcel, OldParcel, ParcelNumber } from '../domain/plan';
import { type PlanPackage, PlanPackageError } from './planPackage';
import {
  type NearbyFacilityRow,
  NEW_PARCEL_COLUMNS,
  type NewParcelRow,
  type OldParcelRow,
  readNearbyFacility,
  readNewParcel,
  readOldParcel,
} from './planRows';

const OLD_PARCEL_SQL = 'SELECT * FROM old_parcels WHERE id = ?';

const OVERLAPS_SQL = `SELECT ${NEW_PARCEL_COLUMNS}, overlap_ratio
  FROM overlaps JOIN new_parcels ON row_id = new_row_id
  WHERE old_row_id = ? ORDER BY overlap_ratio DESC, row_id`;

const ALLOCATIONS_SQL = `SELECT ${NEW_PARCEL_COLUMNS}, allocated_area_m2, moved_distance_m
  FROM allocations JOIN new_parcels ON row_id = new_row_id
  WHERE old_row_id = ? ORDER BY allocated_area_m2 DESC, row_id`;

const FACILITIES_SQL = `SELECT kind, names, longitude, latitude, distance_m
  FROM nearest_facilities JOIN facilities ON row_id = facility_row_id
  WHERE old_row_id = ? ORDER BY distance_m`;

const NEW_PARCEL_BY_NUMBER_SQL = `SELECT row_id FROM new_parcels
  WHERE neighbourhood_id = ? AND block = ? AND parcel = ?`;

type OverlapRow = NewParcelRow & { overlap_ratio: number };
type AllocationRow = NewParcelRow & { allocated_area_m2: number; moved_distance_m: number };

/** The old parcels that one new parcel came from. */
export interface NewParcelOrigins {
  /** "allocation" names the owners' old parcels; "overlap" only the ground under the new one. */
  relation: 'allocation' | 'overlap';
  oldParcels: OldParcel[];
}

function resolveNewParcel(plan: PlanPackage, row: NewParcelRow): NewParcel {
  const zoningType = plan.getZoningType(row.zoning_type_id);
  return readNewParcel(row, zoningType, plan.findNeighbourhood(row.neighbourhood_id));
}

/** Returns the old parcel alone, which holds no paid zoning data. */
export async function findOldParcel(plan: PlanPackage, id: string): Promise<OldParcel | null> {
  const [row] = await plan.database.getAll<OldParcelRow>(OLD_PARCEL_SQL, [id]);
  return row ? readOldParcel(row) : null;
}

export async function findParcelResult(
  plan: PlanPackage,
  oldParcelId: string,
): Promise<ParcelResult | null> {
  const { database } = plan;
  const [row] = await database.getAll<OldParcelRow>(OLD_PARCEL_SQL, [oldParcelId]);
  if (!row) return null;
  const neighbourhood = plan.findNeighbourhood(row.neighbourhood_id);
  if (!neighbourhood) {
    throw new PlanPackageError('damaged', `Neighbourhood "${row.neighbourhood_id}" is missing`);
  }
  const [overlapRows, allocationRows, facilityRows] = await Promise.all([
    database.getAll<OverlapRow>(OVERLAPS_SQL, [row.row_id]),
    database.getAll<AllocationRow>(ALLOCATIONS_SQL, [row.row_id]),
    database.getAll<NearbyFacilityRow>(FACILITIES_SQL, [row.row_id]),
  ]);
  return createParcelResult({
    plan: plan.meta,
    neighbourhood,
    oldParcel: readOldParcel(row),
    overlaps: overlapRows.map((overlap) => ({
      newParcel: resolveNewParcel(plan, overlap),
      ratio: overlap.overlap_ratio,
    })),
    allocations: allocationRows.map((allocation) => ({
      newParcel: resolveNewParcel(plan, allocation),
      allocatedAreaM2: allocation.allocated_area_m2,
      movedDistanceM: allocation.moved_distance_m,
    })),
    remainderRatios: { road: row.road_ratio, canal: row.canal_ratio, outside: row.outside_ratio },
    canalDistanceM: row.canal_distance_m,
    facilities: facilityRows.map(readNearbyFacility),
  });
}

/** Returns the results in the order of `oldParcelIds`, without parcels that the plan lacks. */
export async function findParcelResults(
  plan: PlanPackage,
  oldParcelIds: string[],
): Promise<ParcelResult[]> {
  const results = await Promise.all(oldParcelIds.map((id) => findParcelResult(plan, id)));
  return results.filter((result) => result !== null);
}

/** Returns the origins of the new parcel with this number, or null if there is none. */
export async function findNewParcelOrigins(
  plan: PlanPackage,
  { neighbourhoodId, block, parcel }: ParcelNumber,
): Promise<NewParcelOrigins | null> {
  const findRelated = async (table: 'allocations' | 'overlaps') => {
    const rows = await plan.database.getAll<OldParcelRow>(
      `SELECT * FROM old_parcels WHERE row_id IN
        (SELECT old_row_id FROM ${table} WHERE new_row_id IN (${NEW_PARCEL_BY_NUMBER_SQL}))
        ORDER BY neighbourhood_id, block, parcel`,
      [neighbourhoodId, block, parcel],
    );
    return rows.map(readOldParcel);
  };
  const [allocated, overlapping] = await Promise.all([
    findRelated('allocations'),
    findRelated('overlaps'),
  ]);
  if (allocated.length > 0) return { relation: 'allocation', oldParcels: allocated };
  return overlapping.length > 0 ? { relation: 'overlap', oldParcels: overlapping } : null;
}
