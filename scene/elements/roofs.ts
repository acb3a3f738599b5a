import { createRectangleRing, type Finish, type MeshBuilder } from '../core/meshBuilder';
import { type Point, type Point3, spreadEvenly } from '../core/path';
import type { Random } from '../core/random';
import { SolidPattern } from '../materials/solid';

const EAVES_M = 0.7;
const PARAPET_HEIGHT_M = 0.8;
const AIR_HANDLER = { color: '#c9cdd1' };
const SOLAR_PANEL = { color: '#22365c' };

/** Adds a tiled hip roof over a box whose top has the centre `base`, with `lengthM` along x. */
export function addHipRoof(
  builder: MeshBuilder,
  base: Point3,
  [lengthM, widthM]: Point,
  color: string,
) {
  const [x, y, z] = base;
  const [halfLength, halfWidth] = [lengthM / 2 + EAVES_M, widthM / 2 + EAVES_M];
  const ridgeY = y + Math.min(4, 0.42 * halfWidth);
  const halfRidge = Math.max(0.1, halfLength - halfWidth);
  const finish = { color, pattern: SolidPattern.roofTiles };
  const coordinates: Point[] = [
    [0, 0],
    [0, 0],
    [0, halfWidth],
    [0, halfWidth],
  ];
  for (const side of [-1, 1]) {
    const corner: Point3 = [x + side * halfLength, y, z + side * halfWidth];
    const ridgeEnd: Point3 = [x + side * halfRidge, ridgeY, z];
    const slope: Point3[] = [
      corner,
      [x - side * halfLength, y, corner[2]],
      [x - side * halfRidge, ridgeY, z],
      ridgeEnd,
    ];
    builder.addPolygon(slope, finish, coordinates);
    builder.addPolygon(
      [corner, [corner[0], y, z - side * halfWidth], ridgeEnd],
      finish,
      coordinates,
    );
  }
}

export function addFlatRoof(
  builder: MeshBuilder,
  ring: Point[],
  heightM: number,
  color: string,
  parapet?: Finish,
) {
  builder.addArea([ring], heightM, { color, pattern: SolidPattern.flatRoof });
  if (parapet) builder.addWalls(ring, heightM, heightM + PARAPET_HEIGHT_M, parapet);
}

/** Adds a stair head, and solar panels or a planted terrace, to a flat roof centred on the origin. */
export function addRoofEquipment(
  builder: MeshBuilder,
  [lengthM, heightM, widthM]: Point3,
  wall: Finish,
  random: Random,
) {
  const side = random.pickItem([-1, 1]);
  builder.addBox([side * 0.22 * lengthM, heightM, 0], [0.2 * lengthM, 2.6, 0.34 * widthM], wall);
  for (const x of spreadEvenly(0.08 * lengthM, 0.42 * lengthM, Math.max(4, lengthM / 10))) {
    builder.addBox([side * x, heightM, 0.32 * widthM], [2, 1.2, 1.5], AIR_HANDLER);
  }
  const centerX = -side * 0.18 * lengthM;
  if (random.getBoolean(0.22)) {
    builder.addBox([centerX, heightM, 0], [0.42 * lengthM, 0.4, 0.7 * widthM], wall, {
      color: '#566f35',
      pattern: SolidPattern.foliage,
    });
    return;
  }
  for (const rowZ of spreadEvenly(-0.38 * widthM, 0.38 * widthM, Math.max(3.2, widthM / 12))) {
    const corners = createRectangleRing([centerX, rowZ], 0.4 * lengthM, 2);
    const tilted = corners
      .slice(0, 4)
      .map<Point3>(([x, z], index) => [x, heightM + (index < 2 ? 1.1 : 0.1), z]);
    builder.addPolygon(tilted, SOLAR_PANEL);
  }
}
