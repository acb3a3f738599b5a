import type { Finish } from '../../core/meshBuilder';
import { getFractions, getPairs, type Point, type Point3, spreadEvenly } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import type { BridgeLayout } from '../../layout/waterwayLayout';
import { DECK_LAMP_SPACING_M, GroundPattern } from '../../materials/ground';
import { SolidPattern } from '../../materials/solid';
import { LAMP_LIGHT, LAMP_POST } from '../lamp';

export const CONCRETE = { color: '#d8d5cd', pattern: SolidPattern.floodlit, parameter: 0.12 };
export const STATION_LENGTH_M = 116;
export const GIRDER_DEPTH_M = 3.4;

const SECTION_COUNT = 48;
const FOOTWAY_WIDTH_M = 2.5;
const LANE_WIDTH_M = 4;
const RAILWAY_HALF_WIDTH_M = 4;
const PIER_SPACING_M = 52;

/** Returns the point at `x` along the deck and `z` across it, `riseM` above the roadway. */
export function getDeckPoint(bridge: BridgeLayout, x: number, z: number, riseM = 0): Point3 {
  return [x, Math.max(0, bridge.getDeckHeight(x) + riseM), z];
}

export function getDeckLine(bridge: BridgeLayout, z: number, riseM: number): Point3[] {
  return getFractions(SECTION_COUNT).map((fraction) =>
    getDeckPoint(bridge, (2 * fraction - 1) * bridge.halfLengthM, z, riseM),
  );
}

/** Returns the centre of each lane of one carriageway. */
export function getDeckLaneOffsets({ widthM, hasRailway }: BridgeLayout): number[] {
  const innerM = hasRailway ? RAILWAY_HALF_WIDTH_M : 0;
  const laneCount = Math.max(1, Math.floor((widthM / 2 - FOOTWAY_WIDTH_M - innerM) / LANE_WIDTH_M));
  return Array.from({ length: laneCount }, (_, lane) => innerM + (lane + 0.5) * LANE_WIDTH_M);
}

function addSurface(
  { builders }: Scenery,
  bridge: BridgeLayout,
  [leftZ, rightZ]: Point,
  finish: Finish,
) {
  for (const [[startX], [endX]] of getPairs(getDeckLine(bridge, 0, 0))) {
    const corners: Point[] = [
      [startX, leftZ],
      [startX, rightZ],
      [endX, rightZ],
      [endX, leftZ],
    ];
    builders.paving.addPolygon(
      corners.map(([x, z]) => getDeckPoint(bridge, x, z)),
      finish,
      corners,
    );
  }
}

function addLamps({ builders }: Scenery, bridge: BridgeLayout, side: number): void {
  const z = side * (bridge.widthM / 2 - FOOTWAY_WIDTH_M);
  const lampCount = Math.floor(bridge.halfLengthM / DECK_LAMP_SPACING_M);
  for (let index = -lampCount; index < lampCount; index += 1) {
    const x = (index + 0.5) * DECK_LAMP_SPACING_M;
    const head = getDeckPoint(bridge, x, z - side * 1.5, 9);
    builders.solids.addBeam(getDeckPoint(bridge, x, z), head, LAMP_POST, 0.3);
    builders.reflectedGlows.addSprite(head, LAMP_LIGHT);
  }
}

function addStation({ builders }: Scenery, bridge: BridgeLayout, end: number): void {
  const arch: Point[] = [
    [-4, 0],
    [-4, 4.5],
    [-2, 6.5],
    [2, 6.5],
    [4, 4.5],
    [4, 0],
  ];
  const sections = getFractions(6).map((fraction) =>
    arch.map(([z, riseM]) =>
      getDeckPoint(bridge, end * (bridge.halfLengthM - fraction * STATION_LENGTH_M), z, riseM),
    ),
  );
  getPairs(sections).forEach(([first, second], index) => {
    const color = index % 2 === 0 ? '#e9edf0' : '#7fa9c4';
    builders.solids.addLoft(first, second, { ...CONCRETE, color, parameter: 0.5 });
  });
}

/** Adds the girder, roadway, lamps and approach piers that every style shares. */
export function addDeck(
  scenery: Scenery,
  bridge: BridgeLayout,
  isPierSiteFree: (x: number) => boolean,
): void {
  const builder = scenery.builders.reflectedSolids;
  const halfWidthM = bridge.widthM / 2;
  const kerbM = halfWidthM - FOOTWAY_WIDTH_M;
  const medianM = bridge.hasRailway ? RAILWAY_HALF_WIDTH_M : 0.5;
  const halfSection: Point[] = [
    [halfWidthM, 1.1],
    [halfWidthM, -1.2],
    [0.55 * halfWidthM, -GIRDER_DEPTH_M],
    [0, -GIRDER_DEPTH_M],
  ];
  const lanes = { color: 'white', pattern: GroundPattern.bridgeLanes, parameter: LANE_WIDTH_M };
  const median = bridge.hasRailway
    ? { color: '#6f675d', pattern: GroundPattern.railway }
    : { color: '#c8c4ba' };
  addSurface(scenery, bridge, [-medianM, medianM], median);

  for (const side of [-1, 1]) {
    const edges = halfSection.map(([z, riseM]) => getDeckLine(bridge, side * z, riseM));
    for (const [first, second] of getPairs(edges)) builder.addLoft(first, second, CONCRETE);
    addSurface(scenery, bridge, [side * medianM, side * kerbM], lanes);
    addSurface(scenery, bridge, [side * kerbM, side * halfWidthM], { color: '#b9b4a9' });
    addLamps(scenery, bridge, side);
    if (bridge.hasRailway) addStation(scenery, bridge, side);
  }

  const pierXValues = [
    ...spreadEvenly(-bridge.halfLengthM, bridge.span[0] - 30, PIER_SPACING_M),
    ...spreadEvenly(bridge.span[1] + 30, bridge.halfLengthM, PIER_SPACING_M),
  ];
  for (const x of pierXValues.filter(isPierSiteFree)) {
    for (const z of [-0.35 * halfWidthM, 0.35 * halfWidthM]) {
      const top = getDeckPoint(bridge, x, z, 0.6 - GIRDER_DEPTH_M);
      if (top[1] > 1) builder.addBeam([x, 0, z], top, CONCRETE, 2.6, 3.2);
    }
  }
}
