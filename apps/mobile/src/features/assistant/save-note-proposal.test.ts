import { buildNote } from '@care/domain/test/build-note';
import { MINUTE_MS } from '@care/domain/time/durations';

import { saveNoteProposal } from './save-note-proposal.ts';
import { createTestContext } from '../../../test/test-context.ts';
import { createDevice } from '../../../test/test-device.ts';
import { listUnsavedWrites } from '../sync-status/use-unsaved-writes.ts';

test('keeps the change of another device that saved the same proposal', async () => {
  const { server, owner, child } = await createTestContext();
  const device = await createDevice(server, owner);
  const proposal = buildNote({ text: 'proposed' });
  device.setOnline(false);
  await owner.seedRecords('notes', child.id, [{ ...proposal, text: 'corrected' }]);

  device.services.deviceClock.advanceTime(MINUTE_MS);
  await saveNoteProposal(device.session, child.id, proposal);
  device.setOnline(true);
  await device.runSync();

  expect(await device.listRecords('notes', child.id)).toMatchObject([{ text: 'corrected' }]);
});

test('saving a proposal again after deleting its note is not a conflict', async () => {
  const { server, owner, child } = await createTestContext();
  const proposal = buildNote();
  await owner.seedRecords('notes', child.id, [{ ...proposal, deletedAt: proposal.updatedAt }]);
  const device = await createDevice(server, owner);

  await saveNoteProposal(device.session, child.id, proposal);
  await device.runSync();

  expect(await listUnsavedWrites(device.session.database)).toEqual([]);
});
