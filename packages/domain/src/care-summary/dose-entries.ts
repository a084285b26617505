import {
  listDetails,
  type SummaryChild,
  type SummaryEntry,
  type SummaryPeriod,
} from './summary-section.ts';
import { EMERGENCY_NUMBERS } from '../emergency/emergency-numbers.ts';
import { findAsNeededSchedule } from '../medications/as-needed-schedule.ts';
import {
  getDoseKey,
  getDoseLogInstant,
  listAdministrations,
  listAsNeededLogs,
  type DoseLog,
} from '../medications/dose-log.ts';
import { listAllDoses, listDoses, type Dose } from '../medications/doses.ts';
import { listDuplicateDoses } from '../medications/duplicate-doses.ts';
import { formatAmount, formatAsNeededLimits, formatDoseLog } from '../medications/labels.ts';
import { filterByMedication, type MedicationRecords } from '../medications/medication-records.ts';
import { listRelatedLogWarnings } from '../medications/scheduled-dose-warnings.ts';
import { formatCount } from '../text/format-count.ts';
import { addDays } from '../time/dates.ts';
import { addMilliseconds, DAY_MS } from '../time/durations.ts';
import { getLocalDate, getLocalDateTime } from '../time/time-zones.ts';

const { poisonCentre } = EMERGENCY_NUMBERS;
const DUPLICATE_DOSE_WARNING = `Possible double dose. If it was given twice, or you aren't sure, call the ${poisonCentre.name} at ${poisonCentre.displayNumber}.`;
/** Equals no date, so that `formatDoseLog` always adds the log's. */
const NO_REFERENCE_DATE = '';

function isLoggedSince(doseLog: DoseLog, startAt: Date): boolean {
  return new Date(getDoseLogInstant(doseLog)) >= startAt;
}

function describeLogs(doseLogs: DoseLog[], child: SummaryChild, date: string): string[] {
  return doseLogs.flatMap((doseLog) =>
    listDetails(
      formatDoseLog(doseLog, child, date),
      doseLog.sameDoseAsLogId && 'The same dose, recorded twice',
      doseLog.comment,
    ),
  );
}

function createDoseEntry(dose: Dose, details: string[], warning?: string): SummaryEntry {
  return {
    key: getDoseKey(dose),
    date: dose.scheduledDate,
    time: dose.scheduledTime,
    title: `${dose.medication.name} ${formatAmount(dose)}`,
    details,
    warning,
  };
}

/** Lists the doses without a log that are not yet missed, up to the end of `period`. */
export function listDueDoseEntries(
  records: MedicationRecords,
  child: SummaryChild,
  period: SummaryPeriod,
): SummaryEntry[] {
  const { now, endAt } = period;
  const query = { ...period, child };
  const doses = [
    ...listDoses(records, query).filter(({ scheduledAt }) => scheduledAt <= now),
    // `listDoses` omits the doses of an archived child, who still takes them.
    ...listAllDoses(records, query).filter(({ scheduledAt }) => scheduledAt > now),
  ];

  return doses
    .filter(({ status, scheduledAt }) => status === 'due' && scheduledAt <= endAt)
    .map((dose) => {
      const details = listDetails(
        dose.scheduledAt <= now && 'Not recorded yet',
        dose.medication.instructions,
      );
      const warnings = listRelatedLogWarnings(records, dose, child.timeZone).map(
        ({ doseLog }) =>
          `Another dose of ${formatAmount(doseLog)} is already recorded. ${formatDoseLog(doseLog, child, dose.scheduledDate)}`,
      );
      return createDoseEntry(dose, details, warnings.join(' ') || undefined);
    });
}

/** Lists the taken, skipped and missed doses and the as-needed uses of `period`, oldest first. */
export function listPastDoseEntries(
  records: MedicationRecords,
  child: SummaryChild,
  period: SummaryPeriod,
): SummaryEntry[] {
  const duplicateLogs = listDuplicateDoses(records, child.timeZone).flatMap(
    ({ doseLogs }) => doseLogs,
  );
  const getWarning = (doseLogs: DoseLog[]): string | undefined =>
    doseLogs.some((doseLog) => duplicateLogs.includes(doseLog))
      ? DUPLICATE_DOSE_WARNING
      : undefined;
  const isInPeriod = (doseLog: DoseLog): boolean => isLoggedSince(doseLog, period.startAt);

  // A dose of the previous date can have been given late, within the period.
  const query = { ...period, child, startDate: addDays(period.startDate, -1) };
  const scheduledEntries = listDoses(records, query)
    .filter(({ status }) => status !== 'due')
    .filter(
      ({ scheduledAt, doseLogs }) => scheduledAt >= period.startAt || doseLogs.some(isInPeriod),
    )
    .map((dose) => {
      const details =
        dose.status === 'missed'
          ? ['Nobody recorded this dose']
          : describeLogs(dose.doseLogs, child, dose.scheduledDate);
      return createDoseEntry(dose, details, getWarning(dose.doseLogs));
    });

  const asNeededEntries = records.medications.flatMap((medication) =>
    listAsNeededLogs(filterByMedication(records.doseLogs, medication.id))
      .filter(isInPeriod)
      .map((doseLog) => {
        const { date, time } = getLocalDateTime(getDoseLogInstant(doseLog), child.timeZone);
        const title = `${medication.name} ${formatAmount(doseLog)}, as needed`;
        const details = describeLogs([doseLog], child, date);
        return { key: doseLog.id, date, time, title, details, warning: getWarning([doseLog]) };
      }),
  );

  const getSortKey = ({ date, time }: SummaryEntry): string => [date, time].join('T');
  return [...scheduledEntries, ...asNeededEntries].sort((first, second) =>
    getSortKey(first).localeCompare(getSortKey(second)),
  );
}

/** Lists each active as-needed medication with its label's limits and its recent use. */
export function listAsNeededEntries(
  records: MedicationRecords,
  child: SummaryChild,
  { now }: SummaryPeriod,
): SummaryEntry[] {
  const today = getLocalDate(now, child.timeZone);

  return records.medications.flatMap((medication) => {
    const schedule = findAsNeededSchedule(medication, records, today);
    if (!schedule) return [];

    const limitsText = formatAsNeededLimits(schedule);
    const doseLogs = listAdministrations(filterByMedication(records.doseLogs, medication.id));
    const recentLogs = doseLogs.filter((log) => isLoggedSince(log, addMilliseconds(now, -DAY_MS)));
    const lastLog = doseLogs.at(-1);
    const details = listDetails(
      limitsText && `From the label: ${limitsText}`,
      `${formatCount(recentLogs.length, 'dose')} recorded in the last 24 hours`,
      lastLog && `Last dose: ${formatDoseLog(lastLog, child, NO_REFERENCE_DATE)}`,
      medication.instructions,
    );
    const title = `${medication.name} ${formatAmount(schedule)}`;
    return { key: medication.id, date: null, time: null, title, details };
  });
}
