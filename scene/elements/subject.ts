import type { Rectangle } from '../../src/domain/scene/rectangle';
import { createRectangleRing } from '../core/meshBuilder';
import { liftPoint, Path, type Point, type Point3, spreadEvenly } from '../core/path';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import { GroundPattern } from '../materials/ground';
import { LinePattern } from '../materials/line';
import { SolidPattern } from '../materials/solid';
import { addTerrace } from './yards';

const OLD_OUTLINE_COLOR = '#36aaff';
/** Clears the hedges. */
const OLD_OUTLINE_HEIGHT_M = 1.2;
const CASING_COLOR = '#0f172a';
const NEW_OUTLINE_COLOR = '#ffffff';
const EDGE_COLOR = '#39dfff';
const SLAB = { color: '#f4f8ff', pattern: SolidPattern.floodlit, parameter: 0.3 };
const ROOF = { color: '#2c5fc4', pattern: SolidPattern.floodlit, parameter: 0.6 };
const ROOF_BAY_M = 6;
const SLAB_THICKNESS_M = 0.4;
/** The glass stands back from the slabs, so that the slabs mark the mass's true outline. */
const GLASS_INSET_M = 0.5;

function addOutline({ builders }: Scenery, points: Point3[], color: string, widthPixels: number) {
  const finish = { color, pattern: LinePattern.outline, parameter: widthPixels };
  builders.outlines.addLine(points, finish);
  builders.overlayLines.addLine(points, finish);
}

function liftRing(ring: Point[], heightM: number): Point3[] {
  return ring.map((point) => liftPoint(point, heightM));
}

function addBlock(scenery: Scenery, block: Rectangle, heightM: number, storeyCount: number): void {
  const builder = scenery.builders.reflectedSolids;
  const { lengthM, widthM } = block;
  const storeyHeightM = heightM / storeyCount;
  const glassRing = createRectangleRing(
    [0, 0],
    lengthM - 2 * GLASS_INSET_M,
    widthM - 2 * GLASS_INSET_M,
  );
  builder.addWalls(glassRing, 0, heightM - SLAB_THICKNESS_M, {
    color: '#dbe8ff',
    pattern: SolidPattern.highlighted,
    cellSizeM: [2.2, storeyHeightM],
  });
  for (let storey = 1; storey <= storeyCount; storey += 1) {
    const base: Point3 = [0, storey * storeyHeightM - SLAB_THICKNESS_M, 0];
    builder.addBox(base, [lengthM, SLAB_THICKNESS_M, widthM], SLAB);
  }
  // White joints divide the roof into bays, which gives it the scale of the storeys.
  const bayCenters = spreadEvenly(0.6 - lengthM / 2, lengthM / 2 - 0.6, ROOF_BAY_M);
  for (const x of bayCenters) {
    builder.addBox(
      [x, heightM, 0],
      [(lengthM - 1.2) / bayCenters.length - 0.4, 0.25, widthM - 1.6],
      ROOF,
    );
  }
  addOutline(
    scenery,
    liftRing(createRectangleRing([0, 0], lengthM, widthM), heightM),
    EDGE_COLOR,
    2,
  );
  scenery.addLightPool([0, 0, 0], lengthM);
}

/** Adds the old outline, the new parcel's boundary and its building mass. */
export function addSubject(scenery: Scenery, layout: SiteLayout): void {
  const { oldRings, subjectParcel, mass, obstacles } = layout;
  const { ground, outlines } = scenery.builders;
  for (const rings of subjectParcel?.polygons ?? []) {
    const color = subjectParcel?.zoningType?.legendColor ?? 'white';
    for (const ring of rings) {
      ground.addRibbon(new Path(ring), [-1, 1], { color, pattern: GroundPattern.luminous });
      addOutline(scenery, liftRing(ring, 0.1), NEW_OUTLINE_COLOR, 2);
    }
    if (mass) obstacles.addArea(rings[0] ?? [], 2);
  }
  for (const ring of oldRings) {
    const points = liftRing(ring, OLD_OUTLINE_HEIGHT_M);
    outlines.addLine(points, { color: CASING_COLOR, pattern: LinePattern.outline, parameter: 5.5 });
    addOutline(scenery, points, OLD_OUTLINE_COLOR, 3.5);
  }
  if (!mass) return;
  for (const block of mass.blocks) {
    addTerrace(scenery, block, 2.5);
    scenery.addInFrame(block, () => addBlock(scenery, block, mass.heightM, mass.storeyCount));
  }
}
