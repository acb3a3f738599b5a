import { parseISO } from 'date-fns/parseISO';

import type { AllocatedParcel, Allocation } from '../domain/parcelResult';
import { findSimpleFraction } from '../domain/percentages';
import type { BuildingRight, BuildingRights, NewParcel, OldParcel, PlanMeta } from '../domain/plan';
import type { Formatters } from './formatters';

export interface LabelledValue {
  label: string;
  value: string;
}

function formatRight(
  { t }: Formatters,
  right: BuildingRight,
  formatValue: (value: number) => string,
): string {
  if (right === null) return t('result.rights.notStated');
  return right === 'unrestricted' ? t('result.rights.unrestricted') : formatValue(right);
}

export function formatRatioRight(formatters: Formatters, right: BuildingRight): string {
  return formatRight(formatters, right, formatters.formatRatio);
}

/** A numeric limit in metres or storeys binds even if the other is unrestricted. */
export function formatHeight(formatters: Formatters, rights: BuildingRights): string {
  const { maxHeightM, storeyCount } = rights;
  const limits: string[] = [];
  if (typeof maxHeightM === 'number') limits.push(formatters.formatLength(maxHeightM));
  if (typeof storeyCount === 'number') {
    limits.push(formatters.t('result.rights.storeys', { count: storeyCount }));
  }
  if (limits.length > 0) return limits.join(' · ');
  return formatRight(formatters, maxHeightM ?? storeyCount, formatters.formatLength);
}

/** Returns floor area ratio, height and coverage, in that order. */
export function describeRights(formatters: Formatters, rights: BuildingRights): LabelledValue[] {
  const { t } = formatters;
  return [
    { label: t('result.rights.far'), value: formatRatioRight(formatters, rights.far) },
    { label: t('result.rights.height'), value: formatHeight(formatters, rights) },
    { label: t('result.rights.coverage'), value: formatRatioRight(formatters, rights.coverage) },
  ];
}

export function describeSetbacks(
  { t, formatLength }: Formatters,
  rights: BuildingRights,
): string[] {
  return (['frontSetback', 'sideSetback'] as const).flatMap((side) => {
    const lengthM = rights[`${side}M`];
    return lengthM === null ? [] : [t(`result.rights.${side}`, { length: formatLength(lengthM) })];
  });
}

export function describeOldArea(formatters: Formatters, oldParcel: OldParcel): LabelledValue {
  const { t, formatArea, formatRoundedArea } = formatters;
  return oldParcel.areaSource === 'deed'
    ? { label: t('result.deedArea'), value: formatArea(oldParcel.areaM2) }
    : { label: t('result.computedArea'), value: formatRoundedArea(oldParcel.areaM2) };
}

/** "New parcel 5204/3". Names the neighbourhood if it is not `oldNeighbourhoodId`. */
export function formatNewParcelName(
  { t, formatName, formatParcelNumber }: Formatters,
  { number }: NewParcel,
  oldNeighbourhoodId: string,
): string {
  if (!number) return t('result.zonedArea');
  const { neighbourhood } = number;
  const isElsewhere = neighbourhood !== null && neighbourhood.id !== oldNeighbourhoodId;
  const prefix = isElsewhere ? `${formatName(neighbourhood.names)} ` : '';
  return t('result.newParcel', { number: prefix + formatParcelNumber(number) });
}

export function formatOwnership({ t, formatPercent }: Formatters, ownershipRatio: number): string {
  const fraction = findSimpleFraction(ownershipRatio);
  if (fraction?.denominator === 1) return t('result.wholeParcel');
  const share = fraction
    ? `${fraction.numerator}/${fraction.denominator}`
    : formatPercent(ownershipRatio * 100);
  return t('result.share', { share });
}

export function formatRelocation(
  { t, formatDistance }: Formatters,
  { relocation }: AllocatedParcel,
): string | null {
  if (!relocation) return null;
  return t('result.moved', {
    distance: formatDistance(relocation.distanceM),
    direction: t(`result.directions.${relocation.direction}`),
  });
}

/** "Plan 2027.01.1 · 10 Jan 2027 · Final" */
export function formatPlanVersion({ t, formatDate }: Formatters, plan: PlanMeta): string {
  const date = formatDate(parseISO(plan.publishedAt));
  const status = t(`result.status.${plan.legalStatus}`);
  return `${t('result.planVersion', { version: plan.version, date })} · ${status}`;
}

/** Returns the warning that every status but "final" needs. */
export function getStatusNotice({ t }: Formatters, { legalStatus }: PlanMeta): string | null {
  return legalStatus === 'final' ? null : t(`result.statusNotice.${legalStatus}`);
}

/** Returns the deduction and the estimated floor area, each only if there is one. */
export function describeAllocation(formatters: Formatters, allocation: Allocation): string[] {
  const { t, formatPercent, formatRoundedArea } = formatters;
  const { deductionRatio, estimatedFloorAreaM2 } = allocation;
  const lines: string[] = [];
  if (deductionRatio > 0) {
    lines.push(t('result.deduction', { percent: formatPercent(deductionRatio * 100) }));
  }
  if (estimatedFloorAreaM2 !== null) {
    lines.push(t('result.estimatedFloorArea', { area: formatRoundedArea(estimatedFloorAreaM2) }));
  }
  return lines;
}
