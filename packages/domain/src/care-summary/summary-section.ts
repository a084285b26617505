import type { Child } from '../children/child.ts';
import type { DateRange } from '../time/dates.ts';
import { addMilliseconds, HOUR_MS } from '../time/durations.ts';
import { getLocalDate } from '../time/time-zones.ts';

export type SummaryChild = Pick<
  Child,
  'name' | 'timeZone' | 'rights' | 'archivedPeriods' | 'ownerId' | 'contributors'
>;

/** Extends `hourCount` hours before and after `now`. The dates are those of its two ends. */
export interface SummaryPeriod extends DateRange {
  hourCount: number;
  now: Date;
  startAt: Date;
  endAt: Date;
}

/** `title` and `details` never say "today", because a PDF is read on a later date too. */
export interface SummaryEntry {
  key: string;
  /** The local date and time. Either is null where the entry has none. */
  date: string | null;
  time: string | null;
  title: string;
  details: string[];
  /** A risk of a duplicate dose. */
  warning?: string;
}

export interface SummarySection {
  title: string;
  entries: SummaryEntry[];
  /** Without it, a section that has no entries is omitted. */
  emptyText?: string;
}

export function getSummaryPeriod(hourCount: number, now: Date, timeZone: string): SummaryPeriod {
  const startAt = addMilliseconds(now, -hourCount * HOUR_MS);
  const endAt = addMilliseconds(now, hourCount * HOUR_MS);
  const startDate = getLocalDate(startAt, timeZone);
  const endDate = getLocalDate(endAt, timeZone);
  return { hourCount, now, startAt, endAt, startDate, endDate };
}

/** Returns the values that are non-empty text. */
export function listDetails(...values: (string | false | null | undefined)[]): string[] {
  return values.filter((value): value is string => Boolean(value));
}
