import { MathUtils } from 'three';

import { getFractions, getPairs, type Point3 } from '../../core/path';
import { getDeckPoint, GIRDER_DEPTH_M } from './deck';
import type { Superstructure } from './parts';

const STEEL_COLOR = '#f1f3f4';
const RISE_RATIO = 0.22;
const PANEL_COUNT = 22;

/** Two arches that lean together, with a network of crossed hangers. */
export const tiedArch: Superstructure = {
  lightColors: ['#ffc247', '#ff7a1f'],
  addShapes(parts, bridge) {
    const [startX, endX] = bridge.span;
    const halfWidthM = bridge.widthM / 2;
    const getX = (fraction: number) => MathUtils.lerp(startX, endX, fraction);
    const getRibPoint = (fraction: number, side: number): Point3 => {
      const rise = 4 * fraction * (1 - fraction);
      const springM = MathUtils.lerp(
        bridge.getDeckHeight(startX),
        bridge.getDeckHeight(endX),
        fraction,
      );
      const z = side * (halfWidthM + 1.5) * (1 - 0.7 * rise);
      return [getX(fraction), springM - 2 + rise * RISE_RATIO * (endX - startX), z];
    };
    const fractions = getFractions(PANEL_COUNT);

    for (const side of [-1, 1]) {
      for (const [start, end] of getPairs(fractions)) {
        parts.addBeam(getRibPoint(start, side), getRibPoint(end + 0.002, side), STEEL_COLOR, 4.4);
      }
      for (const fraction of fractions.slice(2, -2)) {
        for (const lean of [-0.07, 0.07]) {
          const foot = getDeckPoint(bridge, getX(fraction + lean), side * halfWidthM);
          parts.addCable([getRibPoint(fraction, side), foot], Math.abs(2 * fraction - 1), 0.26);
        }
      }
      for (const x of bridge.span) {
        const z = side * (halfWidthM - 1);
        parts.addBeam(
          [x, 0, 0.6 * z],
          getDeckPoint(bridge, x, z, 2 - GIRDER_DEPTH_M),
          '#d8d5cd',
          9,
          7,
        );
      }
    }
    for (const fraction of fractions.slice(4, -4)) {
      parts.addBeam(getRibPoint(fraction, -1), getRibPoint(fraction, 1), STEEL_COLOR, 1.8);
    }
    for (const x of bridge.span) parts.addFooting(x, bridge.widthM + 6);
    parts.addBeacon([getX(0.5), getRibPoint(0.5, 1)[1] + 2, 0]);
  },
};
