import { buildDoseLog, buildStop } from '@care/domain/test/build-medication';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { createReminderContext } from '../../../test/reminder-context.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createDevice } from '../../../test/test-device.ts';

function tapMorningReminder({ services: { notifications } }, child) {
  const { target } = notifications.scheduledNotifications.get(
    `${child.id}:initial:2027-02-01T13:00Z`,
  );
  notifications.tapNotification(target);
}

/** Closes the app, runs `changeRecords`, and starts the app with a tap on the 08:00 reminder. */
async function launchFromReminder({ server, owner, child }, changeRecords) {
  const device = await createDevice(server, owner);
  await device.session.stop();
  await changeRecords?.();
  tapMorningReminder(device, child);
  await device.launchApp();
  await renderApp(device);
}

test("a reminder's tap shows who has given its dose, and no other dose", async () => {
  const context = await createReminderContext({ times: ['08:00', '20:00'] });
  const { child, medication, createMember } = context;
  const member = await createMember({ meds: 'log' });

  await launchFromReminder(context, () =>
    member.seedRecords('doseLogs', child.id, [buildDoseLog(medication)]),
  );

  await screen.findByText('Reminder for Maya');
  expect(await screen.findByText('Given by Sam at 8:00 a.m.')).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Taken/ })).not.toBeOnTheScreen();
});

test('a reminder that outlived a stop says that its dose is no longer scheduled', async () => {
  const context = await createReminderContext();
  const { owner, child, medication } = context;

  await launchFromReminder(context, () =>
    owner.seedRecords('medicationStops', child.id, [buildStop(medication)]),
  );

  expect(await screen.findByText('The schedule has changed')).toBeVisible();
});

test('a pushed reminder for a dose that has not synced does not say that the schedule changed', async () => {
  const { server, owner, child } = await createReminderContext();
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await renderApp(device);

  device.services.notifications.tapNotification({
    route: '/doses?date=2027-02-01&time=07:00',
    childId: child.id,
  });

  expect(await screen.findByText('Connect to see this dose')).toBeVisible();
});

test("a reminder's screen leads to Home", async () => {
  await launchFromReminder(await createReminderContext());

  await pressButton("See all of today's doses");

  expect(await screen.findByText("Today's doses")).toBeVisible();
});

test("a second child's reminder, tapped over the first's, records the second child's dose", async () => {
  const {
    server,
    owner,
    child: maya,
    createUser,
    createMember,
    addMedication,
  } = await createReminderContext();
  const otherParent = await createUser();
  const theo = await otherParent.createChild({ name: 'Theo' });
  await addMedication(otherParent, theo);
  await createMember({ meds: 'log' }, { email: owner.email, childId: theo.id });
  const device = await createDevice(server, owner);
  await renderApp(device);
  tapMorningReminder(device, maya);
  await screen.findByText('Reminder for Maya');

  tapMorningReminder(device, theo);
  await screen.findByText('Reminder for Theo');
  await pressButton(/^Taken/);
  await screen.findByText(/^Given by/);

  expect(await device.listRecords('doseLogs', theo.id)).toHaveLength(1);
});
