import type { ParcelResult } from '../domain/parcelResult';
import type { NearbyFacility, NewParcel } from '../domain/plan';
import type { BuildingMass, MassResult } from '../domain/scene/buildingMass';
import type { SiteLabel } from '../domain/scene/site';
import type { Viewpoint } from '../domain/scene/viewpoints';
import type { Formatters } from './formatters';
import { formatNewParcelName, formatOwnership, type LabelledValue } from './resultText';

export function createSiteLabels(
  formatters: Formatters,
  { oldParcel }: ParcelResult,
  newParcel: NewParcel | null,
  facilities: NearbyFacility[],
): SiteLabel[] {
  const { t, formatName, formatDistance, formatParcelNumber } = formatters;
  const parcelLabel: SiteLabel[] = newParcel
    ? [
        {
          kind: 'newParcel',
          title: formatNewParcelName(formatters, newParcel, oldParcel.neighbourhoodId),
          detail: '',
          position: newParcel.labelPosition,
        },
      ]
    : [];
  return [
    ...parcelLabel,
    {
      kind: 'oldParcel',
      title: t('result.oldParcel'),
      detail: formatParcelNumber(oldParcel),
      position: oldParcel.labelPosition,
    },
    ...facilities.map(({ kind, names, distanceM, position }) => ({
      kind,
      title: formatName(names),
      detail: formatDistance(distanceM),
      position,
    })),
  ];
}

export function formatViewpoint(formatters: Formatters, viewpoint: Viewpoint): string {
  const { t, formatName, formatDistance } = formatters;
  switch (viewpoint.kind) {
    case 'parcel':
      return t('common.parcel');
    case 'oldParcel':
      return t('result.oldParcel');
    case 'canal':
      return t('result.remainders.canal');
    case 'bridge':
      return formatName(viewpoint.names);
    default:
      return `${t(`result.facilities.${viewpoint.kind}`)} · ${formatDistance(viewpoint.distanceM)}`;
  }
}

/** Says whether the owner received `newParcel`, or it only lies on the old ground. */
export function formatRelation(formatters: Formatters, result: ParcelResult, { rowId }: NewParcel) {
  const { t, formatPercent } = formatters;
  const allocated = result.allocation?.parcels.find((entry) => entry.newParcel.rowId === rowId);
  if (allocated) {
    return `${t('result.allocated')} · ${formatOwnership(formatters, allocated.ownershipRatio)}`;
  }
  const overlap = result.overlaps.find((entry) => entry.newParcel.rowId === rowId);
  return `${t('scene.onOldGround')} · ${formatPercent(overlap?.percent ?? 0)}`;
}

/** Summarizes the mass, or says why there is none. `massResult` is null without a new parcel. */
export function formatMassSummary(formatters: Formatters, massResult: MassResult | null): string {
  const { t, formatLength } = formatters;
  if (!massResult?.mass) return t(`scene.noMass.${massResult?.reason ?? 'noParcel'}`);
  return t('scene.mass.summary', {
    storeys: t('result.rights.storeys', { count: massResult.mass.storeyCount }),
    height: formatLength(massResult.mass.heightM),
  });
}

export function describeMass(formatters: Formatters, mass: BuildingMass): LabelledValue[] {
  const { t, formatLength, formatRoundedArea } = formatters;
  const storeys = t('result.rights.storeys', { count: mass.storeyCount });
  return [
    { label: t('scene.mass.height'), value: `${formatLength(mass.heightM)} · ${storeys}` },
    { label: t('scene.mass.footprint'), value: formatRoundedArea(mass.footprintAreaM2) },
    { label: t('scene.mass.floorArea'), value: formatRoundedArea(mass.floorAreaM2) },
  ];
}

export function formatMinuteOfDay({ formatTime }: Formatters, minuteOfDay: number): string {
  // No time zone changes its offset on this date.
  return formatTime(new Date(2027, 0, 15, 0, minuteOfDay));
}
