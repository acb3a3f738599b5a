import * as fc from 'fast-check';

import { apportionPercentages, findSimpleFraction } from './percentages';

const ratiosArbitrary = fc
  .array(fc.integer({ min: 1, max: 100_000 }), { minLength: 1, maxLength: 40 })
  .map((areas) => areas.map((area) => area / areas.reduce((sum, value) => sum + value)));

test('displayed percentages total 100', () => {
  fc.assert(
    fc.property(ratiosArbitrary, (ratios) => {
      expect(apportionPercentages(ratios).reduce((sum, value) => sum + value)).toBeCloseTo(100, 6);
    }),
    { seed: 1 },
  );
});

test('each displayed percentage is within 0.1 of the exact one', () => {
  fc.assert(
    fc.property(ratiosArbitrary, (ratios) => {
      apportionPercentages(ratios).forEach((percent, index) => {
        expect(Math.abs(percent - ratios[index] * 100)).toBeLessThan(0.1001);
      });
    }),
    { seed: 1 },
  );
});

test.each([
  [0.5, { numerator: 1, denominator: 2 }],
  [1501.5 / 4004, { numerator: 3, denominator: 8 }],
  [1, { numerator: 1, denominator: 1 }],
  [0.49, null],
  [0.0001, null],
])('the simple fraction of %d is %j', (ratio, expectedFraction) => {
  expect(findSimpleFraction(ratio)).toEqual(expectedFraction);
});
