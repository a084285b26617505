import { endpoints } from '@care/domain/api/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { DAY_MS, HOUR_MS } from '@care/domain/time/durations';
import { waitFor } from '@testing-library/react-native';

import { dropRequests, dropResponses } from '../../test/network-faults.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';

function waitForDeviceDeletion({ server, deviceId }) {
  return waitFor(async () => {
    const rows = await server.evaluate('executeSql', 'select from devices where id = $1', [
      deviceId,
    ]);
    expect(rows).toEqual([]);
  });
}

/** Returns an offline device of the owner that holds one synced note. */
async function createOfflineDevice() {
  const context = await createTestContext();
  const { server, owner, child } = context;
  await owner.seedRecords('notes', child.id, [buildNote({ text: 'synced' })]);
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await device.runSync();

  return {
    ...context,
    device,
    async signOutRemotely() {
      await owner.sendRequest(endpoints.signOutDevice, { params: { deviceId: device.deviceId } });
      device.setOnline(true);
      await device.waitForSessionEnd();
    },
    async listStoredNotes() {
      const connection = await device.services.databaseStorage.openDatabase(owner.userId);
      return connection.execute("select record ->> 'text' as text from notes", []);
    },
  };
}

async function expireSessionWithPendingNotes() {
  const context = await createTestContext();
  const { server, owner, child } = context;
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await device.session.writeRecords(child.id, { notes: [buildNote(), buildNote(), buildNote()] });

  await server.evaluate('clock.advanceTime', 91 * DAY_MS);
  device.setOnline(true);
  await device.waitForSessionEnd();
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
  const restoreNetwork = dropResponses(device, /\/auth\/refresh$/);
  await server.evaluate('clock.advanceTime', HOUR_MS);

  await device.runSync();
  restoreNetwork();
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

  await waitForDeviceDeletion(device);
});

test('a sign-out made offline removes the device from the server after reconnecting', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.setOnline(false);
  await device.sessionManager.signOut();

  device.setOnline(true);

  await waitForDeviceDeletion(device);
});

test('a sign-out that the server missed is reported at the next sign-in', async () => {
  const { server, owner, createUser } = await createTestContext();
  const device = await createDevice(server, owner);
  const { deviceId } = device;
  const restoreNetwork = dropRequests(device);
  await device.sessionManager.signOut();
  restoreNetwork();

  await device.signIn(await createUser());

  await waitForDeviceDeletion({ server, deviceId });
});

test('a reinstall removes the previous session from the server', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.services.databaseStorage.databasesByUserId.clear();

  await device.launchApp();

  await waitForDeviceDeletion(device);
});

test('tokens that survive a reinstall sign nobody in', async () => {
  const { server, owner } = await createTestContext();
  const device = await createDevice(server, owner);
  device.services.databaseStorage.databasesByUserId.clear();

  await device.launchApp();

  expect(device.session).toBeNull();
});

test('a device that was signed out remotely deletes its database', async () => {
  const { device, signOutRemotely } = await createOfflineDevice();

  await signOutRemotely();

  expect(device.services.databaseStorage.databasesByUserId.size).toBe(0);
});

test('a device that was signed out remotely keeps only its pending notes', async () => {
  const { device, child, signOutRemotely, listStoredNotes } = await createOfflineDevice();
  await device.session.writeRecords(child.id, { notes: [buildNote({ text: 'pending' })] });

  await signOutRemotely();

  expect(await listStoredNotes()).toEqual([{ text: 'pending' }]);
});

test('a device that a restored backup does not know keeps its synced notes', async () => {
  const { server, signOutRemotely, listStoredNotes } = await createOfflineDevice();
  await server.evaluate('executeSql', 'update sync_state set sync_epoch = gen_random_uuid()');

  await signOutRemotely();

  expect(await listStoredNotes()).toEqual([{ text: 'synced' }]);
});

test('signing out aborts the sync in progress', async () => {
  const { device } = await createOfflineDevice();
  const { promise: requestSignal, resolve } = Promise.withResolvers();
  jest.spyOn(device.services.network, 'fetch').mockImplementationOnce((_url, { signal }) => {
    resolve(signal);
    return new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  });
  void device.session.syncEngine.requestSync();
  const signal = await requestSignal;

  await device.sessionManager.signOut();

  expect(signal.reason.name).toBe('AbortError');
});

test('an interrupted sign-out is completed at the next launch', async () => {
  const { device } = await createOfflineDevice();
  const { databaseStorage } = device.services;
  jest.spyOn(databaseStorage, 'deleteDatabase').mockRejectedValueOnce(new Error('Killed'));
  await device.sessionManager.signOut().catch(() => {});

  await device.launchApp();

  expect(databaseStorage.databasesByUserId.size).toBe(0);
});
