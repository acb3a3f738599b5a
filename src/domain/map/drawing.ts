import type { Position } from '../geometry';

/** One polygon (outer ring, then holes) or one line (a single path), as read from the package. */
export interface MapShape<Style = unknown> {
  /** Equal keys mean equal geometry. */
  key: string;
  paths: Position[][];
  style: Style;
}

export interface MapPolygon {
  key: string;
  rings: Position[][];
  fillColor: string;
  strokeColor: string;
  strokeWidth: number;
}

export interface MapLine {
  key: string;
  positions: Position[];
  color: string;
  width: number;
  /** At least 1. Lines are drawn above all polygons. */
  zIndex: number;
}

/** Polygons have no drawing order: on Android, react-native-maps ignores their zIndex. */
export interface MapDrawing {
  polygons: MapPolygon[];
  lines: MapLine[];
}

export interface ShapeBudget {
  shapeCount: number;
  vertexCount: number;
}

/** The most that the native map is given at once. */
export const MAP_BUDGET: ShapeBudget = { shapeCount: 500, vertexCount: 8000 };

export const EMPTY_BUDGET: ShapeBudget = { shapeCount: 0, vertexCount: 0 };

function countVertices(paths: Position[][]): number {
  return paths.reduce((count, path) => count + path.length, 0);
}

export function measureDrawing({ polygons, lines }: MapDrawing): ShapeBudget {
  const paths = [
    ...polygons.flatMap(({ rings }) => rings),
    ...lines.map(({ positions }) => positions),
  ];
  return { shapeCount: polygons.length + lines.length, vertexCount: countVertices(paths) };
}

export function scaleBudget(budget: ShapeBudget, factor: number): ShapeBudget {
  return {
    shapeCount: Math.floor(budget.shapeCount * factor),
    vertexCount: Math.floor(budget.vertexCount * factor),
  };
}

export function subtractBudget(budget: ShapeBudget, spent: ShapeBudget): ShapeBudget {
  return {
    shapeCount: Math.max(0, budget.shapeCount - spent.shapeCount),
    vertexCount: Math.max(0, budget.vertexCount - spent.vertexCount),
  };
}

/** Takes shapes in the given order, and skips each one that no longer fits. */
export function takeWithinBudget<Style>(
  shapes: MapShape<Style>[],
  budget: ShapeBudget,
): MapShape<Style>[] {
  const takenShapes: MapShape<Style>[] = [];
  let remainingVertexCount = budget.vertexCount;
  for (const shape of shapes) {
    const vertexCount = countVertices(shape.paths);
    if (takenShapes.length < budget.shapeCount && vertexCount <= remainingVertexCount) {
      takenShapes.push(shape);
      remainingVertexCount -= vertexCount;
    }
  }
  return takenShapes;
}

/**
 * A kept shape must never change its position relative to the others: React Native moves a child
 * by removing and inserting it, after which react-native-maps on iOS no longer draws it.
 */
export function sortByKey<Item extends { key: string }>(items: Item[]): Item[] {
  return [...items].sort((first, second) => (first.key < second.key ? -1 : 1));
}
