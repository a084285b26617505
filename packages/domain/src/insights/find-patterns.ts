import {
  CHANGE_WINDOW_DAY_COUNT,
  findChangeCorrelations,
  findSleepCorrelations,
  type DatedChange,
} from './correlations.ts';
import { findDistributionPeaks } from './distributions.ts';
import type { Pattern, PatternNote } from './pattern.ts';
import { addDays, type DateRange } from '../time/dates.ts';

interface PatternInput {
  /** The notes of `getPatternNoteRange(range)`. */
  notes: readonly PatternNote[];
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
  const isInRange = (date: string): boolean => range.startDate <= date && date <= range.endDate;
  const rangeNotes = notes.filter((note) => isInRange(note.occurredDate));
  const rangeChanges = medicationChanges.filter((change) => isInRange(change.date));
  return [
    ...findChangeCorrelations(notes, rangeChanges),
    ...findSleepCorrelations(rangeNotes),
    ...findDistributionPeaks(rangeNotes, timeZone),
  ];
}
