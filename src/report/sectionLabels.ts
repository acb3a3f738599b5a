import { type AreaGeometry, getPolygons } from '../domain/geometry';
import { getRingEdges } from '../domain/parcelEdges';
import { escapeMarkup } from '../domain/text';
import { colors } from '../theme/colors';
import { type CanvasPoint, roundCoordinate, type SectionCanvas } from './sectionCanvas';
import { MARKER_SIZE } from './sectionMarkers';

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.4;
const LABEL_HEIGHT = 18;
const LABEL_PADDING = 5;
const MIN_EDGE_LENGTH_POINTS = 24;
/** Where along its edge a label may stand, in order of preference. */
const EDGE_FRACTIONS = [0.5, 0.35, 0.65, 0.2, 0.8];

export interface SectionLabel {
  text: string;
  /** Possible centres, in order of preference. */
  centers: CanvasPoint[];
}

interface Box {
  center: CanvasPoint;
  width: number;
}

function areColliding(first: Box, second: Box): boolean {
  return (
    Math.abs(first.center[0] - second.center[0]) < (first.width + second.width) / 2 &&
    Math.abs(first.center[1] - second.center[1]) < LABEL_HEIGHT
  );
}

function getSignedArea(points: CanvasPoint[]): number {
  return points.reduce((sum, [x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x, y];
    return sum + x * nextY - nextX * y;
  }, 0);
}

/** Returns a label just outside each outer edge that is long enough to carry one, longest first. */
export function createEdgeLabels(
  canvas: SectionCanvas,
  geometry: AreaGeometry,
  formatLength: (lengthM: number) => string,
): SectionLabel[] {
  const edges = getPolygons(geometry).flatMap(([outerRing = []]) => {
    const outwardSign = Math.sign(getSignedArea(outerRing.map(canvas.toPoint)));
    return getRingEdges(outerRing).map((edge) => ({ ...edge, outwardSign }));
  });
  edges.sort((left, right) => right.lengthM - left.lengthM);
  return edges.flatMap(({ start, end, lengthM, outwardSign }) => {
    const [startX, startY] = canvas.toPoint(start);
    const [endX, endY] = canvas.toPoint(end);
    const length = Math.hypot(endX - startX, endY - startY);
    if (length < MIN_EDGE_LENGTH_POINTS) return [];
    const text = formatLength(lengthM);
    const normalX = (outwardSign * (endY - startY)) / length;
    const normalY = (outwardSign * (startX - endX)) / length;
    const centers = EDGE_FRACTIONS.map((fraction): CanvasPoint => [
      startX + (endX - startX) * fraction + (normalX * text.length * CHARACTER_WIDTH) / 2,
      startY + (endY - startY) * fraction + (normalY * LABEL_HEIGHT) / 2,
    ]);
    return [{ text, centers }];
  });
}

/** Draws `labels` in order of priority, each where it covers no marker and no earlier label. */
export function renderLabels(
  labels: SectionLabel[],
  markerPoints: CanvasPoint[],
  fontFamily: string,
): string {
  const occupiedBoxes: Box[] = markerPoints.map((center) => ({ center, width: MARKER_SIZE }));
  return labels
    .map(({ text, centers }) => {
      const width = roundCoordinate(text.length * CHARACTER_WIDTH + 2 * LABEL_PADDING);
      const box = centers
        .map((center) => ({ center, width }))
        .find((candidate) => !occupiedBoxes.some((occupied) => areColliding(occupied, candidate)));
      if (!box) return '';
      occupiedBoxes.push(box);
      const [x = 0, y = 0] = box.center.map(roundCoordinate);
      return (
        `<rect x="${x - width / 2}" y="${y - LABEL_HEIGHT / 2}" width="${width}" ` +
        `height="${LABEL_HEIGHT}" rx="5" fill="${colors.outlineCasing}"/>` +
        `<text x="${x}" y="${y + 4}" text-anchor="middle" font-size="${FONT_SIZE}" ` +
        `font-family="${escapeMarkup(fontFamily)}" fill="${colors.onPrimary}">` +
        `${escapeMarkup(text)}</text>`
      );
    })
    .join('');
}
