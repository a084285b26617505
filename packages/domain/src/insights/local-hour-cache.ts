import { Temporal } from 'temporal-polyfill';

import { createWeeklyOffsetCache } from '../time/weekly-offset-cache.ts';

const NANOSECONDS_PER_MILLISECOND = 1_000_000;

/** Returns a function from an instant to its hour in `timeZone`, for use on thousands of notes. */
export function createCachedGetLocalHour(timeZone: string): (instant: string) => number {
  const getOffsetMs = createWeeklyOffsetCache((timeMs) => {
    const dateTime = Temporal.Instant.fromEpochMilliseconds(timeMs).toZonedDateTimeISO(timeZone);
    return dateTime.offsetNanoseconds / NANOSECONDS_PER_MILLISECOND;
  });

  return (instant) => {
    const timeMs = Date.parse(instant);
    return new Date(timeMs + getOffsetMs(timeMs)).getUTCHours();
  };
}
