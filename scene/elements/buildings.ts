import type { ZoningCategory } from '../../src/domain/plan';
import type { Rectangle } from '../../src/domain/scene/rectangle';
import { getSegmentLength } from '../../src/domain/segments';
import { createRectangleRing, type Finish, type MeshBuilder } from '../core/meshBuilder';
import { getDistanceFromCenter, type Point, spreadEvenly } from '../core/path';
import { Random } from '../core/random';
import type { Scenery } from '../core/scenery';
import type { BuildingLayout, SiteLayout } from '../layout/siteLayout';
import { SolidPattern } from '../materials/solid';
import { addFlatRoof, addHipRoof, addRoofEquipment } from './roofs';
import { addTerrace } from './yards';

interface Style {
  wallColors: string[];
  patterns: number[];
  hipRoofProbability: number;
  hasShops?: boolean;
}

const { apartments, curtainWall, ribbonWindows, shopfront } = SolidPattern;
const RENDER_COLORS = [
  '#efe7d8',
  '#e9d9bd',
  '#f1eee8',
  '#dfc3a0',
  '#e3b9a0',
  '#cfd2cf',
  '#e8dcae',
  '#bf8f73',
];
const STONE_COLORS = ['#e6e3dc', '#c9c6bf', '#d9cdb8', '#8d949b', '#f0efec'];
const TILE_COLORS = ['#9c5236', '#a9633f', '#8a4631', '#9a5e48', '#a8704f', '#55585e'];
const METAL_COLORS = ['#c4c8cb', '#a3abb2', '#7c91a3', '#c2bcab', '#858b8e'];
const FLAT_ROOF_COLORS = ['#8f8d88', '#747678', '#a39d91'];

const OFFICES: Style = {
  wallColors: STONE_COLORS,
  patterns: [curtainWall, curtainWall, ribbonWindows],
  hipRoofProbability: 0,
  hasShops: true,
};
const STYLES: Partial<Record<ZoningCategory, Style>> = {
  residential: { wallColors: RENDER_COLORS, patterns: [apartments], hipRoofProbability: 0.72 },
  mixed: {
    wallColors: RENDER_COLORS,
    patterns: [apartments, apartments, ribbonWindows],
    hipRoofProbability: 0.25,
    hasShops: true,
  },
  commercial: OFFICES,
  tourism: { ...OFFICES, patterns: [curtainWall, apartments, ribbonWindows] },
};
const DEFAULT_STYLE: Style = {
  wallColors: STONE_COLORS,
  patterns: [ribbonWindows],
  hipRoofProbability: 0.3,
};

const BALCONY_RADIUS_M = 300;
const ROOF_DETAIL_RADIUS_M = 600;
const REFLECTION_REACH_M = 190;
const MAX_HIP_ROOF_STOREY_COUNT = 6;
const MAX_HIP_ROOF_WIDTH_M = 26;
const MAX_BALCONY_STOREY_COUNT = 10;

/** Returns the footprint as a rectangle, or null if it has another shape. */
function findRectangle({ ring, center }: BuildingLayout): Rectangle | null {
  const [first, second, third, fourth] = ring;
  if (ring.length !== 5 || !first || !second || !third || !fourth) return null;
  const measure = (start: Point, end: Point) => getSegmentLength({ start, end });
  const radii = ring.map((corner) => measure(corner, center));
  if (Math.max(...radii) - Math.min(...radii) > 0.3) return null;
  const [firstSideM, secondSideM] = [measure(first, second), measure(second, third)];
  const [start, end] = firstSideM >= secondSideM ? [first, second] : [second, third];
  return {
    center,
    angleRadians: Math.atan2(end[1] - start[1], end[0] - start[0]),
    lengthM: Math.max(firstSideM, secondSideM),
    widthM: Math.min(firstSideM, secondSideM),
  };
}

function addBalconies(
  builder: MeshBuilder,
  footprint: Rectangle,
  building: BuildingLayout,
  finish: Finish,
) {
  const { lengthM, widthM } = footprint;
  const storeyHeightM = building.heightM / building.storeyCount;
  const spacingM = Math.max(9, lengthM / 2);
  for (const x of spreadEvenly(-lengthM / 2, lengthM / 2, spacingM)) {
    for (let storey = 1; storey < building.storeyCount; storey += 1) {
      for (const side of [-1, 1]) {
        const z = side * (widthM / 2 + 0.65);
        builder.addBox([x, storey * storeyHeightM - 0.1, z], [0.55 * spacingM, 1, 1.3], finish, {
          color: '#8d857a',
        });
      }
    }
  }
}

