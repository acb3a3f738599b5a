import { type AreaGeometry, type Bounds, getBoundsCenter, type Position } from '../domain/geometry';
import { isInArea } from '../domain/map/hitTest';
import { getPositionBounds, isInBounds } from '../domain/map/viewport';
import type { Bridge, NewParcel, OldParcel, ParcelNumber, ZoningType } from '../domain/plan';
import type { PlanPackage } from './planPackage';
import { type BridgeRow, type OldParcelRow, readBridge, readOldParcel } from './planRows';
import { findNewParcelShapes, selectRowIdsInCells } from './planShapes';

export interface PlanAreaName {
  name: string;
  position: Position;
}

export interface OldParcelNumber extends Pick<ParcelNumber, 'block' | 'parcel'> {
  position: Position;
}

interface LabelRow {
  label_longitude: number;
  label_latitude: number;
}

function readLabelRow<Row extends LabelRow>({ label_longitude, label_latitude, ...columns }: Row) {
  const position: Position = [label_longitude, label_latitude];
  return { ...columns, position };
}

export async function getBridges(plan: PlanPackage): Promise<Bridge[]> {
  const rows = await plan.database.getAll<BridgeRow>('SELECT * FROM bridges ORDER BY row_id');
  return rows.map(readBridge);
}

export async function getPlanAreaNames(plan: PlanPackage): Promise<PlanAreaName[]> {
  const rows = await plan.database.getAll<LabelRow & { name: string }>(
    'SELECT name, label_longitude, label_latitude FROM plan_areas ORDER BY name',
  );
  return rows.map(readLabelRow);
}

export async function getNewParcelGeometry(
  plan: PlanPackage,
  { rowId }: NewParcel,
): Promise<AreaGeometry> {
  const [row] = await plan.database.getAll<{ geometry: string }>(
    'SELECT geometry FROM new_parcels WHERE row_id = ?',
    [rowId],
  );
  if (!row) throw new Error(`new_parcels has no row with rowId ${rowId}`);
  return JSON.parse(row.geometry) as AreaGeometry;
}

/** Returns the numbers of the old parcels labelled in `bounds`, from its centre outwards. */
export async function findOldParcelNumbers(
  plan: PlanPackage,
  bounds: Bounds,
): Promise<OldParcelNumber[]> {
  const rows = await plan.database.getAll<LabelRow & Omit<OldParcelNumber, 'position'>>(
    `SELECT block, parcel, label_longitude, label_latitude FROM old_parcels
      WHERE row_id IN (${selectRowIdsInCells(plan, 'old_parcel_cells', bounds)})
      AND label_longitude BETWEEN ? AND ? AND label_latitude BETWEEN ? AND ?
      ORDER BY max(abs(label_longitude - ?), abs(label_latitude - ?))`,
    [bounds.west, bounds.east, bounds.south, bounds.north, ...getBoundsCenter(bounds)],
  );
  return rows.map(readLabelRow);
}

/** Where the source's parcels overlap, returns the smallest. */
export async function findOldParcelAt(
  plan: PlanPackage,
  position: Position,
): Promise<OldParcel | null> {
  const rowIds = selectRowIdsInCells(plan, 'old_parcel_cells', getPositionBounds(position));
  const rows = await plan.database.getAll<OldParcelRow>(
    `SELECT * FROM old_parcels WHERE row_id IN (${rowIds})
      AND ? BETWEEN west AND east AND ? BETWEEN south AND north ORDER BY area_m2`,
    position,
  );
  return rows.map(readOldParcel).find((parcel) => isInArea(position, parcel.geometry)) ?? null;
}

export async function findZoningTypeAt(
  plan: PlanPackage,
  position: Position,
): Promise<ZoningType | null> {
  const shapes = await findNewParcelShapes(plan, getPositionBounds(position));
  return shapes.find((shape) => isInArea(position, shape.geometry))?.zoningType ?? null;
}

/** Whether `position` is on an old parcel or in a plan area; without plan areas, in the bounds. */
export async function isInPlan(plan: PlanPackage, position: Position): Promise<boolean> {
  if (await findOldParcelAt(plan, position)) return true;
  const rows = await plan.database.getAll<{ geometry: string }>('SELECT geometry FROM plan_areas');
  if (rows.length === 0) return isInBounds(position, plan.meta.bounds);
  return rows.some((row) => isInArea(position, JSON.parse(row.geometry) as AreaGeometry));
}
