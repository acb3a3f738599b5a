import { getDistanceFromCenter, type Path, spreadEvenly } from '../core/path';
import { Random } from '../core/random';
import type { Scenery } from '../core/scenery';
import { Obstacles } from '../layout/obstacles';
import type { SiteLayout, StreetLayout } from '../layout/siteLayout';
import { GroundPattern } from '../materials/ground';
import { TreePattern } from '../materials/tree';
import { GRASS } from './ground';
import { addLamp } from './lamp';
import { addTree } from './trees';

const MIN_LANE_WIDTH_M = 3;
const CROSSING_LENGTH_M = 3;
const JUNCTION_CLEARANCE_M = 1.5;
const LAMP_SPACING_M = 32;
const TREE_SPACING_M = 13;
const TREE_RADIUS_M = 800;

export function getLanes({ kerbOffsetM, medianOffsetM }: StreetLayout) {
  const widthM = kerbOffsetM - medianOffsetM;
  const laneCount = Math.max(1, Math.floor(widthM / MIN_LANE_WIDTH_M));
  return { laneCount, laneWidthM: widthM / laneCount };
}

function addMarkings({ builders: { ground } }: Scenery, street: StreetLayout, run: Path): void {
  const { kerbOffsetM, medianOffsetM } = street;
  const { laneCount, laneWidthM } = getLanes(street);
  // The pattern draws a line at every multiple of its parameter from the centre.
  const parameter = medianOffsetM > 0 ? kerbOffsetM / laneCount : laneWidthM;
  const reachM = kerbOffsetM - 0.5;
  ground.addRibbon(run, [-reachM, reachM], {
    color: 'white',
    pattern: GroundPattern.lanes,
    parameter,
  });
  for (const startM of [0, run.lengthM - CROSSING_LENGTH_M]) {
    const crossing = run.slice(startM, startM + CROSSING_LENGTH_M);
    ground.addRibbon(crossing, [-reachM, reachM], {
      color: 'white',
      pattern: GroundPattern.crossing,
    });
  }
  if (medianOffsetM > 0) {
    ground.addRibbon(run.slice(5, run.lengthM - 5), [-medianOffsetM, medianOffsetM], GRASS);
  }
}

function addFurniture(scenery: Scenery, layout: SiteLayout, street: StreetLayout, run: Path): void {
  const { kerbOffsetM, medianOffsetM, roadClass } = street;
  const isLocal = roadClass === 'local';
  spreadEvenly(0, run.lengthM, LAMP_SPACING_M).forEach((distanceM, index) => {
    for (const side of isLocal ? [index % 2 === 0 ? 1 : -1] : [-1, 1]) {
      const base = run.getPoint(distanceM, side * (kerbOffsetM + 0.7));
      const head = run.getPoint(distanceM, side * (kerbOffsetM - 1.5));
      if (layout.obstacles.isFree(base)) addLamp(scenery, { base, head, heightM: isLocal ? 7 : 9 });
    }
  });
  if (isLocal) return;
  const random = new Random(Math.round(run.lengthM));
  const offsets = [-kerbOffsetM - 2.6, kerbOffsetM + 2.6, ...(medianOffsetM > 0 ? [0] : [])];
  for (const distanceM of spreadEvenly(6, run.lengthM - 6, TREE_SPACING_M)) {
    for (const offsetM of offsets) {
      const point = run.getPoint(distanceM, offsetM);
      if (getDistanceFromCenter(point) > TREE_RADIUS_M) continue;
      if (!layout.obstacles.isFree(point, street)) continue;
      addTree(
        scenery,
        point,
        random,
        offsetM === 0 ? TreePattern.cypress : TreePattern.round,
        0.85,
      );
    }
  }
}

/** Adds asphalt, then the markings, lamps and trees of each run between two junctions. */
export function addStreets(scenery: Scenery, layout: SiteLayout): void {
  const carriageways = new Obstacles();
  for (const street of layout.streets) {
    const { path, kerbOffsetM } = street;
    const finish = { color: 'white', pattern: GroundPattern.asphalt };
    // Overlaps the next street a little, to close the wedge at a bend.
    scenery.builders.ground.addRibbon(
      path.slice(-2, path.lengthM + 2),
      [-kerbOffsetM, kerbOffsetM],
      finish,
    );
    carriageways.addCorridor(path.points, kerbOffsetM + JUNCTION_CLEARANCE_M, street);
  }
  for (const street of layout.streets) {
    const isBetweenJunctions = (distanceM: number) =>
      [-street.kerbOffsetM, street.kerbOffsetM].every((offsetM) =>
        carriageways.isFree(street.path.getPoint(distanceM, offsetM), street),
      );
    for (const run of street.path.filter(2.5, (_, distanceM) => isBetweenJunctions(distanceM))) {
      if (run.lengthM < 5 * CROSSING_LENGTH_M) continue;
      addMarkings(scenery, street, run);
      addFurniture(scenery, layout, street, run);
    }
  }
}
