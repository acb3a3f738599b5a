import { NO_BLOCK } from '../../domain/parcelId';
import type { ParcelResult } from '../../domain/parcelResult';
import type { Formatters } from '../../i18n/formatters';
import {
  describeAllocation,
  describeOldArea,
  describeRights,
  describeSetbacks,
  formatNewParcelName,
  formatOwnership,
  formatRelocation,
  type LabelledValue,
} from '../../i18n/resultText';
import { colors } from '../../theme/colors';
import { listWarnings } from '../exportText';
import { formatPosition } from './corners';
import { createAllocationDrawing, createLocationInset, createOldParcelDrawing } from './drawings';
import {
  type Cell,
  createBox,
  createGridRows,
  createRow,
  createStack,
  createText,
  type Layout,
} from './layout';
import type { Section } from './pagination';
import { createCaption, createFact, createHeading, createLabel, createNotice } from './parts';
import { ALLOCATION_DRAWING_SIZE, MAIN_DRAWING_SIZE, type ParcelReportData } from './reportData';
import { CONTENT_WIDTH } from './styles';
import { createColorChip, createKeyedRow, createLegendEntry, createOutlineChip } from './symbols';

const GAP = 10;
const LEGEND_COLUMN_COUNT = 4;
const INSET_SIZE = {
  width: CONTENT_WIDTH - MAIN_DRAWING_SIZE.width - GAP,
  height: MAIN_DRAWING_SIZE.height,
};

export function createFactsSection(formatters: Formatters, result: ParcelResult): Section {
  const { t, language, formatArea } = formatters;
  const { oldParcel, allocation } = result;
  const createFigure = ({ label, value }: LabelledValue, tone: 'secondary' | 'accent') =>
    createStack(0, [
      createLabel(label.toLocaleUpperCase(language), { tone }),
      createText('figure', value),
    ]);
  const createTile = (fact: LabelledValue) =>
    createBox('tile', [8, 12], createFigure(fact, 'secondary'));
  const block = oldParcel.block === NO_BLOCK ? '–' : String(oldParcel.block);
  const numberWidth = allocation ? 90 : 204;
  const cells: Cell[] = [
    { width: numberWidth, content: createTile({ label: t('common.block'), value: block }) },
    {
      width: numberWidth,
      content: createTile({ label: t('common.parcel'), value: String(oldParcel.parcel) }),
    },
    {
      width: allocation ? 156 : undefined,
      content: createTile(describeOldArea(formatters, oldParcel)),
    },
  ];
  if (allocation) {
    const fact = { label: t('result.allocated'), value: formatArea(allocation.totalAreaM2) };
    const lines = describeAllocation(formatters, allocation).map((line) =>
      createText('caption', line, { align: 'end' }),
    );
    const summary = [
      { width: 136, content: createFigure(fact, 'accent') },
      { content: createStack(0, lines) },
    ];
    cells.push({ content: createBox('tile tinted', [8, 12], createRow(4, summary, 'center')) });
  }
  const notices = listWarnings(formatters, result).map(createNotice);
  return { rows: [createRow(8, cells), ...notices], rowGap: GAP };
}

function createAllocationCard(
  formatters: Formatters,
  result: ParcelResult,
  allocation: ParcelReportData['allocations'][number],
): Layout {
  const { t, formatArea, formatName } = formatters;
  const { newParcel, ownershipRatio, allocatedAreaM2 } = allocation.parcel;
  const { zoningType, rights } = newParcel;
  const name = formatNewParcelName(formatters, newParcel, result.neighbourhood.id);
  const relocation = formatRelocation(formatters, allocation.parcel);
  const setbacks = describeSetbacks(formatters, rights).join(' · ');
  const shareFacts = [
    { label: t('result.allocated'), value: formatArea(allocatedAreaM2) },
    { label: t('report.csv.ownership'), value: formatOwnership(formatters, ownershipRatio) },
    { label: t('report.csv.newArea'), value: formatArea(newParcel.areaM2) },
  ];
  const facts = [...shareFacts, ...describeRights(formatters, rights)].map(createFact);
  const details = createStack(5, [
    createStack(0, [
      createKeyedRow(
        createColorChip(zoningType.legendColor),
        createText('heading', formatName(zoningType.names)),
      ),
      createRow(GAP, [
        { width: 160, content: createText('body', name) },
        {
          content:
            relocation !== null &&
            createText('strong', relocation, { tone: 'warning', align: 'end' }),
        },
      ]),
    ]),
    createBox('overlined', [5, 0], createStack(5, createGridRows(GAP, 3, facts))),
    createRow(GAP, [
      { content: setbacks !== '' && createCaption(setbacks) },
      {
        width: 124,
        content: createCaption(formatPosition(newParcel.labelPosition), {
          align: 'end',
          direction: 'ltr',
        }),
      },
    ]),
  ]);
  return createRow(GAP, [
    { content: createBox('card', [8, 12], details) },
    {
      width: ALLOCATION_DRAWING_SIZE.width,
      content: createAllocationDrawing(formatters, allocation),
    },
  ]);
}

export function createAllocationSection(formatters: Formatters, data: ParcelReportData): Section {
  return {
    heading: createHeading(formatters.t('report.allocation')),
    rows: data.allocations.map((entry) => createAllocationCard(formatters, data.result, entry)),
    rowGap: GAP,
  };
}

function createLegendEntries({ t, formatName }: Formatters, data: ParcelReportData): Layout[] {
  const sections = [data.section, ...data.allocations.map((entry) => entry.section)];
  const zoningTypes = new Set(
    sections.flatMap((section) => section.shapes.map((shape) => shape.zoningType)),
  );
  return [
    createLegendEntry(createOutlineChip(colors.oldParcelOutline), t('result.oldParcel')),
    ...(data.result.allocation
      ? [createLegendEntry(createOutlineChip(colors.allocatedOutline), t('result.allocated'))]
      : []),
    ...Array.from(zoningTypes, ({ legendColor, names }) =>
      createLegendEntry(createColorChip(legendColor), formatName(names)),
    ),
    createLegendEntry(createColorChip(colors.water), t('result.remainders.canal')),
  ];
}

export function createDrawingSection(formatters: Formatters, data: ParcelReportData): Section {
  const { t } = formatters;
  const createFigure = (title: string, drawing: Layout) =>
    createStack(8, [createHeading(title), drawing]);
  const drawings = createRow(GAP, [
    { content: createFigure(t('report.planSection'), createOldParcelDrawing(formatters, data)) },
    {
      width: INSET_SIZE.width,
      content: createFigure(
        t('report.location'),
        createLocationInset(formatters, data, INSET_SIZE),
      ),
    },
  ]);
  const legend = createGridRows(GAP, LEGEND_COLUMN_COUNT, createLegendEntries(formatters, data));
  return { rows: [createStack(8, [drawings, createStack(2, legend)])] };
}
