import { MathUtils } from 'three';

import { createRectangleRing } from '../../core/meshBuilder';
import { createEllipse, Path, type Point } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import { SolidPattern } from '../../materials/solid';
import { addHipRoof } from '../roofs';
import type { ModelOptions } from './modelOptions';

const STOREY_HEIGHT_M = 3.6;
const ROOF_COLOR = '#a9502f';
const WHITE = { color: '#f5f3ee' };
const LIT_WHITE = { ...WHITE, pattern: SolidPattern.floodlit, parameter: 1.4 };
const FLAG_RED = { ...LIT_WHITE, color: '#e30a17' };

function addSportsGround({ builders: { ground, solids } }: Scenery, [x, z]: Point): void {
  const track = new Path(createEllipse([x, z], 21, 10.5));
  ground.addArea([createEllipse([x, z], 23.5, 13)], 0, { color: '#b4503a' });
  ground.addRibbon(track, [-0.1, 0.1], WHITE);
  ground.addArea([createEllipse([x, z], 18.5, 8.3)], 0, { color: '#3f8a3c' });
  const pitchLines = [
    createRectangleRing([x - 6.5, z], 13, 11),
    createRectangleRing([x + 6.5, z], 13, 11),
    createEllipse([x, z], 2.4),
  ];
  for (const line of pitchLines) ground.addRibbon(new Path(line), [-0.15, 0.15], WHITE);
  for (const end of [-1, 1]) solids.addBox([x + end * 13.4, 0, z], [0.6, 1.8, 3.4], WHITE);
}

function addFlag({ builders: { solids } }: Scenery, [x, z]: Point): void {
  solids.addBeam([x, 0, z], [x, 15, z], WHITE, 0.3);
  solids.addBox([x + 2.6, 11.6, z], [5, 3.3, 0.1], FLAG_RED);
  // On each face: a white disc, the red disc that cuts it to a crescent, and a dot for the star.
  const discs = [
    [1.9, 0.85, 0.12, LIT_WHITE],
    [2.15, 0.68, 0.2, FLAG_RED],
    [3.05, 0.28, 0.12, LIT_WHITE],
  ] as const;
  for (const [offsetM, radiusM, depthM, finish] of discs) {
    const outline = createEllipse([x + offsetM, 13.25], radiusM).slice(1);
    for (const side of [-1, 1])
      solids.addPolygon(
        outline.map(([u, v]) => [u, v, z + side * depthM]),
        finish,
      );
  }
}

/** Classroom wings with a clock tower, a flag, and a running track around a pitch. */
export function addSchool(scenery: Scenery, options: ModelOptions): void {
  const { solids } = scenery.builders;
  const storeyCount = MathUtils.clamp(Math.round((options.heightM ?? 11) / STOREY_HEIGHT_M), 2, 5);
  const heightM = storeyCount * STOREY_HEIGHT_M;
  const classrooms = {
    color: '#f0c75e',
    pattern: SolidPattern.ribbonWindows,
    cellSizeM: [2.4, STOREY_HEIGHT_M] as Point,
  };
  solids.addBox([0, 0, -16], [58, heightM, 13], classrooms);
  addHipRoof(solids, [0, heightM, -16], [58, 13], ROOF_COLOR);
  solids.addBox(
    [25, 0, 3.5],
    [11, 2 * STOREY_HEIGHT_M, 26],
    { ...classrooms, color: '#c9663f' },
    { color: '#9fb4c4' },
  );
  solids.addBox([0, 0, -9], [8, heightM + 5, 7], { color: '#b9553a' });
  addHipRoof(solids, [0, heightM + 5, -9], [8, 7], ROOF_COLOR);
  solids.addBox([0, 0, -5.3], [4.4, 3.4, 0.4], { color: '#2c3e50' });

  const clockFace = createEllipse([0, heightM + 1.8], 2).slice(1);

  solids.addPolygon(
    clockFace.map(([x, y]) => [x, y, -5.3]),
    LIT_WHITE,
  );
  for (const [x, y] of [
    [0, 1.6],
    [1.1, 0],
  ] as const) {
    solids.addBeam(
      [0, heightM + 1.8, -5.2],
      [x, heightM + 1.8 + y, -5.2],
      { color: '#1b1c1e' },
      0.25,
    );
  }
  addSportsGround(scenery, [-7, 10.5]);
  addFlag(scenery, [13, -3]);
}
