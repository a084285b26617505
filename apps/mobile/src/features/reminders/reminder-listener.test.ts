import { buildDoseLog } from '@care/domain/test/build-medication';
import { listDates } from '@care/domain/time/dates';
import { HOUR_MS } from '@care/domain/time/durations';

import {
  createReminderContext,
  listTriggerTimes,
  runSyncAt,
} from '../../../test/reminder-context.ts';
import { createDevice } from '../../../test/test-device.ts';

const SCHEDULED_AT = '2027-02-01T13:00Z';
const FOLLOW_UP_AT = '2027-02-01T13:30Z';

async function createOwnerDevice(scheduleOverrides) {
  const context = await createReminderContext(scheduleOverrides);
  return { ...context, device: await createDevice(context.server, context.owner) };
}

test('eight doses a day with the app closed for 21 days arrive once: locally for two days, then by push', async () => {
  const times = ['08:00', '10:00', '12:00', '14:00', '16:00', '18:00', '20:00', '22:00'];
  const { device, runJobsAt } = await createOwnerDevice({ times });
  await device.session.stop();
  const triggerTimesMs = listTriggerTimes(device).map((time) => Date.parse(time));

  const deliveries = [];
  for (const date of listDates({ startDate: '2027-02-01', endDate: '2027-02-21' })) {
    for (const scheduledAt of times.map((time) => `${date}T${time}-05:00`)) {
      const isLocal = triggerTimesMs.includes(Date.parse(scheduledAt));
      const messages = await runJobsAt(scheduledAt);
      const pushCount = messages.filter(({ title }) => title === 'Reminder for Maya').length;
      deliveries.push({ isLocal, pushCount });
    }
  }

  expect(deliveries).toEqual([
    ...Array(2 * 8).fill({ isLocal: true, pushCount: 0 }),
    ...Array(19 * 8).fill({ isLocal: false, pushCount: 1 }),
  ]);
});

test('a dose recorded offline cancels its reminder and follow-up', async () => {
  const { device, child, medication } = await createOwnerDevice();
  device.setOnline(false);

  await device.session.writeRecords(child.id, { doseLogs: [buildDoseLog(medication)] });
  await device.runSync();

  expect(listTriggerTimes(device)).toEqual(['2027-02-02T13:00Z', '2027-02-02T13:30Z']);
});

test('the server sends the follow-up when another member can record doses', async () => {
  const { device, createMember, runJobsAt } = await createOwnerDevice();

  await createMember({ meds: 'log' });
  await device.runSync();

  expect(listTriggerTimes(device)).not.toContain(FOLLOW_UP_AT);
  expect(await runJobsAt(FOLLOW_UP_AT)).toMatchObject([{ title: 'Follow-up for Maya' }]);
});

test('a device without a push token schedules the follow-up itself', async () => {
  const { device, createMember } = await createOwnerDevice();
  device.services.notifications.getPushRegistration = () => Promise.resolve(null);

  await createMember({ meds: 'log' });
  await device.runSync();

  expect(listTriggerTimes(device)).toContain(FOLLOW_UP_AT);
});

test('a late server does not repeat a reminder that the device has shown', async () => {
  const { device, runJobsAt } = await createOwnerDevice();

  await runSyncAt(device, '2027-02-01T13:05Z');

  expect(await runJobsAt('2027-02-01T13:06Z')).toEqual([]);
});

test("another member's log dismisses the displayed reminder and follow-up", async () => {
  const { device, child, medication, createMember } = await createOwnerDevice();
  const member = await createMember({ meds: 'log' });
  await runSyncAt(device, '2027-02-01T13:40Z');

  await member.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]);
  await device.runSync();

  expect(device.services.notifications.dismissedIds).toEqual(
    new Set([`${child.id}:initial:${SCHEDULED_AT}`, `${child.id}:followUp:${FOLLOW_UP_AT}`]),
  );
});

test('a device whose clock is an hour fast reminds at the true time', async () => {
  const { device } = await createOwnerDevice();

  device.services.deviceClock.advanceTime(HOUR_MS);
  await device.runSync();

  expect(listTriggerTimes(device)[0]).toBe('2027-02-01T14:00Z');
});

test('the server takes over when the exact-alarm permission is revoked', async () => {
  const { device, runJobsAt } = await createOwnerDevice();

  device.services.notifications.permissions.canScheduleExactAlarms = false;
  await device.runSync();

  expect(listTriggerTimes(device)).toEqual([]);
  expect(await runJobsAt(SCHEDULED_AT)).toHaveLength(1);
});

test('a therapist with meds:view on 12 children gets no reminders', async () => {
  const { server, createUser, createMember, addMedication, runJobsAt } =
    await createReminderContext();
  const therapist = await createMember({ meds: 'view' });
  for (let index = 1; index < 12; index += 1) {
    const parent = await createUser();
    const child = await parent.createChild({ name: `Child ${index}` });
    await addMedication(parent, child);
    await createMember({ meds: 'view' }, { email: therapist.email, childId: child.id });
  }

  const device = await createDevice(server, therapist);

  expect(listTriggerTimes(device)).toEqual([]);
  expect(await runJobsAt(SCHEDULED_AT)).toEqual([]);
});

test("a revocation cancels the member's reminders", async () => {
  const { server, createMember } = await createReminderContext();
  const device = await createDevice(server, await createMember({ meds: 'log' }));
  expect(listTriggerTimes(device)).toContain(SCHEDULED_AT);

  await server.evaluate('executeSql', "update memberships set status = 'revoked'");
  await device.runSync();

  expect(listTriggerTimes(device)).toEqual([]);
});

test('the background sync is scheduled while the device holds reminders', async () => {
  const { device } = await createOwnerDevice();

  expect(device.services.backgroundTask.isScheduled).toBe(true);
});

test('the background sync cancels an offline follow-up that the server will push', async () => {
  const { device, createMember } = await createOwnerDevice();
  await createMember({ meds: 'log' });
  await device.runSync();
  device.setOnline(false);
  await device.runSync();
  expect(listTriggerTimes(device)).toContain(FOLLOW_UP_AT);

  device.setOnline(true);
  await device.services.backgroundTask.runTask();

  expect(listTriggerTimes(device)).not.toContain(FOLLOW_UP_AT);
});

test('signing out ends the background sync', async () => {
  const { device } = await createOwnerDevice();

  await device.sessionManager.signOut();

  expect(device.services.backgroundTask.isScheduled).toBe(false);
});

test('signing out ends local and pushed reminders', async () => {
  const { device, runJobsAt } = await createOwnerDevice();

  await device.sessionManager.signOut();

  expect(listTriggerTimes(device)).toEqual([]);
  expect(await runJobsAt('2027-02-05T13:00Z')).toEqual([]);
});

test('reminders follow a new push token', async () => {
  const { device, runJobsAt } = await createOwnerDevice();

  device.services.notifications.pushToken = 'rotated';
  await device.runSync();

  expect(await runJobsAt('2027-02-05T13:00Z')).toMatchObject([{ pushToken: 'rotated' }]);
});

test('a sync without changes repeats neither the token nor the report', async () => {
  const { device } = await createOwnerDevice();
  const { requests } = device.services.network;
  requests.length = 0;

  await device.runSync();

  expect(requests.filter((request) => request.includes('/v1/device/'))).toEqual([]);
});
