import { groupByAntecedent } from './behaviour-statistics.ts';
import type { BehaviourNote, NoteDay } from './note-day.ts';
import { MINIMUM_DAY_COUNT, SIGNIFICANCE_LEVEL, type Pattern } from './pattern.ts';
import { getBinomialPValue, getSum } from './statistics.ts';
import { groupBy } from '../arrays/group-by.ts';
import { formatCount } from '../text/format-count.ts';
import { getDayOfWeek } from '../time/dates.ts';
import { getWeekdayName } from '../time/format.ts';
import { createCachedGetLocalHour } from '../time/local-time-cache.ts';

/** A peak holds at least this multiple of its expected share. */
const MINIMUM_SHARE_RATIO = 1.5;
/** The notes of one difficult day are not independent observations. */
const MAXIMUM_OBSERVATIONS_PER_DAY = 2;
const MAXIMUM_GROUP_COUNT = 7;

const DAYTIME_PERIODS = [
  { label: '6 to 9 a.m.', startHour: 6, endHour: 9 },
  { label: '9 a.m. to noon', startHour: 9, endHour: 12 },
  { label: 'noon to 3 p.m.', startHour: 12, endHour: 15 },
  { label: '3 to 6 p.m.', startHour: 15, endHour: 18 },
  { label: '6 to 9 p.m.', startHour: 18, endHour: 21 },
];
const NIGHT_PERIOD = { label: '9 p.m. to 6 a.m.', expectedShare: 9 / 24 };

interface Bin {
  label: string;
  notes: BehaviourNote[];
  /** The share of the notes that chance alone would put in this bin. */
  expectedShare: number;
}

interface Distribution {
  id: string;
  bins: Bin[];
  getTitle: (peakLabel: string) => string;
  sampleName: string;
}

function countDates(notes: BehaviourNote[]): number {
  return new Set(notes.map((note) => note.occurredDate)).size;
}

function getTimeOfDayDistribution(notes: BehaviourNote[], timeZone: string): Distribution {
  const getLocalHour = createCachedGetLocalHour(timeZone);
  const notesByLabel = groupBy(notes, (note) => {
    const hour = getLocalHour(note.occurredAt);
    const period = DAYTIME_PERIODS.find(
      ({ startHour, endHour }) => startHour <= hour && hour < endHour,
    );
    return (period ?? NIGHT_PERIOD).label;
  });
  // Daytime periods are compared with each other only, since a child is asleep at night.
  const periods = [
    ...DAYTIME_PERIODS.map(({ label }) => ({ label, expectedShare: 1 / DAYTIME_PERIODS.length })),
    NIGHT_PERIOD,
  ];
  return {
    id: 'timeOfDay',
    bins: periods.map((period) => ({ ...period, notes: notesByLabel.get(period.label) ?? [] })),
    getTitle: (label) => `Behaviour notes were more common from ${label}`,
    sampleName: 'behaviour notes',
  };
}

/** Expects a weekday's share of `noteDays`: logging only on weekends is not a pattern. */
function getWeekdayDistribution(noteDays: readonly NoteDay[]): Distribution {
  const daysByWeekday = groupBy(noteDays, (day) => getDayOfWeek(day.date));
  return {
    id: 'weekday',
    bins: [1, 2, 3, 4, 5, 6, 7].map((dayOfWeek) => {
      const days = daysByWeekday.get(dayOfWeek) ?? [];
      return {
        label: getWeekdayName(dayOfWeek),
        notes: days.flatMap((day) => day.behaviourNotes),
        expectedShare: days.length / noteDays.length,
      };
    }),
    getTitle: (label) => `Behaviour notes were more common on ${label}s`,
    sampleName: 'behaviour notes',
  };
}

function getAntecedentDistribution(notes: BehaviourNote[]): Distribution {
  const groups = [...groupByAntecedent(notes)];
  const expectedShare = 1 / Math.max(2, groups.length);
  return {
    id: 'antecedent',
    bins: groups
      .map(([label, groupNotes]) => ({ label, notes: groupNotes, expectedShare }))
      .sort((first, second) => second.notes.length - first.notes.length),
    getTitle: (label) => `“${label}” was a common trigger`,
    sampleName: 'behaviour notes that name a trigger',
  };
}

function countObservations({ notes }: Bin): number {
  const days = [...groupBy(notes, (note) => note.occurredDate).values()];
  return getSum(days.map((dayNotes) => Math.min(dayNotes.length, MAXIMUM_OBSERVATIONS_PER_DAY)));
}

/** Returns the fullest bin among those that hold significantly more than their expected share. */
function findPeak(bins: Bin[]): Bin | undefined {
  const countedBins = bins.map((bin) => ({ ...bin, count: countObservations(bin) }));
  const totalCount = getSum(countedBins.map(({ count }) => count));
  return countedBins
    .sort((first, second) => second.notes.length - first.notes.length)
    .find(
      ({ notes, count, expectedShare }) =>
        count >= MINIMUM_SHARE_RATIO * expectedShare * totalCount &&
        countDates(notes) >= MINIMUM_DAY_COUNT &&
        getBinomialPValue(count, totalCount, expectedShare) < SIGNIFICANCE_LEVEL / bins.length,
    );
}

function describePeak({ id, bins, getTitle, sampleName }: Distribution, peak: Bin): Pattern {
  const sampleSize = getSum(bins.map((bin) => bin.notes.length));
  const days = formatCount(countDates(peak.notes), 'different day');
  return {
    id,
    category: 'behaviour',
    title: getTitle(peak.label),
    description: `${peak.notes.length} of ${sampleSize} ${sampleName}, on ${days}.`,
    groups: bins
      .slice(0, MAXIMUM_GROUP_COUNT)
      .map((bin) => ({ label: bin.label, value: bin.notes.length })),
    noteFilter: { field: 'id', values: peak.notes.map((note) => note.id) },
    noteCount: peak.notes.length,
  };
}

/** Finds a peak of behaviour notes by time of day, by weekday and by antecedent. */
export function findDistributionPeaks(noteDays: readonly NoteDay[], timeZone: string): Pattern[] {
  if (noteDays.length < 2 * MINIMUM_DAY_COUNT) return [];

  const behaviourNotes = noteDays.flatMap((day) => day.behaviourNotes);
  return [
    getTimeOfDayDistribution(behaviourNotes, timeZone),
    getWeekdayDistribution(noteDays),
    getAntecedentDistribution(behaviourNotes),
  ].flatMap((distribution) => {
    const peak = findPeak(distribution.bins);
    return peak ? describePeak(distribution, peak) : [];
  });
}
