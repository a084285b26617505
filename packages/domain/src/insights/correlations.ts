import {
  countBehaviourNotesByDay,
  getDailyMean,
  getMoodByDay,
  getSleepByNight,
  type DailyValue,
} from './daily-values.ts';
import { formatMoodScore, formatSleepHours } from './labels.ts';
import {
  MINIMUM_DAY_COUNT,
  SIGNIFICANCE_LEVEL,
  type Pattern,
  type PatternNote,
} from './pattern.ts';
import { getMean, getMeanDifferencePValue, roundToTenth } from './statistics.ts';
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
  getDailyValues: (notes: PatternNote[]) => DailyValue[];
  /** A smaller difference between the means does not matter to a family, however certain. */
  minimumDifference: number;
  lowerText: string;
  higherText: string;
  describeMean: (mean: number, dayCount: number) => string;
}

const sleepMetric: Metric = {
  category: 'sleep',
  getDailyValues: getSleepByNight,
  minimumDifference: 0.5,
  lowerText: 'Nights were shorter',
  higherText: 'Nights were longer',
  describeMean: (mean, dayCount) => `${formatSleepHours(mean)} over ${dayCount} nights`,
};

const moodMetric: Metric = {
  category: 'mood',
  getDailyValues: getMoodByDay,
  minimumDifference: 0.5,
  lowerText: 'Mood was lower',
  higherText: 'Mood was higher',
  describeMean: (mean, dayCount) => `${formatMoodScore(mean)} over ${dayCount} days`,
};

const behaviourMetric: Metric = {
  category: 'behaviour',
  getDailyValues: countBehaviourNotesByDay,
  minimumDifference: 0.3,
  lowerText: 'There were fewer behaviour notes',
  higherText: 'There were more behaviour notes',
  describeMean: (mean, dayCount) => `${formatCount(mean, 'note')} a day over ${dayCount} days`,
};

interface Sample {
  label: string;
  notes: PatternNote[];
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
  const baselineValues = metric.getDailyValues(baseline.notes).map(({ value }) => value);
  const exposedValues = metric.getDailyValues(exposed.notes).map(({ value }) => value);
  if (Math.min(baselineValues.length, exposedValues.length) < MINIMUM_DAY_COUNT) return undefined;

  const difference = getMean(exposedValues) - getMean(baselineValues);
  const pValue = getMeanDifferencePValue(baselineValues, exposedValues);
  if (Math.abs(difference) < metric.minimumDifference) return undefined;
  if (pValue >= comparison.significanceLevel) return undefined;

  const baselineMean = roundToTenth(getMean(baselineValues));
  const exposedMean = roundToTenth(getMean(exposedValues));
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
    noteIds: [...baseline.notes, ...exposed.notes]
      .filter((note) => note.category === metric.category)
      .map((note) => note.id),
  };
}

/** Compares the days after nights below and above the child's own mean, to the half hour. */
export function findSleepCorrelations(notes: readonly PatternNote[]): Pattern[] {
  const nights = getSleepByNight(notes);
  const thresholdHours = Math.round((getDailyMean(nights) ?? 0) * 2) / 2;
  const notesByDate = groupBy(notes, (note) => note.occurredDate);
  const listNotes = ({ date }: DailyValue): PatternNote[] => notesByDate.get(date) ?? [];

  const comparison = {
    id: 'shortNight',
    condition: 'after shorter nights',
    context: [`A shorter night is under ${formatCount(thresholdHours, 'hour')}.`],
    baseline: {
      label: 'After longer nights',
      notes: nights.filter(({ value }) => value >= thresholdHours).flatMap(listNotes),
    },
    exposed: {
      label: 'After shorter nights',
      notes: nights.filter(({ value }) => value < thresholdHours).flatMap(listNotes),
    },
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
  notes: readonly PatternNote[],
  changes: readonly DatedChange[],
  range: DateRange,
): Pattern[] {
  const notesByDate = groupBy(notes, (note) => note.occurredDate);
  const changeDates = new Set(
    changes.map(({ date }) => date).filter((date) => isDateInRange(date, range)),
  );

  function listWindowNotes(startDate: string): PatternNote[] {
    const endDate = addDays(startDate, CHANGE_WINDOW_DAY_COUNT - 1);
    return listDates({ startDate, endDate }).flatMap((date) => notesByDate.get(date) ?? []);
  }

  return [...changeDates].flatMap((date) => {
    const comparison = {
      id: `change-${date}`,
      condition: `in the two weeks after ${formatDate(date)}`,
      context: describeChanges(date, changes),
      baseline: {
        label: 'Before',
        notes: listWindowNotes(addDays(date, -CHANGE_WINDOW_DAY_COUNT)),
      },
      exposed: { label: 'After', notes: listWindowNotes(addDays(date, 1)) },
      // Bonferroni correction: more changes must not mean more chance patterns.
      significanceLevel: SIGNIFICANCE_LEVEL / changeDates.size,
    };
    return [sleepMetric, moodMetric, behaviourMetric].flatMap(
      (metric) => findCorrelation(comparison, metric) ?? [],
    );
  });
}
