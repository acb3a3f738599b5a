import { MathUtils } from 'three';

import { createRectangleRing, type MeshBuilder } from '../../core/meshBuilder';
import { createEllipse, Path, type Point, type Point3, spreadEvenly } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import { SolidPattern } from '../../materials/solid';
import { GRASS } from '../ground';
import { addFlatRoof } from '../roofs';
import type { ModelOptions } from './modelOptions';

const STOREY_HEIGHT_M = 3.6;
const WHITE = { color: '#f6f7f7', pattern: SolidPattern.floodlit, parameter: 0.3 };
const RED = { color: '#e11d25', pattern: SolidPattern.floodlit, parameter: 2.5 };
const TEAL = { color: '#1aa3b5' };

/** Adds an upright cross that faces along z. */
function addCross(builder: MeshBuilder, [x, y, z]: Point3, sizeM: number): void {
  builder.addBox([x, y - sizeM / 2, z], [sizeM / 3, sizeM, 0.5], RED);
  builder.addBox([x, y - sizeM / 6, z], [sizeM, sizeM / 3, 0.6], RED);
}

function addHelipad({ builders: { solids } }: Scenery, [x, y, z]: Point3): void {
  const pad = createEllipse([x, z], 7.5);
  solids.addWalls(pad, y, y + 1, WHITE);
  solids.addArea([pad], y + 1, { color: '#39434c' });
  solids.addRibbon(
    new Path(createEllipse([x, z], 6.4)),
    [-0.3, 0.3],
    { ...WHITE, color: '#f5c518' },
    y + 1.2,
  );
  for (const side of [-1, 1]) solids.addBox([x + side * 2, y + 1, z], [1, 0.25, 6.4], WHITE);
  solids.addBox([x, y + 1, z], [3, 0.25, 1], WHITE);
}

function addAmbulance(builder: MeshBuilder, [x, z]: Point): void {
  builder.addBox([x, 0, z], [2.3, 1, 5.8], WHITE);
  builder.addBox([x, 1, z], [2.3, 0.45, 5.8], { color: RED.color }, WHITE);
  builder.addBox([x, 1.45, z - 0.6], [2.3, 1.2, 4.6], WHITE);
  builder.addBox([x, 2.65, z + 1.1], [1.6, 0.3, 0.5], { ...RED, color: '#1f6bff' });
}

/** White wards with a red cross, a helipad, and ambulances at an entrance canopy. */
export function addHealthCenter(scenery: Scenery, options: ModelOptions): void {
  const { solids, ground } = scenery.builders;
  const storeyCount = MathUtils.clamp(Math.round((options.heightM ?? 14) / STOREY_HEIGHT_M), 3, 8);
  const heightM = storeyCount * STOREY_HEIGHT_M;
  const cellSizeM: Point = [2.2, STOREY_HEIGHT_M];
  const addWing = (center: Point, [lengthM, topM, widthM]: Point3, pattern: number) => {
    const ring = createRectangleRing(center, lengthM, widthM);
    solids.addWalls(ring, 0, topM, { color: WHITE.color, pattern, cellSizeM });
    addFlatRoof(solids, ring, topM, '#c5cace', TEAL);
  };
  addWing([0, -12], [54, heightM, 18], SolidPattern.cabinWindows);
  addWing([-15, 4], [24, 2 * STOREY_HEIGHT_M, 14], SolidPattern.curtainWall);
  solids.addBox([6, 0, -12], [11, heightM + 6, 21], WHITE);
  for (const z of [-1.3, -22.7]) addCross(solids, [6, heightM + 0.5, z], 8);
  addHelipad(scenery, [-15, heightM, -12]);

  solids.addBox([12, 4.2, 3.5], [22, 0.7, 10], { color: RED.color }, WHITE);
  for (const x of [2, 22]) solids.addBeam([x, 0, 7.8], [x, 4.2, 7.8], WHITE, 0.5);
  ground.addArea([createRectangleRing([14, 12], 32, 22)], 0, { color: '#55585d' });
  ground.addArea([createRectangleRing([-17, 18], 26, 10)], 0, GRASS);
  for (const x of spreadEvenly(8, 26, 6)) addAmbulance(solids, [x, 15]);
}
