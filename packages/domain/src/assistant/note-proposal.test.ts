import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createNoteProposal } from './note-proposal.ts';
import { EMPTY_NOTE_DETAILS } from '../notes/care-note.ts';

const now = new Date('2027-02-02T03:00:00Z');

function proposeNote(text, fields) {
  const note = { ...EMPTY_NOTE_DETAILS, category: 'moment', occurredAt: null, text, ...fields };
  return createNoteProposal(note, 'America/Toronto', { text, now, generateId: randomUUID });
}

test("converts the child's local time to an instant", () => {
  expect(
    proposeNote('Read a story', { occurredAt: { date: '2027-02-01', time: '21:30' } }),
  ).toMatchObject({
    occurredAt: '2027-02-02T02:30:00.000Z',
    occurredDate: '2027-02-01',
  });
});

test('replaces a future time with the time of the message', () => {
  const proposal = proposeNote('Read a story', {
    occurredAt: { date: '2027-02-03', time: '08:00' },
  });

  expect(proposal.occurredAt).toBe(now.toISOString());
});

test.each([
  ['slept 9 hours', 'sleep', 'sleepHours', 9],
  ['mood 4 out of 5', 'mood', 'moodScore', 4],
  ['20 minute meltdown', 'behaviour', 'durationMinutes', 20],
])('keeps the number that "%s" states', (text, category, field, value) => {
  expect(proposeNote(text, { category, [field]: value })[field]).toBe(value);
});

test.each([
  ['slept badly, up at 3am', 'sleep', 'sleepHours', 3],
  ['grumpy at breakfast', 'mood', 'moodScore', 2],
  ['a long meltdown', 'behaviour', 'durationMinutes', 30],
])('drops a number that "%s" does not state', (text, category, field, value) => {
  expect(proposeNote(text, { category, [field]: value })[field]).toBeNull();
});

test("drops a stated number that is outside the field's bounds", () => {
  expect(
    proposeNote('awake for 30 hours', { category: 'sleep', sleepHours: 30 }).sleepHours,
  ).toBeNull();
});

test('drops a field of another category', () => {
  expect(proposeNote('ate well, mood 4', { category: 'food', moodScore: 4 }).moodScore).toBeNull();
});
