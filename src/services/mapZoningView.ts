import type { Bounds } from '../domain/geometry';
import {
  EMPTY_BUDGET,
  MAP_BUDGET,
  type MapDrawing,
  type MapLine,
  measureDrawing,
  scaleBudget,
  type ShapeBudget,
  subtractBudget,
} from '../domain/map/drawing';
import type { MapLayers } from '../domain/map/layers';
import type { Viewport } from '../domain/map/viewport';
import type { ParcelResult } from '../domain/parcelResult';
import type { Bridge } from '../domain/plan';
import { colors } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { getExactLevel, loadMapLevels, type MapLevel } from './mapLevels';
import { getBridges, getNewParcelGeometry } from './mapRepository';
import { readLayer, readShapes, selectLevel, type ShapeRequest } from './mapShapes';
import {
  addCasing,
  drawBridges,
  drawOutline,
  drawRoads,
  drawWater,
  drawZoning,
  LINE_Z_INDEX,
} from './mapStyles';
import type { PlanPackage } from './planPackage';

export const WATER_BUDGET: ShapeBudget = { shapeCount: 12, vertexCount: 700 };
/** Kept for the main roads, however much zoning is in view. */
const ROAD_RESERVE: ShapeBudget = { shapeCount: 75, vertexCount: 1100 };
/** Zoning's share of the budget that remains for shapes outside the view. */
const ZONING_OVERSCAN_SHARE = 0.7;
const ALLOCATED_OUTLINE_WIDTH = 3;
const RELOCATION_LINE_WIDTH = 1.5;

export interface ZoningView extends MapDrawing {
  bridges: Bridge[];
}

/** Returns the bounds of the old parcel and of the parcels allocated for it. */
export function getParcelBounds({ oldParcel, allocation }: ParcelResult): Bounds[] {
  return [
    oldParcel.bounds,
    ...(allocation?.parcels ?? []).map(({ newParcel }) => newParcel.bounds),
  ];
}

/** Outlines the old parcel and its allocated parcels, and joins it to those that moved. */
async function drawParcels(plan: PlanPackage, result: ParcelResult): Promise<MapLine[]> {
  const { oldParcel, allocation } = result;
  const { version } = plan.meta;
  const allocationLines = await Promise.all(
    (allocation?.parcels ?? []).map(async ({ newParcel, relocation }) => {
      const outline = drawOutline(await getNewParcelGeometry(plan, newParcel), {
        key: `${version}:allocatedParcel:${newParcel.rowId}`,
        color: colors.allocatedOutline,
        width: ALLOCATED_OUTLINE_WIDTH,
        zIndex: LINE_Z_INDEX.allocatedParcel,
      });
      if (!relocation) return outline;
      const relocationLines = addCasing({
        key: `${version}:relocation:${oldParcel.id}:${newParcel.rowId}`,
        positions: [oldParcel.labelPosition, newParcel.labelPosition],
        color: colors.allocatedOutline,
        width: RELOCATION_LINE_WIDTH,
        zIndex: LINE_Z_INDEX.relocation,
      });
      return [...outline, ...relocationLines];
    }),
  );
  const oldOutline = drawOutline(oldParcel.geometry, {
    key: `${version}:oldParcel:${oldParcel.id}`,
    color: colors.oldParcelOutline,
    width: sizes.oldParcelOutline,
    zIndex: LINE_Z_INDEX.oldParcel,
  });
  return [...allocationLines.flat(), ...oldOutline];
}

interface LandUseLevels {
  zoning: MapLevel[];
  roads: MapLevel[];
}

/** Divides `budget`: first the zoning in view, then the roads in view, then what lies around. */
async function readLandUse(
  plan: PlanPackage,
  levels: LandUseLevels,
  { bounds, budget, anchors }: ShapeRequest,
  style: { opacity: number; metresPerPoint: number },
): Promise<MapDrawing> {
  const roadReserve = levels.roads.length > 0 ? ROAD_RESERVE : EMPTY_BUDGET;
  const zoning = await selectLevel(plan, levels.zoning, {
    bounds,
    anchors,
    budget: subtractBudget(budget, roadReserve),
  });
  const maxRoadBudget = subtractBudget(budget, zoning.size);
  const roads = await selectLevel(plan, levels.roads, { bounds, budget: maxRoadBudget });
  const spareBudget = subtractBudget(maxRoadBudget, roads.size);
  const roadShapes = await readShapes<number>(plan, roads.level, {
    bounds,
    budget: subtractBudget(maxRoadBudget, scaleBudget(spareBudget, ZONING_OVERSCAN_SHARE)),
  });
  const lines = drawRoads(roadShapes, style.metresPerPoint);
  const zoningShapes = await readShapes<string>(plan, zoning.level, {
    bounds,
    anchors,
    budget: subtractBudget(budget, measureDrawing({ polygons: [], lines })),
  });
  const showsParcels = zoning.level === levels.zoning[0];
  return { polygons: drawZoning(zoningShapes, style.opacity, showsParcels), lines };
}

/** Reads what Map draws, within `MAP_BUDGET`. */
export async function readZoningView(
  plan: PlanPackage,
  result: ParcelResult,
  { bounds, metresPerPoint }: Viewport,
  { showsZoning, showsRoads, showsFullPlan, zoningOpacity }: MapLayers,
): Promise<ZoningView> {
  const getLevels = await loadMapLevels(plan);
  const [water, bridges, parcelLines] = await Promise.all([
    readLayer(plan, getLevels('water'), { bounds, budget: WATER_BUDGET }),
    getBridges(plan),
    drawParcels(plan, result),
  ]);
  const polygons = drawWater(water);
  const lines = [...drawBridges(bridges, plan.meta.version, metresPerPoint), ...parcelLines];

  // A district reaches far beyond the radius, so the nearby view stops at the level of blocks.
  const generalizedLevels = getLevels('zoning').slice(0, showsFullPlan ? undefined : 1);
  const levels = {
    zoning: showsZoning ? [getExactLevel(plan, 'newParcels'), ...generalizedLevels] : [],
    roads: showsRoads ? [getExactLevel(plan, 'roads'), ...getLevels('roads')] : [],
  };
  const request = {
    bounds,
    budget: subtractBudget(MAP_BUDGET, measureDrawing({ polygons, lines })),
    anchors: showsFullPlan ? undefined : getParcelBounds(result),
  };
  const style = { opacity: zoningOpacity, metresPerPoint };
  const landUse = await readLandUse(plan, levels, request, style);
  return {
    polygons: [...polygons, ...landUse.polygons],
    lines: [...landUse.lines, ...lines],
    bridges,
  };
}
