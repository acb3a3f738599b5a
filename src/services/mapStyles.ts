import { type AreaGeometry, getPolygons } from '../domain/geometry';
import type { MapLine, MapPolygon, MapShape } from '../domain/map/drawing';
import type { Bridge } from '../domain/plan';
import { colors } from '../theme/colors';
import { applyOpacity, mapColors } from '../theme/mapColors';

/** A line's casing takes the index below its own. */
export const LINE_Z_INDEX = {
  road: 1,
  planBoundary: 3,
  bridge: 5,
  relocation: 7,
  allocatedParcel: 9,
  oldParcel: 11,
} as const;

const CASING_WIDTH = 3;
const PARCEL_BORDER_WIDTH = 0.75;
const MIN_BRIDGE_WIDTH = 3;
const MIN_ROAD_WIDTH = 1;
/** A road's width is its whole right of way. The line stands for the carriageway. */
const CARRIAGEWAY_RATIO = 0.7;

/** Rounded, so that a pan does not restyle every line. */
function getLineWidth(widthM: number, metresPerPoint: number, minWidth: number): number {
  return Math.max(minWidth, Math.round((2 * widthM) / metresPerPoint) / 2);
}

export function createPolygon(
  shape: MapShape,
  fillColor: string,
  strokeColor: string = colors.transparent,
  strokeWidth = 0,
): MapPolygon {
  return { key: shape.key, rings: shape.paths, fillColor, strokeColor, strokeWidth };
}

export function createLine(shape: MapShape, color: string, width: number, zIndex: number): MapLine {
  return { key: shape.key, positions: shape.paths[0] ?? [], color, width, zIndex };
}

/** Returns `line` over a dark casing, which sets it apart from any imagery or zoning colour. */
export function addCasing(line: MapLine): MapLine[] {
  const casing = {
    ...line,
    key: `${line.key}:casing`,
    color: colors.outlineCasing,
    width: line.width + CASING_WIDTH,
    zIndex: line.zIndex - 1,
  };
  return [casing, line];
}

export function drawOutline(
  geometry: AreaGeometry,
  { key, ...style }: Omit<MapLine, 'positions'>,
): MapLine[] {
  return getPolygons(geometry)
    .flat()
    .flatMap((ring, index) => {
      // Repeating the first edge joins the line's two ends in a corner.
      const positions = [...ring, ...ring.slice(1, 2)];
      return addCasing({ ...style, key: `${key}:${index}`, positions });
    });
}

export function drawZoning(
  shapes: MapShape<string>[],
  opacity: number,
  hasBorders: boolean,
): MapPolygon[] {
  const fillColors = new Map<string, string>();
  return shapes.map((shape) => {
    const fillColor = fillColors.get(shape.style) ?? applyOpacity(shape.style, opacity);
    fillColors.set(shape.style, fillColor);
    return hasBorders
      ? createPolygon(shape, fillColor, mapColors.parcelBorder, PARCEL_BORDER_WIDTH)
      : createPolygon(shape, fillColor);
  });
}

export function drawWater(shapes: MapShape[]): MapPolygon[] {
  return shapes.map((shape) => createPolygon(shape, mapColors.water));
}

export function drawRoads(shapes: MapShape<number>[], metresPerPoint: number): MapLine[] {
  return shapes.map((shape) => {
    const width = getLineWidth(shape.style * CARRIAGEWAY_RATIO, metresPerPoint, MIN_ROAD_WIDTH);
    return createLine(shape, mapColors.road, width, LINE_Z_INDEX.road);
  });
}

export function drawBridges(
  bridges: Bridge[],
  planVersion: string,
  metresPerPoint: number,
): MapLine[] {
  return bridges.flatMap((bridge) =>
    addCasing({
      key: `${planVersion}:bridge:${bridge.rowId}`,
      positions: bridge.geometry.coordinates,
      color: colors.bridge,
      width: getLineWidth(bridge.widthM, metresPerPoint, MIN_BRIDGE_WIDTH),
      zIndex: LINE_Z_INDEX.bridge,
    }),
  );
}
