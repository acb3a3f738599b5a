import { SITE_RADIUS_M } from '../../src/domain/scene/site';
import { createLoopingVehicle, Fleet, type Vehicle } from '../core/fleet';
import { getDistanceFromCenter, spreadEvenly } from '../core/path';
import { Random } from '../core/random';
import type { SiteLayout } from '../layout/siteLayout';
import { findNearestDistance } from '../layout/waterwayLayout';
import { createContainerShip, createFerry, createSailingYacht, createTanker } from './shipModels';

const KINDS = {
  container: { createModel: createContainerShip, hullColors: ['#1d3a63', '#23272c', '#1d6b7a'] },
  tanker: { createModel: createTanker, hullColors: ['#a8321f', '#23272c'] },
  ferry: { createModel: createFerry, hullColors: ['#f3f3f0'] },
  yacht: { createModel: createSailingYacht, hullColors: ['#f3f3f0', '#1d3a63'] },
};

type ShipKind = keyof typeof KINDS;

interface Lane {
  /** Share of the distance from the centre line to the shore. */
  offsetRatio: number;
  spacingM: number;
  speedMps: number;
  kinds: ShipKind[];
}

/** Each direction has these lanes. Ships in one lane share a speed, so they never collide. */
const LANES: Lane[] = [
  { offsetRatio: 0.24, spacingM: 1200, speedMps: 7, kinds: ['container', 'tanker'] },
  { offsetRatio: 0.52, spacingM: 1200, speedMps: 9, kinds: ['ferry'] },
  { offsetRatio: 0.74, spacingM: 800, speedMps: 4, kinds: ['yacht'] },
];

const ROUTE_REACH_M = 2400;

export function createShips({ canal }: SiteLayout): Fleet[] {
  if (!canal?.fairway) return [];
  const { fairway } = canal;
  const nearestM = findNearestDistance(fairway);
  if (getDistanceFromCenter(fairway.getPoint(nearestM)) > SITE_RADIUS_M) return [];
  const halfWidthM = canal.getDistanceToShore(fairway.getPoint(nearestM));
  const forward = fairway.slice(
    Math.max(0, nearestM - ROUTE_REACH_M),
    Math.min(fairway.lengthM, nearestM + ROUTE_REACH_M),
  );
  const random = new Random(Math.round(1000 * fairway.getAngle(nearestM)));
  const ships: (Vehicle & { kind: ShipKind })[] = [];

  [forward, forward.reverse()].forEach((path, directionIndex) => {
    LANES.forEach(({ offsetRatio, spacingM, speedMps, kinds }) => {
      const route = { path, offsetM: offsetRatio * halfWidthM, fadeLengthM: 150 };
      // The first ship of each lane starts near the site's centre, where the camera looks.
      const firstM = findNearestDistance(path) + random.getNumber(-220, 120) - spacingM / 2;
      spreadEvenly(0, path.lengthM, spacingM).forEach((distanceM, index) => {
        const kind = kinds[(index + directionIndex) % kinds.length] ?? 'ferry';
        const color = random.pickItem(KINDS[kind].hullColors);
        ships.push({
          ...createLoopingVehicle(route, firstM + distanceM + path.lengthM, speedMps),
          kind,
          color,
        });
      });
    });
  });
  return Object.entries(KINDS).map(([kind, { createModel }]) => {
    const { scenery, lengthM } = createModel();
    return new Fleet(
      scenery,
      ships.filter((ship) => ship.kind === kind),
      lengthM,
    );
  });
}
