import {
  type AreaGeometry,
  type Bounds,
  createLocalProjection,
  getBoundsSizeM,
  getPolygons,
  type LineGeometry,
} from '../domain/geometry';
import { NEARBY_RADIUS_M } from '../domain/map/camera';
import {
  EMPTY_BUDGET,
  type MapShape,
  type ShapeBudget,
  sortByKey,
  takeWithinBudget,
} from '../domain/map/drawing';
import { expandBounds, intersectBounds } from '../domain/map/viewport';
import type { MapLevel } from './mapLevels';
import type { PlanPackage } from './planPackage';

/** Spare budget goes to shapes this far outside the view, as a fraction of its width. */
const OVERSCAN_RATIO = 0.25;

export interface ShapeRequest {
  bounds: Bounds;
  budget: ShapeBudget;
  /** Limits the shapes to those within `NEARBY_RADIUS_M` of one of these bounds. */
  anchors?: Bounds[];
}

interface LevelSelection {
  level: MapLevel | undefined;
  /** The part of the budget that the level's shapes in view take. */
  size: ShapeBudget;
}

interface ShapeRow<Style> {
  row_id: number;
  style: Style;
  geometry: string;
}

/** Returns the SQL condition that a row's bounds are within `NEARBY_RADIUS_M` of `anchor`. */
function selectIsNearby({ west, south, east, north }: Bounds): string {
  const [scaleX, scaleY] = createLocalProjection([west, south]).toMetric([west + 1, south + 1]);
  const gapX = `max(west - (${east}), (${west}) - east, 0) * ${scaleX}`;
  const gapY = `max(south - (${north}), (${south}) - north, 0) * ${scaleY}`;
  return `${gapX} * ${gapX} + ${gapY} * ${gapY} <= ${NEARBY_RADIUS_M ** 2}`;
}

/** Returns SQL for how far, in degrees, a row lies outside `bounds`; 0 if it touches them. */
function selectGap({ west, south, east, north }: Bounds): string {
  return `max(0, west - (${east}), (${west}) - east, south - (${north}), (${south}) - north)`;
}

/** Orders rows by their gap to the view, then to the nearest anchor, then from the largest. */
function selectPriority(bounds: Bounds, anchors: Bounds[] = []): string {
  // With one argument, min() would be the aggregate function.
  const anchorGap = anchors.length > 0 ? [`min(360, ${anchors.map(selectGap).join(', ')})`] : [];
  return [selectGap(bounds), ...anchorGap, 'row_id'].join(', ');
}

function getSearchAreas(bounds: Bounds, anchors?: Bounds[]): Bounds[] {
  if (!anchors) return [bounds];
  return anchors.flatMap(
    (anchor) => intersectBounds(bounds, expandBounds(anchor, NEARBY_RADIUS_M)) ?? [],
  );
}

/** Returns the FROM and WHERE clauses for the level's shapes in `bounds`. */
function selectShapesIn(level: MapLevel, bounds: Bounds, anchors?: Bounds[]): string {
  const rowIds = getSearchAreas(bounds, anchors).map(level.selectRowIds).join(' UNION ALL ');
  return `FROM ${level.shapesSql} WHERE row_id IN (${rowIds})
    AND east >= ${bounds.west} AND west <= ${bounds.east}
    AND north >= ${bounds.south} AND south <= ${bounds.north}
    ${anchors ? `AND (${anchors.map(selectIsNearby).join(' OR ')})` : ''}`;
}

/** Returns the size of the level's shapes in view, or null if they exceed the budget. */
export async function measureLevel(
  plan: PlanPackage,
  level: MapLevel,
  { bounds, budget, anchors }: ShapeRequest,
): Promise<ShapeBudget | null> {
  const isTooLarge = ({ west, south, east, north }: Bounds) =>
    (east - west) * (north - south) > level.maxViewArea;
  if (getSearchAreas(bounds, anchors).some(isTooLarge)) return null;
  const [size = budget] = await plan.database.getAll<ShapeBudget>(
    `SELECT count(*) AS shapeCount, total(vertex_count) AS vertexCount FROM
      (SELECT vertex_count ${selectShapesIn(level, bounds, anchors)} LIMIT ?)`,
    [budget.shapeCount + 1],
  );
  const fits = size.shapeCount <= budget.shapeCount && size.vertexCount <= budget.vertexCount;
  return fits ? size : null;
}

/** Selects the finest level that fits the budget, or else the coarsest. */
export async function selectLevel(
  plan: PlanPackage,
  levels: MapLevel[],
  request: ShapeRequest,
): Promise<LevelSelection> {
  for (const level of levels) {
    const size = await measureLevel(plan, level, request);
    if (size) return { level, size };
  }
  return { level: levels.at(-1), size: levels.length > 0 ? request.budget : EMPTY_BUDGET };
}

/** Reads the level's shapes in view, then those around the view, until the budget is spent. */
export async function readShapes<Style>(
  plan: PlanPackage,
  level: MapLevel | undefined,
  { bounds, budget, anchors }: ShapeRequest,
): Promise<MapShape<Style>[]> {
  if (!level) return [];
  const overscanBounds = expandBounds(bounds, getBoundsSizeM(bounds).widthM * OVERSCAN_RATIO);
  const rows = await plan.database.getAll<ShapeRow<Style>>(
    `SELECT row_id, style, geometry ${selectShapesIn(level, overscanBounds, anchors)}
      ORDER BY ${selectPriority(bounds, anchors)} LIMIT ?`,
    [budget.shapeCount],
  );
  const keyPrefix = `${plan.meta.version}:${level.name}`;
  const shapes = rows.flatMap(({ row_id, style, geometry: geometryText }) => {
    const geometry = JSON.parse(geometryText) as AreaGeometry | LineGeometry;
    const parts = geometry.type === 'LineString' ? [[geometry.coordinates]] : getPolygons(geometry);
    return parts.map((paths, index) => ({ key: `${keyPrefix}:${row_id}:${index}`, paths, style }));
  });
  return sortByKey(takeWithinBudget(shapes, budget));
}

/** Reads a layer at the finest of `levels` that fits the budget. */
export async function readLayer<Style>(
  plan: PlanPackage,
  levels: MapLevel[],
  request: ShapeRequest,
): Promise<MapShape<Style>[]> {
  const { level } = await selectLevel(plan, levels, request);
  return readShapes(plan, level, request);
}
