import type { ZoningCategory } from '../../src/domain/plan';
import { createRectangleRing } from '../core/meshBuilder';
import { createClockwisePath, spreadEvenly } from '../core/path';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import { GroundPattern } from '../materials/ground';

export const PAVEMENT = { color: '#aaa59b' };
export const GRASS = { color: 'white', pattern: GroundPattern.grass };

const TERRAIN_RADIUS_M = 20_000;
/** One huge quad would lose precision near the camera. */
const TERRAIN_TILE_SIZE_M = 2000;
const BORDER_RADIUS_M = 650;
const BORDER_WIDTH_M = 1.8;
/** Pavement runs under the parcels by this much, to fill the blocks' rounded corners. */
const PAVEMENT_OVERLAP_M = 4;
const PAVED_CATEGORIES: (ZoningCategory | undefined)[] = ['commercial', 'infrastructure'];

export function addTerrain({ builders }: Scenery): void {
  const finish = { color: 'white', pattern: GroundPattern.countryside };
  const centers = spreadEvenly(-TERRAIN_RADIUS_M, TERRAIN_RADIUS_M, TERRAIN_TILE_SIZE_M);
  for (const x of centers) {
    for (const z of centers) {
      const ring = createRectangleRing([x, z], TERRAIN_TILE_SIZE_M, TERRAIN_TILE_SIZE_M);
      builders.ground.addArea([ring], 0, finish);
    }
  }
}

/** Fills the land between the parcels: grass under bridges, and pavement along streets. */
export function addStreetBed({ builders }: Scenery, layout: SiteLayout): void {
  for (const { path, widthM } of layout.bridges) {
    builders.ground.addRibbon(path, [-1.5 * widthM, 1.5 * widthM], GRASS);
  }
  for (const { path, widthM } of layout.streets) {
    const reachM = widthM / 2 + PAVEMENT_OVERLAP_M;
    builders.ground.addRibbon(path, [-reachM, reachM], PAVEMENT);
  }
}

/** Tints each parcel with its legend colour, and gives the nearer ones a border in that colour. */
export function addParcels({ builders }: Scenery, { parcels }: SiteLayout): void {
  for (const { polygons, zoningType } of parcels) {
    const isPaved = PAVED_CATEGORIES.includes(zoningType?.category);
    const pattern = isPaved ? GroundPattern.zonedPaving : GroundPattern.zonedGrass;
    const finish = { color: zoningType?.legendColor ?? 'white', pattern };
    for (const rings of polygons) builders.ground.addArea(rings, 0, finish);
  }
  for (const { polygons, zoningType, distanceM } of parcels) {
    if (distanceM > BORDER_RADIUS_M) continue;
    const finish = {
      color: zoningType?.legendColor ?? 'white',
      pattern: GroundPattern.zonedBorder,
    };
    for (const [outline = []] of polygons) {
      builders.ground.addRibbon(createClockwisePath(outline), [0, BORDER_WIDTH_M], finish);
    }
  }
}
