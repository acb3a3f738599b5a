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
import { getDistanceToSegment, getNearestPoint, getSegments } from './rectangle';
import type { SiteFocus } from './site';

export interface Viewpoint {
  id: string;
  kind: 'parcel' | 'oldParcel' | 'canal' | 'bridge' | FacilityKind;
  /** Null for the kinds that the app names itself. */
  names: LocalizedNames | null;
  center: Position;
  focus: SiteFocus;
}

function createParcelViewpoint(
  kind: 'parcel' | 'oldParcel',
  parcel: NewParcel | OldParcel,
): Viewpoint {
  const { widthM, heightM } = getBoundsSizeM(parcel.bounds);
  const focus: SiteFocus = { kind: 'parcel', sizeM: Math.max(widthM, heightM) };
  return { id: kind, kind, names: null, center: parcel.labelPosition, focus };
}

function createCanalViewpoint(centerLine: LineGeometry, from: Position): Viewpoint {
  const { toMetric, toPosition } = createLocalProjection(from);
  const origin: MetricPoint = [0, 0];
  const nearestSegment = getSegments(centerLine.coordinates.map(toMetric)).reduce((best, next) =>
    getDistanceToSegment(origin, next) < getDistanceToSegment(origin, best) ? next : best,
  );
  const center = toPosition(getNearestPoint(origin, nearestSegment));
  return { id: 'canal', kind: 'canal', names: null, center, focus: { kind: 'canal' } };
}

function getMidpoint({ coordinates }: LineGeometry): Position {
  const [first = [0, 0], last = first] = [coordinates[0], coordinates.at(-1)];
  return [(first[0] + last[0]) / 2, (first[1] + last[1]) / 2];
}

/** Lists where the camera can fly. The first is `newParcel`, or the old parcel if that is null. */
export function listViewpoints(
  result: ParcelResult,
  newParcel: NewParcel | null,
  waterway: Waterway,
): [Viewpoint, ...Viewpoint[]] {
  const home = createParcelViewpoint('parcel', newParcel ?? result.oldParcel);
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
    ...result.facilities.map<Viewpoint>(({ kind, names, position }) => ({
      id: kind,
      kind,
      names,
      center: position,
      focus: { kind: 'facility' },
    })),
    ...(hasMoved ? [createParcelViewpoint('oldParcel', result.oldParcel)] : []),
  ];
}
