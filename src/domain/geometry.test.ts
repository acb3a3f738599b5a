import * as fc from 'fast-check';

import {
  createBoundsAround,
  createLocalProjection,
  fitBounds,
  getBoundsSizeM,
  getCompassDirection,
  getDistanceM,
} from './geometry';
import { getRingEdges } from './parcelEdges';

const ORIGIN = [28.659, 41.267];
const { toPosition } = createLocalProjection(ORIGIN);

test('measures the geodesic distance to within a centimetre', () => {
  // The expected value is from pyproj's Geod on WGS 84.
  expect(getDistanceM(ORIGIN, [28.669, 41.277])).toBeCloseTo(1391.209, 2);
});

test.each([
  [[0, 100], 'north'],
  [[100, 100], 'northEast'],
  [[0, -100], 'south'],
  [[-100, 10], 'west'],
])('the offset %j points %s', (offset, expectedDirection) => {
  expect(getCompassDirection(ORIGIN, toPosition(offset))).toBe(expectedDirection);
});

test('fitted bounds have the requested aspect ratio', () => {
  const lengthArbitrary = fc.integer({ min: 5, max: 3000 });
  fc.assert(
    fc.property(lengthArbitrary, lengthArbitrary, (width, height) => {
      const size = getBoundsSizeM(fitBounds(createBoundsAround(ORIGIN, width, height), 1.8, 0.6));
      expect(size.widthM / size.heightM).toBeCloseTo(1.8, 4);
    }),
    { seed: 1 },
  );
});

test('a vertex on a straight side does not split its edge', () => {
  const ring = [
    [40, 0],
    [80, 0],
    [80, 30],
    [0, 30],
    [0, 0],
    [40, 0],
  ].map(toPosition);

  expect(getRingEdges(ring).map((edge) => Math.round(edge.lengthM))).toEqual([30, 80, 30, 80]);
});
