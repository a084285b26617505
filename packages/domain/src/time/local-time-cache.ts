// Each factory returns a conversion to `timeZone` for use on thousands of instants.
import { Temporal } from 'temporal-polyfill';

import { splitDateTime, type LocalDateTime } from './time-zones.ts';
import { createWeeklyOffsetCache } from './weekly-offset-cache.ts';

const NANOSECONDS_PER_MILLISECOND = 1_000_000;

/** Each result is the local time in epoch milliseconds, as if the zone were UTC. */
function createCachedGetLocalTimeMs(timeZone: string): (instant: string) => number {
  const getOffsetMs = createWeeklyOffsetCache(
    (timeMs) =>
      Temporal.Instant.fromEpochMilliseconds(timeMs).toZonedDateTimeISO(timeZone)
        .offsetNanoseconds / NANOSECONDS_PER_MILLISECOND,
  );

  return (instant) => {
    const timeMs = Date.parse(instant);
    return timeMs + getOffsetMs(timeMs);
  };
}

export function createCachedGetLocalHour(timeZone: string): (instant: string) => number {
  const getLocalTimeMs = createCachedGetLocalTimeMs(timeZone);
  return (instant) => new Date(getLocalTimeMs(instant)).getUTCHours();
}

export function createCachedGetLocalDateTime(timeZone: string): (instant: string) => LocalDateTime {
  const getLocalTimeMs = createCachedGetLocalTimeMs(timeZone);
  return (instant) => splitDateTime(new Date(getLocalTimeMs(instant)).toISOString());
}
