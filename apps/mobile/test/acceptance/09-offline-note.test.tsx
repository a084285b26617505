import { screen, waitFor } from '@testing-library/react-native';

import { pressButton, typeText, waitForTextRemoval } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('a note added in airplane mode is pending, then reaches a second device', async () => {
  const { server, owner, child } = await createTestContext();
  const device = await createDevice(server, owner);
  const secondDevice = await createDevice(server, owner);
  device.setOnline(false);
  await renderApp(device, '/notes');

  await pressButton('Add note');
  await typeText('What happened?', 'Tried a new swing');
  await pressButton('Save');
  expect(await screen.findByText('Waiting to sync')).toBeVisible();

  device.setOnline(true);

  await waitForTextRemoval('Waiting to sync');
  await waitFor(async () => {
    expect(await secondDevice.listRecords('notes', child.id)).toMatchObject([
      { text: 'Tried a new swing' },
    ]);
  });
});
