import type { Child } from '@care/domain/children/child';
import { findPatterns, getPatternNoteRange } from '@care/domain/insights/find-patterns';
import { listDatedChanges } from '@care/domain/insights/medication-insights';
import type { Pattern } from '@care/domain/insights/pattern';
import { getInsightRange, type RangeKey } from '@care/domain/insights/ranges';
import { getReportData, type ReportData } from '@care/domain/reports/report-data';
import { addDays, type DateRange } from '@care/domain/time/dates';
import { getLocalDate } from '@care/domain/time/time-zones';
import { sql } from 'kysely';

import type { Database } from '../../database/database.ts';
import { listRecords, type LocalRecord } from '../../database/records.ts';
import { listNoteDays } from '../reports/list-note-days.ts';
import { loadReportInput } from '../reports/queries.ts';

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
  const input = await loadReportInput(database, { child, range, now });

  const extendedRange = getPatternNoteRange(range);
  const precedingRange = { ...extendedRange, endDate: addDays(range.startDate, -1) };
  const patterns = findPatterns({
    noteDays: [...(await listNoteDays(database, child.id, precedingRange)), ...input.noteDays],
    medicationChanges: listDatedChanges(input.medicationRecords, extendedRange),
    range,
    timeZone: child.timeZone,
  });
  return { ...getReportData(input), patterns };
}

/** Newest first. */
export function listPatternNotes(
  database: Database,
  childId: string,
  { category, noteFilter: { field, values } }: Pick<Pattern, 'category' | 'noteFilter'>,
  limit: number,
): Promise<LocalRecord<'notes'>[]> {
  // One JSON parameter, because SQLite limits the number of parameters.
  const valueList = sql`(select value from json_each(${JSON.stringify(values)}))`;
  return listRecords(database, 'notes', childId, (query) =>
    query
      .where('category', '=', category)
      .where(sql<boolean>`${sql.ref(field)} in ${valueList}`)
      .orderBy('occurredDate', 'desc')
      .orderBy('occurredAt', 'desc')
      .limit(limit),
  );
}
