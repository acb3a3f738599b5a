import { useMemo, useState } from 'react';

import type { Position } from '../domain/geometry';
import { getSunPosition, isNight, type Season } from '../domain/scene/sun';

/** Daylight, and dark, in every season. */
const DAY_MINUTE = 16 * 60 + 30;
const NIGHT_MINUTE = 22 * 60;

export type SunClock = ReturnType<typeof useSunClock>;

/** The scene's date and time. The night toggle moves the clock, so the two never disagree. */
export function useSunClock([longitude, latitude]: Position) {
  const [minuteOfDay, setMinuteOfDay] = useState(DAY_MINUTE);
  const [season, setSeason] = useState<Season>('equinox');
  const sun = useMemo(
    () => getSunPosition([longitude, latitude], season, minuteOfDay),
    [longitude, latitude, season, minuteOfDay],
  );
  return {
    minuteOfDay,
    season,
    sun,
    isNight: isNight(sun),
    setMinuteOfDay,
    setSeason,
    toggleNight: () => setMinuteOfDay(isNight(sun) ? DAY_MINUTE : NIGHT_MINUTE),
  };
}
