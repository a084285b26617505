import type { Child } from '@care/domain/children/child';
import type { DoseLogSummary } from '@care/domain/medications/dose-status';
import { getReportData, type ReportData, type ReportInput } from '@care/domain/reports/report-data';
import type { DateRange } from '@care/domain/time/dates';
import { sql } from 'kysely';

import { listNoteDays } from './list-note-days.ts';
import type { Database, TableName } from '../../database/database.ts';
import { buildJsonObject } from '../../database/json-object.ts';
import { listRecords } from '../../database/records.ts';
import {
  listUnscheduledLogs,
  loadMedicationRecords,
  MEDICATION_TABLE_NAMES,
} from '../medications/queries.ts';

/** The tables that `loadReportData` reads. */
export const REPORT_TABLE_NAMES: TableName[] = ['notes', 'measurements', ...MEDICATION_TABLE_NAMES];

type ReportQuery = Pick<ReportInput, 'range' | 'now'> & { child: Child };

/** The result is one JSON value, because expo-sqlite converts each row on the JS thread. */
async function listDoseLogSummaries(
  database: Database,
  childId: string,
  { startDate, endDate }: DateRange,
): Promise<DoseLogSummary[]> {
  const summary = buildJsonObject(['medicationId', 'scheduledDate', 'scheduledTime', 'status']);
  const { json } = await database
    .selectFrom('doseLogs')
    .select(sql<string>`json_group_array(${summary})`.as('json'))
    .where('childId', '=', childId)
    .where('deletedAt', 'is', null)
    .where('scheduledDate', '>=', startDate)
    .where('scheduledDate', '<=', endDate)
    .executeTakeFirstOrThrow();
  return JSON.parse(json) as DoseLogSummary[];
}

export async function loadReportInput(
  database: Database,
  query: ReportQuery,
): Promise<ReportInput> {
  const { child, range } = query;
  return {
    ...query,
    noteDays: await listNoteDays(database, child.id, range),
    measurements: await listRecords(database, 'measurements', child.id),
    medicationRecords: {
      ...(await loadMedicationRecords(database, child)),
      doseLogs: await listDoseLogSummaries(database, child.id, range),
      asNeededLogs: await listUnscheduledLogs(database, child, range),
    },
  };
}

/** Computes, from the device's database, what `renderReport` prints and Insights shows. */
export async function loadReportData(database: Database, query: ReportQuery): Promise<ReportData> {
  return getReportData(await loadReportInput(database, query));
}
