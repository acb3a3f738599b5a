import { type Bounds, getBoundsCenter, type Position } from '../../domain/geometry';
import type { MapLabel } from '../../domain/map/labels';
import { getPathBounds } from '../../domain/map/viewport';
import type { ParcelResult } from '../../domain/parcelResult';
import type { Bridge, Neighbourhood } from '../../domain/plan';
import type { Formatters } from '../../i18n/formatters';
import type { CadastreView } from '../../services/mapCadastreView';

/** Closer than this, in metres per point, a neighbourhood is larger than the view. */
const MIN_NEIGHBOURHOOD_SCALE = 5;

function placeBeside(bounds: Bounds, isAbove: boolean): Pick<MapLabel, 'position' | 'placement'> {
  const [longitude] = getBoundsCenter(bounds);
  return isAbove
    ? { position: [longitude, bounds.north], placement: 'above' }
    : { position: [longitude, bounds.south], placement: 'below' };
}

/** Labels the old parcel and its allocated parcels, on the sides that face away from each other. */
export function createParcelLabels(formatters: Formatters, result: ParcelResult): MapLabel[] {
  const { t, formatArea, formatRoundedArea, formatParcelNumber } = formatters;
  const { oldParcel, allocation } = result;
  const allocatedParcels = allocation?.parcels ?? [];
  const isNorthOfOldParcel = (position: Position) => position[1] > oldParcel.labelPosition[1];
  const largestPosition = allocatedParcels[0]?.newParcel.labelPosition ?? oldParcel.labelPosition;
  const oldArea = (oldParcel.areaSource === 'deed' ? formatArea : formatRoundedArea)(
    oldParcel.areaM2,
  );
  return [
    {
      kind: 'oldParcel',
      text: `${formatParcelNumber(oldParcel)} · ${oldArea}`,
      ...placeBeside(oldParcel.bounds, !isNorthOfOldParcel(largestPosition)),
    },
    ...allocatedParcels.map<MapLabel>(({ newParcel, allocatedAreaM2 }) => ({
      kind: 'allocatedParcel',
      text: t('map.allocatedLabel', { area: formatArea(allocatedAreaM2) }),
      ...placeBeside(newParcel.bounds, isNorthOfOldParcel(newParcel.labelPosition)),
    })),
  ];
}

export function createBridgeLabels({ formatName }: Formatters, bridges: Bridge[]): MapLabel[] {
  return bridges.map(({ names, geometry }) => ({
    kind: 'bridge',
    text: formatName(names),
    position: getBoundsCenter(getPathBounds(geometry.coordinates)),
    placement: 'above',
  }));
}

export function createNeighbourhoodLabels(
  { formatName }: Formatters,
  neighbourhoods: Neighbourhood[],
  metresPerPoint: number,
): MapLabel[] {
  if (metresPerPoint < MIN_NEIGHBOURHOOD_SCALE) return [];
  return neighbourhoods.map(({ names, labelPosition }) => ({
    kind: 'neighbourhood',
    text: formatName(names),
    position: labelPosition,
    placement: 'center',
  }));
}

export function createCadastreLabels(formatters: Formatters, view: CadastreView): MapLabel[] {
  return [
    ...view.planAreaNames.map<MapLabel>(({ name, position }) => ({
      kind: 'planArea',
      text: name,
      position,
      placement: 'center',
    })),
    ...view.parcelNumbers.map<MapLabel>(({ position, ...number }) => ({
      kind: 'parcelNumber',
      text: formatters.formatParcelNumber(number),
      position,
      placement: 'center',
    })),
  ];
}
