import { getFractions, type Point3 } from '../../core/path';
import { getDeckPoint } from './deck';
import { getStayReach, type Superstructure } from './parts';

const TOWER_COLOR = '#eceae4';
const TOWER_HEIGHT_RATIO = 0.4;

/** Two diamond towers with fans of stays, after the Sazlıdere bridge. */
export const cableStayed: Superstructure = {
  lightColors: ['#19d3ff', '#2f5bff'],
  addShapes(parts, bridge) {
    const halfWidthM = bridge.widthM / 2;
    for (const x of bridge.span) {
      const deckM = bridge.getDeckHeight(x);
      const topM = deckM + TOWER_HEIGHT_RATIO * (bridge.span[1] - bridge.span[0]);
      const neckM = deckM + 0.66 * (topM - deckM);
      const kneeZ = halfWidthM + 5;
      parts.addFooting(x, 30);
      parts.addBeam([x, deckM - 6, -kneeZ], [x, deckM - 6, kneeZ], TOWER_COLOR, 5);
      parts.addBeam([x, neckM - 6, 0], [x, topM, 0], TOWER_COLOR, 8.5, 4.5);
      parts.addBeacon([x, topM, 0]);
      for (const side of [-1, 1]) {
        const knee: Point3 = [x, deckM - 5, side * kneeZ];
        parts.addBeam([x, 0, side * 7], knee, TOWER_COLOR, 8.5, 7);
        parts.addBeam([x, deckM - 7, side * kneeZ], [x, neckM, side * 1.5], TOWER_COLOR, 6.8, 5.2);
        for (const direction of [-1, 1]) {
          for (const fraction of getFractions(11)) {
            const anchorX = x + direction * (0.12 + 0.85 * fraction) * getStayReach(bridge, x);
            const head: Point3 = [x, neckM + fraction * (topM - neckM - 5), side];
            parts.addCable([head, getDeckPoint(bridge, anchorX, side * halfWidthM)], fraction);
          }
        }
      }
    }
  },
};
