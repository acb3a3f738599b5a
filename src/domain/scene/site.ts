import type { AreaGeometry, Position } from '../geometry';
import type { FacilityKind, Waterway, ZoningType } from '../plan';
import type { BuildingMass } from './buildingMass';

/** A site holds the features within this distance of its centre. Haze covers the rest. */
export const SITE_RADIUS_M = 1500;

/** GeoJSON as the package stores it. The WebView parses it, since Hermes has no JIT compiler. */
export type GeometryText = string;

export interface SiteParcel {
  rowId: number;
  zoningTypeId: string;
  geometry: GeometryText;
}

export interface SiteBuilding {
  rowId: number;
  parcelRowId: number | null;
  storeyCount: number;
  heightM: number;
  geometry: GeometryText;
}

export interface SiteRoad {
  roadClass: 'arterial' | 'collector' | 'local';
  widthM: number;
  geometry: GeometryText;
}

export interface SiteFacility {
  kind: FacilityKind;
  parcelRowId: number | null;
  heightM: number | null;
  position: Position;
}

export interface SiteLabel {
  kind: FacilityKind | 'newParcel' | 'oldParcel';
  title: string;
  detail: string;
  position: Position;
}

/** What the camera frames at the centre of a site. */
export type SiteFocus =
  | { kind: 'parcel'; sizeM: number }
  | { kind: 'facility' }
  | { kind: 'canal' }
  | { kind: 'bridge'; rowId: number };

/** The queried land. */
export interface SiteSubject {
  oldGeometry: AreaGeometry;
  parcelRowId: number | null;
  mass: BuildingMass | null;
}

/** Everything that the scene draws around one viewpoint. */
export interface SceneSite {
  center: Position;
  focus: SiteFocus;
  subject: SiteSubject;
  zoningTypes: Omit<ZoningType, 'names'>[];
  /** A JSON array of `SiteParcel`. */
  parcelsJson: string;
  /** A JSON array of `SiteBuilding`. */
  buildingsJson: string;
  roads: SiteRoad[];
  facilities: SiteFacility[];
  waterway: Waterway;
  /** In order of priority: a label that would overlap an earlier one is hidden. */
  labels: SiteLabel[];
}