function addWarehouse(scenery: Scenery, builder: MeshBuilder, building: BuildingLayout): void {
  const { ring, heightM, rowId } = building;
  const random = new Random(rowId * 7919);
  const roof = { color: random.pickItem(METAL_COLORS), pattern: SolidPattern.skylights };
  builder.addWalls(ring, 0, heightM, {
    color: random.pickItem(METAL_COLORS),
    pattern: SolidPattern.warehouse,
    parameter: rowId % 251,
    cellSizeM: [7, heightM],
  });
  const footprint = findRectangle(building);
  if (!footprint) return builder.addArea([ring], heightM, roof);
  addTerrace(scenery, footprint, 5);
  // In the building's frame, so that the skylights run parallel to its walls.
  scenery.addInFrame(footprint, () =>
    builder.addArea(
      [createRectangleRing([0, 0], footprint.lengthM, footprint.widthM)],
      heightM,
      roof,
    ),
  );
}

function addBuilding(scenery: Scenery, builder: MeshBuilder, building: BuildingLayout): void {
  const { ring, heightM, storeyCount } = building;
  const random = new Random(building.rowId * 7919);
  const style = STYLES[building.parcel?.zoningType?.category ?? 'other'] ?? DEFAULT_STYLE;
  const distanceM = getDistanceFromCenter(building.center);
  const hasRoofDetail = distanceM < ROOF_DETAIL_RADIUS_M;
  const wall = { color: random.pickItem(style.wallColors) };
  const pattern = random.pickItem(style.patterns);
  const parameter = building.rowId % 251;
  const storeyHeightM = heightM / storeyCount;
  const bayWidthM = pattern === apartments ? random.getNumber(2.8, 3.6) : 2.2;

  const shopHeightM = style.hasShops && storeyCount > 1 ? storeyHeightM : 0;
  if (shopHeightM > 0) {
    builder.addWalls(ring, 0, shopHeightM, {
      color: '#77726c',
      pattern: shopfront,
      parameter,
      cellSizeM: [4, shopHeightM],
    });
  }
  builder.addWalls(ring, shopHeightM, heightM, {
    ...wall,
    pattern,
    parameter,
    cellSizeM: [bayWidthM, storeyHeightM],
  });

  const footprint = findRectangle(building);
  const hasHipRoof =
    random.getBoolean(style.hipRoofProbability) &&
    storeyCount <= MAX_HIP_ROOF_STOREY_COUNT &&
    (footprint?.widthM ?? Infinity) <= MAX_HIP_ROOF_WIDTH_M;
  const roofColor = random.pickItem(hasHipRoof ? TILE_COLORS : FLAT_ROOF_COLORS);
  if (!hasHipRoof) addFlatRoof(builder, ring, heightM, roofColor, hasRoofDetail ? wall : undefined);
  if (!footprint) return;

  const { lengthM, widthM } = footprint;
  addTerrace(scenery, footprint, style.hasShops ? 4 : 2);
  scenery.addInFrame(footprint, () => {
    if (hasHipRoof) addHipRoof(builder, [0, heightM, 0], [lengthM, widthM], roofColor);
    else if (hasRoofDetail) addRoofEquipment(builder, [lengthM, heightM, widthM], wall, random);
    if (distanceM > BALCONY_RADIUS_M) return;
    if (hasHipRoof)
      builder.addBox([0.15 * lengthM, heightM, 0.15 * widthM], [0.9, 0.2 * widthM + 1, 0.9], wall);
    if (pattern === apartments && storeyCount <= MAX_BALCONY_STOREY_COUNT) {
      addBalconies(builder, footprint, building, {
        color: random.pickItem(['#f4f2ee', wall.color, '#8a7563']),
      });
    }
  });
}

export function addBuildings(scenery: Scenery, { buildings, canal }: SiteLayout): void {
  const { solids, reflectedSolids } = scenery.builders;
  for (const building of buildings) {
    const isReflected = canal && canal.getDistanceToShore(building.center) < REFLECTION_REACH_M;
    const addModel =
      building.parcel?.zoningType?.category === 'industrial' ? addWarehouse : addBuilding;
    addModel(scenery, isReflected ? reflectedSolids : solids, building);
  }
}
