import { getMoodByDay, getSleepByNight, type DailyValue } from './daily-values.ts';
import { formatMoodScore, formatSleepHours } from './labels.ts';
import type { StatisticsNote } from './note-statistics.ts';
import { roundToTenth } from './statistics.ts';
import { getDayOfWeek, listDates, type DateRange } from '../time/dates.ts';
import { getWeekdayName } from '../time/format.ts';

export interface DaySummary {
  weekdayName: string;
  sleepHours: number | null;
  moodScore: number | null;
}

function findValue(dailyValues: DailyValue[], date: string): number | null {
  const dailyValue = dailyValues.find((candidate) => candidate.date === date);
  return dailyValue ? roundToTenth(dailyValue.value) : null;
}

export function listDaySummaries(notes: StatisticsNote[], week: DateRange): DaySummary[] {
  const sleepByNight = getSleepByNight(notes);
  const moodByDay = getMoodByDay(notes);
  return listDates(week).map((date) => ({
    weekdayName: getWeekdayName(getDayOfWeek(date)),
    sleepHours: findValue(sleepByNight, date),
    moodScore: findValue(moodByDay, date),
  }));
}

/** Returns, for example, "Monday: slept 9 hours, mood 4 out of 5". */
export function formatDaySummary({ weekdayName, sleepHours, moodScore }: DaySummary): string {
  const parts = [
    sleepHours !== null && `slept ${formatSleepHours(sleepHours)}`,
    moodScore !== null && `mood ${formatMoodScore(moodScore)}`,
  ];
  return `${weekdayName}: ${parts.filter(Boolean).join(', ') || 'no data'}`;
}
