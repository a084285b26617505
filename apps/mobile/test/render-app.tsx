import { join } from 'node:path';

import { cleanup } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';
import { toast } from 'sonner-native';

import { addCleanup } from './cleanups.ts';
import { AppProviders } from '../src/app-providers.tsx';

/** Renders the app's real routes on `device`, in place of any app rendered before. */
export async function renderApp(device, initialUrl = '/') {
  await cleanup();
  const app = await renderRouter(join(__dirname, '../src/app'), {
    initialUrl,
    wrapper: ({ children }) => (
      <AppProviders sessionManager={device.sessionManager}>{children}</AppProviders>
    ),
  });
  // renderRouter enables fake timers, under which findBy expires before real I/O completes.
  // That I/O updates the screen outside act(), as it does on a device.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await jest.advanceTimersByTimeAsync(10);
  jest.useRealTimers();

  addCleanup(async () => {
    toast.dismiss();
    await cleanup();
  });
  return app;
}
