import type { DatedChange } from '@care/domain/insights/correlations';
import { listDatedChanges } from '@care/domain/insights/medication-insights';
import {
  getDoseLogInstant,
  listAdministrations,
  listAsNeededLogs,
  type DoseLog,
} from '@care/domain/medications/dose-log';
import type { DoseLogSummary } from '@care/domain/medications/dose-status';
import {
  listDoseOutcomes,
  listDoses,
  type Dose,
  type DoseOutcome,
} from '@care/domain/medications/doses';
import { getCurrentSchedule } from '@care/domain/medications/effective-schedules';
import { formatAmount, formatDosage } from '@care/domain/medications/labels';
import type { MedicationRecords } from '@care/domain/medications/medication-records';
import { getMedicationStatus } from '@care/domain/medications/medication-status';
import {
  addMonths,
  getEarlierDate,
  getLaterDate,
  getTrailingRange,
  isDateInRange,
  type DateRange,
} from '@care/domain/time/dates';
import { getLocalDateTime, type LocalDateTime } from '@care/domain/time/time-zones';

import { listFigurePeriods, type ExcerptScope } from './excerpt-scope.ts';
import type { ExcerptEntry, ExcerptSection } from './serialize-excerpt.ts';
import type { Transaction } from '../../../database/transaction.ts';
import { loadMedicationRecords } from '../../medications/queries.ts';

/** Bounds the work that a mistyped `startDate` can cause. */
const DOSE_HISTORY_MONTH_COUNT = 20 * 12;
const RECENT_DOSE_DAY_COUNT = 3;

export interface MedicationHistory {
  records: MedicationRecords;
  /** Covers the scope's range. */
  doseOutcomes: DoseOutcome[];
  /** Oldest first. Like `asNeededDoses`, it starts with the earliest period that has figures. */
  doses: Dose[];
  asNeededDoses: (LocalDateTime & { medication: string; amount: string })[];
  /** Oldest first, including changes entered ahead. */
  changes: DatedChange[];
}

function getLocalLogTime(doseLog: DoseLog, timeZone: string): LocalDateTime {
  return getLocalDateTime(getDoseLogInstant(doseLog), timeZone);
}

function listDoseLogSummaries(
  transaction: Transaction,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<DoseLogSummary[]> {
  return transaction
    .selectFrom('doseLogs')
    .select(['medicationId', 'scheduledDate', 'scheduledTime', 'status'])
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where((expression) => expression.between('scheduledDate', startDate, endDate))
    .execute();
}

export async function loadMedicationHistory(
  transaction: Transaction,
  scope: ExcerptScope,
): Promise<MedicationHistory> {
  const { child, now, range } = scope;
  const { endDate } = range;
  const startDate = getLaterDate(range.startDate, addMonths(endDate, -DOSE_HISTORY_MONTH_COUNT));
  const firstPeriodDate = listFigurePeriods(scope)
    .map((period) => period.startDate)
    .reduce(getEarlierDate);
  const detailRange = { startDate: getLaterDate(startDate, firstPeriodDate), endDate };

  const records = await loadMedicationRecords(transaction, child, detailRange);
  const doseLogs = await listDoseLogSummaries(transaction, child.id, { startDate, endDate });
  const namesById = new Map(records.medications.map(({ id, name }) => [id, name]));

  return {
    records,
    doseOutcomes: listDoseOutcomes({ ...records, doseLogs }, { child, now, startDate, endDate }),
    doses: listDoses(records, { child, now, ...detailRange }),
    asNeededDoses: listAsNeededLogs(records.doseLogs).flatMap((doseLog) => {
      const medication = namesById.get(doseLog.medicationId);
      if (!medication) return [];
      return {
        medication,
        amount: formatAmount(doseLog),
        ...getLocalLogTime(doseLog, child.timeZone),
      };
    }),
    changes: listDatedChanges(records, { ...range, endDate: null }),
  };
}

/** Stopped medications come last. Omits the prescriber. */
function listMedicationEntries(
  { medications, schedules, stops }: MedicationRecords,
  today: string,
): ExcerptEntry[] {
  return medications
    .map((medication) => {
      const { id, name, instructions } = medication;
      const schedule = getCurrentSchedule(medication, schedules, today);
      const status = getMedicationStatus(medication, stops, today);
      return {
        id,
        name,
        status,
        dosage: schedule && formatDosage(schedule),
        strength: schedule?.strength,
        instructions,
      };
    })
    .sort(
      (first, second) => Number(first.status === 'stopped') - Number(second.status === 'stopped'),
    )
    .map((value) => ({
      value,
      citation: { collection: 'medications', recordId: value.id, label: value.name },
    }));
}

/** Lists the doses of the last days and of the scope's periods, newest first. */
function listDoseEntries(
  { doses, asNeededDoses }: MedicationHistory,
  { child, today, periods }: ExcerptScope,
): ExcerptEntry[] {
  const ranges = [getTrailingRange(today, RECENT_DOSE_DAY_COUNT), ...periods];
  const isIncluded = (date: string): boolean => ranges.some((range) => isDateInRange(date, range));

  const scheduledValues = doses
    .filter((dose) => isIncluded(dose.scheduledDate))
    .map((dose) => ({
      medication: dose.medication.name,
      amount: formatAmount(dose),
      date: dose.scheduledDate,
      time: dose.scheduledTime,
      status: dose.status,
      givenAt: listAdministrations(dose.doseLogs).map(
        (doseLog) => getLocalLogTime(doseLog, child.timeZone).time,
      ),
    }));
  const asNeededValues = asNeededDoses
    .filter(({ date }) => isIncluded(date))
    .map((dose) => ({ ...dose, status: 'givenAsNeeded' }));

  return [...scheduledValues, ...asNeededValues]
    .sort((first, second) => (second.date + second.time).localeCompare(first.date + first.time))
    .map((value) => ({ value }));
}

export function listMedicationSections(
  history: MedicationHistory,
  scope: ExcerptScope,
): ExcerptSection[] {
  return [
    {
      name: 'medications',
      maximumLength: 6000,
      entries: listMedicationEntries(history.records, scope.today),
    },
    {
      name: 'medicationChanges',
      maximumLength: 3500,
      entries: history.changes.toReversed().map((value) => ({ value })),
    },
    { name: 'doses', maximumLength: 4000, entries: listDoseEntries(history, scope) },
  ];
}
