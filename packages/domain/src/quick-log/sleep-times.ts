import { addDays } from '../time/dates.ts';
import { HOUR_MS } from '../time/durations.ts';
import { getInstant, getLocalDateTime } from '../time/time-zones.ts';

/** Before this local time, "last night" can be the night that ended on the previous date. */
const MORNING_START_TIME = '04:00';
const DEFAULT_WAKING_TIME = '07:00';

/** Returns 07:00 or, early in the morning, the current time. */
export function getDefaultWakingTime(now: Date, timeZone: string): string {
  const { time } = getLocalDateTime(now, timeZone);
  return time >= MORNING_START_TIME && time < DEFAULT_WAKING_TIME ? time : DEFAULT_WAKING_TIME;
}

/** Returns the end of last night, or null if `wakingTime` is still ahead this morning. */
export function getWakingInstant(wakingTime: string, now: Date, timeZone: string): Date | null {
  const { date, time } = getLocalDateTime(now, timeZone);
  if (wakingTime <= time) return getInstant({ date, time: wakingTime }, timeZone);
  if (time >= MORNING_START_TIME) return null;
  return getInstant({ date: addDays(date, -1), time: wakingTime }, timeZone);
}

/** Returns the elapsed hours from the last `bedtime` up to `wakingAt`, to two decimals. */
export function getSleepHours(bedtime: string, wakingAt: Date, timeZone: string): number {
  const waking = getLocalDateTime(wakingAt, timeZone);
  const date = bedtime <= waking.time ? waking.date : addDays(waking.date, -1);
  const elapsedMs = wakingAt.getTime() - getInstant({ date, time: bedtime }, timeZone).getTime();
  return Math.round((elapsedMs / HOUR_MS) * 100) / 100;
}
