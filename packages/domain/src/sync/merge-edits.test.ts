import { expect, test } from 'vitest';

import { mergeEdits } from './merge-edits.ts';
import { buildNote } from '../../test/build-note.ts';

const DELETION = { deletedAt: '2027-02-01T13:00:00.000Z' };

function mergeNoteEdits(earlierChanges, laterChanges) {
  const baseRecord = buildNote({ category: 'mood', text: 'original', deletedAt: null });
  return mergeEdits('notes', {
    baseRecord,
    earlierRecord: { ...baseRecord, ...earlierChanges },
    laterRecord: { ...baseRecord, ...laterChanges },
  });
}

test.each([
  ['changes to different fields', { text: 'earlier' }, { tags: ['school'] }],
  ['equal changes to one field', { tags: ['school'], text: 'earlier' }, { tags: ['school'] }],
  ['two deletions', { deletedAt: '2027-02-01T12:00:00.000Z' }, DELETION],
  ['a save without changes and a deletion', {}, DELETION],
])('merges %s', (_description, earlierChanges, laterChanges) => {
  expect(mergeNoteEdits(earlierChanges, laterChanges)).toMatchObject({
    ...earlierChanges,
    ...laterChanges,
  });
});

test.each([
  ['different changes to one field', { text: 'earlier' }, { text: 'later' }],
  ['an edit and a later deletion', { text: 'earlier' }, DELETION],
  ['a deletion and a later edit', DELETION, { text: 'later' }],
  ['changes that are invalid together', { moodScore: 2 }, { category: 'food' }],
])('%s conflict', (_description, earlierChanges, laterChanges) => {
  expect(mergeNoteEdits(earlierChanges, laterChanges)).toBeNull();
});
