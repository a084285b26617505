import { HOUR_MS } from '@care/domain/time/durations';
import { screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

async function hasWarningOnHome(device) {
  await renderApp(device);
  await screen.findByText('Add your first note');
  return screen.queryByText('Recent entries may be missing') !== null;
}

test.each([
  [23, true],
  [25, false],
])('%i hours after a new syncEpoch, Home warns: %s', async (hourCount, expected) => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  await server.evaluate('executeSql', 'update sync_state set sync_epoch = gen_random_uuid()');
  await device.runSync();

  await server.evaluate('clock.advanceTime', hourCount * HOUR_MS);
  await device.runSync();

  expect(await hasWarningOnHome(device)).toBe(expected);
});

test("a device's first syncEpoch causes no warning", async () => {
  const { server, owner } = await createTestContext();

  expect(await hasWarningOnHome(await createDevice(server, owner))).toBe(false);
});
