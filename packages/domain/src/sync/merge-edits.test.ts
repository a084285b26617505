import { expect, test } from 'vitest';

import { hasSameContent, mergeEdits } from './merge-edits.ts';
import { buildEvent } from '../../test/build-event.ts';
import { buildMeasurement } from '../../test/build-measurement.ts';
import { buildDoseLog, buildMedication, buildSchedule } from '../../test/build-medication.ts';
import { buildNote } from '../../test/build-note.ts';

const DELETION = { deletedAt: '2027-02-01T13:00:00.000Z' };

function mergeChanges(collectionName, baseRecord, earlierChanges, laterChanges) {
  return mergeEdits(collectionName, {
    baseRecords: [baseRecord],
    earlierRecord: { ...baseRecord, ...earlierChanges },
    laterRecord: { ...baseRecord, ...laterChanges },
  });
}

function mergeNoteEdits(earlierChanges, laterChanges) {
  const note = buildNote({ category: 'mood', text: 'original' });
  return mergeChanges('notes', note, earlierChanges, laterChanges);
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

test.each([
  ['measurements', buildMeasurement({ value: 66, unit: 'kg' }), { unit: 'lb' }, { value: 30 }],
  [
    'medicationSchedules',
    buildSchedule(buildMedication()),
    { dose: 20 },
    { times: ['08:00', '12:00'] },
  ],
  ['doseLogs', buildDoseLog(buildMedication()), { unit: 'mL' }, { dose: 5 }],
  [
    'events',
    buildEvent(),
    { startAt: '2027-02-01T21:00:00.000Z' },
    { endAt: '2027-02-02T22:00:00.000Z' },
  ],
])(
  'changes to dependent fields of %s conflict',
  (collectionName, record, earlierChanges, laterChanges) => {
    expect(mergeChanges(collectionName, record, earlierChanges, laterChanges)).toBeNull();
  },
);

test('different records without a common base conflict', () => {
  const earlierRecord = buildNote();
  const laterRecord = { ...earlierRecord, text: 'later' };

  expect(mergeEdits('notes', { baseRecords: [], earlierRecord, laterRecord })).toBeNull();
});

test("the order of a nested object's keys is not content", () => {
  const schedule = buildSchedule(buildMedication(), {
    doseOverrides: [{ time: '08:00', dose: 5 }],
  });
  const storedSchedule = { ...schedule, doseOverrides: [{ dose: 5, time: '08:00' }] };

  expect(hasSameContent('medicationSchedules', schedule, storedSchedule)).toBe(true);
});
