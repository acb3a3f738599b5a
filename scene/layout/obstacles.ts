import { getDistanceToSegment, getSegments, isInside } from '../../src/domain/segments';
import type { Point } from '../core/path';

const CELL_SIZE_M = 40;

interface Obstacle {
  owner?: object;
  covers(point: Point): boolean;
}

function getCellIndex(coordinateM: number): number {
  return Math.floor(coordinateM / CELL_SIZE_M);
}

function getCellKey(column: number, row: number): number {
  return column * 65_536 + row;
}

/** A grid index of the ground that is taken, which keeps trees and lamps off roads and roofs. */
export class Obstacles {
  private readonly cells = new Map<number, Obstacle[]>();

  addCorridor(points: Point[], radiusM: number, owner?: object): void {
    for (const segment of getSegments(points)) {
      const covers = (point: Point) => getDistanceToSegment(point, segment) < radiusM;
      this.insert({ owner, covers }, [segment.start, segment.end], radiusM);
    }
  }

  addArea(ring: Point[], marginM: number): void {
    const boundary = getSegments(ring);
    const covers = (point: Point) =>
      isInside(point, boundary) ||
      boundary.some((segment) => getDistanceToSegment(point, segment) < marginM);
    this.insert({ covers }, ring, marginM);
  }

  /** Ignores the corridors of `ignoredOwner`. */
  isFree(point: Point, ignoredOwner?: object): boolean {
    const obstacles = this.cells.get(getCellKey(getCellIndex(point[0]), getCellIndex(point[1])));
    return !obstacles?.some(
      (obstacle) => !(ignoredOwner && obstacle.owner === ignoredOwner) && obstacle.covers(point),
    );
  }

  private insert(obstacle: Obstacle, points: Point[], marginM: number): void {
    const [xValues, zValues] = [points.map(([x]) => x), points.map(([, z]) => z)];
    const lastColumn = getCellIndex(Math.max(...xValues) + marginM);
    const firstRow = getCellIndex(Math.min(...zValues) - marginM);
    const lastRow = getCellIndex(Math.max(...zValues) + marginM);
    for (
      let column = getCellIndex(Math.min(...xValues) - marginM);
      column <= lastColumn;
      column++
    ) {
      for (let row = firstRow; row <= lastRow; row++) {
        const key = getCellKey(column, row);
        const obstacles = this.cells.get(key) ?? [];
        obstacles.push(obstacle);
        this.cells.set(key, obstacles);
      }
    }
  }
}
