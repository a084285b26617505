import { buildNote } from '@care/domain/test/build-note';
import { DAY_MS, HOUR_MS } from '@care/domain/time/durations';
import { waitFor } from '@testing-library/react-native';

import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';

async function expireSessionWithPendingNotes() {
  const context = await createTestContext();
  const { server, owner, child } = context;
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await device.session.writeRecords(child.id, { notes: [buildNote(), buildNote(), buildNote()] });

  await server.evaluate('clock.advanceTime', 91 * DAY_MS);
  device.setOnline(true);
  await waitFor(
    () =>
      expect(device.sessionManager.state.getState()).toMatchObject({
        status: 'ready',
        session: null,
      }),
    { timeout: 20_000 },
  );
  return { ...context, device };
}

test('notes that were pending when the session expired sync after the next sign-in', async () => {
  const { server, owner, device } = await expireSessionWithPendingNotes();

  await device.signIn(owner);

  expect(await server.evaluate('executeSql', 'select id from notes')).toHaveLength(3);
});

test('notes that were pending when the session expired never sync under another account', async () => {
  const { server, device, createMember } = await expireSessionWithPendingNotes();

  await device.signIn(await createMember({ notes: 'edit' }));

  expect(await server.evaluate('executeSql', 'select id from notes')).toEqual([]);
});

test('a lost refresh response does not sign the user out', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  let lostResponseCount = 0;
  device.services.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (request === 'POST /v1/auth/refresh' && lostResponseCount++ === 0)
      throw new TypeError('Connection reset');
    return response;
  };
  await server.evaluate('clock.advanceTime', HOUR_MS);

  await device.runSync();
  await device.runSync();

  expect(device.session.syncEngine.status.getState().hasFailed).toBe(false);
});

test('signing out deletes the database and the credentials', async () => {
  const { server, owner } = await createTestContext();
  const { sessionManager, services } = await createDevice(server, owner);

  await sessionManager.signOut();

  expect(services.databaseStorage.databasesByUserId.size).toBe(0);
  expect(services.secureStorage.items.size).toBe(0);
});

test('signing out removes the device from the server', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);

  await device.sessionManager.signOut();

  await waitFor(
    async () => {
      expect(
        await server.evaluate('executeSql', 'select id from devices where id = $1', [
          device.deviceId,
        ]),
      ).toEqual([]);
    },
    { timeout: 20_000 },
  );
});

test('a sign-out made offline removes the device from the server after reconnecting', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await device.sessionManager.signOut();

  device.setOnline(true);

  await waitFor(
    async () => {
      expect(
        await server.evaluate('executeSql', 'select id from devices where id = $1', [
          device.deviceId,
        ]),
      ).toEqual([]);
    },
    { timeout: 20_000 },
  );
});

test('tokens that survive a reinstall sign nobody in', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.services.databaseStorage.databasesByUserId.clear();

  await device.launchApp();

  expect(device.session).toBeNull();
});
