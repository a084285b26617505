import './library-mocks.js';

import { render, screen } from '@testing-library/react-native';
import { scheduleNotificationAsync } from 'expo-notifications';
import { AppRegistry } from 'react-native';

import { createDeviceServices } from '../../src/device/device-services.ts';
import { createReminderContext } from '../reminder-context.ts';
import { renderApp } from '../render-app.tsx';
import { createDevice } from '../test-device.ts';

/** Only the clock and the error reporter, which fails the test, remain fakes. */
async function signInWithDeviceServices() {
  const { server, owner } = await createReminderContext();
  const device = await createDevice(server);
  const { deviceClock, errorReporter } = device.services;
  device.services = { ...createDeviceServices(server.url), deviceClock, errorReporter };
  await device.launchApp();
  await device.signIn(owner);
  return device;
}

beforeEach(() => scheduleNotificationAsync.mockClear());

test('the release entry point registers an app that opens on Welcome', async () => {
  process.env.EXPO_PUBLIC_API_URL = 'https://care.invalid';
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../index.tsx');
  const [, getApp] = registerComponent.mock.lastCall;
  const App = getApp();
  await render(<App />);

  expect(await screen.findByText('Your date of birth')).toBeVisible();
});

test("with the real adapters, Home shows today's dose", async () => {
  await renderApp(await signInWithDeviceServices());

  expect(await screen.findByText('Biphentin · 10 mg')).toBeVisible();
});

test('with the real adapters, the first sync schedules a reminder', async () => {
  await signInWithDeviceServices();

  expect(scheduleNotificationAsync).toHaveBeenCalledWith(
    expect.objectContaining({
      trigger: expect.objectContaining({ date: new Date('2027-02-01T13:00:00Z') }),
    }),
  );
});
