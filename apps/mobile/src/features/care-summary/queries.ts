import type { SummaryRecords } from '@care/domain/care-summary/care-summary';
import type { Child } from '@care/domain/children/child';
import { addDays } from '@care/domain/time/dates';
import { getStartOfDay } from '@care/domain/time/time-zones';

import type { Database, TableName } from '../../database/database.ts';
import { listEvents } from '../calendar/queries.ts';
import { loadRecordsAroundDate, MEDICATION_TABLE_NAMES } from '../medications/queries.ts';
import { listNotes } from '../notes/queries.ts';

/** The tables that `loadSummaryRecords` reads. */
export const SUMMARY_TABLE_NAMES: TableName[] = ['notes', 'events', ...MEDICATION_TABLE_NAMES];

/** 72 hours reach a fourth date when daylight saving shortens a day. */
const LOADED_DAY_COUNT = 4;

/** Loads the records of the longest period around any time of `today`. */
export async function loadSummaryRecords(
  database: Database,
  child: Child,
  today: string,
): Promise<SummaryRecords> {
  const startDate = addDays(today, -LOADED_DAY_COUNT);
  const startAt = getStartOfDay(startDate, child.timeZone);
  const endAt = getStartOfDay(addDays(today, LOADED_DAY_COUNT + 1), child.timeZone);

  return {
    notes: await listNotes(database, child.id, { startDate, endDate: today }),
    events: await listEvents(database, child.id, { startAt, endAt }),
    medicationRecords: await loadRecordsAroundDate(database, child, today),
  };
}
