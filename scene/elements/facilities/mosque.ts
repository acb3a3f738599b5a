import { CylinderGeometry, MathUtils, SphereGeometry } from 'three';

import { createRectangleRing, type Finish, type MeshBuilder } from '../../core/meshBuilder';
import { createEllipse, type Point, type Point3, spreadEvenly } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import { SolidPattern } from '../../materials/solid';
import type { ModelOptions } from './modelOptions';

const STONE = { color: '#ebe3d1', pattern: SolidPattern.floodlit, parameter: 0.75 };
const LEAD = { color: '#76838f', pattern: SolidPattern.floodlit, parameter: 0.55 };
const GOLD = { color: '#e0b243', pattern: SolidPattern.floodlit, parameter: 1.5 };
const HALL_X = 12;

function createArcade(cellSizeM: Point): Finish {
  return { color: STONE.color, pattern: SolidPattern.archedWindows, cellSizeM };
}

function addDome(builder: MeshBuilder, base: Point3, radiusM: number, segmentCount: number): void {
  const ringCount = Math.ceil(segmentCount / 4);
  const dome = new SphereGeometry(radiusM, segmentCount, ringCount, 0, 2 * Math.PI, 0, Math.PI / 2);
  builder.addPrimitive(dome.scale(1, 0.85, 1), base, LEAD);
}

function addMinaret(
  { builders }: Scenery,
  [x, z]: Point,
  heightM: number,
  segmentCount: number,
): void {
  const addSection = (
    bottomM: number,
    topM: number,
    [bottomRadiusM, topRadiusM]: Point,
    finish: Finish,
  ) => {
    const section = new CylinderGeometry(
      topRadiusM,
      bottomRadiusM,
      topM - bottomM,
      segmentCount,
      1,
      true,
    );
    builders.solids.addPrimitive(section, [x, (bottomM + topM) / 2, z], finish);
  };
  builders.solids.addBox([x, 0, z], [3.6, 9, 3.6], STONE);
  addSection(9, 0.8 * heightM, [1.35, 1.05], STONE);
  addSection(0.8 * heightM, heightM, [1.3, 0], LEAD);
  for (const balconyM of [0.5 * heightM, 0.68 * heightM]) {
    addSection(balconyM - 1.4, balconyM, [1.2, 2.1], STONE);
    addSection(balconyM, balconyM + 1, [2.1, 2.1], STONE);
    builders.glows.addSprite([x, balconyM + 1.2, z], { color: '#7dffb0', parameter: 5 });
  }
}

/** An Ottoman mosque: a cascade of domes, two pencil minarets and an arcaded courtyard. */
export function addMosque(scenery: Scenery, { heightM, isDetailed }: ModelOptions): void {
  const { solids } = scenery.builders;
  const segmentCount = isDetailed ? 8 : 5;
  solids.addBox([HALL_X, 0, 0], [30, 9, 30], createArcade([3.3, 4.5]), LEAD);
  solids.addBox([HALL_X, 9, 0], [19, 6, 19], createArcade([2.7, 6]), LEAD);
  solids.addWalls(createEllipse([HALL_X, 0], 9.2), 15, 18, createArcade([2.4, 3]));
  addDome(solids, [HALL_X, 18, 0], 9.5, 3 * segmentCount);
  solids.addBeam([HALL_X, 26, 0], [HALL_X, 29.5, 0], GOLD, 0.7, 0.1);

  for (const side of [-1, 1]) {
    addDome(solids, [HALL_X + side * 9.5, 9, 0], 5.4, 2 * segmentCount);
    addDome(solids, [HALL_X, 9, side * 9.5], 5.4, 2 * segmentCount);
    for (const end of [-1, 1])
      addDome(solids, [HALL_X + end * 11.8, 9, side * 11.8], 2.9, segmentCount);
    addMinaret(scenery, [-4, side * 17], MathUtils.clamp(heightM ?? 0, 42, 60), segmentCount);
    solids.addBox([-14, 0, side * 12.5], [22, 5, 5], createArcade([3.6, 5]), LEAD);
    if (!isDetailed) continue;
    for (const x of spreadEvenly(-25, -3, 4.4))
      addDome(solids, [x, 5, side * 12.5], 2, segmentCount);
  }
  solids.addBox([-27.5, 0, 0], [5, 5, 30], createArcade([3.6, 5]), LEAD);
  for (const z of spreadEvenly(-15, 15, 5)) addDome(solids, [-27.5, 5, z], 2, segmentCount);
  solids.addWalls(createRectangleRing([-14, 0], 4, 4), 0, 3, createArcade([2, 3]));
  addDome(solids, [-14, 3, 0], 3, segmentCount);
}
