import { MathUtils } from 'three';

import { getFractions, getPairs, type Point3 } from '../../core/path';
import { getDeckPoint } from './deck';
import { getStayReach, type Superstructure } from './parts';

const PYLON_COLOR = '#e2ded3';
const TRUSS_COLOR = '#1f8f88';
const PYLON_HEIGHT_RATIO = 0.14;
const TRUSS_DEPTH_M = 9;
const TRUSS_OVERHANG_M = 110;

/** Low V-shaped pylons with shallow stays, over a truss that holds a lower deck. */
export const extradosed: Superstructure = {
  lightColors: ['#1fffb0', '#c4ff4d'],
  addShapes(parts, bridge) {
    const [startX, endX] = bridge.span;
    const halfWidthM = bridge.widthM / 2;
    const trussXValues = getFractions(36).map((fraction) =>
      MathUtils.lerp(startX - TRUSS_OVERHANG_M, endX + TRUSS_OVERHANG_M, fraction),
    );

    for (const side of [-1, 1]) {
      const z = side * (halfWidthM - 1);
      for (const [firstX, secondX] of getPairs(trussXValues)) {
        const apex = getDeckPoint(bridge, (firstX + secondX) / 2, z, -1);
        const first = getDeckPoint(bridge, firstX, z, -TRUSS_DEPTH_M);
        const second = getDeckPoint(bridge, secondX, z, -TRUSS_DEPTH_M);
        parts.addBeam(first, second, TRUSS_COLOR, 1.8);
        for (const node of [first, second]) parts.addBeam(node, apex, TRUSS_COLOR, 1.2);
        if (side > 0) parts.addBeam(first, [first[0], first[1], -z], TRUSS_COLOR, 1.2);
      }
      for (const x of bridge.span) {
        const heightM = PYLON_HEIGHT_RATIO * (endX - startX);
        const getPylonPoint = (fraction: number): Point3 =>
          getDeckPoint(bridge, x, side * (halfWidthM + 2.5 + 9 * fraction), fraction * heightM);
        parts.addBeam([x, 0, 0.45 * z], getPylonPoint(0), PYLON_COLOR, 10, 7);
        parts.addBeam(getPylonPoint(-0.05), getPylonPoint(1), PYLON_COLOR, 7, 4);
        parts.addBeacon(getPylonPoint(1));
        for (const direction of [-1, 1]) {
          for (const fraction of getFractions(8)) {
            const anchorX = x + direction * (0.25 + 0.62 * fraction) * getStayReach(bridge, x);
            const foot = getDeckPoint(bridge, anchorX, side * halfWidthM);
            parts.addCable([getPylonPoint(0.5 + 0.45 * fraction), foot], fraction, 0.4);
          }
        }
      }
    }
    for (const x of bridge.span) parts.addFooting(x, bridge.widthM);
  },
};
