import type { Child } from '@care/domain/children/child';
import { findPatterns, getPatternNoteRange } from '@care/domain/insights/find-patterns';
import { listDatedChanges } from '@care/domain/insights/medication-insights';
import type { Pattern } from '@care/domain/insights/pattern';
import { getInsightRange, type RangeKey } from '@care/domain/insights/ranges';
import type { ReportData } from '@care/domain/reports/report-data';
import type { DateRange } from '@care/domain/time/dates';
import { getLocalDate } from '@care/domain/time/time-zones';

import type { Database } from '../../database/database.ts';
import { listRecords } from '../../database/records.ts';
import { loadMedicationRecords } from '../medications/queries.ts';
import { listNoteValues, loadReportData } from '../reports/queries.ts';

/** Returns the first date with a note or a dose. A dose counts from its medication's `createdAt`. */
async function findFirstRecordDate(database: Database, child: Child): Promise<string | undefined> {
  const notes = await listRecords(database, 'notes', child.id, (query) =>
    query.orderBy('occurredDate').limit(1),
  );
  const doseLogs = await listRecords(database, 'doseLogs', child.id, (query) =>
    query.where('administeredAt', 'is not', null).orderBy('administeredAt').limit(1),
  );
  const medications = await listRecords(database, 'medications', child.id);
  const instants = [
    ...doseLogs.flatMap((doseLog) => doseLog.administeredAt ?? []),
    ...medications.map((medication) => medication.createdAt),
  ];
  return [
    ...notes.map((note) => note.occurredDate),
    ...instants.map((instant) => getLocalDate(instant, child.timeZone)),
  ].sort()[0];
}

interface InsightQuery {
  child: Child;
  rangeKey: RangeKey;
  now: Date;
}

export interface Insights extends ReportData {
  patterns: Pattern[];
}

export async function loadInsightRange(
  database: Database,
  { child, rangeKey, now }: InsightQuery,
): Promise<DateRange> {
  const today = getLocalDate(now, child.timeZone);
  return getInsightRange(rangeKey, today, await findFirstRecordDate(database, child));
}

export async function loadInsights(database: Database, query: InsightQuery): Promise<Insights> {
  const { child, now } = query;
  const range = await loadInsightRange(database, query);
  const extendedRange = getPatternNoteRange(range);
  const notes = await listNoteValues(database, child.id, extendedRange);
  const reportData = await loadReportData(database, { child, range, now, notes });

  const medicationRecords = await loadMedicationRecords(database, child);
  const medicationChanges = listDatedChanges(medicationRecords, extendedRange);
  const patterns = findPatterns({ notes, medicationChanges, range, timeZone: child.timeZone });
  return { ...reportData, patterns };
}
