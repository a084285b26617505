import { buildNote } from '@care/domain/test/build-note';
import { DAY_MS } from '@care/domain/time/durations';

import { runSync } from './run-sync.ts';
import { interceptRequests } from '../../test/network-faults.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';
import { listUnsavedWrites } from '../features/sync-status/use-unsaved-writes.ts';

/** Calls `onResponse` after the server has handled the device's next push. */
function interceptNextPush(device, onResponse) {
  const restoreNetwork = interceptRequests(device, /^POST .*\/notes$/, async (sendRequest) => {
    const response = await sendRequest();
    restoreNetwork();
    await onResponse();
    return response;
  });
}

test('a retry after a lost response leaves one row and nothing unsaved', async () => {
  const { device, editNote, listServerNotes } = await createSyncedDevice();
  interceptNextPush(device, () => Promise.reject(new TypeError('Connection reset')));

  await editNote('edit');
  await device.runSync();
  await device.runSync();

  expect(await listServerNotes()).toMatchObject([{ text: 'edit' }]);
  expect(await listUnsavedWrites(device.session.database)).toEqual([]);
});

test('an edit made during the push of its earlier version reaches the server', async () => {
  const { device, editNote, listServerNotes } = await createSyncedDevice();
  interceptNextPush(device, () => editNote('second edit'));

  await editNote('first edit');
  await device.runSync();

  expect(await listServerNotes()).toMatchObject([{ text: 'second edit' }]);
});

test("an edit after a lost response does not conflict with the device's own version", async () => {
  const { device, editNote } = await createSyncedDevice();
  interceptNextPush(device, async () => {
    await editNote('second edit');
    throw new TypeError('Connection reset');
  });

  await editNote('first edit');
  await device.runSync();
  await device.runSync();

  expect(await listUnsavedWrites(device.session.database)).toEqual([]);
});

describe.each([
  ['a day fast', DAY_MS, true],
  ['a day slow', -DAY_MS, true],
  ['set a day ahead while offline', DAY_MS, false],
  ['set a day back while offline', -DAY_MS, false],
])('with a device clock that is %s', (_description, skewMs, isSkewMeasured) => {
  async function editOfflineWithSkew() {
    const context = await createSyncedDevice();
    context.device.setOnline(isSkewMeasured);
    await context.device.runSync();
    context.device.services.deviceClock.advanceTime(skewMs);
    await context.device.runSync();
    context.device.setOnline(false);
    await context.editNote('skewed edit');
    return context;
  }

  test('its edit syncs', async () => {
    const { device, listServerNotes } = await editOfflineWithSkew();

    device.setOnline(true);
    await device.runSync();

    expect(await listServerNotes()).toMatchObject([{ text: 'skewed edit' }]);
  });

  test('a later edit from another device wins', async () => {
    const { device, child, editNoteElsewhere } = await editOfflineWithSkew();
    await editNoteElsewhere('later edit');

    device.setOnline(true);
    await device.runSync();

    expect(await device.listRecords('notes', child.id)).toMatchObject([{ text: 'later edit' }]);
  });
});

test('a superseded edit moves to the "Not saved" list', async () => {
  const { device, editNote, editNoteElsewhere } = await createSyncedDevice();
  device.setOnline(false);
  await editNote('offline edit');
  await editNoteElsewhere('later edit');

  device.setOnline(true);
  await device.runSync();

  expect(await listUnsavedWrites(device.session.database)).toMatchObject([
    { reason: 'SUPERSEDED', record: { text: 'offline edit' } },
  ]);
});

test.each([
  ['429', 429, { errorCode: 'RATE_LIMITED' }],
  ['500', 500, { errorCode: 'INTERNAL_ERROR' }],
  ['REGION_BLOCKED', 403, { errorCode: 'REGION_BLOCKED', reason: 'country' }],
  ["a proxy's 403", 403, { error: 'Forbidden' }],
])('a push that gets %s stays pending', async (_description, status, body) => {
  const { device, child, editNote } = await createSyncedDevice();
  interceptRequests(device, /^POST/, async () => Response.json(body, { status }));

  await editNote('edit');
  await device.runSync();

  expect(await device.listRecords('notes', child.id)).toMatchObject([
    { text: 'edit', isPending: true },
  ]);
});

test.each([
  ['view', 'FORBIDDEN'],
  ['none', 'ACCESS_REMOVED'],
])('a pending note moves to "Not saved" when the right becomes %s', async (level, reason) => {
  const { server, child, createMember } = await createTestContext();
  const device = await createDevice(server, await createMember({ notes: 'edit' }));
  device.setOnline(false);
  // Ends any sync that has already fetched the old rights.
  await device.runSync();
  await device.session.writeRecords(child.id, { notes: [buildNote({ text: 'pending' })] });
  await server.evaluate('executeSql', 'update memberships set rights = rights || $1', [
    { notes: level },
  ]);

  device.setOnline(true);
  await device.runSync();

  expect(await device.listRecords('notes', child.id)).toEqual([]);
  expect(await listUnsavedWrites(device.session.database)).toMatchObject([
    { reason, record: { text: 'pending' } },
  ]);
});

test('a sync without changes is one request', async () => {
  const { device } = await createSyncedDevice();
  await device.session.syncEngine.stop();
  await device.session.reconcileDevice();
  device.services.network.requests.length = 0;

  await runSync(device.session, () => {});
  await device.session.reconcileDevice();

  expect(device.services.network.requests).toEqual(['GET /v1/children']);
});

describe('the background task', () => {
  async function createDeviceWithPendingWrite() {
    const { device, editNote } = await createSyncedDevice();
    device.setOnline(false);
    await editNote('edit');
    await device.runSync();
    return device;
  }

  test('is scheduled while a write is pending', async () => {
    const device = await createDeviceWithPendingWrite();

    expect(device.services.backgroundTask.isScheduled).toBe(true);
  });

  test('unschedules itself once it has pushed the write', async () => {
    const device = await createDeviceWithPendingWrite();

    device.setOnline(true);
    await device.services.backgroundTask.runTask();

    expect(device.services.backgroundTask.isScheduled).toBe(false);
  });
});
