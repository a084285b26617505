import { expect, test } from 'vitest';

import {
  createBedtimeNote,
  createBehaviourNote,
  createMealNote,
  createMoodNote,
  createSleepNote,
  getDefaultMeal,
} from './quick-notes.ts';
import { buildRecord } from '../../test/build-record.ts';
import { careNoteSchema } from '../notes/care-note.ts';
import { ONTARIO_TIME_ZONE } from '../time/time-zones.ts';
import { validateInput } from '../validation/validate-input.ts';

const now = new Date('2027-02-02T07:00-05:00');
const meltdown = { behaviour: 'Meltdown', antecedent: 'Noise', caregiverResponse: null };

test.each([
  ['Mood was good.', createMoodNote, 4],
  ['Lunch: ate well.', createMealNote, { meal: 'Lunch', outcome: 'Ate well' }],
  ['Slept for 9.5 hours.', createSleepNote, { sleepHours: 9.5, isNap: false }],
  ['Napped for 1 hour.', createSleepNote, { sleepHours: 1, isNap: true }],
  ['Slept from 9:00 p.m. to 7:00 a.m.', createBedtimeNote, '21:00'],
  ['Meltdown.', createBehaviourNote, { ...meltdown, durationMinutes: null }],
  ['Meltdown, for about 10 minutes.', createBehaviourNote, { ...meltdown, durationMinutes: 10 }],
])('creates a valid note that reads "%s"', (text, createNote, input) => {
  const note = buildRecord(createNote(input, now, ONTARIO_TIME_ZONE));

  expect(validateInput(careNoteSchema, note)).toMatchObject({ isValid: true, value: { text } });
});

test.each([
  { wakingAt: '2027-11-07T07:00-05:00', sleepHours: 11, occurredDate: '2027-11-07' },
  { wakingAt: '2027-03-14T07:00-04:00', sleepHours: 9, occurredDate: '2027-03-14' },
])('21:00 to 07:00 is $sleepHours hours on $occurredDate', ({ wakingAt, ...expected }) => {
  expect(createBedtimeNote('21:00', new Date(wakingAt), ONTARIO_TIME_ZONE)).toMatchObject(expected);
});

test.each(['07:00', '08:30'])('rejects a night from %s to 07:00', (bedtime) => {
  expect(createBedtimeNote(bedtime, now, ONTARIO_TIME_ZONE)).toBeNull();
});

test("a note at 21:30 is on that date in the child's time zone", () => {
  const note = createMoodNote(3, new Date('2027-02-02T02:30:00Z'), ONTARIO_TIME_ZONE);

  expect(note.occurredDate).toBe('2027-02-01');
});

test.each([
  ['10:59', 'Breakfast'],
  ['11:00', 'Lunch'],
  ['17:00', 'Dinner'],
])('the default meal at %s is %s', (time, expectedMeal) => {
  expect(getDefaultMeal(new Date(`2027-02-02T${time}-05:00`), ONTARIO_TIME_ZONE)).toBe(
    expectedMeal,
  );
});
