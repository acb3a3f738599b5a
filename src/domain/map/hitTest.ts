import { type AreaGeometry, getPolygons, type Position } from '../geometry';
import { getSegments, isInside } from '../segments';

/** `rings` are closed: the outer ring, then the holes. A position in a hole is outside. */
export function isInRings(position: Position, rings: Position[][]): boolean {
  return isInside(position, rings.flatMap(getSegments));
}

export function isInArea(position: Position, geometry: AreaGeometry): boolean {
  return getPolygons(geometry).some((rings) => isInRings(position, rings));
}
