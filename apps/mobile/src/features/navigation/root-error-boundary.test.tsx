import { screen } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { AppLogo } from '../../ui/app-logo.tsx';

jest.mock('../../ui/app-logo.tsx', () => ({ AppLogo: jest.fn() }));

test('a screen that throws is reported, and "Try again" renders it again', async () => {
  const { server } = await createTestContext();
  const device = await createDevice(server);
  const renderError = new Error('Render failed');
  // React logs each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  AppLogo.mockImplementation(() => {
    throw renderError;
  });
  await renderApp(device);
  await screen.findByText('Everything you saved is safe. In an emergency, call 911.');

  AppLogo.mockImplementation(() => null);
  await pressButton('Try again');

  expect(await screen.findByText('Child Care Companion')).toBeVisible();
  expect(device.services.errorReporter.reportedErrors.splice(0)).toEqual([renderError]);
});
