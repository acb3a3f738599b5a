import { MathUtils } from 'three';

import { getFractions, type Point3 } from '../../core/path';
import { getDeckPoint } from './deck';
import { getStayReach, type Superstructure } from './parts';

const TOWER_COLOR = '#c8402a';
const SAG_RATIO = 0.21;

/** Two portal towers that carry main cables and vertical hangers. */
export const suspension: Superstructure = {
  lightColors: ['#ff2f4d', '#ff9d5c'],
  addShapes(parts, bridge) {
    const [startX, endX] = bridge.span;
    const halfWidthM = bridge.widthM / 2;
    const lowM = bridge.getDeckHeight((startX + endX) / 2) + 5;
    const topM = lowM + SAG_RATIO * (endX - startX);
    const addMainCable = (points: Point3[]) => {
      parts.addCable(points, 0, 1.3);
      for (const point of points.slice(1, -1)) {
        parts.addCable([point, getDeckPoint(bridge, point[0], point[2])], 1, 0.2);
      }
    };

    for (const z of [-halfWidthM, halfWidthM]) {
      addMainCable(
        getFractions(28).map((fraction) => [
          MathUtils.lerp(startX, endX, fraction),
          MathUtils.lerp(lowM, topM, (2 * fraction - 1) ** 2),
          z,
        ]),
      );
    }
    for (const x of bridge.span) {
      const anchorX = x + (x === startX ? -1 : 1) * getStayReach(bridge, x);
      const deckM = bridge.getDeckHeight(x);
      parts.addFooting(x, bridge.widthM + 18);
      for (const heightM of [
        deckM - 7,
        MathUtils.lerp(deckM, topM, 0.42),
        MathUtils.lerp(deckM, topM, 0.73),
        topM - 2,
      ]) {
        parts.addBeam(
          [x, heightM, -halfWidthM - 1],
          [x, heightM, halfWidthM + 1],
          TOWER_COLOR,
          4.2,
        );
      }
      for (const side of [-1, 1]) {
        const top: Point3 = [x, topM + 4, side * (halfWidthM + 1)];
        parts.addBeam([x, 0, side * (halfWidthM + 4)], top, TOWER_COLOR, 7, 4.6);
        parts.addBeacon(top);
        addMainCable(
          getFractions(14).map((fraction) => [
            MathUtils.lerp(anchorX, x, fraction),
            MathUtils.lerp(bridge.getDeckHeight(anchorX), topM, 0.5 * fraction * (1 + fraction)),
            side * halfWidthM,
          ]),
        );
      }
    }
  },
};
