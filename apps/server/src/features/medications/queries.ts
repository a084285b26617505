import type { Child } from '@care/domain/children/child';
import type { DoseLog } from '@care/domain/medications/dose-log';
import { getAdministeredAtRange } from '@care/domain/medications/dose-log-range';
import type { Medication } from '@care/domain/medications/medication';
import type { MedicationRecords } from '@care/domain/medications/medication-records';
import type { CollectionName, CollectionRecords } from '@care/domain/sync/collections';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';

type ZonedChild = Pick<Child, 'id' | 'timeZone'>;

async function listRecords<Name extends CollectionName>(
  database: Database,
  collectionName: Name,
  childId: string,
): Promise<CollectionRecords[Name][]> {
  const { rows } = await sql<CollectionRecords[Name]>`
    select * from ${sql.table(collectionName)} where child_id = ${childId} and deleted_at is null
  `.execute(database);
  return rows;
}

/** Includes a deleted medication that has a log, which another device can have recorded offline. */
async function listMedications(database: Database, childId: string): Promise<Medication[]> {
  const { rows } = await sql<Medication>`
    select * from medications
    where child_id = ${childId} and (deleted_at is null or exists (
      select from dose_logs
      where child_id = ${childId} and medication_id = medications.id and deleted_at is null
    ))
  `.execute(database);
  return rows;
}

function listDoseLogs(database: Database, child: ZonedChild, range: DateRange): Promise<DoseLog[]> {
  const { startAt, endAt } = getAdministeredAtRange(range, child.timeZone);
  return database
    .selectFrom('doseLogs')
    .selectAll()
    .where('childId', '=', child.id)
    .where('deletedAt', 'is', null)
    .where(
      sql<boolean>`(
        scheduled_date between ${range.startDate} and ${range.endDate}
        or (scheduled_date is null and administered_at >= ${startAt} and administered_at < ${endAt})
      )`,
    )
    .execute();
}

/**
 * Loads the child's records, with medications in name order. `doseLogs` holds
 * the logs scheduled, or given as needed, in `logRange`, and is empty without one.
 */
export async function loadMedicationRecords(
  database: Database,
  child: ZonedChild,
  logRange?: DateRange,
): Promise<MedicationRecords> {
  const medications = await listMedications(database, child.id);
  return {
    medications: medications.sort((first, second) => first.name.localeCompare(second.name)),
    schedules: await listRecords(database, 'medicationSchedules', child.id),
    stops: await listRecords(database, 'medicationStops', child.id),
    schoolBreaks: await listRecords(database, 'schoolBreaks', child.id),
    doseLogs: logRange ? await listDoseLogs(database, child, logRange) : [],
  };
}
