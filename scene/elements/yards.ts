import type { Rectangle } from '../../src/domain/scene/rectangle';
import { createRectangleRing } from '../core/meshBuilder';
import { createClockwisePath, getDistanceFromCenter, type Path } from '../core/path';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import { GroundPattern } from '../materials/ground';
import { SolidPattern } from '../materials/solid';

const YARD_RADIUS_M = 900;
const HEDGE_RADIUS_M = 300;
const HEDGE = { color: '#3c5f28', pattern: SolidPattern.foliage };
const TERRACE = { color: '#b9b1a2', pattern: GroundPattern.tiles };

function addHedge({ builders: { solids } }: Scenery, boundary: Path): void {
  const inner = boundary.distances.map((distanceM) => boundary.getPoint(distanceM, 1));
  solids.addWalls(boundary.points, 0, 1.1, HEDGE);
  solids.addWalls(inner, 0, 1.1, HEDGE);
  solids.addRibbon(boundary, [0, 1], HEDGE, 1.1);
}

/** Adds a paved terrace and its lights around a building's `footprint`. */
export function addTerrace(scenery: Scenery, footprint: Rectangle, marginM: number): void {
  if (getDistanceFromCenter(footprint.center) > YARD_RADIUS_M) return;
  const { lengthM, widthM } = footprint;
  scenery.addInFrame(footprint, () => {
    const ring = createRectangleRing([0, 0], lengthM + 2 * marginM, widthM + 2 * marginM);
    scenery.builders.ground.addArea([ring], 0, TERRACE);
    for (const side of [-1, 1]) scenery.addLightPool([0, 0, (side * widthM) / 2], 4 + lengthM / 4);
  });
}

/** Surrounds the nearer residential parcels with hedges, except the subject's. */
export function addHedges(scenery: Scenery, { parcels, subjectParcel }: SiteLayout): void {
  for (const parcel of parcels) {
    const isResidential = parcel.zoningType?.category === 'residential';
    if (!isResidential || parcel.distanceM > HEDGE_RADIUS_M || parcel === subjectParcel) continue;
    for (const [outline = []] of parcel.polygons) addHedge(scenery, createClockwisePath(outline));
  }
}
