import { describe, expect, test } from 'vitest';

import { buildCareSummary } from '../../test/build-care-summary.ts';
import { buildEvent } from '../../test/build-event.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildSchedule,
} from '../../test/build-medication.ts';
import { buildNote } from '../../test/build-note.ts';
import { NO_RIGHTS } from '../memberships/rights.ts';

const medication = buildMedication();

function listEntries(title, options) {
  return buildCareSummary(options).sections.find((section) => section.title === title).entries;
}

/** By default, the medication is 10 mg daily at 08:00. */
function listMedicationEntries(
  title,
  {
    medications = [medication],
    schedules = [buildSchedule(medication)],
    doseLogs = [],
    ...options
  } = {},
) {
  return listEntries(title, {
    ...options,
    medicationRecords: { medications, schedules, doseLogs },
  });
}

const buildLog = (overrides) =>
  buildDoseLog(medication, { scheduledDate: '2027-02-02', recordedBy: 'dana', ...overrides });

describe('due doses', () => {
  test('include an unrecorded dose of an hour ago, and the next one', () => {
    expect(listMedicationEntries('Doses due')).toMatchObject([
      {
        date: '2027-02-02',
        time: '08:00',
        title: 'Biphentin 10 mg',
        details: ['Not recorded yet'],
      },
      { date: '2027-02-03', time: '08:00', details: [] },
    ]);
  });

  test('exclude a dose that was given ahead of its time', () => {
    const doseLogs = [buildLog({ administeredAt: '2027-02-02T12:20:00Z' })];

    expect(listMedicationEntries('Doses due', { doseLogs, now: '2027-02-02T07:30-05:00' })).toEqual(
      [],
    );
  });

  test('exclude a dose scheduled before the medication was entered', () => {
    const medications = [{ ...medication, createdAt: '2027-02-02T13:30:00Z' }];

    expect(listMedicationEntries('Doses due', { medications })).toMatchObject([
      { date: '2027-02-03' },
    ]);
  });

  test("include an archived child's future doses", () => {
    const child = { archivedPeriods: [{ startAt: '2027-01-15T00:00:00Z', endAt: null }] };

    expect(listMedicationEntries('Doses due', { child })).toMatchObject([{ date: '2027-02-03' }]);
  });

  test('warn of a dose given outside the schedule on the same date', () => {
    const [entry] = listMedicationEntries('Doses due', {
      doseLogs: [buildLog({ scheduledTime: '07:00' })],
    });

    expect(entry.warning).toBe(
      'Another dose of 10 mg is already recorded. Given by Dana at 7:00 a.m.',
    );
  });

  test('have the amount of a change entered ahead', () => {
    const schedules = [
      buildSchedule(medication),
      buildSchedule(medication, { effectiveDate: '2027-02-03', dose: 15 }),
    ];

    expect(listMedicationEntries('Doses due', { schedules })).toMatchObject([
      { title: 'Biphentin 10 mg' },
      { title: 'Biphentin 15 mg' },
    ]);
  });
});

describe('past doses', () => {
  test('say who gave or skipped each, or that nobody recorded it', () => {
    const doseLogs = [
      buildLog({ scheduledDate: '2027-02-01', status: 'skipped', recordedBy: 'sam' }),
      buildLog({ comment: 'In yogurt' }),
    ];

    expect(listMedicationEntries('Doses so far', { doseLogs, hourCount: 72 })).toMatchObject([
      { details: ['Nobody recorded this dose'] },
      { details: ['Skipped by Sam at 8:00 a.m.'] },
      { details: ['Given by Dana at 8:00 a.m.', 'In yogurt'] },
    ]);
  });

  test('include a dose scheduled before the period and given within it', () => {
    const doseLogs = [
      buildLog({ scheduledDate: '2027-02-01', administeredAt: '2027-02-01T15:00:00Z' }),
    ];

    expect(listMedicationEntries('Doses so far', { doseLogs })).toMatchObject([
      { details: ['Given by Dana at 10:00 a.m.'] },
    ]);
  });

  test("flag a duplicate with the poison centre's number", () => {
    const [entry] = listMedicationEntries('Doses so far', {
      doseLogs: [buildLog(), buildLog({ recordedBy: 'sam' })],
    });

    expect(entry.warning).toMatch(/^Possible double dose.*1-844-764-7669/);
  });

  test('include as-needed uses, in time order', () => {
    const doseLogs = [
      buildLog(),
      buildAsNeededLog(medication, '2027-02-02T01:00:00Z', { dose: 5 }),
    ];

    expect(listMedicationEntries('Doses so far', { doseLogs })).toMatchObject([
      { date: '2027-02-01', time: '20:00', title: 'Biphentin 5 mg, as needed' },
      { date: '2027-02-02', time: '08:00' },
    ]);
  });
});

test("an as-needed medication shows the label's limits and its dated last dose", () => {
  const [entry] = listMedicationEntries('As needed', {
    schedules: [buildSchedule(medication, { frequency: 'asNeeded', maximumDosesPer24Hours: 2 })],
    doseLogs: ['2027-02-01T12:00:00Z', '2027-02-02T12:00:00Z'].map((instant) =>
      buildAsNeededLog(medication, instant, { recordedBy: 'sam' }),
    ),
  });

  expect(entry.details).toEqual([
    'From the label: at most 2 doses in 24 hours',
    '1 dose recorded in the last 24 hours',
    'Last dose: Given by Sam at 7:00 a.m. on Feb 2',
  ]);
});

test('medication changes are those within the period, past or planned', () => {
  const schedules = ['2027-01-01', '2027-02-01', '2027-02-03', '2027-02-04'].map(
    (effectiveDate, index) => buildSchedule(medication, { effectiveDate, dose: 10 + index }),
  );

  expect(listMedicationEntries('Medication changes', { schedules })).toMatchObject([
    { date: '2027-02-01' },
    { date: '2027-02-03' },
  ]);
});

test.each([
  { hourCount: 24, expectedCount: 1 },
  { hourCount: 48, expectedCount: 2 },
  { hourCount: 72, expectedCount: 3 },
])('$hourCount hours include $expectedCount of the meals', ({ hourCount, expectedCount }) => {
  const notes = ['2027-02-01T14:00:00Z', '2027-02-01T13:59:00Z', '2027-01-30T14:00:00Z'].map(
    (occurredAt) => buildNote({ category: 'food', occurredAt }),
  );

  expect(listEntries('Meals', { notes, hourCount })).toHaveLength(expectedCount);
});

test('an event in progress is coming up, and one after the period is not', () => {
  const events = [
    buildEvent({ startAt: '2027-02-02T13:30:00Z', endAt: '2027-02-02T14:30:00Z' }),
    buildEvent({ startAt: '2027-02-03T14:01:00Z' }),
  ];

  expect(listEntries('Coming up', { events })).toMatchObject([
    { time: '08:30', details: ['Until 9:30 a.m.'] },
  ]);
});

test('an earlier task says that it is not done', () => {
  const events = [buildEvent({ type: 'task', startAt: '2027-02-02T01:00:00Z' })];

  expect(listEntries('Earlier events', { events })).toMatchObject([{ details: ['Not done yet'] }]);
});

test.each([
  ['may not see', { child: { rights: { ...NO_RIGHTS, calendar: 'view' } } }],
  ['left out', { excludedAreas: ['meds', 'notes'] }],
])('omits the areas that the user %s', (_, options) => {
  expect(buildCareSummary(options).sections).toMatchObject([{ title: 'Coming up' }]);
});
