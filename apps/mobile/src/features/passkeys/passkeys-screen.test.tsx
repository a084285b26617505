import { listPasskeys, registerPasskey } from '@care/server/test/passkeys';
import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function renderSignIn(device) {
  await device.sessionManager.saveEligibility({ birthDate: '1988-04-12', region: 'CA-ON' });
  await renderApp(device, '/sign-in');
}

test('a passkey added on one device signs in on another', async () => {
  const { server, owner } = await createTestContext();
  const firstDevice = await createDevice(server, owner);
  await renderApp(firstDevice, '/passkeys');
  await pressButton('Add a passkey');
  await screen.findByText('Passkey from Browser preview');
  const secondDevice = await createDevice(server);
  secondDevice.services.passkeys = firstDevice.services.passkeys;
  await renderSignIn(secondDevice);

  await pressButton('Sign in with a passkey');

  expect(await screen.findByRole('button', { name: 'Maya. Switch child' })).toBeVisible();
});

test('a device without a passkey is told to use a code', async () => {
  const { server } = await createTestContext();
  await renderSignIn(await createDevice(server));

  await pressButton('Sign in with a passkey');

  expect(await screen.findByText(/This phone has no passkey yet/)).toBeOnTheScreen();
});

test('a passkey is removed after confirmation', async () => {
  const { server, owner } = await createTestContext();
  await registerPasskey(owner);
  await renderApp(await createDevice(server, owner), '/passkeys');

  await pressButton('Remove: Passkey from Pixel 9');
  await pressButton('Remove passkey');

  expect(await screen.findByText('Sign in without a code')).toBeVisible();
  expect(await listPasskeys(owner)).toEqual([]);
});

test('removing a passkey that another device has removed succeeds', async () => {
  const { server, owner } = await createTestContext();
  await registerPasskey(owner);
  await renderApp(await createDevice(server, owner), '/passkeys');
  await pressButton('Remove: Passkey from Pixel 9');
  await server.evaluate('executeSql', 'delete from passkeys');

  await pressButton('Remove passkey');

  expect(await screen.findByText('Sign in without a code')).toBeVisible();
});
