import { runSync } from './run-sync.ts';
import { createSyncedDevice } from '../../test/synced-device.ts';
import { listUnsavedWrites } from '../features/sync-status/use-unsaved-writes.ts';

async function resetSyncEpoch(server) {
  await server.evaluate('executeSql', 'update collection_versions set backup_version = version');
  await server.evaluate('executeSql', 'update sync_state set sync_epoch = gen_random_uuid()');
}

/** The device syncs an edit, which the restored backup lacks. It then syncs only through `runSync`. */
async function restoreBackupWithoutEdit() {
  const context = await createSyncedDevice();
  const { server, device, editNote } = context;
  await editNote('edit');
  await device.runSync();
  await device.session.syncEngine.stop();
  await server.evaluate(
    'executeSql',
    "update notes set text = 'original', updated_at = '2020-01-01Z'",
  );
  await resetSyncEpoch(server);
  return context;
}

test('the notes of a child that a restored backup lacks move to "Not saved"', async () => {
  const { server, device } = await createSyncedDevice();
  await device.session.syncEngine.stop();
  await server.evaluate('executeSql', 'delete from children');
  await resetSyncEpoch(server);

  await runSync(device.session, () => {});

  expect(await listUnsavedWrites(device.session.database)).toMatchObject([
    { record: { text: 'original' } },
  ]);
});

test('a note that a restored backup holds is not pushed again', async () => {
  const { server, child, device } = await createSyncedDevice();
  await resetSyncEpoch(server);

  await device.runSync();

  expect(device.services.network.requests).not.toContain(`POST /v1/children/${child.id}/notes`);
});

describe('an edit that a restored backup lacks', () => {
  test('is pushed again', async () => {
    const { device, listServerNotes } = await restoreBackupWithoutEdit();

    await runSync(device.session, () => {});

    expect(await listServerNotes()).toMatchObject([{ text: 'edit' }]);
  });

  test("does not conflict with the backup's version", async () => {
    const { device } = await restoreBackupWithoutEdit();

    await runSync(device.session, () => {});

    expect(await listUnsavedWrites(device.session.database)).toEqual([]);
  });

  test('moves to "Not saved" if a later edit syncs first', async () => {
    const { device, editNoteElsewhere } = await restoreBackupWithoutEdit();
    await editNoteElsewhere('later edit');

    await runSync(device.session, () => {});

    expect(await listUnsavedWrites(device.session.database)).toMatchObject([
      { reason: 'SUPERSEDED', record: { text: 'edit' } },
    ]);
  });

  test('moves to "Not saved" if another edit has the same updatedAt', async () => {
    const { owner, child, device } = await restoreBackupWithoutEdit();
    const [note] = await device.listRecords('notes', child.id);
    await owner.seedRecords('notes', child.id, [{ ...note, text: 'other edit' }]);

    await runSync(device.session, () => {});

    expect(await listUnsavedWrites(device.session.database)).toMatchObject([
      { reason: 'SUPERSEDED', record: { text: 'edit' } },
    ]);
  });

  test('keeps an earlier edit that syncs first in "Not saved"', async () => {
    const { owner, child, device, listServerNotes } = await restoreBackupWithoutEdit();
    const [note] = await listServerNotes();
    const updatedAt = '2020-01-02T00:00:00.000Z';
    await owner.seedRecords('notes', child.id, [{ ...note, text: 'earlier edit', updatedAt }]);

    await runSync(device.session, () => {});

    expect(await listUnsavedWrites(device.session.database)).toMatchObject([
      { reason: 'OVERWRITTEN', record: { text: 'earlier edit' } },
    ]);
  });
});
