import { Color } from 'three';

import type { Finish } from '../../core/meshBuilder';
import type { Point3 } from '../../core/path';
import type { Scenery } from '../../core/scenery';
import type { BridgeLayout } from '../../layout/waterwayLayout';
import { LinePattern } from '../../materials/line';
import { SolidPattern } from '../../materials/solid';
import { CONCRETE } from './deck';

/** One style of bridge. */
export interface Superstructure {
  /** At night, the cables shade from the first colour to the second. */
  lightColors: [string, string];
  addShapes(parts: BridgeParts, bridge: BridgeLayout): void;
}

/** The pieces from which the styles are assembled, in the bridge's frame. */
export class BridgeParts {
  constructor(
    private readonly scenery: Scenery,
    private readonly lightColors: [string, string],
  ) {}

  /** Adds a floodlit beam. */
  addBeam(
    start: Point3,
    end: Point3,
    color: string,
    startSizeM: number,
    endSizeM = startSizeM,
  ): void {
    const finish: Finish = { color, pattern: SolidPattern.floodlit, parameter: 0.6 };
    this.scenery.builders.reflectedSolids.addBeam(start, end, finish, startSizeM, endSizeM);
  }

  /** `colorFraction` selects the cable's light between the style's two colours. */
  addCable(points: Point3[], colorFraction: number, diameterM = 0.32): void {
    const [first, second] = this.lightColors;
    const color = new Color(first).lerp(new Color(second), colorFraction);
    this.scenery.builders.cables.addLine(points, {
      color,
      pattern: LinePattern.cable,
      parameter: diameterM,
    });
  }

  addFooting(x: number, widthM: number, heightM = 4): void {
    this.scenery.builders.reflectedSolids.addBox([x, 0, 0], [20, heightM, widthM], CONCRETE);
  }

  /** Adds a red aircraft warning light. */
  addBeacon([x, y, z]: Point3): void {
    this.scenery.builders.reflectedGlows.addSprite([x, y + 1, z], {
      color: '#ff1408',
      parameter: 6,
    });
  }
}

/** Returns the reach of the stays at `x`: to midspan, or most of the way to the abutment. */
export function getStayReach({ span, halfLengthM }: BridgeLayout, x: number): number {
  return Math.min((span[1] - span[0]) / 2, 0.85 * (halfLengthM - Math.abs(x)));
}
