import type { LineGeometry } from '../domain/geometry';
import type { CanvasPoint, SectionCanvas } from './sectionCanvas';

const STEP_LENGTH_POINTS = 8;

/** Evenly spaced points along the part of the canal's centre line that a drawing shows. */
export type CanalRoute = CanvasPoint[];

/** Returns the route up to `margin` points beyond the drawing, or null if none of it is in view. */
export function traceCanalRoute(
  canvas: SectionCanvas,
  centerLine: LineGeometry,
  margin: number,
): CanalRoute | null {
  const vertices = centerLine.coordinates.map(canvas.toPoint);
  const points: CanvasPoint[] = [];
  let distance = 0;
  vertices.slice(1).forEach(([endX, endY], index) => {
    const [startX, startY] = vertices[index] as CanvasPoint;
    const length = Math.hypot(endX - startX, endY - startY);
    for (; distance < length; distance += STEP_LENGTH_POINTS) {
      const fraction = distance / length;
      points.push([startX + (endX - startX) * fraction, startY + (endY - startY) * fraction]);
    }
    distance -= length;
  });
  const route = points.filter(
    ([x, y]) =>
      x > -margin && x < canvas.width + margin && y > -margin && y < canvas.height + margin,
  );
  return route.length > 1 ? route : null;
}

/** Returns the position and heading at `fraction` (0 to 1) of `route`. */
export function getRoutePose(route: CanalRoute, fraction: number) {
  'worklet';
  const position = fraction * (route.length - 1);
  const index = Math.min(Math.floor(position), route.length - 2);
  const start = route[index] as CanvasPoint;
  const end = route[index + 1] as CanvasPoint;
  return {
    x: start[0] + (end[0] - start[0]) * (position - index),
    y: start[1] + (end[1] - start[1]) * (position - index),
    angle: Math.atan2(end[1] - start[1], end[0] - start[0]),
  };
}
