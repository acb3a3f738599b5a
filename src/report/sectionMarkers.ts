import type { Position } from '../domain/geometry';
import type { CanvasPoint, SectionCanvas } from './sectionCanvas';

export const MARKER_SIZE = 20;

/** Markers may touch, as long as the text of both stays readable. */
const MIN_MARKER_DISTANCE = 15;

export interface SectionMarker {
  position: Position;
  /** Returns SVG elements of at most `MARKER_SIZE`, centred on `point`. */
  render(point: CanvasPoint): string;
}

export interface PlacedMarker {
  point: CanvasPoint;
  svg: string;
}

/** Leaves out a marker that lies outside the drawing or would cover an earlier one. */
export function placeMarkers(canvas: SectionCanvas, markers: SectionMarker[]): PlacedMarker[] {
  const placedMarkers: PlacedMarker[] = [];
  for (const marker of markers) {
    const [x, y] = canvas.toPoint(marker.position);
    const isInside = Math.min(x, y, canvas.width - x, canvas.height - y) >= MARKER_SIZE / 2;
    const isFree = placedMarkers.every(
      ({ point }) => Math.hypot(point[0] - x, point[1] - y) >= MIN_MARKER_DISTANCE,
    );
    if (isInside && isFree) placedMarkers.push({ point: [x, y], svg: marker.render([x, y]) });
  }
  return placedMarkers;
}
