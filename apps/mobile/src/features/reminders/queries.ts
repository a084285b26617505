import { getReminderDateRange, listReminders } from '@care/domain/reminders/list-reminders';
import { LOCAL_LOOKAHEAD_MS, type ChildReminder } from '@care/domain/reminders/local-reminders';

import type { Database } from '../../database/database.ts';
import { listChildren } from '../../sync/manifest.ts';
import { loadMedicationRecords } from '../medications/queries.ts';

/** Lists the reminders of every child for whom the user has them on. */
export async function listUserReminders(database: Database, now: Date): Promise<ChildReminder[]> {
  const children = await listChildren(database);
  const reminders: ChildReminder[] = [];

  for (const child of children.filter(({ areRemindersEnabled }) => areRemindersEnabled)) {
    const query = { child, now, lookaheadMs: LOCAL_LOOKAHEAD_MS };
    const records = await loadMedicationRecords(database, child, getReminderDateRange(query));
    reminders.push(...listReminders(records, query).map((reminder) => ({ ...reminder, child })));
  }
  return reminders;
}
