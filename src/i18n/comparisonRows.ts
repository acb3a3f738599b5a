import { getLeadingParcels, type ParcelResult } from '../domain/parcelResult';
import type { BuildingRights, FacilityKind } from '../domain/plan';
import { remainderColors } from '../theme/colors';
import type { Formatters } from './formatters';
import {
  describeOldArea,
  formatHeight,
  formatOwnership,
  formatRatioRight,
  formatRelocation,
} from './resultText';

const NO_VALUE = '–';
const FACILITY_KINDS: FacilityKind[] = ['school', 'health', 'mosque', 'park'];

export interface ComparisonCell {
  text: string;
  detail?: string | null;
  legendColor?: string;
  /** The largest area or the shortest distance of its row. */
  isBest?: boolean;
}

type GetValue = (result: ParcelResult) => number | null | undefined;

export interface ComparisonRow {
  label: string;
  cells: ComparisonCell[];
}

/** Returns the remainder if it is the largest part of an unallocated parcel's old ground. */
function findDominantRemainder({ allocation, overlaps, remainders }: ParcelResult) {
  if (allocation) return undefined;
  const [largest] = [...remainders].sort((left, right) => right.ratio - left.ratio);
  return largest && largest.ratio > (overlaps[0]?.ratio ?? 0) ? largest : undefined;
}

function getLeadingRights(result: ParcelResult): BuildingRights | undefined {
  return findDominantRemainder(result) ? undefined : getLeadingParcels(result)[0]?.rights;
}

/** Describes the largest allocated parcel or, without one, the largest part of the old ground. */
export function describeZoning(formatters: Formatters, result: ParcelResult): ComparisonCell {
  const { t, formatName, formatPercent } = formatters;
  const formatGroundShare = (percent: number) =>
    t('compare.groundShare', { percent: formatPercent(percent) });
  const remainder = findDominantRemainder(result);
  if (remainder) {
    return {
      text: t(`result.remainders.${remainder.kind}`),
      legendColor: remainderColors[remainder.kind],
      detail: formatGroundShare(remainder.percent),
    };
  }
  const allocatedParcel = result.allocation?.parcels[0];
  const leadingEntry = allocatedParcel ?? result.overlaps[0];
  if (!leadingEntry) return { text: NO_VALUE };
  const { names, legendColor } = leadingEntry.newParcel.zoningType;
  const detail =
    'percent' in leadingEntry
      ? formatGroundShare(leadingEntry.percent)
      : formatOwnership(formatters, leadingEntry.ownershipRatio);
  return { text: formatName(names), legendColor, detail };
}

function describeAllocatedArea(formatters: Formatters, result: ParcelResult): ComparisonCell {
  const { t, formatArea } = formatters;
  const allocatedParcel = result.allocation?.parcels[0];
  if (result.allocation && allocatedParcel) {
    const detail = formatRelocation(formatters, allocatedParcel);
    return { text: formatArea(result.allocation.totalAreaM2), detail };
  }
  return result.isAllocationUnknown
    ? { text: t('compare.unknown'), detail: t('compare.mayHaveMoved') }
    : { text: t('compare.noAllocation') };
}

export function createComparisonRows(
  formatters: Formatters,
  results: ParcelResult[],
): ComparisonRow[] {
  const { t, formatDistance, formatRoundedArea } = formatters;

  const createRow = (label: string, describe: (result: ParcelResult) => ComparisonCell) => ({
    label,
    cells: results.map(describe),
  });
  const createRightRow = (label: string, formatRight: (rights: BuildingRights) => string) =>
    createRow(label, (result) => {
      const rights = getLeadingRights(result);
      return { text: rights ? formatRight(rights) : NO_VALUE };
    });
  const isBest = (result: ParcelResult, getValue: GetValue, selectBest: typeof Math.max) => {
    const knownValues = results.map(getValue).filter((value) => typeof value === 'number');
    return new Set(knownValues).size > 1 && getValue(result) === selectBest(...knownValues);
  };
  const createRankedRow = (
    label: string,
    getValue: GetValue,
    formatValue: (value: number) => string,
    selectBest: typeof Math.max,
  ) =>
    createRow(label, (result) => {
      const value = getValue(result);
      if (typeof value !== 'number') return { text: NO_VALUE };
      return { text: formatValue(value), isBest: isBest(result, getValue, selectBest) };
    });

  const rows: ComparisonRow[] = [
    createRow(t('compare.zoning'), (result) => describeZoning(formatters, result)),
    createRightRow(t('result.rights.far'), (rights) => formatRatioRight(formatters, rights.far)),
    createRightRow(t('result.rights.height'), (rights) => formatHeight(formatters, rights)),
    createRightRow(t('result.rights.coverage'), (rights) =>
      formatRatioRight(formatters, rights.coverage),
    ),
    createRow(t('compare.oldArea'), ({ oldParcel }) => {
      const { label, value } = describeOldArea(formatters, oldParcel);
      return { text: value, detail: label };
    }),
    createRow(t('result.allocated'), (result) => ({
      ...describeAllocatedArea(formatters, result),
      isBest: isBest(result, ({ allocation }) => allocation?.totalAreaM2, Math.max),
    })),
    createRankedRow(
      t('compare.floorArea'),
      (result) => result.allocation?.estimatedFloorAreaM2,
      formatRoundedArea,
      Math.max,
    ),
    createRankedRow(
      t('result.remainders.canal'),
      (result) => result.canalDistanceM,
      formatDistance,
      Math.min,
    ),
    ...FACILITY_KINDS.map((kind) =>
      createRankedRow(
        t(`result.facilities.${kind}`),
        (result) => result.facilities.find((facility) => facility.kind === kind)?.distanceM,
        formatDistance,
        Math.min,
      ),
    ),
  ];
  return rows.filter((row) => row.cells.some((cell) => cell.text !== NO_VALUE));
}
