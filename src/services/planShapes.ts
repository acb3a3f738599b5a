import type { AreaGeometry, Bounds, LineGeometry } from '../domain/geometry';
import type { NewParcelShape, PlanSection, Waterway } from '../domain/plan';
import type { PlanPackage } from './planPackage';
import { type BridgeRow, readBridge } from './planRows';

type CellTable = 'old_parcel_cells' | 'new_parcel_cells' | 'road_cells' | 'building_cells';

/** Returns a subquery for the row ids that `table` lists in the grid cells touching `bounds`. */
export function selectRowIdsInCells(plan: PlanPackage, table: CellTable, bounds: Bounds): string {
  const getCellIndex = (degrees: number) => Math.floor(degrees / plan.meta.cellSizeDegrees);
  const firstColumn = getCellIndex(bounds.west);
  const columnCount = getCellIndex(bounds.east) - firstColumn + 1;
  // With a list of columns, SQLite can also use the index for the range of cell_y.
  const columns = Array.from({ length: columnCount }, (_, offset) => firstColumn + offset);
  return `SELECT row_id FROM ${table} WHERE cell_x IN (${columns.join(',')})
    AND cell_y BETWEEN ${getCellIndex(bounds.south)} AND ${getCellIndex(bounds.north)}`;
}

export async function findNewParcelShapes(
  plan: PlanPackage,
  bounds: Bounds,
): Promise<NewParcelShape[]> {
  const rows = await plan.database.getAll<{ row_id: number; type_id: string; geometry: string }>(
    `SELECT row_id, zoning_type_id AS type_id, geometry FROM new_parcels
      WHERE row_id IN (${selectRowIdsInCells(plan, 'new_parcel_cells', bounds)})
      AND east >= ? AND west <= ? AND north >= ? AND south <= ?`,
    [bounds.west, bounds.east, bounds.south, bounds.north],
  );
  return rows.map((row) => ({
    rowId: row.row_id,
    zoningType: plan.getZoningType(row.type_id),
    geometry: JSON.parse(row.geometry) as AreaGeometry,
  }));
}

export async function getWaterway(plan: PlanPackage): Promise<Waterway> {
  const [canalRows, bridgeRows] = await Promise.all([
    plan.database.getAll<{ part: string; geometry: string }>('SELECT * FROM canal'),
    plan.database.getAll<BridgeRow>('SELECT * FROM bridges ORDER BY row_id'),
  ]);
  const readPart = <Geometry>(part: string) => {
    const row = canalRows.find((candidate) => candidate.part === part);
    return row ? (JSON.parse(row.geometry) as Geometry) : null;
  };
  return {
    water: readPart<AreaGeometry>('water'),
    centerLine: readPart<LineGeometry>('center_line'),
    bridges: bridgeRows.map(readBridge),
  };
}

export async function getPlanSection(plan: PlanPackage, bounds: Bounds): Promise<PlanSection> {
  const [shapes, waterway] = await Promise.all([
    findNewParcelShapes(plan, bounds),
    getWaterway(plan),
  ]);
  return { bounds, shapes, waterway };
}
