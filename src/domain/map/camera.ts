import {
  type Bounds,
  createBoundsAround,
  getBoundsCenter,
  getBoundsSizeM,
  mergeBounds,
  type Position,
} from '../geometry';
import { expandBounds } from './viewport';

/** Without the full-plan layer, zoning is drawn up to this distance from the parcels. */
export const NEARBY_RADIUS_M = 1000;

/** The scale at which a position is shown with its parcel, in metres per point. */
export const PARCEL_SCALE = 1;

const NEIGHBOURS_MARGIN_M = 1.2 * NEARBY_RADIUS_M;
const MIN_PARCEL_VIEW_SIZE_M = 320;
/** The margin leaves room for the parcels' labels. */
const PARCEL_FILL_RATIO = 0.55;
const PLAN_FILL_RATIO = 0.88;
const MIN_ZOOM_FACTOR = 2;
const MAX_ZOOM_FACTOR = 8;

function addMargin(bounds: Bounds, fillRatio: number, minSizeM: number): Bounds {
  const { widthM, heightM } = getBoundsSizeM(bounds);
  return createBoundsAround(
    getBoundsCenter(bounds),
    Math.max(widthM / fillRatio, minSizeM),
    Math.max(heightM / fillRatio, minSizeM),
  );
}

export function getParcelsCamera(parcelBounds: Bounds[]): Bounds {
  return addMargin(mergeBounds(parcelBounds), PARCEL_FILL_RATIO, MIN_PARCEL_VIEW_SIZE_M);
}

/** Returns a view that reaches beyond `NEARBY_RADIUS_M` to the north and the south. */
export function getNeighboursCamera(parcelBounds: Bounds[]): Bounds {
  const { south, north } = expandBounds(mergeBounds(parcelBounds), NEIGHBOURS_MARGIN_M);
  return { ...getParcelsCamera(parcelBounds), south, north };
}

export function getPlanCamera(planBounds: Bounds): Bounds {
  return addMargin(planBounds, PLAN_FILL_RATIO, MIN_PARCEL_VIEW_SIZE_M);
}

/** Returns bounds whose width alone decides the zoom, since the map is taller than they are. */
export function getCameraAt(center: Position, metresPerPoint: number, widthPoints: number): Bounds {
  const widthM = metresPerPoint * widthPoints;
  return createBoundsAround(center, widthM, widthM / 2);
}

/** Returns the scale after a tap that zooms in. It stops at `PARCEL_SCALE` on the way. */
export function getZoomedInScale(metresPerPoint: number): number {
  return Math.max(
    metresPerPoint / MAX_ZOOM_FACTOR,
    Math.min(PARCEL_SCALE, metresPerPoint / MIN_ZOOM_FACTOR),
  );
}
