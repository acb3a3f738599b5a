import {
  type AreaGeometry,
  type Bounds,
  createBoundsAround,
  createLocalProjection,
  getBoundsCenter,
  getBoundsSizeM,
  getDistanceM,
  type LineGeometry,
  type Position,
} from '../domain/geometry';
import type { LocalizedNames } from '../domain/language';
import type { ParcelResult } from '../domain/parcelResult';
import type { NearbyFacility, NewParcel, Waterway } from '../domain/plan';
import { computeBuildingMass, isDistrict, type MassResult } from '../domain/scene/buildingMass';
import {
  type SceneSite,
  SITE_RADIUS_M,
  type SiteFacility,
  type SiteRoad,
} from '../domain/scene/site';
import type { Viewpoint } from '../domain/scene/viewpoints';
import type { Formatters } from '../i18n/formatters';
import { createSiteLabels } from '../i18n/sceneText';
import type { PlanPackage } from './planPackage';
import { selectRowIdsInCells } from './planShapes';

/** Reaches the centre line of the widest street beside a parcel. */
const STREET_SEARCH_MARGIN_M = 40;

type FacilityRow = Omit<SiteFacility, 'position'> & {
  names: string;
  longitude: number;
  latitude: number;
};

export interface SiteRequest {
  result: ParcelResult;
  newParcel: NewParcel | null;
  massResult: MassResult | null;
  viewpoint: Viewpoint;
  waterway: Waterway;
  /** Writes the labels in the user's language. */
  formatters: Formatters;
}

function findRoads(plan: PlanPackage, bounds: Bounds): Promise<SiteRoad[]> {
  return plan.database.getAll<SiteRoad>(
    `SELECT road_class AS roadClass, width_m AS widthM, geometry FROM roads
      WHERE row_id IN (${selectRowIdsInCells(plan, 'road_cells', bounds)})`,
  );
}

/** SQLite writes the JSON, so that thousands of rows never become JavaScript objects. */
async function selectJsonArray(plan: PlanPackage, fields: string, source: string): Promise<string> {
  const [row] = await plan.database.getAll<{ json: string }>(
    `SELECT json_group_array(json_object(${fields})) AS json FROM ${source}`,
  );
  return row?.json ?? '[]';
}

function findParcelsJson(plan: PlanPackage, bounds: Bounds): Promise<string> {
  return selectJsonArray(
    plan,
    `'rowId', row_id, 'zoningTypeId', zoning_type_id, 'geometry', geometry`,
    `new_parcels WHERE row_id IN (${selectRowIdsInCells(plan, 'new_parcel_cells', bounds)})`,
  );
}

function findBuildingsJson(plan: PlanPackage, bounds: Bounds): Promise<string> {
  return selectJsonArray(
    plan,
    `'rowId', row_id, 'parcelRowId', new_row_id, 'storeyCount', storey_count,
      'heightM', height_m, 'geometry', geometry`,
    `buildings WHERE row_id IN (${selectRowIdsInCells(plan, 'building_cells', bounds)})`,
  );
}

function findFacilities(plan: PlanPackage, bounds: Bounds): Promise<FacilityRow[]> {
  return plan.database.getAll<FacilityRow>(
    `SELECT kind, names, height_m AS heightM, new_row_id AS parcelRowId, longitude, latitude
      FROM facilities WHERE longitude BETWEEN ? AND ? AND latitude BETWEEN ? AND ?`,
    [bounds.west, bounds.east, bounds.south, bounds.north],
  );
}

/** Measures from the same origin as `result`, and keeps the distances that it already states. */
function measureFacility(row: FacilityRow, result: ParcelResult): NearbyFacility {
  const position: Position = [row.longitude, row.latitude];
  const origin = (result.allocation?.parcels[0]?.newParcel ?? result.oldParcel).labelPosition;
  const stated = result.facilities.find(
    (facility) => facility.position[0] === row.longitude && facility.position[1] === row.latitude,
  );
  const names = JSON.parse(row.names) as LocalizedNames;
  return stated ?? { kind: row.kind, names, position, distanceM: getDistanceM(origin, position) };
}

export async function loadBuildingMass(plan: PlanPackage, parcel: NewParcel): Promise<MassResult> {
  const { widthM, heightM } = getBoundsSizeM(parcel.bounds);
  const searchBounds = createBoundsAround(
    getBoundsCenter(parcel.bounds),
    widthM + 2 * STREET_SEARCH_MARGIN_M,
    heightM + 2 * STREET_SEARCH_MARGIN_M,
  );
  const [[row], roads] = await Promise.all([
    plan.database.getAll<{ geometry: string }>(
      'SELECT geometry FROM new_parcels WHERE row_id = ?',
      [parcel.rowId],
    ),
    findRoads(plan, searchBounds),
  ]);
  if (!row) throw new Error(`New parcel with row_id ${parcel.rowId} is missing`);
  const streets = roads.map((road) => ({
    widthM: road.widthM,
    geometry: JSON.parse(road.geometry) as LineGeometry,
  }));
  return computeBuildingMass(parcel, JSON.parse(row.geometry) as AreaGeometry, streets);
}

export async function loadSceneSite(plan: PlanPackage, request: SiteRequest): Promise<SceneSite> {
  const { result, viewpoint, newParcel } = request;
  const plot = newParcel && !isDistrict(newParcel) ? newParcel : null;
  const bounds = createBoundsAround(viewpoint.center, 2 * SITE_RADIUS_M);
  const [parcelsJson, buildingsJson, roads, facilityRows] = await Promise.all([
    findParcelsJson(plan, bounds),
    findBuildingsJson(plan, bounds),
    findRoads(plan, bounds),
    findFacilities(plan, bounds),
  ]);
  // From the water, labels on the banks would only cover the ships and the bridge.
  const isOverWater = viewpoint.kind === 'canal' || viewpoint.kind === 'bridge';
  const { toMetric } = createLocalProjection(viewpoint.center);
  const getDistanceToCenter = ({ position }: NearbyFacility) => Math.hypot(...toMetric(position));
  const labelledFacilities = (isOverWater ? [] : facilityRows)
    .map((row) => measureFacility(row, result))
    .sort((first, second) => getDistanceToCenter(first) - getDistanceToCenter(second));
  return {
    center: viewpoint.center,
    focus: viewpoint.focus,
    subject: {
      oldGeometry: result.oldParcel.geometry,
      parcelRowId: plot?.rowId ?? null,
      mass: request.massResult?.mass ?? null,
    },
    zoningTypes: plan.zoningTypes.map(({ id, legendColor, category }) => ({
      id,
      legendColor,
      category,
    })),
    parcelsJson,
    buildingsJson,
    roads,
    facilities: facilityRows.map(({ kind, parcelRowId, heightM, longitude, latitude }) => ({
      kind,
      parcelRowId,
      heightM,
      position: [longitude, latitude],
    })),
    waterway: request.waterway,
    labels: createSiteLabels(request.formatters, result, plot, labelledFacilities),
  };
}
