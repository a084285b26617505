import { buildMoodNote } from '@care/domain/test/build-dated-notes';
import { buildMixedNotes } from '@care/domain/test/build-mixed-notes';
import { groupNotesByDate } from '@care/domain/test/group-notes-by-date';
import { expect, test } from 'vitest';

import { listNoteDays } from './list-note-days.ts';
import { createTestContext } from '../../../../test/test-context.ts';
import { runUserTransaction } from '../../../database/transaction.ts';

test('groups the notes of the range by date', async () => {
  const { owner, child, database } = await createTestContext({ now: '2027-02-08T15:00:00Z' });
  const notes = buildMixedNotes();
  const otherNotes = [buildMoodNote('2027-01-31', 1), buildMoodNote('2027-02-04', 1)];
  await owner.seedRecords('notes', child.id, [...notes, ...otherNotes]);

  const days = await runUserTransaction(database, owner, (transaction) =>
    listNoteDays(transaction, child.id, { startDate: '2027-02-01', endDate: '2027-02-03' }),
  );

  expect(days).toEqual(groupNotesByDate(notes));
});
