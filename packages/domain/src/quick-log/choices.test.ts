import { expect, test } from 'vitest';

import { getBehaviourChoices, getSleepChoices, listMealOutcomes } from './choices.ts';
import { buildNote } from '../../test/build-note.ts';

const buildNotes = (field, values) => values.map((value) => buildNote({ [field]: value }));

test('the most used antecedent comes first, once, regardless of case', () => {
  const notes = buildNotes('antecedent', ['Tired', 'Noise', ' noise ']);

  expect(getBehaviourChoices(notes).antecedents.slice(0, 3)).toEqual([
    'Noise',
    'Tired',
    'Transition',
  ]);
});

test('a response that the family typed becomes a choice', () => {
  const notes = buildNotes('caregiverResponse', ['Trampoline']);

  expect(getBehaviourChoices(notes).caregiverResponses[0]).toBe('Trampoline');
});

test('a whole sentence does not become a choice', () => {
  const notes = buildNotes('antecedent', ['The fire alarm went off during the assembly']);

  expect(getBehaviourChoices(notes)).toEqual(getBehaviourChoices([]));
});

test('at most 10 antecedents are offered', () => {
  const notes = buildNotes('antecedent', [...'abcdefghijklmnop']);

  expect(getBehaviourChoices(notes).antecedents).toHaveLength(10);
});

test('the behaviour that most notes mention comes first', () => {
  const notes = buildNotes('text', ['Meltdown.', 'Ran off.', 'She ran off at the park']);

  expect(getBehaviourChoices(notes).behaviours.slice(0, 2)).toEqual(['Ran off', 'Meltdown']);
});

test('the most used meal outcome comes first', () => {
  expect(listMealOutcomes(buildNotes('text', ['Lunch: ate very little.']))[0]).toBe(
    'Ate very little',
  );
});

test('the usual hours are the three most frequent nights, to the half hour', () => {
  const notes = buildNotes('sleepHours', [12, 9.4, 9.6, 6.5, 6.5, 8, 8]);

  expect(getSleepChoices(notes).usualHours).toEqual([6.5, 8, 9.5]);
});

test('a nap is not a usual night', () => {
  expect(getSleepChoices([buildNote({ sleepHours: 1, isNap: true })]).usualHours).toEqual([]);
});
