import { CylinderGeometry } from 'three';

import { createRectangleRing, type Finish } from '../core/meshBuilder';
import { liftPoint, type Point, type Point3, spreadEvenly } from '../core/path';
import { Random } from '../core/random';
import { Scenery } from '../core/scenery';
import { FoamPattern, WAKE_LENGTH_RATIO } from '../materials/foam';
import { SolidPattern } from '../materials/solid';

export interface ShipModel {
  scenery: Scenery;
  lengthM: number;
}

/** Length, freeboard and beam. */
type HullSize = Point3;

const WHITE = { color: '#f3f3f0', pattern: SolidPattern.floodlit, parameter: 0.14 };
const PAINT = { color: 'white', pattern: SolidPattern.painted };
const DECK_LIGHT = { color: '#ffd9a0', parameter: 2.6 };
const CONTAINER_COLORS = [
  '#b23a2a',
  '#1f5a96',
  '#d98324',
  '#2d7a57',
  '#d9d9d4',
  '#7a2f3d',
  '#3aa0c0',
];

/** Half of a hull's outline from stern to bow, as shares of the length and the beam. */
const HULL_PROFILE: Point[] = [
  [-0.5, 0.36],
  [-0.42, 0.5],
  [0.26, 0.5],
  [0.37, 0.39],
  [0.45, 0.21],
  [0.5, 0],
];

function createHullRing(lengthM: number, beamM: number): Point[] {
  const starboard = HULL_PROFILE.map<Point>(([x, z]) => [x * lengthM, z * beamM]);
  const port = starboard.slice(0, -1).map<Point>(([x, z]) => [x, -z]);
  return [...starboard, ...port.reverse(), ...starboard.slice(0, 1)];
}

function addWake({ builders }: Scenery, [lengthM, , beamM]: HullSize): void {
  const reach = 2 + 1.6 * WAKE_LENGTH_RATIO;
  const corners: Point[] = [
    [0, -1],
    [0, 1],
    [WAKE_LENGTH_RATIO, reach],
    [WAKE_LENGTH_RATIO, -reach],
  ];
  builders.foam.addPolygon(
    corners.map(([behind, across]) => [(0.5 - behind) * lengthM, 0, (across * beamM) / 2]),
    { color: 'white', pattern: FoamPattern.wake },
    corners,
  );
}

/** Returns a model with a hull, its wake and its navigation lights. */
function createHull(size: HullSize, deckColor: string, mastTop: Point3): ShipModel {
  const [lengthM, freeboardM, beamM] = size;
  const scenery = new Scenery();
  const { reflectedSolids: solids, reflectedGlows: glows } = scenery.builders;
  const createSection = (scale: number, heightM: number) =>
    createHullRing(scale * lengthM, scale * beamM).map((point) => liftPoint(point, heightM));
  const bootTop = createSection(0.96, 0.2 * freeboardM);
  solids.addLoft(createSection(0.95, 0), bootTop, { color: '#7d2a22' });
  solids.addLoft(bootTop, createSection(1, freeboardM), PAINT);
  const deck = { color: deckColor, pattern: SolidPattern.floodlit, parameter: 0.25 };
  solids.addArea([createHullRing(0.99 * lengthM, 0.99 * beamM)], 0.93 * freeboardM, deck);
  solids.addBeam([mastTop[0], freeboardM, 0], mastTop, WHITE, 0.02 * mastTop[1]);
  addWake(scenery, size);
  const radiusM = 1.5 + lengthM / 50;
  glows.addSprite(mastTop, { color: 'white', parameter: radiusM });
  glows.addSprite([-lengthM / 2, freeboardM + 1, 0], { color: 'white', parameter: radiusM });
  glows.addSprite([mastTop[0], 0.7 * mastTop[1], -beamM / 2], {
    color: '#ff1408',
    parameter: radiusM,
  });
  glows.addSprite([mastTop[0], 0.7 * mastTop[1], beamM / 2], {
    color: '#12ff55',
    parameter: radiusM,
  });
  return { scenery, lengthM };
}

function addCabins({ builders }: Scenery, base: Point3, size: Point3): void {
  const cabins: Finish = { ...WHITE, pattern: SolidPattern.cabinWindows, cellSizeM: [2.2, 2.7] };
  const ring = createRectangleRing([base[0], base[2]], size[0], size[2]);
  builders.reflectedSolids.addWalls(ring, base[1], base[1] + size[1], cabins);
  builders.reflectedSolids.addBox(
    [base[0], base[1] + size[1], base[2]],
    [size[0] + 1.4, 0.3, size[2] + 1],
    WHITE,
  );
}

function addFunnel({ builders }: Scenery, [x, y]: Point, radiusM: number, color: string): void {
  const addBand = (bottomM: number, heightM: number, finish: Finish) =>
    builders.reflectedSolids.addPrimitive(
      new CylinderGeometry(radiusM, radiusM, heightM, 8),
      [x, bottomM + heightM / 2, 0],
      finish,
    );
  addBand(y, 2.4 * radiusM, { ...WHITE, color, parameter: 0.6 });
  addBand(y + 2.4 * radiusM, 0.6 * radiusM, { color: '#1b1c1e' });
}

