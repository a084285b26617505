import {
  CHANGE_WINDOW_DAY_COUNT,
  findChangeCorrelations,
  findSleepCorrelations,
  type DatedChange,
} from './correlations.ts';
import { findDistributionPeaks } from './distributions.ts';
import type { NoteDay } from './note-day.ts';
import type { Pattern } from './pattern.ts';
import { addDays, filterByDateRange, type DateRange } from '../time/dates.ts';

interface PatternInput {
  /** The days of `getPatternNoteRange(range)`. */
  noteDays: readonly NoteDay[];
  /** The changes of the same extended range. */
  medicationChanges: readonly DatedChange[];
  range: DateRange;
  timeZone: string;
}

/** Extends `range` by the two weeks before a medication change on its first day. */
export function getPatternNoteRange({ startDate, endDate }: DateRange): DateRange {
  return { startDate: addDays(startDate, -CHANGE_WINDOW_DAY_COUNT), endDate };
}

export function findPatterns({
  noteDays,
  medicationChanges,
  range,
  timeZone,
}: PatternInput): Pattern[] {
  const rangeDays = filterByDateRange(noteDays, range);
  return [
    ...findChangeCorrelations(noteDays, medicationChanges, range),
    ...findSleepCorrelations(rangeDays),
    ...findDistributionPeaks(rangeDays, timeZone),
  ];
}
