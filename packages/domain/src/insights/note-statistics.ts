import { getMeanMoodScore, getNightHours, listDailyValues, type NoteDay } from './note-day.ts';
import { getRoundedMean, getSum } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';
import { NOTE_CATEGORIES, type NoteCategory } from '../notes/care-note.ts';
import { getYearMonth } from '../time/dates.ts';

/** A mean weights each date equally, is rounded to one decimal, and is null without values. */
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

function countNotesByCategory(days: readonly NoteDay[]): Record<NoteCategory, number> {
  const counts = { sleep: 0, food: 0, mood: 0, behaviour: 0, moment: 0 };
  for (const category of NOTE_CATEGORIES) {
    counts[category] = getSum(days.map((day) => day.categoryCounts[category]));
  }
  return counts;
}

export function getNoteStatistics(days: readonly NoteDay[]): NoteStatistics {
  const categoryCounts = countNotesByCategory(days);
  const nightHours = listDailyValues(days, getNightHours);
  const moodScores = listDailyValues(days, getMeanMoodScore);
  return {
    noteCount: getSum(Object.values(categoryCounts)),
    recordedDayCount: days.length,
    categoryCounts,
    meanSleepHours: getRoundedMean(nightHours),
    nightCount: nightHours.length,
    napCount: getSum(days.map((day) => day.sleepNotes.filter((note) => note.isNap).length)),
    meanMoodScore: getRoundedMean(moodScores),
    moodDayCount: moodScores.length,
  };
}

/** Returns the statistics of each month that has a note, oldest first. */
export function getMonthlyStatistics(days: readonly NoteDay[]): MonthlyStatistics[] {
  const daysByMonth = groupBy(days, (day) => getYearMonth(day.date));
  return [...daysByMonth].map(([month, monthDays]) => ({ month, ...getNoteStatistics(monthDays) }));
}
