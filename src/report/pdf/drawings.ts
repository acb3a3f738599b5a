import { fitBounds, getBoundsSizeM, mergeBounds } from '../../domain/geometry';
import type { PlanSection } from '../../domain/plan';
import type { Formatters } from '../../i18n/formatters';
import { colors, surfaces } from '../../theme/colors';
import { Markup, markup } from '../markup';
import { focusOnAllocatedParcel, focusOnOldParcel, type SectionFocus } from '../parcelSection';
import { renderPlanSection } from '../planSection';
import { type CanvasPoint, createSectionCanvas } from '../sectionCanvas';
import type { SectionMarker } from '../sectionMarkers';
import { listCorners } from './corners';
import { createGraphic, type Layout } from './layout';
import { findMarkerPosition } from './markerPosition';
import {
  ALLOCATION_DRAWING_SIZE,
  type DrawingSize,
  MAIN_DRAWING_SIZE,
  type ParcelReportData,
} from './reportData';
import { getFontStack } from './styles';
import {
  renderCornerMarker,
  renderNorthArrow,
  renderNumberMarker,
  renderScaleBar,
  selectScaleLength,
} from './symbols';

const MAX_SCALE_BAR_RATIO = 0.3;
const INSET_FILL_RATIO = 0.88;

function renderCompassAndScale(formatters: Formatters, size: DrawingSize, pointsPerMetre: number) {
  const lengthM = selectScaleLength((size.width * MAX_SCALE_BAR_RATIO) / pointsPerMetre);
  const label = formatters.formatDistance(lengthM);
  return markup`${renderNorthArrow(formatters.t('report.north'), size.width)}${renderScaleBar(label, lengthM * pointsPerMetre, size.height)}`;
}

interface DrawingOptions {
  section: PlanSection;
  focus: SectionFocus;
  size: DrawingSize;
  markers: SectionMarker[];
}

function createDrawing(formatters: Formatters, options: DrawingOptions): Layout {
  const { section, focus, size, markers } = options;
  const svg = renderPlanSection(section, {
    ...focus,
    ...size,
    surface: 'document',
    boundaryColor: surfaces.chrome.secondaryText,
    edgeLabels: {
      fontFamily: getFontStack(formatters.language),
      formatLength: formatters.formatEdgeLength,
    },
    markers,
    renderOverlay: (pointsPerMetre) =>
      renderCompassAndScale(formatters, size, pointsPerMetre).source,
  });
  return createGraphic(new Markup(svg), size.height, 'framed');
}

export function createOldParcelDrawing(formatters: Formatters, data: ParcelReportData): Layout {
  const { result, section } = data;
  const cornerMarkers = listCorners(result.oldParcel.geometry).map(
    ({ name, position }): SectionMarker => ({
      position,
      render: (point) => renderCornerMarker(name, point).source,
    }),
  );
  const numberMarkers = result.overlaps.flatMap(({ newParcel }, index): SectionMarker[] => {
    const shape = section.shapes.find((candidate) => candidate.rowId === newParcel.rowId);
    if (!shape) return [];
    const position = findMarkerPosition(newParcel.labelPosition, shape.geometry, section.bounds);
    const number = formatters.formatInteger(index + 1);
    return [{ position, render: (point) => renderNumberMarker(number, point).source }];
  });
  return createDrawing(formatters, {
    section,
    focus: focusOnOldParcel(result),
    size: MAIN_DRAWING_SIZE,
    markers: [...cornerMarkers, ...numberMarkers],
  });
}

export function createAllocationDrawing(
  formatters: Formatters,
  { parcel, section }: ParcelReportData['allocations'][number],
): Layout {
  const focus = focusOnAllocatedParcel(parcel);
  return createDrawing(formatters, { section, focus, size: ALLOCATION_DRAWING_SIZE, markers: [] });
}

function renderPin([x, y]: CanvasPoint, color: string): Markup {
  return markup`<circle cx="${x}" cy="${y}" r="4.5" fill="${color}" stroke="${colors.outlineCasing}" stroke-width="1.5"/>`;
}

/** The whole plan and the canal, with a pin on the old parcel and on each allocated parcel. */
export function createLocationInset(
  formatters: Formatters,
  { result, section, planAreas }: ParcelReportData,
  size: DrawingSize,
): Layout {
  const { width, height } = size;
  const { plan, oldParcel, allocation } = result;
  const extent = mergeBounds([plan.bounds, oldParcel.bounds]);
  const bounds = fitBounds(extent, width / height, INSET_FILL_RATIO);
  const canvas = createSectionCanvas(bounds, width, height);
  const { background, divider, fieldBorder } = surfaces.document;
  const { water } = section.waterway;
  const oldPoint = canvas.toPoint(oldParcel.labelPosition);
  const allocatedPins = allocation?.parcels.map(({ newParcel }) =>
    renderPin(canvas.toPoint(newParcel.labelPosition), colors.allocatedOutline),
  );
  const svg = markup`<svg viewBox="0 0 ${width} ${height}">
    <rect width="${width}" height="${height}" fill="${background}"/>
    <path d="${planAreas.map(canvas.traceArea).join('')}" fill="${divider}" stroke="${fieldBorder}" fill-rule="evenodd"/>
    ${water && markup`<path d="${canvas.traceArea(water)}" fill="${colors.water}" fill-rule="evenodd"/>`}
    <circle cx="${oldPoint[0]}" cy="${oldPoint[1]}" r="13" fill="${colors.rule}" fill-opacity="0.22"/>
    ${allocatedPins}${renderPin(oldPoint, colors.oldParcelOutline)}
    ${renderCompassAndScale(formatters, size, width / getBoundsSizeM(bounds).widthM)}</svg>`;
  return createGraphic(svg, height, 'framed');
}
