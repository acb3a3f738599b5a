/** [longitude, latitude] in WGS 84 degrees, as in GeoJSON. */
export type Position = [number, number];

/** [east, north] in metres from a projection's origin. */
export type MetricPoint = [number, number];

export type AreaGeometry =
  | { type: 'Polygon'; coordinates: Position[][] }
  | { type: 'MultiPolygon'; coordinates: Position[][][] };

export interface LineGeometry {
  type: 'LineString';
  coordinates: Position[];
}

export interface Bounds {
  west: number;
  south: number;
  east: number;
  north: number;
}

export interface LocalProjection {
  toMetric(position: Position): MetricPoint;
  toPosition(point: MetricPoint): Position;
}

const COMPASS_DIRECTIONS = [
  'north',
  'northEast',
  'east',
  'southEast',
  'south',
  'southWest',
  'west',
  'northWest',
] as const;

export type CompassDirection = (typeof COMPASS_DIRECTIONS)[number];

const WGS84_SEMI_MAJOR_AXIS_M = 6378137;
const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;
const RADIANS_PER_DEGREE = Math.PI / 180;

/** Creates a plane projection that uses the WGS 84 radii of curvature at `origin`. */
export function createLocalProjection(origin: Position): LocalProjection {
  const [originLongitude, originLatitude] = origin;
  const latitudeRadians = originLatitude * RADIANS_PER_DEGREE;
  const curvature = 1 - WGS84_ECCENTRICITY_SQUARED * Math.sin(latitudeRadians) ** 2;
  const primeVerticalRadius = WGS84_SEMI_MAJOR_AXIS_M / Math.sqrt(curvature);
  const meridianRadius = (primeVerticalRadius * (1 - WGS84_ECCENTRICITY_SQUARED)) / curvature;
  const metresPerLongitude = primeVerticalRadius * Math.cos(latitudeRadians) * RADIANS_PER_DEGREE;
  const metresPerLatitude = meridianRadius * RADIANS_PER_DEGREE;
  return {
    toMetric: (position) => [
      (position[0] - originLongitude) * metresPerLongitude,
      (position[1] - originLatitude) * metresPerLatitude,
    ],
    toPosition: (point) => [
      originLongitude + point[0] / metresPerLongitude,
      originLatitude + point[1] / metresPerLatitude,
    ],
  };
}

export function getDistanceM(from: Position, to: Position): number {
  const { toMetric } = createLocalProjection([from[0], (from[1] + to[1]) / 2]);
  const [east, toNorth] = toMetric(to);
  return Math.hypot(east, toNorth - toMetric(from)[1]);
}

export function getCompassDirection(from: Position, to: Position): CompassDirection {
  const [east, north] = createLocalProjection(from).toMetric(to);
  const sectorIndex = Math.round(Math.atan2(east, north) / (Math.PI / 4));
  return COMPASS_DIRECTIONS[(sectorIndex + 8) % 8] ?? 'north';
}

/** Returns each polygon as its rings: the outer ring, then the holes. */
export function getPolygons(geometry: AreaGeometry): Position[][][] {
  return geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
}

export function getBoundsCenter(bounds: Bounds): Position {
  return [(bounds.west + bounds.east) / 2, (bounds.south + bounds.north) / 2];
}

export function getBoundsSizeM(bounds: Bounds): { widthM: number; heightM: number } {
  const { toMetric } = createLocalProjection(getBoundsCenter(bounds));
  const [halfWidthM, halfHeightM] = toMetric([bounds.east, bounds.north]);
  return { widthM: 2 * halfWidthM, heightM: 2 * halfHeightM };
}

export function createBoundsAround(center: Position, widthM: number, heightM = widthM): Bounds {
  const { toPosition } = createLocalProjection(center);
  const [west, south] = toPosition([-widthM / 2, -heightM / 2]);
  const [east, north] = toPosition([widthM / 2, heightM / 2]);
  return { west, south, east, north };
}

export function mergeBounds(boundsList: Bounds[]): Bounds {
  return {
    west: Math.min(...boundsList.map((bounds) => bounds.west)),
    south: Math.min(...boundsList.map((bounds) => bounds.south)),
    east: Math.max(...boundsList.map((bounds) => bounds.east)),
    north: Math.max(...boundsList.map((bounds) => bounds.north)),
  };
}

/** Grows `bounds` to `aspectRatio` (width / height), so that it fills `fillRatio` of the result. */
export function fitBounds(bounds: Bounds, aspectRatio: number, fillRatio: number): Bounds {
  const { widthM, heightM } = getBoundsSizeM(bounds);
  const fittedWidthM = Math.max(widthM, heightM * aspectRatio) / fillRatio;
  return createBoundsAround(getBoundsCenter(bounds), fittedWidthM, fittedWidthM / aspectRatio);
}
