import { screen } from '@testing-library/react-native';

import { pressButton, typeText } from '../interactions.ts';
import { renderApp } from '../render-app.tsx';
import { createTestContext } from '../test-context.ts';
import { createDevice } from '../test-device.ts';

test('deleting the account signs the owner out, and the member sees "Access removed"', async () => {
  const { server, owner, createMember } = await createTestContext();
  const memberDevice = await createDevice(server, await createMember({ notes: 'view' }));
  const ownerDevice = await createDevice(server, owner);
  await renderApp(ownerDevice, '/settings');

  await pressButton(/Delete account/);
  await pressButton('Continue to delete');
  expect(screen.getByRole('button', { name: 'Delete for good' })).toBeDisabled();
  await typeText('Type DELETE to confirm', 'DELETE');
  await pressButton('Delete for good');

  expect(await screen.findByText('Your date of birth')).toBeVisible();
  expect(ownerDevice.services.databaseStorage.databasesByUserId.size).toBe(0);

  await renderApp(memberDevice);
  expect(await screen.findByText('Access removed')).toBeVisible();
});
