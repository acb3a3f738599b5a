import type { AreaGeometry, Bounds, LineGeometry, Position } from './geometry';
import type { LocalizedNames } from './language';

export type LegalStatus = 'posted' | 'final' | 'stayed' | 'annulled' | 'unknown';

export interface PlanMeta {
  name: string;
  district: string;
  version: string;
  /** YYYY-MM-DD */
  publishedAt: string;
  legalStatus: LegalStatus;
  isSample: boolean;
  isRegisterChecked: boolean;
  checksum: string;
  attribution: string | null;
  cellSizeDegrees: number;
  bounds: Bounds;
  center: Position;
}

export interface Neighbourhood {
  id: string;
  names: LocalizedNames;
  hasBlocklessParcels: boolean;
  labelPosition: Position;
  bounds: Bounds;
}

export type ZoningCategory =
  | 'residential'
  | 'mixed'
  | 'commercial'
  | 'tourism'
  | 'industrial'
  | 'public'
  | 'education'
  | 'health'
  | 'religious'
  | 'green'
  | 'agricultural'
  | 'water'
  | 'infrastructure'
  | 'other';

export interface ZoningType {
  id: string;
  legendColor: string;
  category: ZoningCategory;
  names: LocalizedNames;
}

/** A limit, no limit ("serbest"), or null when the plan does not state it. */
export type BuildingRight = number | 'unrestricted' | null;

export interface BuildingRights {
  far: BuildingRight;
  coverage: BuildingRight;
  maxHeightM: BuildingRight;
  storeyCount: BuildingRight;
  frontSetbackM: number | null;
  sideSetbackM: number | null;
}

export interface ParcelNumber {
  neighbourhoodId: string;
  /** `NO_BLOCK` for a village parcel without a block. */
  block: number;
  parcel: number;
}

export interface OldParcel extends ParcelNumber {
  id: string;
  areaM2: number;
  areaSource: 'deed' | 'computed';
  isArticle18: boolean;
  contentHash: string;
  labelPosition: Position;
  bounds: Bounds;
  geometry: AreaGeometry;
}

export interface NewParcel {
  /** Valid within one plan package only. */
  rowId: number;
  number: (Pick<ParcelNumber, 'block' | 'parcel'> & { neighbourhood: Neighbourhood | null }) | null;
  zoningType: ZoningType;
  areaM2: number;
  rights: BuildingRights;
  isArticle18: boolean;
  planNote: string | null;
  labelPosition: Position;
  bounds: Bounds;
}

export type FacilityKind = 'school' | 'mosque' | 'health' | 'park';

export interface NearbyFacility {
  kind: FacilityKind;
  names: LocalizedNames;
  position: Position;
  distanceM: number;
}

export interface NewParcelShape {
  rowId: number;
  zoningType: ZoningType;
  geometry: AreaGeometry;
}

export type BridgeStyle = 'cable_stayed' | 'suspension' | 'tied_arch' | 'harp' | 'extradosed';

export interface Bridge {
  rowId: number;
  names: LocalizedNames;
  style: BridgeStyle;
  widthM: number;
  hasRailway: boolean;
  geometry: LineGeometry;
}

export interface Waterway {
  water: AreaGeometry | null;
  centerLine: LineGeometry | null;
  bridges: Bridge[];
}

/** Everything that the plan draws inside `bounds`. */
export interface PlanSection {
  bounds: Bounds;
  shapes: NewParcelShape[];
  waterway: Waterway;
}
