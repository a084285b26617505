import {
  CHANGE_WINDOW_DAY_COUNT,
  findChangeCorrelations,
  findSleepCorrelations,
  type DatedChange,
} from './correlations.ts';
import { findDistributionPeaks } from './distributions.ts';
import type { Pattern, PatternNote } from './pattern.ts';
import { addDays, isDateInRange, type DateRange } from '../time/dates.ts';

interface PatternInput {
  /** The notes of `getPatternNoteRange(range)`. */
  notes: readonly PatternNote[];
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
  notes,
  medicationChanges,
  range,
  timeZone,
}: PatternInput): Pattern[] {
  const rangeNotes = notes.filter((note) => isDateInRange(note.occurredDate, range));
  return [
    ...findChangeCorrelations(notes, medicationChanges, range),
    ...findSleepCorrelations(rangeNotes),
    ...findDistributionPeaks(rangeNotes, timeZone),
  ];
}
