import type { MapDrawing, ShapeBudget } from '../domain/map/drawing';
import { MAX_PICK_SCALE } from '../domain/map/picking';
import type { Viewport } from '../domain/map/viewport';
import { mapColors } from '../theme/mapColors';
import { getExactLevel, loadMapLevels } from './mapLevels';
import {
  findOldParcelNumbers,
  getPlanAreaNames,
  type OldParcelNumber,
  type PlanAreaName,
} from './mapRepository';
import { measureLevel, readLayer, readShapes } from './mapShapes';
import { addCasing, createLine, createPolygon, drawWater, LINE_Z_INDEX } from './mapStyles';
import { WATER_BUDGET } from './mapZoningView';
import type { PlanPackage } from './planPackage';

// With their casings and the water, these stay within MAP_BUDGET.
const BOUNDARY_BUDGET: ShapeBudget = { shapeCount: 40, vertexCount: 1000 };
const POLYGON_BUDGET: ShapeBudget = { shapeCount: 380, vertexCount: 5300 };
const BOUNDARY_WIDTH = 2;
const CADASTRE_OUTLINE_WIDTH = 1.25;

export interface CadastreView extends MapDrawing {
  /** True if every old parcel in view is drawn. */
  showsParcels: boolean;
  parcelNumbers: OldParcelNumber[];
  planAreaNames: PlanAreaName[];
}

/** Reads what Pick from Map draws: plan areas from afar, old parcels up close, and no zoning. */
export async function readCadastreView(
  plan: PlanPackage,
  { bounds, metresPerPoint }: Viewport,
): Promise<CadastreView> {
  const getLevels = await loadMapLevels(plan);
  const request = { bounds, budget: POLYGON_BUDGET };
  const parcelLevel = getExactLevel(plan, 'oldParcels');
  const showsParcels =
    metresPerPoint <= MAX_PICK_SCALE && (await measureLevel(plan, parcelLevel, request)) !== null;
  const boundaries = await readLayer(plan, getLevels('plan_boundaries'), {
    bounds,
    budget: BOUNDARY_BUDGET,
  });
  const lines = boundaries.flatMap((shape) =>
    addCasing(
      createLine(shape, mapColors.planAreaOutline, BOUNDARY_WIDTH, LINE_Z_INDEX.planBoundary),
    ),
  );

  // The canal is left out up close, where it would hide the old parcels under it.
  if (showsParcels) {
    const [parcels, parcelNumbers] = await Promise.all([
      readShapes(plan, parcelLevel, request),
      findOldParcelNumbers(plan, bounds),
    ]);
    const { cadastreFill, cadastreOutline } = mapColors;
    const polygons = parcels.map((shape) =>
      createPolygon(shape, cadastreFill, cadastreOutline, CADASTRE_OUTLINE_WIDTH),
    );
    return { polygons, lines, showsParcels, parcelNumbers, planAreaNames: [] };
  }

  const [areas, water, planAreaNames] = await Promise.all([
    readLayer(plan, getLevels('plan_areas'), request),
    readLayer(plan, getLevels('water'), { bounds, budget: WATER_BUDGET }),
    getPlanAreaNames(plan),
  ]);
  const areaPolygons = areas.map((shape) => createPolygon(shape, mapColors.planAreaFill));
  const polygons = [...areaPolygons, ...drawWater(water)];
  return { polygons, lines, showsParcels, parcelNumbers: [], planAreaNames };
}
