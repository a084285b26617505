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

async function loadRange(
  database: Database,
  { child, rangeKey, now }: InsightQuery,
): Promise<DateRange> {
  const today = getLocalDate(now, child.timeZone);
  return getInsightRange(rangeKey, today, await findFirstRecordDate(database, child));
}

export async function loadInsights(database: Database, query: InsightQuery): Promise<ReportData> {
  return loadReportData(database, { ...query, range: await loadRange(database, query) });
}

export async function loadPatterns(database: Database, query: InsightQuery): Promise<Pattern[]> {
  const { child } = query;
  const range = await loadRange(database, query);
  const extendedRange = getPatternNoteRange(range);
  return findPatterns({
    notes: await listNoteValues(database, child.id, extendedRange),
    medicationChanges: listDatedChanges(
      await loadMedicationRecords(database, child),
      extendedRange,
    ),
    range,
    timeZone: child.timeZone,
  });
}
