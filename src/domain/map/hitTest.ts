import { type AreaGeometry, getPolygons, type Position } from '../geometry';

/** Whether a ray from `position` to the east crosses the edge from `start` to `end`. */
function crossesEdge(position: Position, start: Position, end: Position): boolean {
  if (start[1] > position[1] === end[1] > position[1]) return false;
  const edgeRatio = (position[1] - start[1]) / (end[1] - start[1]);
  return position[0] < start[0] + edgeRatio * (end[0] - start[0]);
}

/** `rings` are closed: the outer ring, then the holes. A position in a hole is outside. */
export function isInRings(position: Position, rings: Position[][]): boolean {
  const crossings = rings.flatMap((ring) =>
    ring.filter((end, index) => index > 0 && crossesEdge(position, ring[index - 1] ?? end, end)),
  );
  return crossings.length % 2 === 1;
}

export function isInArea(position: Position, geometry: AreaGeometry): boolean {
  return getPolygons(geometry).some((rings) => isInRings(position, rings));
}
