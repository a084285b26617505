import { buildMedication, buildSchedule } from '@care/domain/test/build-medication';

import { registerPushToken } from './push-tokens.ts';
import { createTestContext } from './test-context.ts';

/** Returns the instant of a local time in Toronto, outside daylight saving. */
export function getTorontoInstant(time, date = '2027-02-01') {
  return new Date(`${date}T${time}:00-05:00`).toISOString();
}

/**
 * Starts at 07:00 on Monday, 1 February. Maya has one medication, daily at 08:00 unless `schedule`
 * overrides that, and the owner's device has the token "owner".
 */
export async function createReminderContext({ schedule, ...options } = {}) {
  const context = await createTestContext({ now: getTorontoInstant('07:00'), ...options });
  const { owner, clock, pushSender, runJob, seedRecords } = context;
  const seedRecord = (collectionName, record) => seedRecords(collectionName, [record]);

  async function addMedication(scheduleOverrides, medicationOverrides) {
    const medication = buildMedication(medicationOverrides);
    await seedRecord('medications', medication);
    await seedRecord('medicationSchedules', buildSchedule(medication, scheduleOverrides));
    return medication;
  }

  /** Runs the cron jobs at a local time, and returns the messages that they sent. */
  async function runJobsAt(time, date) {
    clock.setTime(getTorontoInstant(time, date));
    await runJob('refreshReminders');
    await runJob('sendReminders');
    return pushSender.sentMessages.splice(0);
  }

  await registerPushToken(owner, 'owner');
  const medication = await addMedication(schedule);
  await runJob('refreshReminders');
  return { ...context, medication, seedRecord, addMedication, runJobsAt };
}
