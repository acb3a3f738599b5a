import { type AreaGeometry, type Bounds, type Position } from '../../domain/geometry';
import { isInArea } from '../../domain/map/hitTest';

/** The drawing's border, which holds the north arrow and the scale bar. */
const EDGE_FRACTION = 0.1;
/** A grid over the drawing inside that border. */
const GRID_FRACTIONS = Array.from({ length: 17 }, (_, index) => EDGE_FRACTION + index / 20);

function listGridPositions({ west, south, east, north }: Bounds): Position[] {
  return GRID_FRACTIONS.flatMap((x) =>
    GRID_FRACTIONS.map((y): Position => [west + (east - west) * x, south + (north - south) * y]),
  );
}

/** Returns `labelPosition` if `bounds` shows it, else the middle of the parcel's visible part. */
export function findMarkerPosition(
  labelPosition: Position,
  geometry: AreaGeometry,
  bounds: Bounds,
): Position {
  const x = (labelPosition[0] - bounds.west) / (bounds.east - bounds.west);
  const y = (labelPosition[1] - bounds.south) / (bounds.north - bounds.south);
  if (Math.min(x, y, 1 - x, 1 - y) >= EDGE_FRACTION) return labelPosition;

  const positions = listGridPositions(bounds).filter((position) => isInArea(position, geometry));
  const getMean = (axis: 0 | 1) =>
    positions.reduce((sum, position) => sum + position[axis], 0) / positions.length;
  const [meanLongitude, meanLatitude] = [getMean(0), getMean(1)];
  const getOffset = ([longitude, latitude]: Position) =>
    Math.hypot(longitude - meanLongitude, latitude - meanLatitude);
  // The mean of a concave part can lie outside it, so the nearest grid position stands in.
  return positions.sort((left, right) => getOffset(left) - getOffset(right))[0] ?? labelPosition;
}
