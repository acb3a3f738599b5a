import {
  type AreaGeometry,
  createLocalProjection,
  getPolygons,
  type LineGeometry,
  type Position,
} from '../../src/domain/geometry';
import type { ZoningType } from '../../src/domain/plan';
import type { BuildingMass } from '../../src/domain/scene/buildingMass';
import { fitRectangle, type Rectangle } from '../../src/domain/scene/rectangle';
import { getSegments, isInside } from '../../src/domain/segments';
import {
  type SceneSite,
  SITE_RADIUS_M,
  type SiteBuilding,
  type SiteFacility,
  type SiteParcel,
  type SiteRoad,
} from '../../src/domain/scene/site';
import { getDistanceFromCenter, Path, type Point } from '../core/path';
import { Obstacles } from './obstacles';
import {
  type BridgeLayout,
  type CanalLayout,
  createBridgeLayouts,
  createCanalLayout,
} from './waterwayLayout';

export interface ParcelLayout {
  rowId: number;
  zoningType: Omit<ZoningType, 'names'> | undefined;
  polygons: Point[][][];
  /** From the site's centre to the nearest vertex. */
  distanceM: number;
}

export interface BuildingLayout extends Omit<SiteBuilding, 'geometry'> {
  ring: Point[];
  center: Point;
  parcel: ParcelLayout | undefined;
}

export interface StreetLayout extends Omit<SiteRoad, 'geometry'> {
  path: Path;
  /** Half the width between the kerbs. */
  kerbOffsetM: number;
  /** Half the width of the planted median. */
  medianOffsetM: number;
}

export interface FacilityLayout extends SiteFacility {
  plot: Rectangle;
}

/** A site in metres from its centre. */
export interface SiteLayout {
  toPoint(position: Position): Point;
  parcels: ParcelLayout[];
  buildings: BuildingLayout[];
  streets: StreetLayout[];
  facilities: FacilityLayout[];
  canal: CanalLayout | null;
  bridges: BridgeLayout[];
  oldRings: Point[][];
  subjectParcel: ParcelLayout | undefined;
  mass: Omit<BuildingMass, 'origin'> | null;
  /** Elements add to it as they take ground. */
  obstacles: Obstacles;
}

type ToPoint = SiteLayout['toPoint'];

const PAVEMENT_WIDTH_RATIO = 0.19;
const PLOT_MARGIN_M = 3;
const DEFAULT_PLOT = { angleRadians: 0, lengthM: 50, widthM: 40 };

function isInSite(point: Point): boolean {
  return getDistanceFromCenter(point) < SITE_RADIUS_M;
}

function parsePolygons(geometry: string, toPoint: ToPoint): Point[][][] {
  const polygons = getPolygons(JSON.parse(geometry) as AreaGeometry);
  return polygons.map((rings) => rings.map((ring) => ring.map(toPoint)));
}

/** Returns a large rectangle inside the polygon with these `rings`. */
export function findPlot(rings: Point[][]): Rectangle | null {
  const edges = rings.flatMap(getSegments);
  return fitRectangle(edges.map((edge) => ({ ...edge, setbackM: PLOT_MARGIN_M })));
}

function createParcels(site: SceneSite, toPoint: ToPoint): ParcelLayout[] {
  const zoningTypes = new Map(site.zoningTypes.map((type) => [type.id, type]));
  return (JSON.parse(site.parcelsJson) as SiteParcel[]).map(({ rowId, zoningTypeId, geometry }) => {
    const polygons = parsePolygons(geometry, toPoint);
    const distanceM = polygons
      .flat(2)
      .reduce((nearest, point) => Math.min(nearest, getDistanceFromCenter(point)), Infinity);
    return { rowId, zoningType: zoningTypes.get(zoningTypeId), polygons, distanceM };
  });
}

function createBuilding(building: SiteBuilding, toPoint: ToPoint, parcel?: ParcelLayout) {
  const ring = parsePolygons(building.geometry, toPoint)[0]?.[0] ?? [];
  const corners = ring.slice(1);
  const getMean = (axis: 0 | 1) =>
    corners.reduce((sum, corner) => sum + corner[axis], 0) / corners.length;
  const center: Point = [getMean(0), getMean(1)];
  return { ...building, ring, center, parcel };
}

