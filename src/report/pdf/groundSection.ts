import type { Overlap, ParcelResult } from '../../domain/parcelResult';
import type { Formatters } from '../../i18n/formatters';
import { describeRights, describeSetbacks, formatNewParcelName } from '../../i18n/resultText';
import { remainderColors, surfaces } from '../../theme/colors';
import { markup } from '../markup';
import { roundCoordinate } from '../sectionCanvas';
import { MARKER_SIZE } from '../sectionMarkers';
import {
  createBox,
  createGraphic,
  createRow,
  createStack,
  createText,
  type Layout,
} from './layout';
import type { Section } from './pagination';
import { createCaption, createHeading, createLabel } from './parts';
import { CONTENT_WIDTH } from './styles';
import { createColorChip, createSymbol, renderNumberMarker } from './symbols';

const BAR_HEIGHT = 12;
/** Floor area ratio, height and coverage. */
const RIGHTS_WIDTHS = [96, 142, 92];
const SHARE_WIDTH = 88;

interface TableRow {
  marker?: Layout;
  chip?: Layout;
  zoning: Layout;
  rights?: Layout[];
  share: Layout;
}

function createTableRow(className: string, row: TableRow): Layout {
  const cells = [
    { width: MARKER_SIZE, content: row.marker },
    { width: MARKER_SIZE, content: row.chip },
    { content: row.zoning },
    ...RIGHTS_WIDTHS.map((width, index) => ({ width, content: row.rights?.[index] })),
    { width: SHARE_WIDTH, content: row.share },
  ];
  return createBox(className, [5, 0], createRow(6, cells, 'center'));
}

function createShareBar({ overlaps, remainders }: ParcelResult): Layout {
  const segments = [
    ...overlaps.map(({ newParcel, percent }) => ({
      color: newParcel.zoningType.legendColor,
      percent,
    })),
    ...remainders.map(({ kind, percent }) => ({ color: remainderColors[kind], percent })),
  ];
  let endX = 0;
  const rectangles = segments.map(({ color, percent }) => {
    const width = (CONTENT_WIDTH * percent) / 100;
    endX += width;
    return markup`<rect x="${roundCoordinate(endX - width)}" y="-1" width="${roundCoordinate(width)}" height="${BAR_HEIGHT + 2}" fill="${color}" stroke="${surfaces.document.surface}" stroke-width="2"/>`;
  });
  const svg = markup`<svg viewBox="0 0 ${CONTENT_WIDTH} ${BAR_HEIGHT}">${rectangles}</svg>`;
  return createGraphic(svg, BAR_HEIGHT, 'rounded mirrored');
}

/** The table of every new parcel on the old ground, then the remainder. */
export function createGroundSection(formatters: Formatters, result: ParcelResult): Section {
  const { t, formatArea, formatInteger, formatName, formatPercent, formatRoundedArea } = formatters;
  const createShare = ({ percent, ratio }: Pick<Overlap, 'percent' | 'ratio'>) =>
    createStack(0, [
      createText('strong', formatPercent(percent), { align: 'end' }),
      createCaption(formatRoundedArea(ratio * result.oldParcel.areaM2), { align: 'end' }),
    ]);

  const overlapRows = result.overlaps.map((overlap, index) => {
    const { newParcel } = overlap;
    const name = formatNewParcelName(formatters, newParcel, result.neighbourhood.id);
    const setbacks = describeSetbacks(formatters, newParcel.rights).join(' · ');
    return createTableRow('ruled', {
      marker: createSymbol(renderNumberMarker(formatInteger(index + 1), [10, 10])),
      chip: createColorChip(newParcel.zoningType.legendColor),
      zoning: createStack(0, [
        createText('strong', formatName(newParcel.zoningType.names)),
        createCaption(`${name} · ${formatArea(newParcel.areaM2)}`),
        setbacks !== '' && createCaption(setbacks),
      ]),
      rights: describeRights(formatters, newParcel.rights).map(({ value }) =>
        createText('body', value),
      ),
      share: createShare(overlap),
    });
  });
  const remainderRows = result.remainders.map((remainder) =>
    createTableRow('ruled', {
      chip: createColorChip(remainderColors[remainder.kind]),
      zoning: createText('strong', t(`result.remainders.${remainder.kind}`)),
      share: createShare(remainder),
    }),
  );
  const header = createTableRow('tableHeader', {
    zoning: createLabel(t('report.zoning')),
    rights: (['far', 'height', 'coverage'] as const).map((right) =>
      createLabel(t(`result.rights.${right}`)),
    ),
    share: createLabel(t('report.groundShare'), { align: 'end' }),
  });
  return {
    heading: createStack(6, [
      createHeading(t('result.oldGround'), t('result.oldGroundHint')),
      createShareBar(result),
      header,
    ]),
    continuationHeading: createStack(6, [createHeading(t('result.oldGround')), header]),
    headingGap: 0,
    // The remainder never starts a page alone.
    rows: [...overlapRows.slice(0, -1), createStack(0, [overlapRows.at(-1), ...remainderRows])],
  };
}
