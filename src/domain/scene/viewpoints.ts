import {
  createLocalProjection,
  getBoundsSizeM,
  type LineGeometry,
  type MetricPoint,
  type Position,
} from '../geometry';
import type { LocalizedNames } from '../language';
import type { ParcelResult } from '../parcelResult';
import type { FacilityKind, NewParcel, OldParcel, Waterway } from '../plan';
import { isDistrict } from './buildingMass';
import { getDistanceToSegment, getNearestPoint, getSegments } from '../segments';
import type { SiteFocus } from './site';

export type Viewpoint = { id: string; center: Position; focus: SiteFocus } & (
  | { kind: 'parcel' | 'oldParcel' | 'canal' }
  | { kind: 'bridge'; names: LocalizedNames }
  | { kind: FacilityKind; distanceM: number }
);

function createParcelViewpoint(
  kind: 'parcel' | 'oldParcel',
  parcel: NewParcel | OldParcel,
): Viewpoint {
  const { widthM, heightM } = getBoundsSizeM(parcel.bounds);
  const focus: SiteFocus = { kind: 'parcel', sizeM: Math.max(widthM, heightM) };
  return { id: kind, kind, center: parcel.labelPosition, focus };
}

function createCanalViewpoint(centerLine: LineGeometry, from: Position): Viewpoint {
  const { toMetric, toPosition } = createLocalProjection(from);
  const origin: MetricPoint = [0, 0];
  const nearestSegment = getSegments(centerLine.coordinates.map(toMetric)).reduce((best, next) =>
    getDistanceToSegment(origin, next) < getDistanceToSegment(origin, best) ? next : best,
  );
  const center = toPosition(getNearestPoint(origin, nearestSegment));
  return { id: 'canal', kind: 'canal', center, focus: { kind: 'canal' } };
}

function getMidpoint({ coordinates }: LineGeometry): Position {
  const [first = [0, 0], last = first] = [coordinates[0], coordinates.at(-1)];
  return [(first[0] + last[0]) / 2, (first[1] + last[1]) / 2];
}

/** Returns the allocated parcels, then the others on the old ground; each group largest first. */
export function listNewParcels({ allocation, overlaps }: ParcelResult): NewParcel[] {
  const parcels = [...(allocation?.parcels ?? []), ...overlaps].map((entry) => entry.newParcel);
  return [...new Map(parcels.map((parcel) => [parcel.rowId, parcel])).values()];
}

/** Lists where the camera can fly. The first is `newParcel` if it is a plot, else the old parcel. */
export function listViewpoints(
  result: ParcelResult,
  newParcel: NewParcel | null,
  waterway: Waterway,
): [Viewpoint, ...Viewpoint[]] {
  const plot = newParcel && !isDistrict(newParcel) ? newParcel : result.oldParcel;
  const home = createParcelViewpoint('parcel', plot);
  const hasMoved = result.allocation?.parcels.some((parcel) => parcel.relocation !== null);
  return [
    home,
    ...(waterway.centerLine ? [createCanalViewpoint(waterway.centerLine, home.center)] : []),
    ...waterway.bridges.map<Viewpoint>(({ rowId, names, geometry }) => ({
      id: `bridge-${rowId}`,
      kind: 'bridge',
      names,
      center: getMidpoint(geometry),
      focus: { kind: 'bridge', rowId },
    })),
    ...result.facilities.map<Viewpoint>(({ kind, distanceM, position }) => ({
      id: kind,
      kind,
      distanceM,
      center: position,
      focus: { kind: 'facility' },
    })),
    ...(hasMoved ? [createParcelViewpoint('oldParcel', result.oldParcel)] : []),
  ];
}
