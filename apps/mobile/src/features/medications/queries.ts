import type { Child } from '@care/domain/children/child';
import { getAdministeredAtRange } from '@care/domain/medications/dose-log-range';
import type { MedicationRecords } from '@care/domain/medications/medication-records';
import type { DateRange } from '@care/domain/time/dates';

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

type ChildScope = Pick<Child, 'id' | 'timeZone'>;

async function listDoseLogs(
  database: Database,
  child: ChildScope,
  range: DateRange,
): Promise<LocalDoseLog[]> {
  const { startAt, endAt } = getAdministeredAtRange(range, child.timeZone);
  const scheduledLogs = await listRecords(database, 'doseLogs', child.id, (query) =>
    query.where('scheduledDate', '>=', range.startDate).where('scheduledDate', '<=', range.endDate),
  );
  const asNeededLogs = await listRecords(database, 'doseLogs', child.id, (query) =>
    query
      .where('scheduledDate', 'is', null)
      .where('administeredAt', '>=', startAt)
      .where('administeredAt', '<', endAt),
  );
  return [...scheduledLogs, ...asNeededLogs];
}

/**
 * Loads the child's records that are not deleted, with medications in name order. `doseLogs` holds
 * the logs scheduled, or given as needed, in `logRange`, and is empty without one.
 */
export async function loadMedicationRecords(
  database: Database,
  child: ChildScope,
  logRange?: DateRange,
): Promise<MedicationRecords<LocalDoseLog>> {
  const medications = await listRecords(database, 'medications', child.id);
  return {
    medications: medications.sort((first, second) => first.name.localeCompare(second.name)),
    schedules: await listRecords(database, 'medicationSchedules', child.id),
    stops: await listRecords(database, 'medicationStops', child.id),
    schoolBreaks: await listRecords(database, 'schoolBreaks', child.id),
    doseLogs: logRange ? await listDoseLogs(database, child, logRange) : [],
  };
}
