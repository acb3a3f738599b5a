import { getSegmentLength, getSegments } from '../../src/domain/segments';

/** [x, z] in metres on the ground: x points east and z south. */
export type Point = [number, number];

/** [x, y, z] in metres: y points up. */
export type Point3 = [number, number, number];

export function getDistanceFromCenter(point: Point): number {
  return Math.hypot(point[0], point[1]);
}

export function liftPoint([x, z]: Point, heightM: number): Point3 {
  return [x, heightM, z];
}

/** Returns the midpoints of equal intervals, each about `spacingM` long, from `start` to `end`. */
export function spreadEvenly(start: number, end: number, spacingM: number): number[] {
  const count = Math.max(0, Math.round((end - start) / spacingM));
  return Array.from(
    { length: count },
    (_, index) => start + ((index + 0.5) * (end - start)) / count,
  );
}

/** Returns `count` + 1 fractions from 0 to 1. */
export function getFractions(count: number): number[] {
  return Array.from({ length: count + 1 }, (_, index) => index / count);
}

export function getPairs<Item>(items: Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

export function createEllipse(center: Point, radiusX: number, radiusZ = radiusX): Point[] {
  return getFractions(24).map((fraction) => [
    center[0] + radiusX * Math.cos(2 * Math.PI * fraction),
    center[1] + radiusZ * Math.sin(2 * Math.PI * fraction),
  ]);
}

/** A polyline on the ground, addressed by the distance along it. */
export class Path {
  readonly distances: number[] = [0];
  readonly lengthM: number;
  private readonly isClosed: boolean;

  constructor(readonly points: Point[]) {
    let lengthM = 0;
    for (const segment of getSegments(points)) {
      lengthM += getSegmentLength(segment);
      this.distances.push(lengthM);
    }
    this.lengthM = lengthM;
    this.isClosed = String(points[0]) === String(points.at(-1));
  }

  /** A positive `offsetM` is to the right of the direction of travel. */
  getPoint(distanceM: number, offsetM = 0): Point {
    const [x, z] = this.interpolate(distanceM);
    if (offsetM === 0) return [x, z];
    const angle = this.getAngle(distanceM);
    // At a bend, the offset grows to the mitre, so that a ribbon keeps its width.
    const mitreM = offsetM / Math.max(0.5, Math.cos(angle - this.getAngle(distanceM + 0.2, 0.1)));
    return [x - Math.sin(angle) * mitreM, z + Math.cos(angle) * mitreM];
  }

  /** Direction of the chord that reaches `reachM` each way, in radians from x towards z. */
  getAngle(distanceM: number, reachM = 1): number {
    const behind = this.interpolate(distanceM - reachM);
    const ahead = this.interpolate(distanceM + reachM);
    return Math.atan2(ahead[1] - behind[1], ahead[0] - behind[0]);
  }

  slice(startM: number, endM: number): Path {
    const inner = this.distances.filter((distance) => distance > startM && distance < endM);
    return new Path([startM, ...inner, endM].map((distance) => this.interpolate(distance)));
  }

  reverse(): Path {
    return new Path([...this.points].reverse());
  }

  /** Returns the parts whose points, sampled every `stepM`, satisfy `predicate`. */
  filter(stepM: number, predicate: (point: Point, distanceM: number) => boolean): Path[] {
    const parts: Path[] = [];
    let startM: number | null = null;
    let endM = 0;
    const closePart = () => {
      if (startM !== null && endM > startM) parts.push(this.slice(startM, endM));
      startM = null;
    };
    for (const fraction of getFractions(Math.ceil(this.lengthM / stepM) || 1)) {
      const distanceM = fraction * this.lengthM;
      if (predicate(this.interpolate(distanceM), distanceM)) {
        startM ??= distanceM;
        endM = distanceM;
      } else closePart();
    }
    closePart();
    return parts;
  }

  /** Beyond either end, a closed path wraps and an open one extrapolates. */
  private interpolate(unwrappedM: number): Point {
    const distanceM = this.isClosed ? (unwrappedM + this.lengthM) % this.lengthM || 0 : unwrappedM;
    let low = 0;
    let high = this.points.length - 1;
    while (high - low > 1) {
      const middle = (low + high) >> 1;
      if ((this.distances[middle] as number) <= distanceM) low = middle;
      else high = middle;
    }
    const start = this.points[low] as Point;
    const end = this.points[high] as Point;
    const startM = this.distances[low] as number;
    const fraction = (distanceM - startM) / ((this.distances[high] as number) - startM || 1);
    return [start[0] + fraction * (end[0] - start[0]), start[1] + fraction * (end[1] - start[1])];
  }
}

/** Returns the closed `ring` as a path that has the enclosed area on its right. */
export function createClockwisePath(ring: Point[]): Path {
  const doubledArea = getPairs(ring).reduce(
    (sum, [start, end]) => sum + start[0] * end[1] - end[0] * start[1],
    0,
  );
  return new Path(doubledArea > 0 ? ring : [...ring].reverse());
}
