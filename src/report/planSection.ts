import { type AreaGeometry, getBoundsSizeM } from '../domain/geometry';
import type { NewParcelShape, PlanSection } from '../domain/plan';
import { escapeMarkup } from '../domain/text';
import { colors, type SurfaceName, surfaces } from '../theme/colors';
import { sizes } from '../theme/metrics';
import { createSectionCanvas, type SectionCanvas } from './sectionCanvas';
import { createEdgeLabels, renderLabels } from './sectionLabels';
import { placeMarkers, type SectionMarker } from './sectionMarkers';

const DIMMED_OPACITY = 0.34;
const DEFAULT_OPACITY = 0.9;

export interface PlanSectionOptions {
  width: number;
  height: number;
  surface: SurfaceName;
  /** The old parcel to outline. */
  oldGeometry?: AreaGeometry;
  /** New parcels drawn in full colour while all others are dimmed. */
  emphasizedRowIds?: number[];
  /** New parcels outlined as allocated. */
  allocatedRowIds?: number[];
  /** Labels the edges of the old parcel or, without one, of the allocated parcels. */
  edgeLabels?: { fontFamily: string; formatLength: (lengthM: number) => string };
  /** The colour of the lines between new parcels. By default, that of the ground. */
  boundaryColor?: string;
  /** In order of priority. */
  markers?: SectionMarker[];
  /** Returns SVG elements to draw over the plan, such as a scale bar. */
  renderOverlay?: (pointsPerMetre: number) => string;
}

/** Draws one path for each colour, since a native SVG view is slow with many elements. */
function renderShapes(canvas: SectionCanvas, shapes: NewParcelShape[], opacity: number): string {
  const pathsByColor = new Map<string, string>();
  for (const { zoningType, geometry } of shapes) {
    const color = zoningType.legendColor;
    pathsByColor.set(color, (pathsByColor.get(color) ?? '') + canvas.traceArea(geometry));
  }
  return Array.from(
    pathsByColor,
    ([color, path]) =>
      `<path d="${path}" fill="${escapeMarkup(color)}" fill-opacity="${opacity}" fill-rule="evenodd"/>`,
  ).join('');
}

function renderOutline(path: string, color: string, strokeWidth: number): string {
  const attributes = `d="${path}" fill="none" stroke-linejoin="round"`;
  return (
    `<path ${attributes} stroke="${colors.outlineCasing}" stroke-width="${strokeWidth + 3}"/>` +
    `<path ${attributes} stroke="${color}" stroke-width="${strokeWidth}"/>`
  );
}

function renderWaterway(canvas: SectionCanvas, section: PlanSection, pointsPerMetre: number) {
  const { water, bridges } = section.waterway;
  const waterPath = water
    ? `<path d="${canvas.traceArea(water)}" fill="${colors.water}" fill-rule="evenodd"/>`
    : '';
  const bridgePaths = bridges.map(
    (bridge) =>
      `<path d="${canvas.traceLine(bridge.geometry.coordinates)}" fill="none" ` +
      `stroke="${colors.bridge}" stroke-width="${Math.max(2, bridge.widthM * pointsPerMetre)}"/>`,
  );
  return waterPath + bridgePaths.join('');
}

/** Returns `section` as an SVG document. `section.bounds` must have the drawing's aspect ratio. */
export function renderPlanSection(section: PlanSection, options: PlanSectionOptions): string {
  const { width, height, oldGeometry, emphasizedRowIds, allocatedRowIds, edgeLabels } = options;
  const canvas = createSectionCanvas(section.bounds, width, height);
  const pointsPerMetre = width / getBoundsSizeM(section.bounds).widthM;
  const groundColor = surfaces[options.surface].background;
  const isEmphasized = (shape: NewParcelShape) => emphasizedRowIds?.includes(shape.rowId) ?? false;
  const otherShapes = section.shapes.filter((shape) => !isEmphasized(shape));
  const allocatedGeometries = section.shapes
    .filter((shape) => allocatedRowIds?.includes(shape.rowId))
    .map((shape) => shape.geometry);

  const layers = [
    `<rect width="${width}" height="${height}" fill="${groundColor}"/>`,
    `<g stroke="${options.boundaryColor ?? groundColor}" stroke-width="${Math.min(1, pointsPerMetre * 1.5)}">`,
    renderShapes(canvas, otherShapes, emphasizedRowIds ? DIMMED_OPACITY : DEFAULT_OPACITY),
    renderShapes(canvas, section.shapes.filter(isEmphasized), 1),
    '</g>',
    renderWaterway(canvas, section, pointsPerMetre),
    ...allocatedGeometries.map((geometry) =>
      renderOutline(canvas.traceArea(geometry), colors.allocatedOutline, 2),
    ),
  ];
  if (oldGeometry) {
    const path = canvas.traceArea(oldGeometry);
    layers.push(renderOutline(path, colors.oldParcelOutline, sizes.oldParcelOutline));
  }
  if (options.renderOverlay) layers.push(options.renderOverlay(pointsPerMetre));
  const markers = placeMarkers(canvas, options.markers ?? []);
  layers.push(...markers.map((marker) => marker.svg));
  if (edgeLabels) {
    const labels = (oldGeometry ? [oldGeometry] : allocatedGeometries).flatMap((geometry) =>
      createEdgeLabels(canvas, geometry, edgeLabels.formatLength),
    );
    const markerPoints = markers.map((marker) => marker.point);
    layers.push(renderLabels(labels, markerPoints, edgeLabels.fontFamily));
  }
  return (
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" ` +
    `viewBox="0 0 ${width} ${height}">${layers.join('')}</svg>`
  );
}