function createStreets(road: SiteRoad, toPoint: ToPoint, canal: CanalLayout | null) {
  const points = (JSON.parse(road.geometry) as LineGeometry).coordinates.map(toPoint);
  const parts = new Path(points).filter(15, (point) => isInSite(point) && !canal?.isWater(point));
  return parts.map<StreetLayout>((path) => ({
    ...road,
    path,
    kerbOffsetM: road.widthM * (0.5 - PAVEMENT_WIDTH_RATIO),
    medianOffsetM: road.roadClass === 'arterial' ? 2 : 0,
  }));
}

function createFacility(facility: SiteFacility, center: Point, parcel?: ParcelLayout) {
  const rings = parcel?.polygons.find((polygon) => isInside(center, polygon.flatMap(getSegments)));
  const plot = (rings && findPlot(rings)) ?? { ...DEFAULT_PLOT, center };
  // Turns the model's front, its positive z side, to the sunny south.
  const angleRadians = plot.angleRadians + (Math.cos(plot.angleRadians) < 0 ? Math.PI : 0);
  return { ...facility, plot: { ...plot, angleRadians } };
}

function placeMass(mass: BuildingMass, [originX, originZ]: Point): SiteLayout['mass'] {
  const blocks = mass.blocks.map<Rectangle>((block) => ({
    ...block,
    center: [originX + block.center[0], originZ - block.center[1]],
    angleRadians: -block.angleRadians,
  }));
  return { ...mass, blocks };
}

export function createSiteLayout(site: SceneSite): SiteLayout {
  const { toMetric } = createLocalProjection(site.center);
  const toPoint: ToPoint = (position) => {
    const [east, north] = toMetric(position);
    return [east, -north];
  };
  const { subject, waterway } = site;
  const parcels = createParcels(site, toPoint);
  const parcelsById = new Map<number | null, ParcelLayout>(
    parcels.map((parcel) => [parcel.rowId, parcel]),
  );
  const canal = createCanalLayout(waterway, toPoint);
  const bridges = createBridgeLayouts(waterway, toPoint, canal);
  const streets = site.roads.flatMap((road) => createStreets(road, toPoint, canal));

  // The mass replaces whatever else the package puts on the subject's parcel.
  const facilities = site.facilities
    .filter(({ position }) => isInSite(toPoint(position)))
    .filter(({ parcelRowId }) => !subject.mass || parcelRowId !== subject.parcelRowId)
    .map((facility) =>
      createFacility(facility, toPoint(facility.position), parcelsById.get(facility.parcelRowId)),
    );
  const takenRowIds = [subject, ...facilities].map(({ parcelRowId }) => parcelRowId);
  const buildings = (JSON.parse(site.buildingsJson) as SiteBuilding[])
    .filter(({ parcelRowId }) => parcelRowId === null || !takenRowIds.includes(parcelRowId))
    .map((building) => createBuilding(building, toPoint, parcelsById.get(building.parcelRowId)))
    .filter(({ center }) => isInSite(center));

  const obstacles = new Obstacles();
  for (const street of streets) {
    obstacles.addCorridor(street.path.points, street.kerbOffsetM + 0.5, street);
  }
  for (const bridge of bridges) obstacles.addCorridor(bridge.path.points, bridge.widthM / 2 + 4);
  for (const building of buildings) obstacles.addArea(building.ring, 2.4);

  const subjectParcel = parcelsById.get(subject.parcelRowId);
  return {
    toPoint,
    parcels,
    buildings,
    streets,
    facilities,
    canal,
    bridges,
    oldRings: getPolygons(subject.oldGeometry)
      .flat()
      .map((ring) => ring.map(toPoint)),
    subjectParcel,
    mass:
      subject.mass && subjectParcel ? placeMass(subject.mass, toPoint(subject.mass.origin)) : null,
    obstacles,
  };
}
