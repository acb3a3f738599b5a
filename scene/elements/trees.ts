import { Color, MathUtils } from 'three';

import type { ZoningCategory } from '../../src/domain/plan';
import { getSegments, isInside } from '../../src/domain/segments';
import { SITE_RADIUS_M } from '../../src/domain/scene/site';
import { getDistanceFromCenter, liftPoint, type Point } from '../core/path';
import { Random } from '../core/random';
import type { Scenery } from '../core/scenery';
import type { SiteLayout } from '../layout/siteLayout';
import { TreePattern } from '../materials/tree';

const TRUNK = { color: '#54432f' };
const TRUNK_RADIUS_M = 260;
const LEAF_COLORS = ['#4a722d', '#587f31', '#3a622c', '#6c8434', '#426c30'];
const NEEDLE_COLORS = ['#2f5530', '#38602f'];
/** The Judas tree, which flowers along the Bosphorus. */
const BLOSSOM_COLOR = '#b8789c';

/** Crown radius in metres, and the height of its centre in radii, in pattern order. */
const CROWN_SIZES = [
  [3.9, 1.25],
  [4.8, 1.1],
  [5.2, 1],
  [5.2, 1.6],
] as const;

const PATTERN_MIX = [0, 0, 0, 0, 1, 1, 1, 2, 3] as const;

/** Ground area for each tree near the site's centre. */
const AREA_PER_TREE_M2: Partial<Record<ZoningCategory, number>> = {
  green: 105,
  residential: 105,
  mixed: 170,
  tourism: 130,
  agricultural: 2500,
  industrial: 700,
  water: Infinity,
};
const DEFAULT_AREA_PER_TREE_M2 = 260;
const FULL_DENSITY_RADIUS_M = 420;
const WOOD_COUNT = 150;

type Pattern = (typeof TreePattern)[keyof typeof TreePattern];

export function addTree(
  { builders }: Scenery,
  point: Point,
  random: Random,
  pattern: Pattern = random.pickItem(PATTERN_MIX),
  scale = 1,
): void {
  const [baseRadiusM, heightRatio] = CROWN_SIZES[pattern];
  const radiusM = baseRadiusM * scale * random.getNumber(0.8, 1.2);
  const isFlowering = pattern === TreePattern.spreading && scale <= 1 && random.getBoolean(0.08);
  const colors = pattern >= TreePattern.cypress ? NEEDLE_COLORS : LEAF_COLORS;
  const color = new Color(isFlowering ? BLOSSOM_COLOR : random.pickItem(colors));
  const crown = liftPoint(point, radiusM * heightRatio);
  color.multiplyScalar(random.getNumber(0.85, 1.2));
  builders.trees.addSprite(crown, { color, pattern, parameter: radiusM });
  if (getDistanceFromCenter(point) > TRUNK_RADIUS_M) return;
  const [x, z] = point;
  const trunk: Point[] = [
    [x - 0.25, z - 0.15],
    [x + 0.25, z - 0.15],
    [x, z + 0.28],
    [x - 0.25, z - 0.15],
  ];
  builders.solids.addWalls(trunk, 0, crown[1] - 0.3 * radiusM, TRUNK);
}

/** From 0 to 1. Groups trees into groves with clearings between them. */
function getGroveDensity([x, z]: Point): number {
  return MathUtils.smoothstep(
    Math.sin(x / 31 + 2 * Math.sin(z / 47)) + Math.sin(z / 37),
    -1.2,
    0.6,
  );
}

function plantPolygon(
  scenery: Scenery,
  layout: SiteLayout,
  rings: Point[][],
  areaPerTreeM2: number,
) {
  const boundary = rings.flatMap(getSegments);
  const getRange = (axis: 0 | 1): Point => {
    const values = (rings[0] ?? []).map((point) => point[axis]);
    return [
      Math.max(-SITE_RADIUS_M, Math.min(...values)),
      Math.min(SITE_RADIUS_M, Math.max(...values)),
    ];
  };
  const [rangeX, rangeZ] = [getRange(0), getRange(1)];
  const boundsAreaM2 = (rangeX[1] - rangeX[0]) * (rangeZ[1] - rangeZ[0]);
  const random = new Random(Math.round(boundsAreaM2));
  for (let count = boundsAreaM2 / areaPerTreeM2; count > 0.5; count -= 1) {
    const point: Point = [random.getNumber(...rangeX), random.getNumber(...rangeZ)];
    // Distant trees are fewer and larger, which looks the same and costs less.
    const nearness = Math.min(1, FULL_DENSITY_RADIUS_M / getDistanceFromCenter(point));
    if (!random.getBoolean(nearness * (0.3 + 0.7 * getGroveDensity(point)))) continue;
    if (!isInside(point, boundary) || !layout.obstacles.isFree(point)) continue;
    addTree(scenery, point, random, undefined, nearness ** -0.3);
  }
}

/** Woods beyond the site's data continue the landscape into the haze. */
function plantDistantWoods(scenery: Scenery, { canal }: SiteLayout): void {
  const random = new Random(1);
  for (let index = 0; index < WOOD_COUNT; index += 1) {
    const angle = 2.4 * index;
    const distanceM = SITE_RADIUS_M * (1.03 + 1.3 * random.getNumber() ** 2);
    const [x, z] = [distanceM * Math.cos(angle), distanceM * Math.sin(angle)];
    if (canal && (canal.isWater([x, z]) || canal.getDistanceToShore([x, z]) < 130)) continue;
    for (let count = 0; count < 16; count += 1) {
      const point: Point = [x + random.getNumber(-80, 80), z + random.getNumber(-80, 80)];
      addTree(scenery, point, random, TreePattern.spreading, 2.2);
    }
  }
}

/** Call it last, when every other element has taken its ground. */
export function addTrees(scenery: Scenery, layout: SiteLayout): void {
  for (const { polygons, zoningType } of layout.parcels) {
    const areaPerTreeM2 =
      AREA_PER_TREE_M2[zoningType?.category ?? 'other'] ?? DEFAULT_AREA_PER_TREE_M2;
    for (const rings of polygons) plantPolygon(scenery, layout, rings, areaPerTreeM2);
  }
  plantDistantWoods(scenery, layout);
}
