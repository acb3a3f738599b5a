import { MathUtils } from 'three';

import { getFractions, type Point3 } from '../../core/path';
import { getDeckPoint, GIRDER_DEPTH_M } from './deck';
import { getStayReach, type Superstructure } from './parts';

const PYLON_COLOR = '#f6f6f3';
const HEIGHT_RATIO = 0.42;
const LEAN_RATIO = 0.2;

/** One pylon that leans away from the water, with parallel stays like the strings of a harp. */
export const harp: Superstructure = {
  lightColors: ['#a24bff', '#ff4fc3'],
  addShapes(parts, bridge) {
    const [pylonX, farX] = bridge.span;
    const spanM = farX - pylonX;
    const halfWidthM = bridge.widthM / 2;
    const deckM = bridge.getDeckHeight(pylonX);
    const getPylonPoint = (fraction: number): Point3 => [
      pylonX - fraction * LEAN_RATIO * spanM,
      deckM + fraction * HEIGHT_RATIO * spanM,
      0,
    ];
    parts.addBeam(getPylonPoint(0.2), getPylonPoint(1.08), PYLON_COLOR, 11, 2.5);
    parts.addBeacon(getPylonPoint(1.08));

    for (const side of [-1, 1]) {
      const knee: Point3 = [pylonX, deckM - 3, side * (halfWidthM + 5)];
      parts.addBeam([pylonX + 4, 0, side * (halfWidthM + 1)], knee, PYLON_COLOR, 9, 7.5);
      parts.addBeam(knee, getPylonPoint(0.26), PYLON_COLOR, 7.5, 7);
      const pierZ = side * 0.4 * halfWidthM;
      parts.addBeam(
        [farX, 0, pierZ],
        getDeckPoint(bridge, farX, pierZ, 1 - GIRDER_DEPTH_M),
        PYLON_COLOR,
        5,
        7,
      );
      for (const step of getFractions(13)) {
        const fraction = MathUtils.lerp(0.28, 1, step);
        const foot = getDeckPoint(bridge, pylonX + 0.88 * fraction * spanM, side * halfWidthM);
        parts.addCable([getPylonPoint(fraction), foot], step, 0.4);
      }
      const backstayFoot = getDeckPoint(
        bridge,
        pylonX - getStayReach(bridge, pylonX),
        side * halfWidthM,
      );
      for (const fraction of [0.8, 0.9, 1])
        parts.addCable([getPylonPoint(fraction), backstayFoot], 0, 0.5);
    }
    parts.addFooting(pylonX + 2, bridge.widthM + 18);
    parts.addFooting(farX, bridge.widthM);
  },
};