/** Returns a cargo ship with its bridge at the stern and lights along the deck. */
function createFreighter(size: HullSize, deckColor: string): ShipModel {
  const [lengthM, freeboardM, beamM] = size;
  const sternX = -0.37 * lengthM;
  const ship = createHull(size, deckColor, [sternX, freeboardM + 21, 0]);
  const { reflectedSolids, reflectedGlows } = ship.scenery.builders;
  addCabins(ship.scenery, [sternX, freeboardM - 0.6, 0], [12, 13.5, 0.75 * beamM]);
  addCabins(ship.scenery, [sternX + 1, freeboardM + 13.2, 0], [7, 2.7, beamM]);
  addFunnel(ship.scenery, [sternX - 11, freeboardM - 0.6], 3.6, '#d8a21c');
  const foremast: Point3 = [0.44 * lengthM, freeboardM + 11, 0];
  reflectedSolids.addBeam([foremast[0], freeboardM - 1, 0], foremast, WHITE, 0.6);
  reflectedGlows.addSprite(foremast, { color: 'white', parameter: 4 });
  for (const x of spreadEvenly(-0.45 * lengthM, 0.3 * lengthM, 19)) {
    for (const side of [-1, 1])
      reflectedGlows.addSprite([x, freeboardM + 1.5, (side * beamM) / 2], DECK_LIGHT);
  }
  return ship;
}

export function createContainerShip(): ShipModel {
  const ship = createFreighter([170, 8, 27], '#6b4a3c');
  const random = new Random(5);
  for (const x of spreadEvenly(-52, 54, 13.2)) {
    for (const z of spreadEvenly(-12, 12, 4.8)) {
      const tierCount = random.pickItem([2, 3, 3, 4]);
      for (let tier = 0; tier < tierCount; tier += 1) {
        const finish = { ...WHITE, color: random.pickItem(CONTAINER_COLORS), parameter: 0.2 };
        const ring = createRectangleRing([x, z], 12.2, 4.6);
        const bottomM = 7.5 + 2.6 * tier;
        const { reflectedSolids } = ship.scenery.builders;
        reflectedSolids.addWalls(ring, bottomM, bottomM + 2.6, finish);
        if (tier === tierCount - 1) reflectedSolids.addArea([ring], bottomM + 2.6, finish);
      }
    }
  }
  return ship;
}

export function createTanker(): ShipModel {
  const ship = createFreighter([150, 6.5, 25], '#3f6f55');
  const solids = ship.scenery.builders.reflectedSolids;
  for (const z of [-1.6, 0, 1.6])
    solids.addBeam([-46, 7.6, z], [58, 7.6, z], { color: '#c9ccc8' }, 0.8);
  for (const x of spreadEvenly(-44, 48, 15)) {
    solids.addBox([x, 6, 0], [1, 1.2, 20], { color: '#c9ccc8' });
    for (const z of [-7, 7]) solids.addBox([x + 6, 6, z], [3.4, 1.1, 3.4], { color: '#b8452f' });
  }
  solids.addBeam([4, 6, 5], [4, 16, 5], WHITE, 1.1);
  solids.addBeam([4, 15, 5], [20, 18, 5], WHITE, 0.7);
  return ship;
}

/** An Istanbul passenger ferry: white decks and a yellow funnel. */
export function createFerry(): ShipModel {
  const ship = createHull([62, 3, 13], '#b08d5e', [13, 17, 0]);
  addCabins(ship.scenery, [-4, 2.8, 0], [42, 2.7, 11.4]);
  addCabins(ship.scenery, [-4, 5.8, 0], [34, 2.7, 10.4]);
  addCabins(ship.scenery, [8, 8.8, 0], [7, 2.7, 7]);
  addFunnel(ship.scenery, [-5, 8.8], 2, '#f2b90f');
  for (const x of [-17, -12]) {
    ship.scenery.builders.reflectedSolids.addBox([x, 8.8, 0], [3.5, 1, 7], { color: '#e8641b' });
  }
  return ship;
}

export function createSailingYacht(): ShipModel {
  const ship = createHull([18, 1.5, 4.6], '#c9a877', [1.5, 22, 0]);
  const solids = ship.scenery.builders.reflectedSolids;
  solids.addBox([-1.5, 1.4, 0], [6, 0.9, 2.6], WHITE);
  solids.addPolygon(
    [
      [1.2, 3, 0],
      [-7, 3, 1.8],
      [1.2, 21, 0],
    ],
    WHITE,
  );
  solids.addPolygon(
    [
      [8.6, 1.8, 0],
      [1.8, 2.6, 1.6],
      [1.7, 19, 0],
    ],
    WHITE,
  );
  return ship;
}
