import { PULL_PAGE_SIZE } from '@care/domain/sync/endpoints';
import { buildNote } from '@care/domain/test/build-note';
import { MINUTE_MS } from '@care/domain/time/durations';

import { runSync } from './run-sync.ts';
import { limitBandwidth } from '../../test/limit-bandwidth.ts';
import { interceptRequests } from '../../test/network-faults.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';

const NOTE_COUNT = PULL_PAGE_SIZE + 1;

/** Returns a device that is two pages of notes behind, and that syncs only through `runSync`. */
async function createStaleDevice() {
  const { server, owner, child } = await createTestContext();
  const device = await createDevice(server, owner);
  await device.session.syncEngine.stop();
  const notes = Array.from({ length: NOTE_COUNT }, () => buildNote());
  await owner.seedRecords('notes', child.id, notes);
  return { server, device, child };
}

test('a pull of several pages reports its progress', async () => {
  const { device } = await createStaleDevice();
  const reports = [];

  await runSync(device.session, (progress) => reports.push(progress));

  expect(reports).toEqual([
    { completedCount: 0, totalCount: NOTE_COUNT },
    { completedCount: PULL_PAGE_SIZE, totalCount: NOTE_COUNT },
  ]);
});

test('a pull completes on a connection that is too slow for a full page', async () => {
  const { device, child } = await createStaleDevice();

  await runSync(limitBandwidth(device.session, 200), () => {});

  expect(await device.listRecords('notes', child.id)).toHaveLength(NOTE_COUNT);
});

test('a pull fails if even the smallest page times out', async () => {
  const { device } = await createStaleDevice();

  const sync = runSync(limitBandwidth(device.session, 0), () => {});

  await expect(sync).rejects.toMatchObject({ errorCode: 'TIMEOUT' });
});

test('a write during a long pull is pushed before the next page', async () => {
  const { device, child } = await createStaleDevice();
  const { network, deviceClock } = device.services;
  const restoreNetwork = interceptRequests(device, /^GET .*\/notes$/, async (sendRequest) => {
    restoreNetwork();
    await device.session.writeRecords(child.id, { notes: [buildNote()] });
    deviceClock.advanceTime(MINUTE_MS);
    return sendRequest();
  });

  await runSync(device.session, () => {});

  const noteRequests = network.requests.filter((request) => request.endsWith('/notes'));
  expect(noteRequests.map((request) => request.split(' ')[0])).toEqual(['GET', 'POST', 'GET']);
});

test('a long pull after a restore pushes no note that the backup holds', async () => {
  const { server, device, child } = await createStaleDevice();
  await runSync(device.session, () => {});
  await server.evaluate('executeSql', 'update sync_state set sync_epoch = gen_random_uuid()');
  interceptRequests(device, /^GET .*\/notes$/, (sendRequest) => {
    device.services.deviceClock.advanceTime(MINUTE_MS);
    return sendRequest();
  });

  await runSync(device.session, () => {});

  expect(device.services.network.requests).not.toContain(`POST /v1/children/${child.id}/notes`);
});
