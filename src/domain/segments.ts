import type { MetricPoint } from './geometry';

export interface Segment {
  start: MetricPoint;
  end: MetricPoint;
}

export function getSegments(points: MetricPoint[]): Segment[] {
  return points.slice(1).map((end, index) => ({ start: points[index] ?? end, end }));
}

export function getSegmentLength({ start, end }: Segment): number {
  return Math.hypot(end[0] - start[0], end[1] - start[1]);
}

export function getNearestPoint(point: MetricPoint, { start, end }: Segment): MetricPoint {
  const deltaX = end[0] - start[0];
  const deltaY = end[1] - start[1];
  const dotProduct = (point[0] - start[0]) * deltaX + (point[1] - start[1]) * deltaY;
  const fraction = Math.min(1, Math.max(0, dotProduct / (deltaX ** 2 + deltaY ** 2 || 1)));
  return [start[0] + fraction * deltaX, start[1] + fraction * deltaY];
}

export function getDistanceToSegment(point: MetricPoint, segment: Segment): number {
  const nearest = getNearestPoint(point, segment);
  return Math.sqrt((point[0] - nearest[0]) ** 2 + (point[1] - nearest[1]) ** 2);
}

/** Applies the even-odd rule, so `boundary` may include holes. */
export function isInside(point: MetricPoint, boundary: Segment[]): boolean {
  let isOdd = false;
  for (const { start, end } of boundary) {
    if (start[1] > point[1] === end[1] > point[1]) continue;
    const fraction = (point[1] - start[1]) / (end[1] - start[1]);
    if (point[0] < start[0] + fraction * (end[0] - start[0])) isOdd = !isOdd;
  }
  return isOdd;
}
