import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';

import { createTestContext } from './test-context.ts';

/**
 * Starts at 07:00 in Toronto on 1 February. Maya has one medication, daily at 08:00 (13:00Z)
 * unless `scheduleOverrides` changes that.
 */
export async function createReminderContext(scheduleOverrides) {
  const context = await createTestContext({ now: '2027-02-01T12:00:00Z' });
  const { server } = context;

  async function addMedication(user, child) {
    const medication = buildMedication({ startDate: '2027-02-01' });
    const schedule = buildSchedule(medication, scheduleOverrides);
    await user.seedRecords('medications', child.id, [medication]);
    await user.seedRecords('medicationSchedules', child.id, [schedule]);
    return medication;
  }

  /** Runs the server's cron jobs at `instant`, and returns the messages that they pushed. */
  async function runJobsAt(instant) {
    await server.evaluate('clock.setTime', instant);
    await server.evaluate('runJob', 'refreshReminders');
    await server.evaluate('runJob', 'sendReminders');
    return server.evaluate('pushSender.sentMessages.splice', 0);
  }

  const medication = await addMedication(context.owner, context.child);
  return { ...context, medication, addMedication, runJobsAt };
}

/** Returns the trigger time of each of the device's local notifications, sorted. */
export function listTriggerTimes(device) {
  const notifications = [...device.services.notifications.scheduledNotifications.values()];
  return notifications.map(({ triggerAt }) => `${triggerAt.toISOString().slice(0, 16)}Z`).sort();
}

/** Sets the server's and the device's clock to `instant`, then syncs. */
export async function runSyncAt(device, instant) {
  await device.server.evaluate('clock.setTime', instant);
  device.services.deviceClock.setTime(instant);
  await device.runSync();
}
