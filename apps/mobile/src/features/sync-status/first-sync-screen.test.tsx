import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { dropRequests } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function renderFailedFirstSync() {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server);
  dropRequests(device);
  await device.signIn(owner);
  await renderApp(device);
}

test('a failed first sync lists the emergency numbers', async () => {
  await renderFailedFirstSync();

  expect(await screen.findByRole('button', { name: /Call 911/ })).toBeVisible();
});

test('the user can sign out after a failed first sync', async () => {
  await renderFailedFirstSync();

  await pressButton('Sign out');
  await pressButton('Sign out of this phone');

  expect(await screen.findByText('Where do you live?')).toBeVisible();
});
