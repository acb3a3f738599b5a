import * as fc from 'fast-check';

import { createLocalProjection } from '../geometry';
import { computeBuildingMass } from './buildingMass';
import { getDistanceToSegment, getSegments, isInside } from '../segments';
import { getPointInRectangle, rotatePoint } from './rectangle';

const ORIGIN = [28.66, 41.26];
const { toPosition } = createLocalProjection(ORIGIN);
const NO_RIGHTS = {
  far: null,
  coverage: null,
  maxHeightM: null,
  storeyCount: null,
  frontSetbackM: null,
  sideSetbackM: null,
};

function createRing(lengthM, widthM) {
  return [
    [0, 0],
    [lengthM, 0],
    [lengthM, widthM],
    [0, widthM],
    [0, 0],
  ];
}

function computeMass(
  rights,
  { rings = [createRing(40, 25)], streets = [], category = 'residential', ...overrides } = {},
) {
  const parcel = {
    number: { block: 5000, parcel: 1 },
    areaM2: 1000,
    labelPosition: ORIGIN,
    zoningType: { category },
    rights: { ...NO_RIGHTS, ...rights },
    ...overrides,
  };
  const geometry = { type: 'Polygon', coordinates: rings.map((ring) => ring.map(toPosition)) };
  return computeBuildingMass(parcel, geometry, streets);
}

function getCorners(mass) {
  return mass.blocks.flatMap((block) =>
    [
      [-1, -1],
      [1, -1],
      [1, 1],
      [-1, 1],
    ].map(([x, y]) =>
      getPointInRectangle(block, [(x * block.lengthM) / 2, (y * block.widthM) / 2]),
    ),
  );
}

test('uses the whole floor area ratio in the fewest storeys', () => {
  const { mass } = computeMass({ far: 1.5, coverage: 0.4, maxHeightM: 18.5 });

  expect(mass).toMatchObject({
    storeyCount: 4,
    heightM: 12,
    footprintAreaM2: 375,
    floorAreaM2: 1500,
  });
});

test('adds no storey when the ratio is an exact multiple of the coverage', () => {
  expect(computeMass({ far: 2.1, coverage: 0.35 }).mass.storeyCount).toBe(6);
});

test('a height limit wins over the floor area ratio', () => {
  const { mass } = computeMass({ far: 3, coverage: 0.3, maxHeightM: 9.5 });

  expect(mass).toMatchObject({ storeyCount: 3, floorAreaM2: 900 });
});

test('the floor area ratio bounds an unrestricted height', () => {
  expect(computeMass({ far: 3, coverage: 0.2, maxHeightM: 'unrestricted' }).mass.storeyCount).toBe(
    15,
  );
});

test('builds up to the storey count when no ratio is stated', () => {
  expect(computeMass({ storeyCount: 5, coverage: 0.3 }).mass.storeyCount).toBe(5);
});

test('keeps the front setback from the street and the side setback elsewhere', () => {
  const coordinates = [toPosition([-50, -6]), toPosition([90, -6])];
  const streets = [{ widthM: 12, geometry: { type: 'LineString', coordinates } }];

  const { mass } = computeMass(
    { storeyCount: 2, coverage: 1, frontSetbackM: 10, sideSetbackM: 3 },
    { streets },
  );

  const northings = getCorners(mass).map(([, north]) => north);
  expect(Math.min(...northings)).toBeCloseTo(10, 0);
  expect(Math.max(...northings)).toBeCloseTo(22, 0);
});

test('stays out of a hole', () => {
  const hole = createRing(10, 25 - 2).map(([x, y]) => [x + 15, y + 1]);

  const { mass } = computeMass(
    { storeyCount: 2, coverage: 1 },
    { rings: [createRing(40, 25), hole] },
  );

  const eastings = getCorners(mass).map(([east]) => east);
  expect(Math.max(...eastings) <= 15.01 || Math.min(...eastings) >= 24.99).toBe(true);
});

test('splits a very large footprint into blocks of the same total area', () => {
  const { mass } = computeMass(
    { far: 1, coverage: 0.25 },
    { rings: [createRing(200, 100)], areaM2: 20_000 },
  );

  expect(mass.blocks.length).toBeGreaterThan(1);
  expect(mass.blocks.reduce((sum, block) => sum + block.lengthM * block.widthM, 0)).toBeCloseTo(
    5000,
  );
});

test.each([
  ['openSpace', {}, { category: 'green' }],
  ['notStated', { coverage: 0.3 }, {}],
  ['unrestricted', { far: 'unrestricted', maxHeightM: 'unrestricted' }, {}],
  ['tooSmall', { far: 1, frontSetbackM: 12, sideSetbackM: 12 }, {}],
  ['district', { far: 1 }, { number: null, areaM2: 500_000 }],
])('gives no mass for the reason %s', (reason, rights, options) => {
  expect(computeMass(rights, options)).toEqual({ mass: null, reason });
});

test('never exceeds a right or crosses a setback line', () => {
  const createNumber = (min, max) => fc.double({ min, max, noNaN: true });
  const cases = fc.record({
    lengthM: createNumber(25, 200),
    widthM: createNumber(25, 200),
    skewM: createNumber(0, 15),
    angle: createNumber(0, 6.28),
    far: createNumber(0.1, 4),
    coverage: createNumber(0.1, 1),
    maxHeightM: createNumber(3, 60),
    sideSetbackM: createNumber(0, 5),
  });
  const property = fc.property(cases, ({ lengthM, widthM, skewM, angle, ...rights }) => {
    const ring = createRing(lengthM, widthM).map(([x, y]) =>
      rotatePoint([y > 0 ? x + skewM : x, y], angle),
    );
    const areaM2 = lengthM * widthM;
    const boundary = getSegments(ring);

    const { mass } = computeMass(rights, { rings: [ring], areaM2 });

    expect(mass.floorAreaM2).toBeLessThanOrEqual(rights.far * areaM2 + 1e-6);
    expect(mass.footprintAreaM2).toBeLessThanOrEqual(rights.coverage * areaM2 + 1e-6);
    expect(mass.heightM).toBeLessThanOrEqual(rights.maxHeightM);
    for (const corner of getCorners(mass)) {
      const distanceM = Math.min(...boundary.map((edge) => getDistanceToSegment(corner, edge)));
      expect(isInside(corner, boundary) ? distanceM : -distanceM).toBeGreaterThan(
        rights.sideSetbackM - 1e-3,
      );
    }
  });
  fc.assert(property, { seed: 6 });
});
