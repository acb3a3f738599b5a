import { getSunPosition, isNight } from './sun';

const ARNAVUTKOY = [28.66, 41.26];
const SOLAR_NOON_MINUTE = 13 * 60 + 8;

test.each([
  ['equinox', 0],
  ['summer', 23.44],
  ['winter', -23.44],
])('the noon sun stands in the south at the %s declination', (season, declinationDegrees) => {
  const sun = getSunPosition(ARNAVUTKOY, season, SOLAR_NOON_MINUTE);

  expect(sun.altitudeDegrees).toBeCloseTo(90 - ARNAVUTKOY[1] + declinationDegrees, 0);
  expect(Math.abs(sun.azimuthDegrees - 180)).toBeLessThan(2);
});

test('20:00 is night at the equinox and day in June', () => {
  expect(isNight(getSunPosition(ARNAVUTKOY, 'equinox', 20 * 60))).toBe(true);
  expect(isNight(getSunPosition(ARNAVUTKOY, 'summer', 20 * 60))).toBe(false);
});
