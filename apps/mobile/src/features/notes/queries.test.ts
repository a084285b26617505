import { buildNote } from '@care/domain/test/build-note';

import { listNotes } from './queries.ts';
import { createNoteDatabase } from '../../../test/create-note-database.ts';

async function listTexts(notes, filter = {}) {
  const database = await createNoteDatabase(notes);
  return (await listNotes(database, 'child', filter)).map(({ text }) => text);
}

test('notes in the repeated hour of a time change are in order', async () => {
  const notes = [
    buildNote({ occurredAt: '2027-11-07T06:30:00.000Z', text: 'second 1:30' }),
    buildNote({ occurredAt: '2027-11-07T05:30:00.000Z', text: 'first 1:30' }),
  ];

  expect(await listTexts(notes)).toEqual(['second 1:30', 'first 1:30']);
});

test('notes with one occurredAt are in the reverse order of their entry', async () => {
  const notes = ['sleep', 'food', 'mood'].map((category) =>
    buildNote({ category, text: category }),
  );

  expect(await listTexts(notes)).toEqual(['mood', 'food', 'sleep']);
});

test.each([
  ['ECOLE', 'Bonne journée à l’école'],
  ["didn't", 'She didn’t eat'],
  ['shoes tied', 'Tied her shoes'],
  ['школа', 'Написала ШКОЛА'],
  ['100%', 'Ate 100% of lunch'],
  ['[a]*?^', 'Typed [a]*?^ on the tablet'],
])('a search for "%s" finds only "%s"', async (searchText, text) => {
  const notes = [buildNote({ text }), buildNote({ text: 'Walked 1000 steps' })];

  expect(await listTexts(notes, { searchText })).toEqual([text]);
});

test('a letter with accented forms does not match another letter', async () => {
  expect(await listTexts([buildNote({ text: 'Bad night' })], { searchText: 'bed' })).toEqual([]);
});

test('a search matches tags', async () => {
  expect(
    await listTexts([buildNote({ text: 'Calm', tags: ['swimming'] })], { searchText: 'swim' }),
  ).toEqual(['Calm']);
});
