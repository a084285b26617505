import { screen } from '@testing-library/react-native';

import { createReminderContext, runSyncAt } from '../reminder-context.ts';
import { renderApp } from '../render-app.tsx';
import { createDevice } from '../test-device.ts';

const SCHEDULED_AT = '2027-02-01T13:00:00Z';
const MISSED_AT = '2027-02-01T17:00:00Z';
const expectedContent = {
  title: 'Reminder for Maya',
  body: '1 medication scheduled for 8:00 a.m.',
};

async function openAppAt(device, instant) {
  await runSyncAt(device, instant);
  await renderApp(device);
}

test('at 08:00 the job pushes a reminder, and at 12:00 the unrecorded dose shows as missed', async () => {
  const { server, owner, runJobsAt } = await createReminderContext();
  const device = await createDevice(server);
  const { permissions, pushToken } = device.services.notifications;
  permissions.canScheduleExactAlarms = false;
  await device.signIn(owner);

  expect(await runJobsAt(SCHEDULED_AT)).toMatchObject([{ ...expectedContent, pushToken }]);
  await openAppAt(device, SCHEDULED_AT);
  expect(await screen.findByText('Due')).toBeVisible();

  await openAppAt(device, MISSED_AT);
  expect(await screen.findByText('Missed')).toBeVisible();
});

test('with exact alarms, the 08:00 reminder is local and the job does not repeat it', async () => {
  const { server, owner, runJobsAt } = await createReminderContext();

  const device = await createDevice(server, owner);

  expect([...device.services.notifications.scheduledNotifications.values()]).toContainEqual(
    expect.objectContaining({ ...expectedContent, triggerAt: new Date(SCHEDULED_AT) }),
  );
  expect(await runJobsAt(SCHEDULED_AT)).toEqual([]);
});
