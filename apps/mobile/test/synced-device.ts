import { buildNote } from '@care/domain/test/build-note';
import { MINUTE_MS } from '@care/domain/time/durations';

import { createTestContext } from './test-context.ts';
import { createDevice } from './test-device.ts';

/** Returns a device of the owner that holds one synced note. */
export async function createSyncedDevice() {
  const context = await createTestContext();
  const { server, owner, child } = context;
  const note = buildNote({ text: 'original' });
  await owner.seedRecords('notes', child.id, [note]);
  const device = await createDevice(server, owner);

  return {
    ...context,
    device,
    editNote: (text) => device.session.writeRecords(child.id, { notes: [{ ...note, text }] }),
    async editNoteElsewhere(text) {
      await server.evaluate('clock.advanceTime', MINUTE_MS);
      const updatedAt = await server.evaluate('clock.getTime');
      await owner.seedRecords('notes', child.id, [{ ...note, text, updatedAt }]);
    },
    listServerNotes: async () => (await owner.pullRecords('notes', child.id)).body.records,
  };
}
