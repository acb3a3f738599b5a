import { colors, surfaces } from '../../theme/colors';
import { type Markup, markup } from '../markup';
import { type CanvasPoint, roundCoordinate } from '../sectionCanvas';
import { MARKER_SIZE } from '../sectionMarkers';
import { createGraphic, createRow, createText, type Layout } from './layout';

const { text: INK, surface: PAPER, secondaryText: MUTED_INK } = surfaces.document;
const SCALE_BAR_STEPS = [5, 2, 1];

/** Returns the longest round length, 1, 2 or 5 times a power of ten, up to `maxLengthM`. */
export function selectScaleLength(maxLengthM: number): number {
  const magnitude = 10 ** Math.floor(Math.log10(maxLengthM));
  return (SCALE_BAR_STEPS.find((step) => step * magnitude <= maxLengthM) ?? 1) * magnitude;
}

function renderMapText(text: string, [x, y]: CanvasPoint, color: string = INK): Markup {
  return markup`<text x="${x}" y="${y + 3.6}" text-anchor="middle" font-size="10" font-weight="700" fill="${color}">${text}</text>`;
}

/** The number that links a new parcel in the drawing to its table row. */
export function renderNumberMarker(text: string, point: CanvasPoint): Markup {
  return markup`<circle cx="${point[0]}" cy="${point[1]}" r="9" fill="${PAPER}" stroke="${INK}"/>${renderMapText(text, point)}`;
}

/** The letter that links a corner in the drawing to its coordinates. */
export function renderCornerMarker(text: string, point: CanvasPoint): Markup {
  return markup`<circle cx="${point[0]}" cy="${point[1]}" r="9" fill="${colors.primary}" stroke="${PAPER}"/>${renderMapText(text, point, colors.onPrimary)}`;
}

export function renderNorthArrow(letter: string, drawingWidth: number): Markup {
  return markup`<g transform="translate(${drawingWidth - 21} 8)">
    <rect x="-13" width="26" height="40" rx="6" fill="${PAPER}" fill-opacity="0.9"/>
    ${renderMapText(letter, [0, 9])}
    <path d="M0 17l6 18l-6-4l-6 4z" fill="${PAPER}" stroke="${INK}" stroke-linejoin="round"/>
    <path d="M0 17l6 18l-6-4z" fill="${INK}"/></g>`;
}

export function renderScaleBar(label: string, length: number, drawingHeight: number): Markup {
  const width = roundCoordinate(length);
  const panelWidth = Math.max(width, 36) + 16;
  const x = (panelWidth - width) / 2;
  return markup`<g transform="translate(8 ${drawingHeight - 36})">
    <rect width="${panelWidth}" height="28" rx="6" fill="${PAPER}" fill-opacity="0.9"/>
    ${renderMapText(label, [panelWidth / 2, 9])}
    <rect x="${x}" y="18" width="${width}" height="4" fill="${PAPER}" stroke="${INK}"/>
    <rect x="${x}" y="18" width="${width / 2}" height="4" fill="${INK}"/></g>`;
}

/** Wraps a symbol that is drawn around the point (10, 10). */
export function createSymbol(shape: Markup): Layout {
  return createGraphic(markup`<svg viewBox="0 0 20 20">${shape}</svg>`, MARKER_SIZE);
}

export function createColorChip(color: string): Layout {
  return createSymbol(
    markup`<rect x="2.5" y="2.5" width="15" height="15" rx="4" fill="${color}" stroke="${MUTED_INK}" stroke-width="0.5"/>`,
  );
}

export function createOutlineChip(color: string): Layout {
  const square = markup`x="4" y="4" width="12" height="12" rx="2" fill="none"`;
  return createSymbol(
    markup`<rect ${square} stroke="${colors.outlineCasing}" stroke-width="4"/><rect ${square} stroke="${color}" stroke-width="2"/>`,
  );
}

export function createKeyedRow(symbol: Layout, content: Layout): Layout {
  return createRow(6, [{ width: MARKER_SIZE, content: symbol }, { content }], 'center');
}

export function createLegendEntry(symbol: Layout, name: string): Layout {
  return createKeyedRow(symbol, createText('caption', name));
}
