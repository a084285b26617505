import { screen } from '@testing-library/react-native';

import { submitEligibility } from '../../../test/forms.ts';
import { pressButton, typeText } from '../../../test/interactions.ts';
import { blockRegion } from '../../../test/network-faults.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

test('a new user signs in with the mailed code, adds a child and reaches Home', async () => {
  const { server } = await createTestContext();
  await renderApp(await createDevice(server));

  await submitEligibility();
  await typeText('E-mail address', ' New@Example.com ');
  await pressButton('Send code');
  await screen.findByText('Check your e-mail');
  const [message] = await server.evaluate('mailInbox.listMessages', 'new@example.com');
  await typeText('6-digit code', message.text.match(/\d{6}/)[0]);
  await pressButton('Sign in');
  await typeText("Child's name", 'Noor');
  await pressButton('Save');

  expect(await screen.findByText('Add your first note')).toBeVisible();
});

test('an unreachable server shows the retry message', async () => {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  device.setOnline(false);
  await renderApp(device);

  await submitEligibility();

  expect(await screen.findByText("Can't sign in right now, retry")).toBeVisible();
});

test('a VPN blocks sign-in until it is off and Retry is pressed', async () => {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  const unblockRegion = blockRegion(device, 'vpn');
  await renderApp(device);
  await submitEligibility();
  await screen.findByText('Turn off your VPN to continue');

  unblockRegion();
  await pressButton('Retry');

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test('a store reviewer outside Canada passes Welcome with the configured address', async () => {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  device.services.network.fetch = async (_url, { body }) =>
    JSON.parse(body).email === 'reviewer@example.com'
      ? new Response(null, { status: 204 })
      : Response.json({ errorCode: 'REGION_BLOCKED', reason: 'country' }, { status: 403 });
  await renderApp(device);
  await submitEligibility();

  await pressButton('App store reviewer');
  await typeText('E-mail address from the review notes', 'reviewer@example.com');
  await pressButton('Continue');

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
});

test.each([
  ['vpn', 'Turn off your VPN to continue'],
  ['country', "Syncing isn't available outside Canada"],
])('after sign-in, REGION_BLOCKED for %s shows "%s"', async (reason, expectedText) => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  blockRegion(device, reason);
  await device.runSync();

  await renderApp(device);

  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a signed-in user opens the app offline', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.setOnline(false);

  await device.launchApp();
  await renderApp(device);

  expect(await screen.findByText('Add your first note')).toBeVisible();
});

test('an expired refresh token returns the user to Sign in, which says so', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await renderApp(device);
  await screen.findByText('Recent notes');

  await server.evaluate('executeSql', 'delete from devices');
  await device.runSync();

  expect(await screen.findByLabelText('E-mail address')).toBeVisible();
  expect(screen.getByText('This phone was signed out')).toBeVisible();
});
