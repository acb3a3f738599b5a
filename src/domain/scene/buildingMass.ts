import {
  type AreaGeometry,
  createLocalProjection,
  getPolygons,
  type LineGeometry,
  type MetricPoint,
  type Position,
} from '../geometry';
import type { BuildingRight, BuildingRights, NewParcel, ZoningCategory } from '../plan';
import { getDistanceToSegment, getSegments, type Segment } from '../segments';
import { fitRectangle, getPointInRectangle, type Rectangle } from './rectangle';

/** One way to use a parcel's building rights. It illustrates them; it is not a design. */
export interface BuildingMass {
  /** The blocks are in metres east and north of this position. */
  origin: Position;
  blocks: Rectangle[];
  storeyCount: number;
  heightM: number;
  footprintAreaM2: number;
  floorAreaM2: number;
}

export type NoMassReason = 'openSpace' | 'notStated' | 'unrestricted' | 'district' | 'tooSmall';

export type MassResult = { mass: BuildingMass } | { mass: null; reason: NoMassReason };

export interface Street {
  geometry: LineGeometry;
  widthM: number;
}

const STOREY_HEIGHT_M = 3;
const INDUSTRIAL_STOREY_HEIGHT_M = 6;
const ASSUMED_COVERAGE = 0.4;
const MIN_BLOCK_WIDTH_M = 3;
const MAX_BLOCK_LENGTH_M = 55;
const MAX_BLOCK_WIDTH_M = 34;
/** Blocks that fill more of the envelope than this would stand too close together. */
const MAX_SPLIT_FILL_RATIO = 0.7;
const FRONTAGE_TOLERANCE_M = 4;
const MAX_UNNUMBERED_PLOT_AREA_M2 = 20_000;
const OPEN_SPACE_CATEGORIES: ZoningCategory[] = ['green', 'agricultural', 'water'];

function getLimit(right: BuildingRight): number {
  return typeof right === 'number' ? right : Infinity;
}

/** True for a large area that has no parcel number: a whole zone, rather than a building plot. */
export function isDistrict({ number, areaM2 }: NewParcel): boolean {
  return number === null && areaM2 > MAX_UNNUMBERED_PLOT_AREA_M2;
}

function findNoMassReason(parcel: NewParcel): NoMassReason | null {
  const { rights, zoningType } = parcel;
  const volumeRights = [rights.far, rights.maxHeightM, rights.storeyCount];
  if ([...volumeRights, rights.coverage].includes(0)) return 'openSpace';
  if (volumeRights.some((right) => typeof right === 'number')) {
    return isDistrict(parcel) ? 'district' : null;
  }
  if (volumeRights.includes('unrestricted')) return 'unrestricted';
  return OPEN_SPACE_CATEGORIES.includes(zoningType.category) ? 'openSpace' : 'notStated';
}

/** Returns the largest rectangle found inside the setbacks. An edge along a street is a front. */
function findEnvelope(parcel: NewParcel, geometry: AreaGeometry, streets: Street[]) {
  const { toMetric } = createLocalProjection(parcel.labelPosition);
  const sideSetbackM = parcel.rights.sideSetbackM ?? 0;
  const frontSetbackM = parcel.rights.frontSetbackM ?? sideSetbackM;
  const corridors = streets.map((street) => ({
    segments: getSegments(street.geometry.coordinates.map(toMetric)),
    reachM: street.widthM / 2 + FRONTAGE_TOLERANCE_M,
  }));
  const isFront = ({ start, end }: Segment) => {
    const midpoint: MetricPoint = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    return corridors.some(({ segments, reachM }) =>
      segments.some((segment) => getDistanceToSegment(midpoint, segment) <= reachM),
    );
  };
  const envelopes = getPolygons(geometry).flatMap((rings) => {
    const edges = rings.flatMap((ring) => getSegments(ring.map(toMetric)));
    const frontEdges = new Set(edges.filter(isFront));
    // With no street in reach, any edge may be the front.
    const otherSetbackM =
      frontEdges.size > 0 ? sideSetbackM : Math.max(frontSetbackM, sideSetbackM);
    const getSetback = (edge: Segment) => (frontEdges.has(edge) ? frontSetbackM : otherSetbackM);
    return fitRectangle(edges.map((edge) => ({ ...edge, setbackM: getSetback(edge) }))) ?? [];
  });
  return envelopes.sort((first, second) => getArea(second) - getArea(first))[0];
}

