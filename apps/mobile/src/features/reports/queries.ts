import type { Child } from '@care/domain/children/child';
import type { CareNote } from '@care/domain/notes/care-note';
import { getReportData, type ReportData } from '@care/domain/reports/report-data';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import type { Database, TableName } from '../../database/database.ts';
import { listRecords } from '../../database/records.ts';
import { loadMedicationRecords, MEDICATION_TABLE_NAMES } from '../medications/queries.ts';

/** The tables that `loadReportData` reads. */
export const REPORT_TABLE_NAMES: TableName[] = ['notes', 'measurements', ...MEDICATION_TABLE_NAMES];

const COLUMN_NAMES = ['id', 'category', 'occurredAt', 'occurredDate'] as const;
const FIELD_NAMES = ['sleepHours', 'isNap', 'moodScore', 'antecedent', 'durationMinutes'] as const;

type NoteValues = Pick<CareNote, (typeof COLUMN_NAMES | typeof FIELD_NAMES)[number]>;

/**
 * Reads only the fields that the figures need, so that years of note text stay in the database. The
 * result is one JSON array, because expo-sqlite converts each column of each row on the JS thread.
 */
export async function listNoteValues(
  database: Database,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<NoteValues[]> {
  const members = sql.join([
    ...COLUMN_NAMES.map((name) => sql`${sql.lit(name)}, ${sql.ref(name)}`),
    ...FIELD_NAMES.map((name) => sql`${sql.lit(name)}, record -> ${sql.lit(name)}`),
  ]);
  const { json } = await database
    .selectFrom('notes')
    .select(sql<string>`json_group_array(json_object(${members}))`.as('json'))
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where('occurredDate', '>=', startDate)
    .where('occurredDate', '<=', endDate)
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as NoteValues[];
}

/**
 * Computes, from the device's database, what `renderReport` prints and Insights shows. A caller that
 * has already read the notes of `range` passes them as `notes`.
 */
export async function loadReportData(
  database: Database,
  { child, range, now, notes }: { child: Child; range: DateRange; now: Date; notes?: NoteValues[] },
): Promise<ReportData> {
  return getReportData({
    child,
    range,
    now,
    notes: notes ?? (await listNoteValues(database, child.id, range)),
    measurements: await listRecords(database, 'measurements', child.id),
    medicationRecords: await loadMedicationRecords(database, child, range),
  });
}
