import { formatMoodScore, formatSleepHours } from './labels.ts';
import { getMeanMoodScore, getNightHours, listDailyValues, type NoteDay } from './note-day.ts';
import { getRoundedMean } from './statistics.ts';
import { getDayOfWeek, listDates, type DateRange } from '../time/dates.ts';
import { getWeekdayName } from '../time/format.ts';

export interface DaySummary {
  weekdayName: string;
  sleepHours: number | null;
  moodScore: number | null;
}

export function listDaySummaries(noteDays: NoteDay[], week: DateRange): DaySummary[] {
  return listDates(week).map((date) => {
    const days = noteDays.filter((day) => day.date === date);
    return {
      weekdayName: getWeekdayName(getDayOfWeek(date)),
      sleepHours: getRoundedMean(listDailyValues(days, getNightHours)),
      moodScore: getRoundedMean(listDailyValues(days, getMeanMoodScore)),
    };
  });
}

/** Returns, for example, "Monday: slept 9 hours, mood 4 out of 5". */
export function formatDaySummary({ weekdayName, sleepHours, moodScore }: DaySummary): string {
  const parts = [
    sleepHours !== null && `slept ${formatSleepHours(sleepHours)}`,
    moodScore !== null && `mood ${formatMoodScore(moodScore)}`,
  ];
  return `${weekdayName}: ${parts.filter(Boolean).join(', ') || 'no data'}`;
}
