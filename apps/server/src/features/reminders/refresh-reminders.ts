import { listReminders } from '@care/domain/reminders/list-reminders';
import type { Reminder } from '@care/domain/reminders/reminder';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@care/domain/time/durations';
import { sql } from 'kysely';

import { repeatUntilNextRun } from './repeat-until-next-run.ts';
import type { ServerContext, ServerJob } from '../../context.ts';
import type { Database } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { loadMedicationRecords } from '../medications/queries.ts';

const REFRESH_INTERVAL_MS = DAY_MS;
/** Longer than the interval, so that a late refresh loses no reminder. */
const LOOKAHEAD_MS = 3 * DAY_MS;
const RETRY_DELAY_MS = MINUTE_MS;

/** Postpones the refresh that it returns, so a child whose refresh fails does not block others. */
async function claimChildId(database: Database, now: Date): Promise<string | undefined> {
  const refresh = await database
    .updateTable('reminderRefreshes')
    .set({ refreshAt: addMilliseconds(now, RETRY_DELAY_MS).toISOString() })
    .where('childId', '=', (expression) =>
      expression
        .selectFrom('reminderRefreshes')
        .select('childId')
        .where('refreshAt', '<=', now.toISOString())
        .orderBy('refreshAt')
        .limit(1)
        .forUpdate()
        .skipLocked(),
    )
    .returning('childId')
    .executeTakeFirst();
  return refresh?.childId;
}

/** A reminder that is already stored keeps its delivery state. */
async function replaceReminders(
  transaction: Transaction,
  childId: string,
  reminders: Reminder[],
): Promise<void> {
  await transaction
    .deleteFrom('reminders')
    .where('childId', '=', childId)
    .where(sql<boolean>`id <> all (${reminders.map(({ id }) => id)})`)
    .execute();
  if (reminders.length === 0) return;

  await transaction
    .insertInto('reminders')
    .values(
      reminders.map(({ doses, remindAt, expiresAt, scheduledAt, ...fields }) => ({
        ...fields,
        doseMedicationIds: doses.map(({ medicationId }) => medicationId),
        doseScheduledTimes: doses.map(({ scheduledTime }) => scheduledTime),
        expiresAt: expiresAt.toISOString(),
        nextAttemptAt: remindAt.toISOString(),
      })),
    )
    .onConflict((conflict) =>
      conflict.column('id').doUpdateSet((expression) => ({
        scheduledDate: expression.ref('excluded.scheduledDate'),
        scheduledTime: expression.ref('excluded.scheduledTime'),
        doseMedicationIds: expression.ref('excluded.doseMedicationIds'),
        doseScheduledTimes: expression.ref('excluded.doseScheduledTimes'),
        expiresAt: expression.ref('excluded.expiresAt'),
      })),
    )
    .execute();
}

async function refreshChild(transaction: Transaction, childId: string, now: Date): Promise<void> {
  // Below deadlock_timeout: in a deadlock the refresh fails, not a batch that was already sent.
  await sql`set local lock_timeout = '500ms'`.execute(transaction);
  // Before the reads, because its row lock keeps the records from changing until the transaction ends.
  await transaction
    .updateTable('reminderRefreshes')
    .set({ refreshAt: addMilliseconds(now, REFRESH_INTERVAL_MS).toISOString() })
    .where('childId', '=', childId)
    .execute();
  const child = await transaction
    .selectFrom('children')
    .select(['id', 'timeZone', 'archived'])
    .where('id', '=', childId)
    .where('deletedAt', 'is', null)
    .executeTakeFirst();
  if (!child) return;

  const records = await loadMedicationRecords(transaction, child);
  const reminders = listReminders(records, { child, now, lookaheadMs: LOOKAHEAD_MS });
  await replaceReminders(transaction, childId, reminders);
}

/** Returns false if no child needs a refresh. */
async function refreshNextChild({ database, clock, logger }: ServerContext): Promise<boolean> {
  const now = clock.getTime();
  const childId = await claimChildId(database, now);
  if (!childId) return false;

  try {
    await database.transaction().execute((transaction) => refreshChild(transaction, childId, now));
  } catch (error) {
    logger.error({ err: error, childId }, 'Reminder refresh failed');
  }
  return true;
}

/** Fills the reminders table. A trigger also queues it when a record that it reads changes. */
export const refreshRemindersJob: ServerJob = {
  name: 'refreshReminders',
  cronSchedule: '* * * * *',
  workerPool: 'reminders',
  run: (context) => repeatUntilNextRun(context.clock, () => refreshNextChild(context)),
};
