import { Temporal } from 'temporal-polyfill';

export const ONTARIO_TIME_ZONE = 'America/Toronto';

export interface LocalDateTime {
  /** "YYYY-MM-DD" */
  date: string;
  /** "HH:mm" */
  time: string;
}

/** Ignores the seconds and the offset of `isoDateTime`. */
export function splitDateTime(isoDateTime: string): LocalDateTime {
  return { date: isoDateTime.slice(0, 10), time: isoDateTime.slice(11, 16) };
}

export function getLocalDateTime(instant: Date | string, timeZone: string): LocalDateTime {
  const isoDateTime = Temporal.Instant.fromEpochMilliseconds(new Date(instant).getTime())
    .toZonedDateTimeISO(timeZone)
    .toString();
  return splitDateTime(isoDateTime);
}

export function getLocalDate(instant: Date | string, timeZone: string): string {
  return getLocalDateTime(instant, timeZone).date;
}

/**
 * A local time that daylight saving skips moves forward by the gap.
 * A repeated local time resolves to its first occurrence.
 */
export function getInstant({ date, time }: LocalDateTime, timeZone: string): Date {
  const zonedDateTime = Temporal.PlainDateTime.from(`${date}T${time}`).toZonedDateTime(timeZone);
  return new Date(zonedDateTime.epochMilliseconds);
}

export function getStartOfDay(date: string, timeZone: string): Date {
  return getInstant({ date, time: '00:00' }, timeZone);
}

/** Accepts IANA names only: a fixed offset such as "-05:00" does not follow daylight saving. */
export function isTimeZone(name: string): boolean {
  if (!/^[A-Za-z][\w+/-]*$/.test(name)) return false;
  try {
    new Intl.DateTimeFormat('en-CA', { timeZone: name });
    return true;
  } catch {
    return false;
  }
}
