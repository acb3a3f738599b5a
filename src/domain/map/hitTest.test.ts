import * as fc from 'fast-check';

import { isInArea, isInRings } from './hitTest';

const createSquare = (x, y, size) => [
  [x, y],
  [x + size, y],
  [x + size, y + size],
  [x, y + size],
  [x, y],
];

test('a position in a hole is outside the polygon', () => {
  const rings = [createSquare(0, 0, 10), createSquare(4, 4, 2)];
  expect(isInRings([5, 5], rings)).toBe(false);
  expect(isInRings([2, 5], rings)).toBe(true);
});

test('a multi-polygon contains each part, but not the gap between them', () => {
  const coordinates = [[createSquare(0, 0, 2)], [createSquare(4, 0, 2)]];
  const results = [1, 3, 5].map((x) => isInArea([x, 1], { type: 'MultiPolygon', coordinates }));
  expect(results).toEqual([true, false, true]);
});

test('a ray through a vertex counts one crossing', () => {
  const diamond = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
    [0, -1],
  ];
  expect(isInRings([0, 0], [diamond])).toBe(true);
  expect(isInRings([-2, 0], [diamond])).toBe(false);
});

test('a position on a shared edge belongs to exactly one of two neighbours', () => {
  const squares = [createSquare(0, 0, 10), createSquare(10, 0, 10)];
  const positions = fc.tuple(fc.integer({ min: 1, max: 19 }), fc.integer({ min: 1, max: 9 }));
  fc.assert(
    fc.property(positions, (position) => {
      expect(squares.filter((square) => isInRings(position, [square]))).toHaveLength(1);
    }),
    { seed: 1, examples: [[[10, 5]]] },
  );
});
