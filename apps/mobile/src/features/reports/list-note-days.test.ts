import { buildMoodNote } from '@care/domain/test/build-dated-notes';
import { buildMixedNotes } from '@care/domain/test/build-mixed-notes';
import { groupNotesByDate } from '@care/domain/test/group-notes-by-date';

import { listNoteDays } from './list-note-days.ts';
import { createNoteDatabase } from '../../../test/create-note-database.ts';

test('groups the notes of the range by date', async () => {
  const notes = buildMixedNotes();
  const otherNotes = [buildMoodNote('2027-01-31', 1), buildMoodNote('2027-02-04', 1)];
  const database = await createNoteDatabase([...notes, ...otherNotes]);

  const days = await listNoteDays(database, 'child', {
    startDate: '2027-02-01',
    endDate: '2027-02-03',
  });

  expect(days).toEqual(groupNotesByDate(notes));
});
