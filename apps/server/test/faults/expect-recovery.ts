import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';
import { expect } from 'vitest';

import { executeSql } from '../databases.ts';
import { seedDueReminders } from '../seed-due-reminders.ts';

const tableNames = { notes: 'notes', doseLogs: 'dose_logs', medications: 'medications' };

function sortById(records) {
  return records.toSorted((first, second) => first.id.localeCompare(second.id));
}

/**
 * Syncs the devices. The database and each device must then hold exactly `savedRecords`, and no
 * device may have a pending or "Not saved" write.
 */
export async function expectConvergence({ databaseUrl, child, devices, savedRecords }) {
  // The first round pushes every pending write, and the second pulls the result.
  for (const device of [...devices, ...devices]) await device.syncUntilSuccess();

  for (const [collectionName, records] of Object.entries(savedRecords)) {
    const expectedRecords = sortById(records).map(({ updatedAt, ...content }) => content);
    const statement = `select id from ${tableNames[collectionName]} where child_id = $1`;
    const rows = await executeSql(databaseUrl, statement, [child.id]);
    expect(sortById(rows)).toEqual(expectedRecords.map(({ id }) => ({ id })));

    for (const device of devices) {
      expect(sortById(await device.listRecords(collectionName, child.id))).toMatchObject(
        expectedRecords.map((record) => ({ ...record, isPending: false })),
      );
    }
  }
  for (const device of devices) expect(await device.listRows('unsavedWrites')).toEqual([]);
}

/** A reminder that is due now must pass through the job queue to the gateway, once. */
async function expectReminderDelivery({ pool, clock, cluster }) {
  const countReminders = () =>
    cluster.pushMessages.filter(({ notificationId }) => notificationId).length;
  const expectedCount = countReminders() + 1;
  await seedRemindersDueNow({ pool, clock }, 1);

  await cluster.enqueueJob('sendReminders');

  await expect.poll(countReminders).toBe(expectedCount);
}

export async function seedRemindersDueNow({ pool, clock }, reminderCount) {
  // The servers' clocks trail `clock` by the latency of a command.
  const remindAt = addMilliseconds(clock.getTime(), -MINUTE_MS);
  await seedDueReminders(pool, reminderCount, remindAt.toISOString());
  // With the statistics of almost empty tables, PostgreSQL scans each table once for each reminder.
  await pool.query('analyze users, devices, children, reminders');
}

/** The guarantees that hold after every fault. */
export async function expectRecovery(context) {
  await context.saveRecordsOnEachDevice();
  await expectConvergence(context);
  await expectReminderDelivery(context);
}
