import type { Child } from '@care/domain/children/child';
import { getAdministeredAtRange } from '@care/domain/medications/dose-log-range';
import type { Medication } from '@care/domain/medications/medication';
import type { MedicationRecords } from '@care/domain/medications/medication-records';
import { MAXIMUM_INTERVAL_DAY_COUNT } from '@care/domain/medications/medication-schedule';
import { addDays, type DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import type { Database, TableName } from '../../database/database.ts';
import { listRecords, type LocalRecord } from '../../database/records.ts';

/** The tables that `loadMedicationRecords` reads. */
export const MEDICATION_TABLE_NAMES: TableName[] = [
  'medications',
  'medicationSchedules',
  'medicationStops',
  'schoolBreaks',
  'doseLogs',
];

export type LocalDoseLog = LocalRecord<'doseLogs'>;

export type LocalMedicationRecords = MedicationRecords<LocalDoseLog>;

export const RECENT_DAY_COUNT = MAXIMUM_INTERVAL_DAY_COUNT;

type ChildScope = Pick<Child, 'id' | 'timeZone'>;

/** Includes a deleted medication that has a log, which another device can have recorded offline. */
async function listMedications(database: Database, childId: string): Promise<Medication[]> {
  const { rows } = await sql<{ record: string }>`
    select record from medications
    where childId = ${childId} and (deletedAt is null or exists (
      select 1 from doseLogs
      where childId = ${childId} and medicationId = medications.id and deletedAt is null
    ))
  `.execute(database);
  return rows.map(({ record }) => JSON.parse(record) as Medication);
}

/** Lists the logs of the doses given as needed in `range`. */
export function listUnscheduledLogs(
  database: Database,
  child: ChildScope,
  range: DateRange,
): Promise<LocalDoseLog[]> {
  const { startAt, endAt } = getAdministeredAtRange(range, child.timeZone);
  return listRecords(database, 'doseLogs', child.id, (query) =>
    query
      .where('scheduledDate', 'is', null)
      .where('administeredAt', '>=', startAt)
      .where('administeredAt', '<', endAt),
  );
}

async function listDoseLogs(
  database: Database,
  child: ChildScope,
  range: DateRange,
): Promise<LocalDoseLog[]> {
  const scheduledLogs = await listRecords(database, 'doseLogs', child.id, (query) =>
    query.where('scheduledDate', '>=', range.startDate).where('scheduledDate', '<=', range.endDate),
  );
  return [...scheduledLogs, ...(await listUnscheduledLogs(database, child, range))];
}

/**
 * Loads the child's records, with medications in name order. `doseLogs` holds the logs scheduled, or
 * given as needed, in `logRange`, and is empty without one. Earlier school breaks are left out.
 */
export async function loadMedicationRecords(
  database: Database,
  child: ChildScope,
  logRange?: DateRange,
): Promise<LocalMedicationRecords> {
  const medications = await listMedications(database, child.id);
  return {
    medications: medications.sort((first, second) => first.name.localeCompare(second.name)),
    schedules: await listRecords(database, 'medicationSchedules', child.id),
    stops: await listRecords(database, 'medicationStops', child.id),
    schoolBreaks: await listRecords(database, 'schoolBreaks', child.id, (query) =>
      logRange ? query.where('endDate', '>=', logRange.startDate) : query,
    ),
    doseLogs: logRange ? await listDoseLogs(database, child, logRange) : [],
  };
}

/** Lists the last `taken` log of each medication. */
function listLastLogs(database: Database, childId: string): Promise<LocalDoseLog[]> {
  const isLastLog = sql<boolean>`id in (
    select (
      select id from doseLogs
      where childId = ${childId} and medicationId = medications.id and deletedAt is null
      order by administeredAt desc limit 1
    ) from medications where childId = ${childId}
  )`;
  return listRecords(database, 'doseLogs', childId, (query) => query.where(isLastLog));
}

/** Lists the medication's `taken` logs since its inventory was counted. */
async function listInventoryLogs(
  database: Database,
  { id, childId, inventoryCount, inventoryCountedAt, createdAt }: Medication,
): Promise<LocalDoseLog[]> {
  if (inventoryCount === null) return [];
  return listRecords(database, 'doseLogs', childId, (query) =>
    query
      .where('medicationId', '=', id)
      .where('administeredAt', '>=', inventoryCountedAt ?? createdAt),
  );
}

/** Loads the logs within a week of `date`, and those that a last use or an inventory depends on. */
export async function loadRecordsAroundDate(
  database: Database,
  child: ChildScope,
  date: string,
): Promise<LocalMedicationRecords> {
  const records = await loadMedicationRecords(database, child, {
    startDate: addDays(date, -RECENT_DAY_COUNT),
    endDate: addDays(date, RECENT_DAY_COUNT),
  });
  const doseLogs = [...records.doseLogs, ...(await listLastLogs(database, child.id))];
  for (const medication of records.medications) {
    doseLogs.push(...(await listInventoryLogs(database, medication)));
  }
  const logsById = new Map(doseLogs.map((doseLog) => [doseLog.id, doseLog]));
  return { ...records, doseLogs: [...logsById.values()] };
}
