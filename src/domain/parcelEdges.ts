import { createLocalProjection, getDistanceM, type Position } from './geometry';

const MIN_CORNER_ANGLE_RADIANS = (8 * Math.PI) / 180;

export interface ParcelEdge {
  start: Position;
  end: Position;
  lengthM: number;
}

function isCorner(previous: Position, vertex: Position, next: Position): boolean {
  const { toMetric } = createLocalProjection(vertex);
  const [backEast, backNorth] = toMetric(previous);
  const [forwardEast, forwardNorth] = toMetric(next);
  const turnAngle = Math.atan2(
    forwardEast * backNorth - forwardNorth * backEast,
    -(forwardEast * backEast + forwardNorth * backNorth),
  );
  return Math.abs(turnAngle) >= MIN_CORNER_ANGLE_RADIANS;
}

/** Returns the edges of a closed `ring` from corner to corner, joining nearly straight segments. */
export function getRingEdges(ring: Position[]): ParcelEdge[] {
  const vertices = ring.slice(0, -1);
  const getVertex = (index: number) => vertices.at(index % vertices.length) as Position;
  const isCornerAt = (index: number) =>
    isCorner(getVertex(index - 1), getVertex(index), getVertex(index + 1));
  const firstIndex = vertices.findIndex((_, index) => isCornerAt(index));
  if (firstIndex === -1) return [];

  const edges: ParcelEdge[] = [];
  let start = getVertex(firstIndex);
  let lengthM = 0;
  for (let index = firstIndex + 1; index <= firstIndex + vertices.length; index += 1) {
    const end = getVertex(index);
    lengthM += getDistanceM(getVertex(index - 1), end);
    if (isCornerAt(index)) {
      edges.push({ start, end, lengthM });
      start = end;
      lengthM = 0;
    }
  }
  return edges;
}
