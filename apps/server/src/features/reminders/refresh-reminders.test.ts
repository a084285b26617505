import { endpoints } from '@care/domain/api/endpoints';
import { buildSchedule, buildSchoolBreak, buildStop } from '@care/domain/test/build-medication';
import { listDates } from '@care/domain/time/dates';
import { expect, test } from 'vitest';

import { createReminderContext, getTorontoInstant } from '../../../test/reminder-context.ts';

test('a new medication queues a refresh, without waiting for the cron job', async () => {
  const { addMedication, runQueuedJobs, runJob, clock, pushSender } = await createReminderContext();
  await runQueuedJobs();
  await addMedication({ times: ['07:30'] });
  await runQueuedJobs();

  clock.setTime(getTorontoInstant('07:30'));
  await runJob('sendReminders');

  expect(pushSender.sentMessages).toHaveLength(1);
});

test('school days in February, with breaks on the 12th and 15th, give 18 reminders', async () => {
  const { seedRecord, runJobsAt } = await createReminderContext({
    schedule: { frequency: 'schoolDays' },
  });
  await seedRecord('schoolBreaks', buildSchoolBreak('2027-02-12'));
  await seedRecord('schoolBreaks', buildSchoolBreak('2027-02-15'));

  const daysWithoutReminder = [];
  for (const date of listDates({ startDate: '2027-02-01', endDate: '2027-02-28' })) {
    const messages = await runJobsAt('08:00', date);
    if (messages.length === 0) daysWithoutReminder.push(Number(date.slice(8)));
  }

  expect(daysWithoutReminder).toEqual([6, 7, 12, 13, 14, 15, 20, 21, 27, 28]);
});

test("a school break entered on the day cancels that day's reminder", async () => {
  const { seedRecord, runJobsAt } = await createReminderContext({
    schedule: { frequency: 'schoolDays' },
  });

  await seedRecord('schoolBreaks', buildSchoolBreak('2027-02-01'));

  expect(await runJobsAt('08:00')).toEqual([]);
});

test("a stop at noon cancels that evening's reminder", async () => {
  const { medication, seedRecord, runJobsAt } = await createReminderContext({
    schedule: { times: ['19:00'] },
  });
  await runJobsAt('12:00');

  await seedRecord('medicationStops', buildStop(medication, { startDate: '2027-02-01' }));

  expect(await runJobsAt('19:00')).toEqual([]);
});

test('reminders resume after a stop of two weeks', async () => {
  const { medication, seedRecord, runJobsAt } = await createReminderContext();

  await seedRecord('medicationStops', buildStop(medication, { endDate: '2027-02-14' }));

  expect(await runJobsAt('08:00', '2027-02-14')).toHaveLength(0);
  expect(await runJobsAt('08:00', '2027-02-15')).toHaveLength(1);
});

test('a change of times moves the reminder from its effective date', async () => {
  const { medication, seedRecord, runJobsAt } = await createReminderContext();

  await seedRecord(
    'medicationSchedules',
    buildSchedule(medication, { effectiveDate: '2027-02-02', times: ['09:00'] }),
  );

  expect(await runJobsAt('08:00', '2027-02-02')).toHaveLength(0);
  expect(await runJobsAt('09:00', '2027-02-02')).toHaveLength(1);
});

test("turning a medication's reminders off cancels them", async () => {
  const { medication, seedRecord, runJobsAt } = await createReminderContext();
  const updatedAt = getTorontoInstant('07:00');

  await seedRecord('medications', { ...medication, reminders: false, updatedAt });

  expect(await runJobsAt('08:00')).toEqual([]);
});

test("reminders follow a change of the child's time zone", async () => {
  const { owner, child, runJobsAt } = await createReminderContext();

  await owner.sendRequest(endpoints.updateChild, {
    params: { childId: child.id },
    body: { ...child, timeZone: 'America/Winnipeg' },
  });

  expect(await runJobsAt('08:00')).toHaveLength(0);
  expect(await runJobsAt('09:00')).toHaveLength(1);
});

test('an edit after a reminder was sent does not repeat it', async () => {
  const { medication, seedRecord, runJobsAt } = await createReminderContext();
  await runJobsAt('08:00');
  const updatedAt = getTorontoInstant('08:00');

  await seedRecord('medications', { ...medication, prescriber: 'Dr. Patel', updatedAt });

  expect(await runJobsAt('08:01')).toEqual([]);
});

test("a child whose refresh fails does not block another child's", async () => {
  const { createUser, executeSql, addMedication, runJobsAt } = await createReminderContext();
  const otherChild = await (await createUser()).createChild({ name: 'Theo' });
  await executeSql("update children set time_zone = 'Invalid/Zone' where id = $1", [otherChild.id]);

  await addMedication({ times: ['07:30'] });

  expect(await runJobsAt('07:30')).toHaveLength(1);
});
