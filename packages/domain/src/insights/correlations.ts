import { formatMoodScore, formatSleepHours } from './labels.ts';
import {
  getMeanMoodScore,
  getNightHours,
  listDailyValues,
  type GetDailyValue,
  type NoteDay,
} from './note-day.ts';
import { MINIMUM_DAY_COUNT, SIGNIFICANCE_LEVEL, type Pattern } from './pattern.ts';
import { getMean, getMeanDifferencePValue, getSum, roundToTenth } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';
import type { NoteCategory } from '../notes/care-note.ts';
import { formatCount } from '../text/format-count.ts';
import {
  addDays,
  countDaysBetween,
  isDateInRange,
  listDates,
  type DateRange,
} from '../time/dates.ts';
import { formatDate } from '../time/format.ts';

/** The number of days compared on each side of a medication change. */
export const CHANGE_WINDOW_DAY_COUNT = 14;

export interface DatedChange {
  date: string;
  /** For example, "Started Melatonin". */
  description: string;
}

interface Metric {
  category: NoteCategory;
  getDailyValue: GetDailyValue;
  /** A smaller difference between the means does not matter to a family, however certain. */
  minimumDifference: number;
  lowerText: string;
  higherText: string;
  describeMean: (mean: number, dayCount: number) => string;
}

const sleepMetric: Metric = {
  category: 'sleep',
  getDailyValue: getNightHours,
  minimumDifference: 0.5,
  lowerText: 'Nights were shorter',
  higherText: 'Nights were longer',
  describeMean: (mean, dayCount) => `${formatSleepHours(mean)} over ${dayCount} nights`,
};

const moodMetric: Metric = {
  category: 'mood',
  getDailyValue: getMeanMoodScore,
  minimumDifference: 0.5,
  lowerText: 'Mood was lower',
  higherText: 'Mood was higher',
  describeMean: (mean, dayCount) => `${formatMoodScore(mean)} over ${dayCount} days`,
};

const behaviourMetric: Metric = {
  category: 'behaviour',
  // A date with other notes only counts 0. A date without notes is unknown, and has no NoteDay.
  getDailyValue: (day) => day.categoryCounts.behaviour,
  minimumDifference: 0.3,
  lowerText: 'There were fewer behaviour notes',
  higherText: 'There were more behaviour notes',
  describeMean: (mean, dayCount) => `${formatCount(mean, 'note')} a day over ${dayCount} days`,
};

interface Sample {
  label: string;
  days: NoteDay[];
}

interface Comparison {
  id: string;
  /** Completes "Mood was lower …", about `exposed`. */
  condition: string;
  /** The sentences that precede the figures. */
  context: string[];
  baseline: Sample;
  exposed: Sample;
  significanceLevel: number;
}

function findCorrelation(comparison: Comparison, metric: Metric): Pattern | undefined {
  const { baseline, exposed } = comparison;
  const baselineValues = listDailyValues(baseline.days, metric.getDailyValue);
  const exposedValues = listDailyValues(exposed.days, metric.getDailyValue);
  if (Math.min(baselineValues.length, exposedValues.length) < MINIMUM_DAY_COUNT) return undefined;

  const difference = getMean(exposedValues) - getMean(baselineValues);
  const pValue = getMeanDifferencePValue(baselineValues, exposedValues);
  if (Math.abs(difference) < metric.minimumDifference) return undefined;
  if (pValue >= comparison.significanceLevel) return undefined;

  const baselineMean = roundToTenth(getMean(baselineValues));
  const exposedMean = roundToTenth(getMean(exposedValues));
  const days = [...baseline.days, ...exposed.days];
  return {
    id: `${comparison.id}-${metric.category}`,
    category: metric.category,
    title: `${difference < 0 ? metric.lowerText : metric.higherText} ${comparison.condition}`,
    description: [
      ...comparison.context,
      `${baseline.label}, the average was ${metric.describeMean(baselineMean, baselineValues.length)}.`,
      `${exposed.label}, it was ${metric.describeMean(exposedMean, exposedValues.length)}.`,
    ].join(' '),
    groups: [
      { label: baseline.label, value: baselineMean },
      { label: exposed.label, value: exposedMean },
    ],
    noteFilter: { field: 'occurredDate', values: days.map((day) => day.date) },
    noteCount: getSum(days.map((day) => day.categoryCounts[metric.category])),
  };
}

/** Compares the days after nights below and above the child's own mean, to the half hour. */
export function findSleepCorrelations(noteDays: readonly NoteDay[]): Pattern[] {
  const nightHours = listDailyValues(noteDays, getNightHours);
  if (nightHours.length === 0) return [];

  const thresholdHours = Math.round(getMean(nightHours) * 2) / 2;
  const daysByNight = groupBy(noteDays, (day) => {
    const hours = getNightHours(day);
    if (hours === null) return 'unknown';
    return hours < thresholdHours ? 'shorter' : 'longer';
  });

  const comparison = {
    id: 'shortNight',
    condition: 'after shorter nights',
    context: [`A shorter night is under ${formatCount(thresholdHours, 'hour')}.`],
    baseline: { label: 'After longer nights', days: daysByNight.get('longer') ?? [] },
    exposed: { label: 'After shorter nights', days: daysByNight.get('shorter') ?? [] },
    significanceLevel: SIGNIFICANCE_LEVEL,
  };
  return [moodMetric, behaviourMetric].flatMap(
    (metric) => findCorrelation(comparison, metric) ?? [],
  );
}

function describeChanges(date: string, changes: readonly DatedChange[]): string[] {
  const descriptions = changes
    .filter((change) => change.date === date)
    .map((change) => change.description);
  const hasNearbyChange = changes.some(
    (change) =>
      change.date !== date &&
      Math.abs(countDaysBetween(date, change.date)) <= CHANGE_WINDOW_DAY_COUNT,
  );
  return [
    // A description can end in "a.m."
    `That day: ${descriptions.join('; ').replace(/\.$/, '')}.`,
    ...(hasNearbyChange ? ['Another medication change falls in these weeks.'] : []),
  ];
}

/**
 * Compares the two weeks before and after each date of `range` with a change. That date is on
 * neither side, because its night precedes the change.
 */
export function findChangeCorrelations(
  noteDays: readonly NoteDay[],
  changes: readonly DatedChange[],
  range: DateRange,
): Pattern[] {
  const daysByDate = new Map(noteDays.map((day) => [day.date, day]));
  const changeDates = new Set(
    changes.map(({ date }) => date).filter((date) => isDateInRange(date, range)),
  );

  function listWindowDays(startDate: string): NoteDay[] {
    const endDate = addDays(startDate, CHANGE_WINDOW_DAY_COUNT - 1);
    return listDates({ startDate, endDate }).flatMap((date) => daysByDate.get(date) ?? []);
  }

  return [...changeDates].flatMap((date) => {
    const comparison = {
      id: `change-${date}`,
      condition: `in the two weeks after ${formatDate(date)}`,
      context: describeChanges(date, changes),
      baseline: { label: 'Before', days: listWindowDays(addDays(date, -CHANGE_WINDOW_DAY_COUNT)) },
      exposed: { label: 'After', days: listWindowDays(addDays(date, 1)) },
      // Bonferroni correction: more changes must not mean more chance patterns.
      significanceLevel: SIGNIFICANCE_LEVEL / changeDates.size,
    };
    return [sleepMetric, moodMetric, behaviourMetric].flatMap(
      (metric) => findCorrelation(comparison, metric) ?? [],
    );
  });
}
