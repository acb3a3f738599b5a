import { type AreaGeometry, type Bounds, getPolygons, type Position } from '../domain/geometry';

export type CanvasPoint = [number, number];

/** Maps `bounds` onto a drawing of `width` × `height` points, north up. */
export interface SectionCanvas {
  width: number;
  height: number;
  toPoint(position: Position): CanvasPoint;
  traceLine(positions: Position[]): string;
  traceArea(geometry: AreaGeometry): string;
}

export function roundCoordinate(value: number): number {
  return Math.round(value * 10) / 10;
}

export function createSectionCanvas(bounds: Bounds, width: number, height: number): SectionCanvas {
  const scaleX = width / (bounds.east - bounds.west);
  const scaleY = height / (bounds.north - bounds.south);
  const toPoint = (position: Position): CanvasPoint => [
    roundCoordinate((position[0] - bounds.west) * scaleX),
    roundCoordinate((bounds.north - position[1]) * scaleY),
  ];
  const traceLine = (positions: Position[]) =>
    `M${positions.map((position) => toPoint(position).join(' ')).join('L')}`;
  const traceArea = (geometry: AreaGeometry) =>
    getPolygons(geometry)
      .flat()
      .map((ring) => `${traceLine(ring.slice(0, -1))}Z`)
      .join('');
  return { width, height, toPoint, traceLine, traceArea };
}
