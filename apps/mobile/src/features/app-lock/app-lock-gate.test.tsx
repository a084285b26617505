import { act, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { appLockSetting } from './lock-setting.ts';
import { LOCK_TIMEOUT_MS } from './lock-state.ts';
import { pressButton, pressControl, typeText } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { saveSetting } from '../../session/use-setting.ts';

const LOCK_TITLE = 'Child Care Companion is locked';

async function createLockContext({ isEnabled = true, result = 'authenticated' } = {}) {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  const { biometrics, deviceClock } = device.services;
  await saveSetting(device.session, appLockSetting, isEnabled);
  biometrics.result = result;

  const listeners = new Set();
  AppState.addEventListener.mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const setAppState = (appState) => act(() => listeners.forEach((listener) => listener(appState)));

  /** The user cancels the prompt that opens. */
  async function returnAfterTimeout() {
    biometrics.result = 'failed';
    await setAppState('background');
    deviceClock.advanceTime(LOCK_TIMEOUT_MS);
    await setAppState('active');
  }

  return { device, biometrics, returnAfterTimeout };
}

test('a locked app shows no record, and can call 911', async () => {
  const { device } = await createLockContext({ result: 'failed' });
  await renderApp(device);

  await pressButton('Emergency numbers');
  await pressButton(/911/);

  expect(device.services.linkOpener.openedUrls).toEqual(['tel:911']);
  expect(screen.queryByText(/Maya/, { includeHiddenElements: true })).not.toBeOnTheScreen();
});

test('the lock hides an open editor, which keeps what was typed', async () => {
  const { device, biometrics, returnAfterTimeout } = await createLockContext();
  await renderApp(device, '/display-name-editor');
  await typeText('Your name', 'Dana T');

  await returnAfterTimeout();
  expect(screen.queryByDisplayValue('Dana T')).not.toBeOnTheScreen();
  biometrics.result = 'authenticated';
  await pressButton('Unlock');

  expect(await screen.findByDisplayValue('Dana T')).toBeVisible();
});

test('the app locks only once the lock is turned on in Settings', async () => {
  const { device, biometrics, returnAfterTimeout } = await createLockContext({ isEnabled: false });
  await renderApp(device, '/settings');
  await screen.findByText('App lock');
  await returnAfterTimeout();

  biometrics.result = 'authenticated';
  await pressControl('switch', 'App lock');
  await waitFor(() => expect(screen.getByRole('switch', { name: 'App lock' })).toBeChecked());
  await returnAfterTimeout();

  expect(await screen.findByText(LOCK_TITLE)).toBeVisible();
});

test('the lock cannot be turned on without a passcode', async () => {
  const { device } = await createLockContext({ isEnabled: false, result: 'unavailable' });
  await renderApp(device, '/settings');

  await pressControl('switch', 'App lock');

  expect(await screen.findByText(/First set a passcode/)).toBeOnTheScreen();
  expect(screen.getByRole('switch', { name: 'App lock' })).not.toBeChecked();
});

test("removing the device's passcode does not lock the user out", async () => {
  const { device } = await createLockContext({ result: 'unavailable' });

  await renderApp(device, '/settings');

  expect(await screen.findByText('App lock')).toBeVisible();
});
