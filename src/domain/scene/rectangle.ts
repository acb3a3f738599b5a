import type { MetricPoint } from '../geometry';
import { getDistanceToSegment, getSegmentLength, isInside, type Segment } from '../segments';

/** A boundary segment, and the distance to keep from it. */
export interface SetbackEdge extends Segment {
  setbackM: number;
}

export interface Rectangle {
  center: MetricPoint;
  /** Direction of the length, from the first axis towards the second. */
  angleRadians: number;
  lengthM: number;
  widthM: number;
}

/** [minimum x, minimum y, maximum x, maximum y] */
type Box = [number, number, number, number];

const SEED_GRID_FRACTIONS = [0.5, 0.3, 0.7, 0.1, 0.9];
const MIN_GROWTH_STEP_M = 0.1;

export function rotatePoint([x, y]: MetricPoint, angleRadians: number): MetricPoint {
  const cosine = Math.cos(angleRadians);
  const sine = Math.sin(angleRadians);
  return [x * cosine - y * sine, x * sine + y * cosine];
}

/** Converts `offset`, along the length and the width of `rectangle`, to a point. */
export function getPointInRectangle(rectangle: Rectangle, offset: MetricPoint): MetricPoint {
  const [x, y] = rotatePoint(offset, rectangle.angleRadians);
  return [rectangle.center[0] + x, rectangle.center[1] + y];
}

/** Separating axis test of `edge` against `box` grown by the edge's setback. */
function violatesSetback(box: Box, { start, end, setbackM }: SetbackEdge): boolean {
  if (Math.max(start[0], end[0]) <= box[0] - setbackM) return false;
  if (Math.max(start[1], end[1]) <= box[1] - setbackM) return false;
  if (Math.min(start[0], end[0]) >= box[2] + setbackM) return false;
  if (Math.min(start[1], end[1]) >= box[3] + setbackM) return false;
  const normalX = start[1] - end[1];
  const normalY = end[0] - start[0];
  const centerDistance =
    normalX * ((box[0] + box[2]) / 2 - start[0]) + normalY * ((box[1] + box[3]) / 2 - start[1]);
  const reach =
    (Math.abs(normalX) * (box[2] - box[0]) + Math.abs(normalY) * (box[3] - box[1])) / 2 +
    setbackM * Math.hypot(normalX, normalY);
  return Math.abs(centerDistance) < reach;
}

/** Returns the point of a coarse grid that is farthest from every setback line. */
function findSeed(edges: SetbackEdge[], bounds: Box): MetricPoint | null {
  let seed: MetricPoint | null = null;
  let bestClearanceM = 0;
  for (const fractionX of SEED_GRID_FRACTIONS) {
    for (const fractionY of SEED_GRID_FRACTIONS) {
      const point: MetricPoint = [
        bounds[0] + fractionX * (bounds[2] - bounds[0]),
        bounds[1] + fractionY * (bounds[3] - bounds[1]),
      ];
      if (!isInside(point, edges)) continue;
      const clearanceM = Math.min(
        ...edges.map((edge) => getDistanceToSegment(point, edge) - edge.setbackM),
      );
      if (clearanceM > bestClearanceM) [seed, bestClearanceM] = [point, clearanceM];
    }
  }
  return seed;
}

/** Pushes the four sides outwards in turn, and halves a side's step when it meets a setback. */
function growBox(seed: MetricPoint, edges: SetbackEdge[], firstStepM: number): Box {
  let box: Box = [seed[0], seed[1], seed[0], seed[1]];
  const steps: Box = [-firstStepM, -firstStepM, firstStepM, firstStepM];
  while (steps.some((step) => Math.abs(step) >= MIN_GROWTH_STEP_M)) {
    for (const side of [0, 1, 2, 3] as const) {
      const candidate: Box = [...box];
      candidate[side] += steps[side];
      if (edges.some((edge) => violatesSetback(candidate, edge))) steps[side] /= 2;
      else box = candidate;
    }
  }
  return box;
}

/**
 * Returns a large rectangle inside `boundary` that is parallel to its longest edge and keeps every
 * setback, or null if the setbacks leave no room. The search is greedy, not optimal.
 */
export function fitRectangle(boundary: SetbackEdge[]): Rectangle | null {
  const { start, end } = boundary.reduce((longest, edge) =>
    getSegmentLength(edge) > getSegmentLength(longest) ? edge : longest,
  );
  const angleRadians = Math.atan2(end[1] - start[1], end[0] - start[0]);
  const edges = boundary.map((edge) => ({
    start: rotatePoint(edge.start, -angleRadians),
    end: rotatePoint(edge.end, -angleRadians),
    setbackM: edge.setbackM,
  }));
  const xValues = edges.map((edge) => edge.start[0]);
  const yValues = edges.map((edge) => edge.start[1]);
  const bounds: Box = [
    Math.min(...xValues),
    Math.min(...yValues),
    Math.max(...xValues),
    Math.max(...yValues),
  ];
  const seed = findSeed(edges, bounds);
  if (!seed) return null;
  const box = growBox(seed, edges, Math.min(bounds[2] - bounds[0], bounds[3] - bounds[1]) / 12);
  const [sizeX, sizeY] = [box[2] - box[0], box[3] - box[1]];
  return {
    center: rotatePoint([box[0] + sizeX / 2, box[1] + sizeY / 2], angleRadians),
    angleRadians: sizeX >= sizeY ? angleRadians : angleRadians + Math.PI / 2,
    lengthM: Math.max(sizeX, sizeY),
    widthM: Math.min(sizeX, sizeY),
  };
}
