import type { Child } from '@care/domain/children/child';
import type { BehaviourNote } from '@care/domain/insights/behaviour-statistics';
import type { PatternNote } from '@care/domain/insights/pattern';
import { getReportData, type ReportData } from '@care/domain/reports/report-data';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import type { Database, TableName } from '../../database/database.ts';
import { listRecords } from '../../database/records.ts';
import { loadMedicationRecords, MEDICATION_TABLE_NAMES } from '../medications/queries.ts';

/** The tables that `loadReportData` reads. */
export const REPORT_TABLE_NAMES: TableName[] = ['notes', 'measurements', ...MEDICATION_TABLE_NAMES];

/** Reads only the fields that the figures need, so that years of note text stay in the database. */
export async function listNoteValues(
  database: Database,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<(PatternNote & BehaviourNote)[]> {
  const rows = await database
    .selectFrom('notes')
    .select([
      'id',
      'category',
      'occurredAt',
      'occurredDate',
      sql<number | null>`record ->> 'sleepHours'`.as('sleepHours'),
      sql<0 | 1 | null>`record ->> 'isNap'`.as('isNap'),
      sql<number | null>`record ->> 'moodScore'`.as('moodScore'),
      sql<string | null>`record ->> 'antecedent'`.as('antecedent'),
      sql<number | null>`record ->> 'durationMinutes'`.as('durationMinutes'),
    ])
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where('occurredDate', '>=', startDate)
    .where('occurredDate', '<=', endDate)
    .execute();
  return rows.map((row) => ({ ...row, isNap: row.isNap === 1 }));
}

/** Computes, from the device's database, what `renderReport` prints and Insights shows. */
export async function loadReportData(
  database: Database,
  { child, range, now }: { child: Child; range: DateRange; now: Date },
): Promise<ReportData> {
  return getReportData({
    child,
    range,
    now,
    notes: await listNoteValues(database, child.id, range),
    measurements: await listRecords(database, 'measurements', child.id),
    medicationRecords: await loadMedicationRecords(database, child, range),
  });
}
