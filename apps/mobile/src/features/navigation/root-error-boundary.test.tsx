import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { AppLogo } from '../../ui/app-logo.tsx';

jest.mock('../../ui/app-logo.tsx', () => ({ AppLogo: jest.fn() }));

const RENDER_ERROR = new Error('Render failed');

/** Returns the errors that the app reported. */
async function renderThrowingScreen() {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  AppLogo.mockImplementation(() => {
    throw RENDER_ERROR;
  });
  await renderApp(device);
  await screen.findByText('Everything you saved is safe.');
  return device.services.errorReporter.reportedErrors.splice(0);
}

test('a screen that throws is reported', async () => {
  expect(await renderThrowingScreen()).toEqual([RENDER_ERROR]);
});

test('a screen that throws is replaced by one with the emergency numbers', async () => {
  await renderThrowingScreen();

  expect(screen.getByRole('button', { name: /Call 1-844-764-7669/ })).toBeVisible();
});

test('"Try again" renders the screen again', async () => {
  await renderThrowingScreen();
  AppLogo.mockImplementation(() => null);

  await pressButton('Try again');

  expect(await screen.findByText('Child Care Companion')).toBeVisible();
});
