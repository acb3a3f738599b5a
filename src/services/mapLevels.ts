import type { Bounds } from '../domain/geometry';
import type { PlanPackage } from './planPackage';
import { selectRowIdsInCells } from './planShapes';

type MapLayerName = 'zoning' | 'roads' | 'water' | 'plan_areas' | 'plan_boundaries';

/** One layer at one level of detail. */
export interface MapLevel {
  name: string;
  /** In a larger view, in square degrees, the level is too fine to be worth counting. */
  maxViewArea: number;
  /** A table or subquery with the columns of map_shapes. */
  shapesSql: string;
  /** Returns a subquery for the ids of the rows in the grid cells that touch `bounds`. */
  selectRowIds(bounds: Bounds): string;
}

interface MapLevelRow {
  level_id: number;
  layer: MapLayerName;
  cell_size_degrees: number;
}

/** The most grid cells in view at which a generalized level is tried. */
const MAX_CELL_COUNT = 30;

/** A vertex with 7 decimals takes 24 characters of GeoJSON. */
const ESTIMATED_VERTEX_COUNT = 'length(geometry) / 24 AS vertex_count';

const EXACT_LEVELS = {
  oldParcels: {
    cellTable: 'old_parcel_cells',
    maxCellCount: 16,
    shapesSql: `(SELECT *, NULL AS style, ${ESTIMATED_VERTEX_COUNT} FROM old_parcels)`,
  },
  newParcels: {
    cellTable: 'new_parcel_cells',
    maxCellCount: 16,
    shapesSql: `(SELECT *, ${ESTIMATED_VERTEX_COUNT},
      (SELECT legend_color FROM zoning_types WHERE id = zoning_type_id) AS style FROM new_parcels)`,
  },
  // The table has no bounds, so only the grid cells select its rows.
  roads: {
    cellTable: 'road_cells',
    maxCellCount: 90,
    shapesSql: `(SELECT *, width_m AS style, ${ESTIMATED_VERTEX_COUNT},
      -180 AS west, -90 AS south, 180 AS east, 90 AS north FROM roads)`,
  },
} as const;

export function getExactLevel(plan: PlanPackage, name: keyof typeof EXACT_LEVELS): MapLevel {
  const { cellTable, maxCellCount, shapesSql } = EXACT_LEVELS[name];
  return {
    name,
    maxViewArea: maxCellCount * plan.meta.cellSizeDegrees ** 2,
    shapesSql,
    selectRowIds: (bounds) => selectRowIdsInCells(plan, cellTable, bounds),
  };
}

function readMapLevel(row: MapLevelRow): MapLevel {
  const getCellIndex = (degrees: number) => Math.floor(degrees / row.cell_size_degrees);
  return {
    name: `${row.layer}${row.level_id}`,
    maxViewArea: MAX_CELL_COUNT * row.cell_size_degrees ** 2,
    shapesSql: 'map_shapes',
    selectRowIds: ({ west, south, east, north }) =>
      `SELECT row_id FROM map_shape_cells WHERE level_id = ${row.level_id}
        AND cell_x BETWEEN ${getCellIndex(west)} AND ${getCellIndex(east)}
        AND cell_y BETWEEN ${getCellIndex(south)} AND ${getCellIndex(north)}`,
  };
}

/** Returns a function that lists a layer's generalized levels, finest first. */
export async function loadMapLevels(
  plan: PlanPackage,
): Promise<(layer: MapLayerName) => MapLevel[]> {
  const rows = await plan.database.getAll<MapLevelRow>(
    'SELECT * FROM map_levels ORDER BY level_id',
  );
  return (layer) => rows.filter((row) => row.layer === layer).map(readMapLevel);
}
