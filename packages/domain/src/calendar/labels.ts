import type { EventTimes, EventType } from './event.ts';
import { formatInstant, formatTime } from '../time/format.ts';
import { getLocalDateTime } from '../time/time-zones.ts';

const DAY_PERIOD_PATTERN = / [ap]\.m\.$/;

export const eventTypeLabels: Record<EventType, string> = {
  appointment: 'Appointment',
  task: 'Task',
};

/**
 * Returns, for example, "Tomorrow, 4:00 to 4:45 p.m." It omits the start's date when that is
 * `headingDate`, which a list shows above the event.
 */
export function formatEventTimes(
  { startAt, endAt }: EventTimes,
  { timeZone, now, headingDate }: { timeZone: string; now: Date; headingDate?: string },
): string {
  const formatPart = (instant: string, omittedDate?: string): string => {
    const { date, time } = getLocalDateTime(instant, timeZone);
    return date === omittedDate ? formatTime(time) : formatInstant(instant, timeZone, now);
  };
  const startText = formatPart(startAt, headingDate);
  if (endAt === null) return startText;

  const start = getLocalDateTime(startAt, timeZone);
  const end = getLocalDateTime(endAt, timeZone);
  const crossesNoon = start.time < '12:00' && end.time >= '12:00';
  const hasOneDayPeriod = start.date === end.date && !crossesNoon;
  const prefix = hasOneDayPeriod ? startText.replace(DAY_PERIOD_PATTERN, '') : startText;
  return `${prefix} to ${formatPart(endAt, start.date)}`;
}
