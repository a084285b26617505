import { screen } from '@testing-library/react-native';

import { pressButton, pressControl } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

const SYNC_LABEL = "Sync to my phone's calendar";

test('with the calendar permission denied, the sync toggle reverts and a hint offers Settings', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.services.calendar.isPermissionGranted = false;
  await renderApp(device, '/calendar');

  await pressButton('Add event');
  await pressControl('switch', SYNC_LABEL);

  expect(await screen.findByText(/Allow full access in Settings/)).toBeVisible();
  expect(await screen.findByRole('switch', { name: SYNC_LABEL, checked: false })).toBeVisible();
  await pressButton('Open Settings');
  expect(device.services.linkOpener.openedUrls).toEqual(['app-settings:']);
});
