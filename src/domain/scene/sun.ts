import { getPosition } from 'suncalc';

import type { Position } from '../geometry';

export const SEASONS = ['equinox', 'summer', 'winter'] as const;

export type Season = (typeof SEASONS)[number];

export interface SunPosition {
  /** Clockwise from north. */
  azimuthDegrees: number;
  altitudeDegrees: number;
}

export const LAST_MINUTE_OF_DAY = 24 * 60 - 1;

/** Midnight in Istanbul, which keeps UTC+3 all year. The year moves the sun by under 0.3°. */
const SEASON_DATES: Record<Season, Date> = {
  equinox: new Date('2027-03-21T00:00+03:00'),
  summer: new Date('2027-06-21T00:00+03:00'),
  winter: new Date('2027-12-21T00:00+03:00'),
};

const NIGHT_ALTITUDE_DEGREES = -4;

export function getSunPosition(
  [longitude, latitude]: Position,
  season: Season,
  minuteOfDay: number,
): SunPosition {
  const date = new Date(SEASON_DATES[season].getTime() + minuteOfDay * 60_000);
  const { azimuth, altitude } = getPosition(date, latitude, longitude);
  return { azimuthDegrees: azimuth, altitudeDegrees: altitude };
}

export function isNight(sun: SunPosition): boolean {
  return sun.altitudeDegrees < NIGHT_ALTITUDE_DEGREES;
}
