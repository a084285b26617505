import { getDailyMean, getMoodByDay, getSleepByNight, type DailyValue } from './daily-values.ts';
import { roundToTenth } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';
import type { CareNote, NoteCategory } from '../notes/care-note.ts';
import { getYearMonth } from '../time/dates.ts';

export type StatisticsNote = Pick<
  CareNote,
  'category' | 'occurredDate' | 'sleepHours' | 'isNap' | 'moodScore'
>;

/** Means are rounded to one decimal, and null without values. */
export interface NoteStatistics {
  noteCount: number;
  /** The number of dates with at least one note. */
  recordedDayCount: number;
  categoryCounts: Record<NoteCategory, number>;
  meanSleepHours: number | null;
  nightCount: number;
  napCount: number;
  meanMoodScore: number | null;
  moodDayCount: number;
}

export interface MonthlyStatistics extends NoteStatistics {
  /** "YYYY-MM" */
  month: string;
}

function countNotesByCategory(
  notes: readonly Pick<CareNote, 'category'>[],
): Record<NoteCategory, number> {
  const counts = { sleep: 0, food: 0, mood: 0, behaviour: 0, moment: 0 };
  for (const note of notes) counts[note.category] += 1;
  return counts;
}

export function getRoundedMean(dailyValues: DailyValue[]): number | null {
  const mean = getDailyMean(dailyValues);
  return mean === null ? null : roundToTenth(mean);
}

export function getNoteStatistics(notes: readonly StatisticsNote[]): NoteStatistics {
  const sleepByNight = getSleepByNight(notes);
  const moodByDay = getMoodByDay(notes);
  return {
    noteCount: notes.length,
    recordedDayCount: new Set(notes.map((note) => note.occurredDate)).size,
    categoryCounts: countNotesByCategory(notes),
    meanSleepHours: getRoundedMean(sleepByNight),
    nightCount: sleepByNight.length,
    napCount: notes.filter((note) => note.category === 'sleep' && note.isNap).length,
    meanMoodScore: getRoundedMean(moodByDay),
    moodDayCount: moodByDay.length,
  };
}

/** Returns the statistics of each month that has a note, oldest first. */
export function getMonthlyStatistics(notes: readonly StatisticsNote[]): MonthlyStatistics[] {
  return [...groupBy(notes, (note) => getYearMonth(note.occurredDate))]
    .map(([month, monthNotes]) => ({ month, ...getNoteStatistics(monthNotes) }))
    .sort((first, second) => (first.month < second.month ? -1 : 1));
}
