import type { ScheduledDose } from './scheduled-doses.ts';
import { getInstant } from '../time/time-zones.ts';
import { createWeeklyOffsetCache } from '../time/weekly-offset-cache.ts';

/** Returns `getScheduledAt` for `timeZone`, for use on thousands of doses. */
export function createCachedGetScheduledAt(timeZone: string): (dose: ScheduledDose) => Date {
  const getOffsetMs = createWeeklyOffsetCache((localTimeMs) => {
    const isoDateTime = new Date(localTimeMs).toISOString();
    const dateTime = { date: isoDateTime.slice(0, 10), time: isoDateTime.slice(11, 16) };
    return localTimeMs - getInstant(dateTime, timeZone).getTime();
  });

  return ({ scheduledDate, scheduledTime }) => {
    const localTimeMs = Date.parse(`${scheduledDate}T${scheduledTime}:00Z`);
    return new Date(localTimeMs - getOffsetMs(localTimeMs));
  };
}
