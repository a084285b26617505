// Every figure comes from the domain function that the charts use, so the model computes none.
import { getBehaviourStatistics } from '@care/domain/insights/behaviour-statistics';
import { findPatterns } from '@care/domain/insights/find-patterns';
import { roundPercentage } from '@care/domain/insights/labels';
import { getMonthlyStatistics, getNoteStatistics } from '@care/domain/insights/note-statistics';
import {
  getAdherence,
  listAdherenceByMedication,
  type Adherence,
} from '@care/domain/medications/adherence';
import { hasRight } from '@care/domain/memberships/rights';
import {
  getTrailingRange,
  getYearMonth,
  isDateInRange,
  type DateRange,
} from '@care/domain/time/dates';

import type { ExcerptScope } from './excerpt-scope.ts';
import type { MedicationHistory } from './medication-sections.ts';
import type { FigureNote } from './note-queries.ts';
import type { ExcerptSection } from './serialize-excerpt.ts';

const RECENT_PERIOD_DAY_COUNTS = [7, 30];
const PATTERN_DAY_COUNT = 90;
const MAXIMUM_ANTECEDENT_COUNT = 5;

/** A source is null if the user may not view its area. */
interface FigureSources {
  notes: FigureNote[] | null;
  medicationHistory: MedicationHistory | null;
}

function getRoundedPercentage({ percentage }: Adherence): number | null {
  return percentage === null ? null : roundPercentage(percentage);
}

function getNoteFigures(notes: FigureNote[], period: DateRange): object {
  const periodNotes = notes.filter((note) => isDateInRange(note.occurredDate, period));
  const behaviour = getBehaviourStatistics(periodNotes);
  return {
    ...getNoteStatistics(periodNotes),
    behaviour: {
      ...behaviour,
      antecedentCounts: behaviour.antecedentCounts.slice(0, MAXIMUM_ANTECEDENT_COUNT),
    },
  };
}

function getDoseFigures({ doses, asNeededDoses }: MedicationHistory, period: DateRange): object {
  const periodDoses = doses.filter((dose) => isDateInRange(dose.scheduledDate, period));
  const asNeededDosesByMedication = Map.groupBy(
    asNeededDoses.filter(({ date }) => isDateInRange(date, period)),
    ({ medication }) => medication,
  );
  return {
    adherence: listAdherenceByMedication(periodDoses).map((adherence) => ({
      ...adherence,
      medication: adherence.medication.name,
      percentage: getRoundedPercentage(adherence),
    })),
    asNeededUses: [...asNeededDosesByMedication].map(([medication, uses]) => ({
      medication,
      count: uses.length,
    })),
  };
}

/** Newest first. Has few fields, so that ten years fit. */
function listMonthlyFigures(
  { notes, medicationHistory }: FigureSources,
  range: DateRange,
): object[] {
  const rangeNotes = (notes ?? []).filter((note) => isDateInRange(note.occurredDate, range));
  const statisticsByMonth = new Map(
    getMonthlyStatistics(rangeNotes).map((statistics) => [statistics.month, statistics]),
  );
  const dosesByMonth = Map.groupBy(medicationHistory?.doses ?? [], (dose) =>
    getYearMonth(dose.scheduledDate),
  );
  const months = [...new Set([...statisticsByMonth.keys(), ...dosesByMonth.keys()])];

  return months
    .sort()
    .reverse()
    .map((month) => {
      const statistics = statisticsByMonth.get(month);
      return {
        month,
        noteCount: statistics?.noteCount,
        behaviourNoteCount: statistics?.categoryCounts.behaviour,
        meanSleepHours: statistics?.meanSleepHours,
        nightCount: statistics?.nightCount,
        meanMoodScore: statistics?.meanMoodScore,
        moodDayCount: statistics?.moodDayCount,
        adherencePercentage: getRoundedPercentage(getAdherence(dosesByMonth.get(month) ?? [])),
      };
    });
}

function listPatterns(
  { notes, medicationHistory }: FigureSources,
  { child, today, periods, question }: ExcerptScope,
): object[] {
  if (!notes || !hasRight(child.rights, 'insights', 'view')) return [];

  const ranges =
    question === null
      ? periods
      : [...periods.slice(0, 1), getTrailingRange(today, PATTERN_DAY_COUNT)];
  const medicationChanges = medicationHistory?.changes ?? [];
  return ranges.flatMap((range) =>
    findPatterns({ notes, medicationChanges, range, timeZone: child.timeZone }).map(
      ({ title, description }) => ({ ...range, title, description }),
    ),
  );
}

export function listStatisticsSections(
  sources: FigureSources,
  scope: ExcerptScope,
): ExcerptSection[] {
  const { notes, medicationHistory } = sources;
  const recentPeriods = RECENT_PERIOD_DAY_COUNTS.map((dayCount) =>
    getTrailingRange(scope.today, dayCount),
  );
  const periods = scope.question === null ? scope.periods : [...scope.periods, ...recentPeriods];
  const periodFigures = periods.map((period) => ({
    ...period,
    ...(notes && getNoteFigures(notes, period)),
    ...(medicationHistory && getDoseFigures(medicationHistory, period)),
  }));

  const createSection = (
    name: string,
    maximumLength: number,
    values: object[],
  ): ExcerptSection => ({
    name,
    maximumLength,
    entries: values.map((value) => ({ value })),
  });
  return [
    createSection('periodStatistics', 6000, periodFigures),
    createSection('patterns', 4000, listPatterns(sources, scope)),
    createSection('monthlyStatistics', 23_000, listMonthlyFigures(sources, scope.range)),
  ];
}
