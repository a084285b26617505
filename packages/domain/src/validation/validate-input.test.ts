import { expect, test } from 'vitest';

import { validateInput } from './validate-input.ts';
import { buildNote } from '../../test/build-note.ts';
import { careNoteSchema } from '../notes/care-note.ts';

test('drops undeclared keys', () => {
  const note = buildNote();

  const result = validateInput(careNoteSchema, { ...note, authorId: 'forged', toString: 1 });

  expect(result).toEqual({ isValid: true, value: note });
});

test('sets an absent nullable field to null', () => {
  const result = validateInput(careNoteSchema, buildNote({ moodScore: undefined }));

  expect(result.value.moodScore).toBeNull();
});

test('describes a failure without quoting the value', () => {
  const result = validateInput(careNoteSchema, buildNote({ text: 'private '.repeat(1000) }));

  expect(result.description).toBe('path="text" failed test "max"');
});

test('accepts emoji, which are surrogate pairs', () => {
  expect(validateInput(careNoteSchema, buildNote({ text: 'Happy 😀' })).isValid).toBe(true);
});

test.each([
  ['a number sent as text', { category: 'sleep', sleepHours: '1 2' }],
  ['an infinite number', { category: 'sleep', sleepHours: Infinity }],
  ['a month of 13', { updatedAt: '2027-13-45T08:00:00Z' }],
  ['30 February', { occurredDate: '2027-02-30' }],
  ['NUL', { text: 'a\u0000b' }],
  ['a lone surrogate', { text: 'a\ud800b' }],
  ['blank text', { text: ' \n' }],
  ['a mood score on a food note', { category: 'food', moodScore: 3 }],
])('rejects %s', (_description, overrides) => {
  expect(validateInput(careNoteSchema, buildNote(overrides)).isValid).toBe(false);
});

test.each([[undefined], [null], ['text'], [[]]])('rejects %j in place of an object', (input) => {
  expect(validateInput(careNoteSchema, input).isValid).toBe(false);
});
