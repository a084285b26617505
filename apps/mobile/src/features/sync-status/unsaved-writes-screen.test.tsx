import { buildDoseLog, buildMedication } from '@care/domain/test/build-medication';
import { screen, waitFor } from '@testing-library/react-native';

import { pressButton } from '../../../test/interactions.ts';
import { renderApp } from '../../../test/render-app.tsx';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';

/** Opens the list after the server refused a dose log because the child was archived. */
async function openRefusedDoseLog() {
  const context = await createTestContext({ now: '2027-02-08T15:00:00Z' });
  const { server, owner, child } = context;
  const medication = buildMedication({ name: 'Biphentin' });
  await owner.seedRecords('medications', child.id, [medication]);
  const device = await createDevice(server, owner);
  await server.evaluate('executeSql', 'update children set archived = true');
  await device.session.writeRecords(child.id, { doseLogs: [buildDoseLog(medication)] });
  await device.runSync();
  await renderApp(device, '/unsaved-writes');
  return { ...context, device };
}

test('a refused dose log names its medication', async () => {
  await openRefusedDoseLog();

  expect(await screen.findByText(/Biphentin/)).toBeVisible();
});

test('a refused dose log can be saved once the child is active again', async () => {
  const { server, device } = await openRefusedDoseLog();
  await server.evaluate('executeSql', 'update children set archived = false');
  await device.runSync();

  await pressButton('Try again');

  await waitFor(async () =>
    expect(await server.evaluate('executeSql', 'select id from dose_logs')).toHaveLength(1),
  );
});
