import type { BridgeStyle } from '../../../src/domain/plan';
import { getDistanceToSegment, getSegments } from '../../../src/domain/segments';
import type { Scenery } from '../../core/scenery';
import type { SiteLayout } from '../../layout/siteLayout';
import type { BridgeLayout } from '../../layout/waterwayLayout';
import { cableStayed } from './cableStayed';
import { addDeck, getDeckLine } from './deck';
import { extradosed } from './extradosed';
import { harp } from './harp';
import { BridgeParts, type Superstructure } from './parts';
import { suspension } from './suspension';
import { tiedArch } from './tiedArch';

const SUPERSTRUCTURES: Record<BridgeStyle, Superstructure> = {
  cable_stayed: cableStayed,
  suspension,
  tied_arch: tiedArch,
  harp,
  extradosed,
};

export function addBridge(scenery: Scenery, { streets }: SiteLayout, bridge: BridgeLayout): void {
  const superstructure = SUPERSTRUCTURES[bridge.style];
  const parts = new BridgeParts(scenery, superstructure.lightColors);
  const isClearOfStreets = (x: number) => {
    const point = bridge.path.getPoint(bridge.halfLengthM + x);
    return streets.every(({ path, kerbOffsetM }) =>
      getSegments(path.points).every(
        (segment) => getDistanceToSegment(point, segment) > kerbOffsetM + 2,
      ),
    );
  };
  scenery.addInFrame(bridge, () => {
    addDeck(scenery, bridge, isClearOfStreets);
    superstructure.addShapes(parts, bridge);
    for (const side of [-1, 1])
      parts.addCable(getDeckLine(bridge, (side * bridge.widthM) / 2, 1.2), 0, 0.25);
  });
}