function getArea(rectangle: Rectangle): number {
  return rectangle.lengthM * rectangle.widthM;
}

function getMaxStoreyCount(rights: BuildingRights, storeyHeightM: number): number {
  if (typeof rights.storeyCount === 'number') {
    const fittingCount = Math.floor(getLimit(rights.maxHeightM) / STOREY_HEIGHT_M);
    return Math.max(1, Math.min(rights.storeyCount, fittingCount));
  }
  return Math.max(1, Math.floor(getLimit(rights.maxHeightM) / storeyHeightM));
}

/** Shrinks `envelope` to `footprintAreaM2`, as a grid of blocks if one would be very large. */
function createBlocks(envelope: Rectangle, footprintAreaM2: number, canSplit: boolean) {
  const fillRatio = footprintAreaM2 / getArea(envelope);
  const scale = Math.sqrt(fillRatio);
  const countBlocks = (sizeM: number, maxSizeM: number) =>
    canSplit && fillRatio <= MAX_SPLIT_FILL_RATIO ? Math.ceil((sizeM * scale) / maxSizeM) : 1;
  const columnCount = countBlocks(envelope.lengthM, MAX_BLOCK_LENGTH_M);
  const rowCount = countBlocks(envelope.widthM, MAX_BLOCK_WIDTH_M);
  return Array.from({ length: columnCount * rowCount }, (_, index) => ({
    center: getPointInRectangle(envelope, [
      (((index % columnCount) + 0.5) / columnCount - 0.5) * envelope.lengthM,
      ((Math.floor(index / columnCount) + 0.5) / rowCount - 0.5) * envelope.widthM,
    ]),
    angleRadians: envelope.angleRadians,
    lengthM: (envelope.lengthM * scale) / columnCount,
    widthM: (envelope.widthM * scale) / rowCount,
  }));
}

/** Returns the lowest mass that uses the floor area ratio and exceeds none of the rights. */
export function computeBuildingMass(
  parcel: NewParcel,
  geometry: AreaGeometry,
  streets: Street[],
): MassResult {
  const reason = findNoMassReason(parcel);
  if (reason) return { mass: null, reason };
  const envelope = findEnvelope(parcel, geometry, streets);
  if (!envelope || envelope.widthM < MIN_BLOCK_WIDTH_M) return { mass: null, reason: 'tooSmall' };

  const { rights, areaM2 } = parcel;
  const isIndustrial = parcel.zoningType.category === 'industrial';
  const storeyHeightM = isIndustrial ? INDUSTRIAL_STOREY_HEIGHT_M : STOREY_HEIGHT_M;
  const maxFloorAreaM2 = getLimit(rights.far) * areaM2;
  const maxFootprintM2 = Math.min(
    getLimit(rights.coverage ?? ASSUMED_COVERAGE) * areaM2,
    getArea(envelope),
  );
  const storeyCount = Math.min(
    getMaxStoreyCount(rights, storeyHeightM),
    // The tolerance stops rounding error from adding a storey.
    Math.max(1, Math.ceil(maxFloorAreaM2 / maxFootprintM2 - 1e-9)),
  );
  const footprintAreaM2 = Math.min(maxFootprintM2, maxFloorAreaM2 / storeyCount);
  return {
    mass: {
      origin: parcel.labelPosition,
      blocks: createBlocks(envelope, footprintAreaM2, !isIndustrial),
      storeyCount,
      heightM: Math.min(storeyCount * storeyHeightM, getLimit(rights.maxHeightM)),
      footprintAreaM2,
      floorAreaM2: footprintAreaM2 * storeyCount,
    },
  };
}
