import { getScheduledAt, type ScheduledDose } from './scheduled-doses.ts';
import { DAY_MS } from '../time/durations.ts';
import { getInstant } from '../time/time-zones.ts';

const WEEK_MS = 7 * DAY_MS;

/**
 * Returns `getScheduledAt` for `timeZone`, for use on thousands of doses. A zone conversion is slow
 * on Hermes, so a week that starts and ends with the same UTC offset reuses that offset.
 */
export function createCachedGetScheduledAt(timeZone: string): (dose: ScheduledDose) => Date {
  const offsetsByWeekIndex = new Map<number, number>();

  function getOffsetMs(weekIndex: number): number {
    let offsetMs = offsetsByWeekIndex.get(weekIndex);
    if (offsetMs === undefined) {
      const date = new Date(weekIndex * WEEK_MS).toISOString().slice(0, 10);
      offsetMs = Date.parse(date) - getInstant({ date, time: '00:00' }, timeZone).getTime();
      offsetsByWeekIndex.set(weekIndex, offsetMs);
    }
    return offsetMs;
  }

  return (dose) => {
    const localTimeMs = Date.parse(`${dose.scheduledDate}T${dose.scheduledTime}:00Z`);
    const weekIndex = Math.floor(localTimeMs / WEEK_MS);
    const offsetMs = getOffsetMs(weekIndex);
    return offsetMs === getOffsetMs(weekIndex + 1)
      ? new Date(localTimeMs - offsetMs)
      : getScheduledAt(dose, timeZone);
  };
}
