import {
  type Bounds,
  createBoundsAround,
  getBoundsCenter,
  getBoundsSizeM,
  mergeBounds,
  type Position,
} from '../geometry';

/** The ground that a map shows, and its scale. */
export interface Viewport {
  bounds: Bounds;
  metresPerPoint: number;
}

export interface LatLng {
  latitude: number;
  longitude: number;
}

export function toLatLng(position: Position): LatLng {
  return { latitude: position[1], longitude: position[0] };
}

/** `cameraBounds` ends at the bottom padding, but the map is also visible below that. */
export function createViewport(
  cameraBounds: Bounds,
  widthPoints: number,
  bottomPaddingPoints: number,
): Viewport {
  const { widthM, heightM } = getBoundsSizeM(cameraBounds);
  const metresPerPoint = widthM / widthPoints;
  const paddingRatio = (bottomPaddingPoints * metresPerPoint) / heightM;
  const south = cameraBounds.south - (cameraBounds.north - cameraBounds.south) * paddingRatio;
  return { bounds: { ...cameraBounds, south }, metresPerPoint };
}

export function expandBounds(bounds: Bounds, marginM: number): Bounds {
  const { widthM, heightM } = getBoundsSizeM(bounds);
  return createBoundsAround(getBoundsCenter(bounds), widthM + 2 * marginM, heightM + 2 * marginM);
}

export function intersectBounds(first: Bounds, second: Bounds): Bounds | null {
  const west = Math.max(first.west, second.west);
  const south = Math.max(first.south, second.south);
  const east = Math.min(first.east, second.east);
  const north = Math.min(first.north, second.north);
  return west <= east && south <= north ? { west, south, east, north } : null;
}

export function isInBounds(position: Position, { west, south, east, north }: Bounds): boolean {
  return position[0] >= west && position[0] <= east && position[1] >= south && position[1] <= north;
}

export function getPathBounds(path: Position[]): Bounds {
  return mergeBounds(path.map(getPositionBounds));
}

export function getPositionBounds([longitude, latitude]: Position): Bounds {
  return { west: longitude, south: latitude, east: longitude, north: latitude };
}
