import { buildNote } from '@care/domain/test/build-note';
import { MINUTE_MS } from '@care/domain/time/durations';

import { requeueUnsavedWrite } from './write-records.ts';
import { dropResponses, interceptRequests } from '../../test/network-faults.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';
import { listUnsavedWrites } from '../features/sync-status/use-unsaved-writes.ts';

/** The server acknowledges the owner's edit. A member, offline since before it, edits later. */
async function syncConcurrentEdits(ownerChanges, memberChanges) {
  const { server, owner, child, createMember } = await createTestContext();
  const note = buildNote({ text: 'original' });
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, await createMember({ notes: 'edit' }));
  device.setOnline(false);
  await device.runSync();

  const updatedAt = await server.evaluate('clock.getTime');
  await owner.seedRecords('notes', child.id, [{ ...note, ...ownerChanges, updatedAt }]);
  device.services.deviceClock.advanceTime(MINUTE_MS);
  await device.session.writeRecords(child.id, { notes: [{ ...note, ...memberChanges }] });
  device.setOnline(true);
  await device.runSync();

  const { body } = await owner.pullRecords('notes', child.id);
  return { server, device, serverNote: body.records[0] };
}

test('an offline edit keeps an acknowledged change to another field', async () => {
  const { serverNote } = await syncConcurrentEdits({ text: 'by Dana' }, { isMilestone: true });

  expect(serverNote).toMatchObject({ text: 'by Dana', isMilestone: true });
});

test('the later of two changes to one field wins', async () => {
  const { serverNote } = await syncConcurrentEdits({ text: 'by Dana' }, { text: 'by Sam' });

  expect(serverNote.text).toBe('by Sam');
});

test.each([
  ['edit', { text: 'by Sam' }],
  ['deletion', { deletedAt: '2020-01-02T00:00:00.000Z' }],
])('an offline %s keeps the change that it overwrites in "Not saved"', async (_kind, changes) => {
  const { device } = await syncConcurrentEdits({ text: 'by Dana' }, changes);

  expect(await listUnsavedWrites(device.session.database)).toMatchObject([
    { reason: 'OVERWRITTEN', record: { text: 'by Dana' } },
  ]);
});

test("a revoked member loses another user's overwritten change", async () => {
  const { server, device } = await syncConcurrentEdits({ text: 'by Dana' }, { text: 'by Sam' });

  await server.evaluate('executeSql', "update memberships set status = 'revoked'");
  await device.runSync();

  expect(await listUnsavedWrites(device.session.database)).toEqual([]);
});

test('a push keeps a change that committed after the same sync pulled', async () => {
  const { server, owner, child } = await createTestContext();
  const note = buildNote({ text: 'original' });
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, owner);
  const otherEdit = { ...note, text: 'by Dana', updatedAt: await server.evaluate('clock.getTime') };
  interceptRequests(device, /^POST .*\/notes$/, async (sendRequest) => {
    await owner.pushRecords('notes', child.id, [otherEdit]);
    return sendRequest();
  });

  device.services.deviceClock.advanceTime(MINUTE_MS);
  await device.session.writeRecords(child.id, { notes: [{ ...note, isMilestone: true }] });
  await device.runSync();

  const { body } = await owner.pullRecords('notes', child.id);
  expect(body.records).toMatchObject([{ text: 'by Dana', isMilestone: true }]);
});

test("an edit of a new note whose acknowledgement was lost keeps another device's change", async () => {
  const { server, owner, child } = await createTestContext();
  const note = buildNote({ text: 'original' });
  const device = await createDevice(server, owner);
  const { deviceClock } = device.services;
  const restoreNetwork = interceptRequests(device, /^POST .*\/notes$/, async (sendRequest) => {
    await sendRequest();
    device.setOnline(false);
    throw new TypeError('Connection reset');
  });
  await device.session.writeRecords(child.id, { notes: [note] });
  await device.runSync();

  deviceClock.advanceTime(MINUTE_MS);
  const updatedAt = device.session.clock.getTime().toISOString();
  await owner.seedRecords('notes', child.id, [{ ...note, text: 'by Dana', updatedAt }]);
  deviceClock.advanceTime(MINUTE_MS);
  await device.session.writeRecords(child.id, { notes: [{ ...note, isMilestone: true }] });
  restoreNetwork();
  device.setOnline(true);
  await device.runSync();

  const { body } = await owner.pullRecords('notes', child.id);
  expect(body.records).toMatchObject([{ text: 'by Dana', isMilestone: true }]);
});

test('an undo of an edit whose acknowledgement was lost survives a merge', async () => {
  const { server, owner, child } = await createTestContext();
  const note = buildNote({ isMilestone: false });
  const milestone = { ...note, isMilestone: true };
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, owner);
  const restoreNetwork = dropResponses(device, /^POST .*\/notes$/);
  await device.session.writeRecords(child.id, { notes: [milestone] });
  await device.runSync();
  device.setOnline(false);
  await device.runSync();

  const updatedAt = await server.evaluate('clock.getTime');
  await owner.seedRecords('notes', child.id, [{ ...milestone, text: 'by Dana', updatedAt }]);
  device.services.deviceClock.advanceTime(MINUTE_MS);
  await device.session.writeRecords(child.id, { notes: [note] });
  restoreNetwork();
  device.setOnline(true);
  await device.runSync();

  const { body } = await owner.pullRecords('notes', child.id);
  expect(body.records).toMatchObject([{ text: 'by Dana', isMilestone: false }]);
});

test('a retried "Not saved" edit keeps the change that it overwrites', async () => {
  const { server, owner, child, createMember } = await createTestContext();
  const note = buildNote();
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, await createMember({ notes: 'edit' }));
  await server.evaluate('executeSql', "update memberships set status = 'revoked'");
  device.setOnline(false);
  const updatedAt = '2020-01-02T00:00:00.000Z';
  await owner.seedRecords('notes', child.id, [{ ...note, text: 'by Dana', updatedAt }]);
  await device.session.writeRecords(child.id, { notes: [{ ...note, text: 'by Sam' }] });
  device.setOnline(true);
  await device.runSync();
  await server.evaluate('executeSql', "update memberships set status = 'active'");
  await device.runSync();

  const [write] = await listUnsavedWrites(device.session.database);
  await requeueUnsavedWrite(device.session, write);
  await device.runSync();

  expect(await listUnsavedWrites(device.session.database)).toMatchObject([
    { reason: 'OVERWRITTEN', record: { text: 'by Dana' } },
  ]);
});
