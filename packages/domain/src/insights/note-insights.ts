import {
  getBehaviourStatistics,
  type BehaviourNote,
  type BehaviourStatistics,
} from './behaviour-statistics.ts';
import { getValueTicks, type Chart, type ChartPoint } from './chart.ts';
import { getMoodByDay, getSleepByNight, type DailyValue } from './daily-values.ts';
import { formatMoodScore, formatSleepHours } from './labels.ts';
import {
  getNoteStatistics,
  getRoundedMean,
  type NoteStatistics,
  type StatisticsNote,
} from './note-statistics.ts';
import { listTimeSeriesPoints } from './time-series.ts';
import { MOOD_SCORES } from '../notes/labels.ts';
import { isDateInRange, type DateRange } from '../time/dates.ts';

export const MINIMUM_NOTE_COUNT = 5;

export interface NoteInsights {
  hasEnoughNotes: boolean;
  statistics: NoteStatistics;
  behaviour: BehaviourStatistics;
  sleepChart: Chart;
  moodChart: Chart;
}

function listMeanPoints(
  dailyValues: DailyValue[],
  range: DateRange,
  formatValue: (value: number) => string,
  sampleName: 'nights' | 'days',
): ChartPoint[] {
  return listTimeSeriesPoints(dailyValues, range, (values) => {
    const mean = getRoundedMean(values);
    if (mean === null) return null;
    const sampleSize = values.length > 1 ? `, average of ${values.length} ${sampleName}` : '';
    return { value: mean, text: formatValue(mean) + sampleSize };
  });
}

/** Ignores the notes outside `range`. */
export function getNoteInsights(
  notes: readonly (StatisticsNote & BehaviourNote)[],
  range: DateRange,
): NoteInsights {
  const rangeNotes = notes.filter((note) => isDateInRange(note.occurredDate, range));
  const sleepPoints = listMeanPoints(
    getSleepByNight(rangeNotes),
    range,
    formatSleepHours,
    'nights',
  );
  const moodPoints = listMeanPoints(getMoodByDay(rangeNotes), range, formatMoodScore, 'days');
  return {
    hasEnoughNotes: rangeNotes.length >= MINIMUM_NOTE_COUNT,
    statistics: getNoteStatistics(rangeNotes),
    behaviour: getBehaviourStatistics(rangeNotes),
    sleepChart: {
      points: sleepPoints,
      valueTicks: getValueTicks(sleepPoints.flatMap((point) => point.values)),
    },
    moodChart: { points: moodPoints, valueTicks: MOOD_SCORES },
  };
}
