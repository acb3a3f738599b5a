import { getDistanceFromCenter, liftPoint, type Point } from '../core/path';
import type { Scenery } from '../core/scenery';

export const LAMP_LIGHT = { color: '#ffb866', parameter: 2.6 };
export const LAMP_POST = { color: '#565c63' };

/** Farther posts would be thinner than a pixel. */
const POST_RADIUS_M = 280;

interface Lamp {
  base: Point;
  /** The point of the ground under the light. */
  head: Point;
  heightM: number;
  isReflected?: boolean;
}

export function addLamp(scenery: Scenery, { base, head, heightM, isReflected }: Lamp): void {
  const { solids, glows, reflectedGlows } = scenery.builders;
  const light = liftPoint(head, heightM);
  (isReflected ? reflectedGlows : glows).addSprite(light, LAMP_LIGHT);
  scenery.addLightPool(light, 2.5 * heightM);
  if (getDistanceFromCenter(base) > POST_RADIUS_M) return;
  const top = liftPoint(base, heightM - 0.3);
  solids.addBeam(liftPoint(base, 0), top, LAMP_POST, 0.24, 0.16);
  solids.addBeam(top, light, LAMP_POST, 0.14, 0.34);
}
