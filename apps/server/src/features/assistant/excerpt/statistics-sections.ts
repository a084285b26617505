// Every figure comes from the domain function that the charts use, so the model computes none.
import { getBehaviourStatistics } from '@care/domain/insights/behaviour-statistics';
import { findPatterns } from '@care/domain/insights/find-patterns';
import { roundPercentage } from '@care/domain/insights/labels';
import type { NoteDay } from '@care/domain/insights/note-day';
import { getMonthlyStatistics, getNoteStatistics } from '@care/domain/insights/note-statistics';
import {
  getAdherence,
  listAdherenceByMedication,
  type Adherence,
} from '@care/domain/medications/adherence';
import { hasRight } from '@care/domain/memberships/rights';
import {
  filterByDateRange,
  getTrailingRange,
  getYearMonth,
  type DateRange,
} from '@care/domain/time/dates';

import { listFigurePeriods, type ExcerptScope } from './excerpt-scope.ts';
import type { MedicationHistory } from './medication-sections.ts';
import type { ExcerptSection } from './serialize-excerpt.ts';

const PATTERN_DAY_COUNT = 90;
const MAXIMUM_ANTECEDENT_COUNT = 5;

/** A source is null if the user may not view its area. */
interface FigureSources {
  noteDays: NoteDay[] | null;
  medicationHistory: MedicationHistory | null;
}

function getRoundedPercentage({ percentage }: Adherence): number | null {
  return percentage === null ? null : roundPercentage(percentage);
}

function getNoteFigures(noteDays: NoteDay[], period: DateRange): object {
  const periodDays = filterByDateRange(noteDays, period);
  const behaviour = getBehaviourStatistics(periodDays);
  return {
    ...getNoteStatistics(periodDays),
    behaviour: {
      ...behaviour,
      antecedentCounts: behaviour.antecedentCounts.slice(0, MAXIMUM_ANTECEDENT_COUNT),
    },
  };
}

function getDoseFigures(
  { doseOutcomes, asNeededDoses }: MedicationHistory,
  period: DateRange,
): object {
  const periodDoses = filterByDateRange(doseOutcomes, period);
  const asNeededDosesByMedication = Map.groupBy(
    filterByDateRange(asNeededDoses, period),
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
  { noteDays, medicationHistory }: FigureSources,
  range: DateRange,
): object[] {
  const rangeDays = filterByDateRange(noteDays ?? [], range);
  const statisticsByMonth = new Map(
    getMonthlyStatistics(rangeDays).map((statistics) => [statistics.month, statistics]),
  );
  const dosesByMonth = Map.groupBy(medicationHistory?.doseOutcomes ?? [], (dose) =>
    getYearMonth(dose.date),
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
  { noteDays, medicationHistory }: FigureSources,
  { child, today, periods, question }: ExcerptScope,
): object[] {
  if (!noteDays || !hasRight(child.rights, 'insights', 'view')) return [];

  const ranges =
    question === null
      ? periods
      : [...periods.slice(0, 1), getTrailingRange(today, PATTERN_DAY_COUNT)];
  const medicationChanges = medicationHistory?.changes ?? [];
  return ranges.flatMap((range) =>
    findPatterns({ noteDays, medicationChanges, range, timeZone: child.timeZone }).map(
      ({ title, description }) => ({ ...range, title, description }),
    ),
  );
}

export function listStatisticsSections(
  sources: FigureSources,
  scope: ExcerptScope,
): ExcerptSection[] {
  const { noteDays, medicationHistory } = sources;
  const periodFigures = listFigurePeriods(scope).map((period) => ({
    ...period,
    ...(noteDays && getNoteFigures(noteDays, period)),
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
