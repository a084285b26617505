import { getBehaviourStatistics, type BehaviourStatistics } from './behaviour-statistics.ts';
import { getValueTicks, type Chart } from './chart.ts';
import { formatMoodScore, formatSleepHours } from './labels.ts';
import { getMeanMoodScore, getNightHours, listDailyValues, type NoteDay } from './note-day.ts';
import { getNoteStatistics, type NoteStatistics } from './note-statistics.ts';
import { getRoundedMean } from './statistics.ts';
import { listTimeSeriesPoints, type IntervalSummary } from './time-series.ts';
import { MOOD_SCORES } from '../notes/labels.ts';
import { filterByDateRange, type DateRange } from '../time/dates.ts';

export const MINIMUM_NOTE_COUNT = 5;

export interface NoteInsights {
  hasEnoughNotes: boolean;
  statistics: NoteStatistics;
  behaviour: BehaviourStatistics;
  sleepChart: Chart;
  moodChart: Chart;
}

function summarizeMean(
  dailyValues: number[],
  formatValue: (value: number) => string,
  sampleName: 'nights' | 'days',
): IntervalSummary | null {
  const mean = getRoundedMean(dailyValues);
  if (mean === null) return null;
  const { length } = dailyValues;
  const sampleSize = length > 1 ? `, average of ${length} ${sampleName}` : '';
  return { value: mean, text: formatValue(mean) + sampleSize };
}

/** Ignores the days outside `range`. */
export function getNoteInsights(noteDays: readonly NoteDay[], range: DateRange): NoteInsights {
  const rangeDays = filterByDateRange(noteDays, range);
  const statistics = getNoteStatistics(rangeDays);
  const sleepPoints = listTimeSeriesPoints(rangeDays, range, (days) =>
    summarizeMean(listDailyValues(days, getNightHours), formatSleepHours, 'nights'),
  );
  const moodPoints = listTimeSeriesPoints(rangeDays, range, (days) =>
    summarizeMean(listDailyValues(days, getMeanMoodScore), formatMoodScore, 'days'),
  );
  return {
    hasEnoughNotes: statistics.noteCount >= MINIMUM_NOTE_COUNT,
    statistics,
    behaviour: getBehaviourStatistics(rangeDays),
    sleepChart: {
      points: sleepPoints,
      valueTicks: getValueTicks(sleepPoints.flatMap((point) => point.values)),
    },
    moodChart: { points: moodPoints, valueTicks: MOOD_SCORES },
  };
}
