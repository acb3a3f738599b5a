import type { AreaGeometry, Bounds, LineGeometry, Position } from '../domain/geometry';
import type { LocalizedNames } from '../domain/language';
import type {
  Bridge,
  BridgeStyle,
  BuildingRight,
  FacilityKind,
  LegalStatus,
  NearbyFacility,
  Neighbourhood,
  NewParcel,
  OldParcel,
  PlanMeta,
  ZoningCategory,
  ZoningType,
} from '../domain/plan';

interface LocatedRow extends Bounds {
  label_longitude: number;
  label_latitude: number;
}

export interface PlanMetaRow extends Bounds {
  name: string;
  district: string;
  version: string;
  published_at: string;
  legal_status: LegalStatus;
  is_sample: number;
  register_check: string;
  checksum: string;
  attribution: string | null;
  cell_size_degrees: number;
  center_longitude: number;
  center_latitude: number;
}

export interface NeighbourhoodRow extends LocatedRow {
  id: string;
  names: string;
  has_blockless_parcels: number;
}

export interface ZoningTypeRow {
  id: string;
  legend_color: string;
  category: ZoningCategory;
  names: string;
}

export interface OldParcelRow extends LocatedRow {
  row_id: number;
  id: string;
  neighbourhood_id: string;
  block: number;
  parcel: number;
  area_m2: number;
  area_source: OldParcel['areaSource'];
  article18: number;
  road_ratio: number;
  canal_ratio: number;
  outside_ratio: number;
  canal_distance_m: number | null;
  content_hash: string;
  geometry: string;
}

export interface NewParcelRow extends LocatedRow {
  row_id: number;
  neighbourhood_id: string | null;
  block: number | null;
  parcel: number | null;
  zoning_type_id: string;
  area_m2: number;
  far: BuildingRight;
  coverage: BuildingRight;
  max_height_m: BuildingRight;
  storey_count: BuildingRight;
  front_setback_m: number | null;
  side_setback_m: number | null;
  article18: number;
  plan_note: string | null;
}

/** The columns of `NewParcelRow`. Geometry is left out, since a zoning district's can be large. */
export const NEW_PARCEL_COLUMNS = `row_id, neighbourhood_id, block, parcel, zoning_type_id, area_m2,
  far, coverage, max_height_m, storey_count, front_setback_m, side_setback_m, article18, plan_note,
  label_longitude, label_latitude, west, south, east, north`;

export interface NearbyFacilityRow {
  kind: FacilityKind;
  names: string;
  longitude: number;
  latitude: number;
  distance_m: number;
}

export interface BridgeRow {
  row_id: number;
  names: string;
  style: BridgeStyle;
  width_m: number;
  has_railway: number;
  geometry: string;
}

function readBounds({ west, south, east, north }: Bounds): Bounds {
  return { west, south, east, north };
}

function readLocation(row: LocatedRow): { labelPosition: Position; bounds: Bounds } {
  return { labelPosition: [row.label_longitude, row.label_latitude], bounds: readBounds(row) };
}

export function readPlanMeta(row: PlanMetaRow): PlanMeta {
  return {
    name: row.name,
    district: row.district,
    version: row.version,
    publishedAt: row.published_at,
    legalStatus: row.legal_status,
    isSample: row.is_sample === 1,
    isRegisterChecked: row.register_check === 'passed',
    checksum: row.checksum,
    attribution: row.attribution,
    cellSizeDegrees: row.cell_size_degrees,
    bounds: readBounds(row),
    center: [row.center_longitude, row.center_latitude],
  };
}

export function readNeighbourhood(row: NeighbourhoodRow): Neighbourhood {
  return {
    id: row.id,
    names: JSON.parse(row.names) as LocalizedNames,
    hasBlocklessParcels: row.has_blockless_parcels === 1,
    ...readLocation(row),
  };
}

export function readZoningType(row: ZoningTypeRow): ZoningType {
  return {
    id: row.id,
    legendColor: row.legend_color,
    category: row.category,
    names: JSON.parse(row.names) as LocalizedNames,
  };
}

export function readOldParcel(row: OldParcelRow): OldParcel {
  return {
    id: row.id,
    neighbourhoodId: row.neighbourhood_id,
    block: row.block,
    parcel: row.parcel,
    areaM2: row.area_m2,
    areaSource: row.area_source,
    isArticle18: row.article18 === 1,
    contentHash: row.content_hash,
    geometry: JSON.parse(row.geometry) as AreaGeometry,
    ...readLocation(row),
  };
}

export function readNewParcel(
  row: NewParcelRow,
  zoningType: ZoningType,
  neighbourhood: Neighbourhood | null,
): NewParcel {
  const { block, parcel } = row;
  return {
    rowId: row.row_id,
    number: block === null || parcel === null ? null : { neighbourhood, block, parcel },
    zoningType,
    areaM2: row.area_m2,
    rights: {
      far: row.far,
      coverage: row.coverage,
      maxHeightM: row.max_height_m,
      storeyCount: row.storey_count,
      frontSetbackM: row.front_setback_m,
      sideSetbackM: row.side_setback_m,
    },
    isArticle18: row.article18 === 1,
    planNote: row.plan_note,
    ...readLocation(row),
  };
}

export function readNearbyFacility(row: NearbyFacilityRow): NearbyFacility {
  return {
    kind: row.kind,
    names: JSON.parse(row.names) as LocalizedNames,
    position: [row.longitude, row.latitude],
    distanceM: row.distance_m,
  };
}

export function readBridge(row: BridgeRow): Bridge {
  return {
    rowId: row.row_id,
    names: JSON.parse(row.names) as LocalizedNames,
    style: row.style,
    widthM: row.width_m,
    hasRailway: row.has_railway === 1,
    geometry: JSON.parse(row.geometry) as LineGeometry,
  };
}
