import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

/** Maya is selected. */
async function createDeviceWithTwoChildren() {
  const { server, owner, child: maya } = await createTestContext({ owner: { plan: 'core' } });
  const theo = await owner.createChild({ name: 'Theo', school: 'Birchwood School' });
  const device = await createDevice(server, owner);
  return { device, notifications: device.services.notifications, maya, theo };
}

test("a tap that starts the app opens the screen for the notification's child", async () => {
  const { device, notifications, theo } = await createDeviceWithTwoChildren();

  notifications.tapNotification({ route: '/child-profile', childId: theo.id });
  await device.launchApp();
  await renderApp(device);

  expect(await screen.findByText('Birchwood School')).toBeVisible();
});

test.each(['/more', '/child-profile'])(
  "a tap with a tab's route leaves %s for the child's tab, also offline",
  async (route) => {
    const { device, notifications, theo } = await createDeviceWithTwoChildren();
    device.setOnline(false);
    await renderApp(device, route);
    await screen.findByText('Child profile');

    notifications.tapNotification({ route: '/', childId: theo.id });

    expect(await screen.findByText('Add your first note')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Theo. Switch child' })).toBeVisible();
  },
);

test('a tap asks before it discards an open editor', async () => {
  const { device, notifications, maya } = await createDeviceWithTwoChildren();
  await renderApp(device, '/notes');
  await pressButton('Add note');
  await typeText('What happened?', 'Half a thought');

  notifications.tapNotification({ route: '/', childId: maya.id });
  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Half a thought')).toBeVisible();
});

test("a tap for an unknown child does not open another child's screen", async () => {
  const { device, notifications } = await createDeviceWithTwoChildren();
  await renderApp(device);
  await screen.findByText('Add your first note');

  notifications.tapNotification({ route: '/child-profile', childId: crypto.randomUUID() });

  expect(await screen.findByText("That child's record isn't on this phone")).toBeOnTheScreen();
  expect(screen.queryByText('Child profile')).not.toBeOnTheScreen();
});
