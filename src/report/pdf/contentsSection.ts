import type { ParcelResult } from '../../domain/parcelResult';
import { summarizeOverlaps } from '../../domain/zoningSummary';
import type { Formatters } from '../../i18n/formatters';
import { describeOldArea } from '../../i18n/resultText';
import { remainderColors } from '../../theme/colors';
import { formatOldParcelName } from '../exportText';
import { createBox, createRow, createStack, createText, type Layout } from './layout';
import type { Section } from './pagination';
import { createCaption, createHeading, createLabel } from './parts';
import { createColorChip, createKeyedRow } from './symbols';

/** Parcel, area, zoning and page. */
const COLUMN_WIDTHS = [190, 120, undefined, 50];

export interface ContentsEntry {
  result: ParcelResult;
  pageNumber: number;
}

function createTableRow(className: string, columns: Layout[]): Layout {
  const cells = columns.map((content, index) => ({ width: COLUMN_WIDTHS[index], content }));
  return createBox(className, [6, 0], createRow(10, cells, 'center'));
}

/** Describes the largest allocated parcel or, without one, the largest use of the old ground. */
function describeLeadingUse(formatters: Formatters, result: ParcelResult) {
  const { t, formatArea, formatInteger, formatName, formatPercent } = formatters;
  const { allocation } = result;
  const [largest, ...others] = allocation?.parcels ?? [];
  if (allocation && largest) {
    const { legendColor, names } = largest.newParcel.zoningType;
    const details = [t('report.card.allocated', { area: formatArea(allocation.totalAreaM2) })];
    if (others.length > 0) {
      details.push(t('report.card.moreParcels', { total: formatInteger(others.length) }));
    }
    return { color: legendColor, name: formatName(names), detail: details.join(' · ') };
  }
  const { color, name, percent } = [
    ...summarizeOverlaps(result.overlaps).map(({ zoningType, percent }) => ({
      color: zoningType.legendColor,
      name: formatName(zoningType.names),
      percent,
    })),
    ...result.remainders.map(({ kind, percent }) => ({
      color: remainderColors[kind],
      name: t(`result.remainders.${kind}`),
      percent,
    })),
  ].reduce((leading, use) => (use.percent > leading.percent ? use : leading));
  return { color, name, detail: `${t('report.groundShare')}: ${formatPercent(percent)}` };
}

export function createContentsSection(formatters: Formatters, entries: ContentsEntry[]): Section {
  const { t, formatInteger } = formatters;
  const header = createTableRow('tableHeader', [
    createLabel(t('result.oldParcel')),
    createLabel(t('report.area')),
    createLabel(t('report.zoning')),
    createLabel(t('report.page'), { align: 'end' }),
  ]);
  const rows = entries.map(({ result, pageNumber }) => {
    const area = describeOldArea(formatters, result.oldParcel);
    const { color, name, detail } = describeLeadingUse(formatters, result);
    const zoning = createStack(0, [
      createText('strong', name),
      createCaption(detail),
      result.isAllocationUnknown &&
        createCaption(t('result.allocationUnknown'), { tone: 'warning' }),
    ]);
    return createTableRow('ruled', [
      createText('heading', formatOldParcelName(formatters, result)),
      createStack(0, [createText('body', area.value), createCaption(area.label)]),
      createKeyedRow(createColorChip(color), zoning),
      createText('strong', formatInteger(pageNumber), { tone: 'accent', align: 'end' }),
    ]);
  });
  return {
    heading: createStack(4, [createHeading(t('report.contents')), header]),
    headingGap: 0,
    rows,
  };
}
