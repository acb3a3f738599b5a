import { MathUtils } from 'three';

import { getPolygons, type Position } from '../../src/domain/geometry';
import type { Bridge, Waterway } from '../../src/domain/plan';
import { getDistanceToSegment, getSegments, isInside } from '../../src/domain/segments';
import { getDistanceFromCenter, Path, type Point, spreadEvenly } from '../core/path';
import type { Frame } from '../core/scenery';

/** Beyond this distance the haze hides the water and what stands by it. */
const VISIBLE_RADIUS_M = 5000;
const BRIDGE_RADIUS_M = 3000;
const TOWER_SETBACK_M = 14;

export interface CanalLayout {
  polygons: Point[][][];
  /** The water is on the right of each. */
  shores: Path[];
  /** The part of the centre line nearest to the site. */
  fairway: Path | null;
  isWater(point: Point): boolean;
  getDistanceToShore(point: Point): number;
}

/** Its frame has x along the deck, with the origin halfway between the abutments. */
export interface BridgeLayout extends Frame, Omit<Bridge, 'names' | 'geometry'> {
  path: Path;
  halfLengthM: number;
  /** The x of the main piers, which stand on the two banks. */
  span: [number, number];
  getDeckHeight(x: number): number;
}

type ToPoint = (position: Position) => Point;

export function createCanalLayout(waterway: Waterway, toPoint: ToPoint): CanalLayout | null {
  if (!waterway.water) return null;
  const polygons = getPolygons(waterway.water).map((rings) =>
    rings.map((ring) => ring.map(toPoint)),
  );
  const boundary = polygons.flat().flatMap(getSegments);
  const isWater = (point: Point) => isInside(point, boundary);
  const clipPath = (points: Point[]) =>
    new Path(points).filter(50, (point) => getDistanceFromCenter(point) < VISIBLE_RADIUS_M);
  const shores = polygons
    .flat()
    .flatMap(clipPath)
    .map((shore) => (isWater(shore.getPoint(shore.lengthM / 2, 3)) ? shore : shore.reverse()));
  if (shores.length === 0) return null;
  const shoreSegments = shores.flatMap((shore) => getSegments(shore.points));
  const fairways = waterway.centerLine
    ? clipPath(waterway.centerLine.coordinates.map(toPoint))
    : [];
  return {
    polygons,
    shores,
    fairway: fairways.sort((first, second) => second.lengthM - first.lengthM)[0] ?? null,
    isWater,
    getDistanceToShore: (point) =>
      Math.min(...shoreSegments.map((segment) => getDistanceToSegment(point, segment))),
  };
}

function createBridgeLayout(bridge: Bridge, toPoint: ToPoint, canal: CanalLayout | null) {
  const points = bridge.geometry.coordinates.map(toPoint);
  const path = new Path([...points.slice(0, 1), ...points.slice(-1)]);
  const halfLengthM = path.lengthM / 2;
  const wetXValues = spreadEvenly(-halfLengthM, halfLengthM, 4).filter((x) =>
    canal?.isWater(path.getPoint(halfLengthM + x)),
  );
  const [firstWetX = -0.4 * halfLengthM, lastWetX = 0.4 * halfLengthM] = [
    wetXValues[0],
    wetXValues.at(-1),
  ];
  const clearanceM = MathUtils.clamp(0.08 * halfLengthM, 12, 44);
  const layout: BridgeLayout = {
    ...bridge,
    path,
    halfLengthM,
    center: path.getPoint(halfLengthM),
    angleRadians: path.getAngle(halfLengthM),
    span: [firstWetX - TOWER_SETBACK_M, lastWetX + TOWER_SETBACK_M],
    getDeckHeight: (x) =>
      0.15 +
      clearanceM * Math.cos((Math.PI / 2) * Math.min(1, Math.abs(x) / halfLengthM) ** 1.4) ** 2,
  };
  return layout;
}

export function createBridgeLayouts(
  waterway: Waterway,
  toPoint: ToPoint,
  canal: CanalLayout | null,
): BridgeLayout[] {
  return waterway.bridges
    .map((bridge) => createBridgeLayout(bridge, toPoint, canal))
    .filter((bridge) => getDistanceFromCenter(bridge.center) < BRIDGE_RADIUS_M);
}

/** Returns the distance along `path` of its point nearest to the site's centre. */
export function findNearestDistance(path: Path): number {
  const getGap = (distanceM: number) => getDistanceFromCenter(path.getPoint(distanceM));
  return spreadEvenly(0, path.lengthM, 20).reduce(
    (best, next) => (getGap(next) < getGap(best) ? next : best),
    0,
  );
}
