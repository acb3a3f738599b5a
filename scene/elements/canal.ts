import { SITE_RADIUS_M } from '../../src/domain/scene/site';
import { getDistanceFromCenter, type Path, spreadEvenly } from '../core/path';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import { FoamPattern } from '../materials/foam';
import { GroundPattern } from '../materials/ground';
import { addLamp } from './lamp';

const ROCKS_WIDTH_M = 4;
const PROMENADE_WIDTH_M = 9;
const FOAM_WIDTH_M = 26;
const LAMP_SPACING_M = 30;

function addPromenade(scenery: Scenery, { obstacles }: SiteLayout, shore: Path): void {
  const innerM = -ROCKS_WIDTH_M - PROMENADE_WIDTH_M;
  scenery.builders.ground.addRibbon(shore, [innerM, -ROCKS_WIDTH_M], { color: '#cdbfa6' });
  const kerb = shore.distances.map((distanceM) => shore.getPoint(distanceM, -ROCKS_WIDTH_M));
  scenery.builders.reflectedSolids.addWalls(kerb, 0, 1, { color: '#ddd6c8' });
  for (const distanceM of spreadEvenly(0, shore.lengthM, LAMP_SPACING_M)) {
    const base = shore.getPoint(distanceM, -ROCKS_WIDTH_M - 1);
    const head = shore.getPoint(distanceM, -ROCKS_WIDTH_M - 2.5);
    if (obstacles.isFree(base)) addLamp(scenery, { base, head, heightM: 7, isReflected: true });
  }
  obstacles.addCorridor(shore.points, 1 - innerM);
}

/** Adds the water, and along each shore the foam, a rock revetment and a lit promenade. */
export function addCanal(scenery: Scenery, layout: SiteLayout): void {
  if (!layout.canal) return;
  const { ground, water, foam } = scenery.builders;
  for (const rings of layout.canal.polygons) water.addArea(rings, 0, { color: 'white' });
  for (const shore of layout.canal.shores) {
    ground.addRibbon(shore, [-ROCKS_WIDTH_M, 1], {
      color: '#7d776d',
      pattern: GroundPattern.rocks,
    });
    const finish = { color: 'white', pattern: FoamPattern.shore, parameter: FOAM_WIDTH_M };
    foam.addRibbon(shore, [0, FOAM_WIDTH_M], finish);
    const parts = shore.filter(30, (point) => getDistanceFromCenter(point) < 1.6 * SITE_RADIUS_M);
    for (const part of parts) addPromenade(scenery, layout, part);
  }
}
