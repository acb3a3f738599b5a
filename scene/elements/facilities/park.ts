import { CylinderGeometry } from 'three';

import { getPointInRectangle, type Rectangle } from '../../../src/domain/scene/rectangle';
import {
  createEllipse,
  getDistanceFromCenter,
  getFractions,
  Path,
  type Point,
  spreadEvenly,
} from '../../core/path';
import { Random } from '../../core/random';
import type { Scenery } from '../../core/scenery';
import { findPlot, type SiteLayout } from '../../layout/siteLayout';
import { GroundPattern } from '../../materials/ground';
import { SolidPattern } from '../../materials/solid';
import { addLamp } from '../lamp';
import { addHipRoof } from '../roofs';
import { addTree } from '../trees';

const GRAVEL = { color: '#d6c5a0' };
const MARBLE = { color: '#f1ede4', pattern: SolidPattern.floodlit, parameter: 0.7 };
const FLOWER_COLORS = ['#d8344a', '#f2c230', '#b154b8', '#f07f2e'];
const PATH_RADIUS_M = 900;
const MIN_PLOT_WIDTH_M = 16;

function addFootpath(
  scenery: Scenery,
  { obstacles }: SiteLayout,
  plot: Rectangle,
  offsets: Point[],
): Path {
  const path = new Path(offsets.map((offset) => getPointInRectangle(plot, offset)));
  scenery.builders.ground.addRibbon(path, [-1.5, 1.5], GRAVEL);
  obstacles.addCorridor(path.points, 3);
  return path;
}

/** Gives every nearby green parcel a winding, lit loop of gravel. */
export function addParkPaths(scenery: Scenery, layout: SiteLayout): void {
  const plots = layout.parcels
    .filter(
      ({ zoningType, distanceM }) => zoningType?.category === 'green' && distanceM < PATH_RADIUS_M,
    )
    .flatMap(({ polygons }) => polygons.flatMap((rings) => findPlot(rings) ?? []))
    .filter((plot) => plot.widthM >= MIN_PLOT_WIDTH_M);
  for (const plot of plots) {
    const loop = getFractions(56).map<Point>((fraction) => {
      const angle = 2 * Math.PI * fraction;
      const reach = 0.41 + 0.05 * Math.sin(5 * angle);
      return [0.46 * plot.lengthM * Math.cos(angle), reach * plot.widthM * Math.sin(angle)];
    });
    const path = addFootpath(scenery, layout, plot, loop);
    for (const distanceM of spreadEvenly(0, path.lengthM, 42)) {
      const [base, head] = [path.getPoint(distanceM, 2), path.getPoint(distanceM, 1.2)];
      addLamp(scenery, { base, head, heightM: 5 });
    }
  }
}

/** A round plaza of radius 20 m, with a fountain, tulip beds and a pavilion. */
function addPlaza(scenery: Scenery): void {
  const { ground, solids } = scenery.builders;
  ground.addArea([createEllipse([0, 0], 20)], 0, GRAVEL);
  const beds = new Path(createEllipse([0, 0], 14.5));
  FLOWER_COLORS.forEach((color, index) => {
    const bed = beds.slice(
      ((index + 0.14) * beds.lengthM) / 4,
      ((index + 0.86) * beds.lengthM) / 4,
    );
    ground.addRibbon(bed, [-2.6, 2.6], { color: '#3f6b2d' });
    ground.addRibbon(bed, [-1.7, 1.7], { color, pattern: GroundPattern.rocks });
  });
  ground.addArea([createEllipse([0, 0], 8)], 0, {
    color: '#3aa9c9',
    pattern: GroundPattern.luminous,
  });
  solids.addWalls(createEllipse([0, 0], 8), 0, 0.6, MARBLE);
  solids.addPrimitive(new CylinderGeometry(3, 0.7, 1.6, 10), [0, 0.8, 0], MARBLE);
  solids.addPrimitive(new CylinderGeometry(0.1, 0.9, 4.5, 6), [0, 3.8, 0], {
    ...MARBLE,
    color: '#d6f2ff',
  });
  for (const x of [23, 29]) {
    for (const z of [-3, 3]) solids.addBeam([x, 0, z], [x, 3.4, z], MARBLE, 0.4);
  }
  addHipRoof(solids, [26, 3.4, 0], [7, 7], '#a9502f');
  scenery.addLightPool([0, 0, 0], 26);
}

/** Adds a plaza, the paths that cross at it and a ring of trees. */
export function addPark(scenery: Scenery, layout: SiteLayout, plot: Rectangle): void {
  const [halfLengthM, halfWidthM] = [plot.lengthM / 2 + 3, plot.widthM / 2 + 3];
  addFootpath(scenery, layout, plot, [
    [-halfLengthM, 0],
    [halfLengthM, 0],
  ]);
  addFootpath(scenery, layout, plot, [
    [0, -halfWidthM],
    [0, halfWidthM],
  ]);
  const scale = Math.min(1.2, plot.widthM / 62);
  scenery.addInFrame(plot, () => addPlaza(scenery), scale);
  layout.obstacles.addArea(createEllipse(plot.center, 24 * scale), 0);
  const random = new Random(Math.round(getDistanceFromCenter(plot.center)));
  for (const point of createEllipse(plot.center, 27 * scale).slice(1)) {
    if (layout.obstacles.isFree(point)) addTree(scenery, point, random, undefined, 0.8);
  }
}
