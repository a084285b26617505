import { expect, test } from 'vitest';

import { buildTimeline } from './timeline.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';
import { buildNote } from '../../test/build-note.ts';
import { listMedicationChanges } from '../medications/medication-changes.ts';

const emptyInput = { milestones: [], medicationChanges: [], birthDate: null, today: '2027-03-01' };
const medication = buildMedication({ startDate: '2027-02-01' });

function listMedicationTexts(records) {
  const medicationChanges = listMedicationChanges(
    buildMedicationRecords({ medications: [medication], ...records }),
  );
  return buildTimeline({ ...emptyInput, medicationChanges })[0].entries.map((entry) => entry.text);
}

test('groups entries by year, newest first', () => {
  const milestones = ['2026-03-01', '2027-01-01', '2026-12-31'].map((occurredDate) =>
    buildNote({ occurredDate }),
  );

  expect(buildTimeline({ ...emptyInput, milestones })).toMatchObject([
    { year: '2027', entries: [{ date: '2027-01-01' }] },
    { year: '2026', entries: [{ date: '2026-12-31' }, { date: '2026-03-01' }] },
  ]);
});

test.each([
  ['2018-09-02', '7 years old'],
  ['2025-03-01', '18 months old'],
  ['2026-09-02', null],
  [null, null],
])('with birthDate %s, the age on 1 September 2026 is %s', (birthDate, expected) => {
  const milestones = [buildNote({ occurredDate: '2026-09-01' })];

  const [{ entries }] = buildTimeline({ ...emptyInput, milestones, birthDate });

  expect(entries[0].ageText).toBe(expected);
});

test('a titration from 10 mg to 15 mg to 20 mg shows two changes', () => {
  const schedules = [
    buildSchedule(medication),
    buildSchedule(medication, { effectiveDate: '2027-02-08', dose: 15 }),
    buildSchedule(medication, { effectiveDate: '2027-02-22', dose: 20 }),
  ];

  expect(listMedicationTexts({ schedules })).toEqual([
    'Biphentin changed from 15 mg to 20 mg',
    'Biphentin changed from 10 mg to 15 mg',
    'Started Biphentin, 10 mg',
  ]);
});

test('a stop and its restart both show', () => {
  const stops = [buildStop(medication, { startDate: '2027-02-08', endDate: '2027-02-21' })];

  expect(listMedicationTexts({ schedules: [buildSchedule(medication)], stops })).toEqual([
    'Restarted Biphentin, 10 mg',
    'Stopped Biphentin',
    'Started Biphentin, 10 mg',
  ]);
});

test('a change entered ahead does not show before its date', () => {
  const schedules = [
    buildSchedule(medication),
    buildSchedule(medication, { effectiveDate: '2027-03-02', dose: 15 }),
  ];

  expect(listMedicationTexts({ schedules })).toEqual(['Started Biphentin, 10 mg']);
});
