import type { DoseTime } from './scheduled-doses.ts';
import { getInstant, splitDateTime } from '../time/time-zones.ts';
import { createWeeklyOffsetCache } from '../time/weekly-offset-cache.ts';

/** Returns `getScheduledAt` for `timeZone`, for use on thousands of doses. */
export function createCachedGetScheduledAt(timeZone: string): (dose: DoseTime) => Date {
  const getOffsetMs = createWeeklyOffsetCache((localTimeMs) => {
    const dateTime = splitDateTime(new Date(localTimeMs).toISOString());
    return localTimeMs - getInstant(dateTime, timeZone).getTime();
  });

  return ({ scheduledDate, scheduledTime }) => {
    const localTimeMs = Date.parse(`${scheduledDate}T${scheduledTime}:00Z`);
    return new Date(localTimeMs - getOffsetMs(localTimeMs));
  };
}
