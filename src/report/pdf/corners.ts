import { type AreaGeometry, getPolygons, type Position } from '../../domain/geometry';
import { getRingEdges } from '../../domain/parcelEdges';

const LETTERS = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';

export interface Corner {
  /** "A" to "Z", then "AA", "AB" and so on. */
  name: string;
  position: Position;
}

function createCornerName(index: number): string {
  const prefix =
    index < LETTERS.length ? '' : createCornerName(Math.floor(index / LETTERS.length) - 1);
  return prefix + LETTERS[index % LETTERS.length];
}

/** Returns the corners of every ring. A smooth ring has none, so all its vertices count. */
export function listCorners(geometry: AreaGeometry): Corner[] {
  return getPolygons(geometry)
    .flat()
    .flatMap((ring) => {
      const edges = getRingEdges(ring);
      return edges.length >= 3 ? edges.map((edge) => edge.start) : ring.slice(0, -1);
    })
    .map((position, index) => ({ name: createCornerName(index), position }));
}

/** "41.267012, 28.659034": the form that map apps accept, in every language. */
export function formatPosition([longitude, latitude]: Position): string {
  return `${latitude.toFixed(6)}, ${longitude.toFixed(6)}`;
}
