import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, pressControl } from '../../../test/interactions.ts';
import { createReminderContext, listTriggerTimes } from '../../../test/reminder-context.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createDevice } from '../../../test/test-device.ts';

async function renderWithPermissions(route, permissions) {
  const context = await createReminderContext();
  const device = await createDevice(context.server);
  Object.assign(device.services.notifications.permissions, permissions);
  await device.signIn(context.owner);
  await renderApp(device, route);
  return { ...context, device };
}

test('with notifications off, Home says that this phone cannot remind and offers Settings', async () => {
  const { device } = await renderWithPermissions('/', { notificationStatus: 'denied' });
  expect(await screen.findByText("This phone can't remind you")).toBeVisible();

  await pressButton('Open Settings');

  expect(device.services.linkOpener.openedUrls).toEqual(['app-settings:']);
});

test('granting notifications and then exact alarms schedules the reminders', async () => {
  const { device } = await renderWithPermissions('/notification-settings', {
    notificationStatus: 'requestable',
    canScheduleExactAlarms: false,
  });

  await pressButton('Turn on notifications');
  await pressButton('Allow alarms');

  expect(await screen.findByText('This phone can remind you')).toBeVisible();
  await waitFor(() => expect(listTriggerTimes(device)).toContain('2027-02-01T13:00Z'));
});

test("turning a child's reminders off ends local and pushed reminders", async () => {
  const { device, runJobsAt } = await renderWithPermissions('/notification-settings');

  await pressControl('switch', 'Reminders for Maya');

  await waitFor(() => expect(listTriggerTimes(device)).toEqual([]));
  expect(await runJobsAt('2027-02-05T13:00Z')).toEqual([]);
});

test('offline, the switch returns to its saved value with an explanation', async () => {
  const { device } = await renderWithPermissions('/notification-settings');
  device.setOnline(false);

  await pressControl('switch', 'Reminders for Maya');

  expect(await screen.findByText(/We couldn't connect/)).toBeOnTheScreen();
  expect(
    await screen.findByRole('switch', { name: 'Reminders for Maya', checked: true }),
  ).toBeVisible();
});

test('a test goes through both a local and a pushed notification', async () => {
  const { device, server } = await renderWithPermissions('/notification-settings');

  await pressButton('Send a test');

  expect(await screen.findByText(/over the internet is on its way/)).toBeVisible();
  expect(await device.services.notifications.listScheduledIds()).toContain('test');
  expect(await server.evaluate('pushSender.sentMessages')).toMatchObject([
    { title: 'Test reminder' },
  ]);
});
