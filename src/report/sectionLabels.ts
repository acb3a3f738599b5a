import { type AreaGeometry, getPolygons } from '../domain/geometry';
import { getRingEdges } from '../domain/parcelEdges';
import { escapeMarkup } from '../domain/text';
import { colors } from '../theme/colors';
import { type CanvasPoint, roundCoordinate, type SectionCanvas } from './sectionCanvas';

const FONT_SIZE = 11;
const CHARACTER_WIDTH = 6.4;
const LABEL_HEIGHT = 18;
const LABEL_PADDING = 5;
const MIN_EDGE_LENGTH_POINTS = 24;

export interface SectionLabel {
  text: string;
  center: CanvasPoint;
}

function getLabelWidth(label: SectionLabel): number {
  return label.text.length * CHARACTER_WIDTH + 2 * LABEL_PADDING;
}

function areColliding(first: SectionLabel, second: SectionLabel): boolean {
  const minDistanceX = (getLabelWidth(first) + getLabelWidth(second)) / 2;
  return (
    Math.abs(first.center[0] - second.center[0]) < minDistanceX &&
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
    const center: CanvasPoint = [
      (startX + endX) / 2 + (normalX * text.length * CHARACTER_WIDTH) / 2,
      (startY + endY) / 2 + (normalY * LABEL_HEIGHT) / 2,
    ];
    return [{ text, center }];
  });
}

/** Draws `labels` in order of priority, leaving out any that would cover an earlier one. */
export function renderLabels(labels: SectionLabel[], fontFamily: string): string {
  const placedLabels: SectionLabel[] = [];
  for (const label of labels) {
    if (!placedLabels.some((placed) => areColliding(placed, label))) placedLabels.push(label);
  }
  return placedLabels
    .map((label) => {
      const width = roundCoordinate(getLabelWidth(label));
      const [x = 0, y = 0] = label.center.map(roundCoordinate);
      return (
        `<rect x="${x - width / 2}" y="${y - LABEL_HEIGHT / 2}" width="${width}" ` +
        `height="${LABEL_HEIGHT}" rx="5" fill="${colors.outlineCasing}"/>` +
        `<text x="${x}" y="${y + 4}" text-anchor="middle" font-size="${FONT_SIZE}" ` +
        `font-family="${escapeMarkup(fontFamily)}" fill="${colors.onPrimary}">` +
        `${escapeMarkup(label.text)}</text>`
      );
    })
    .join('');
}
