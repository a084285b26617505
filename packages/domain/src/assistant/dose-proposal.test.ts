import { randomUUID } from 'node:crypto';

import { expect, test } from 'vitest';

import { createDoseProposal } from './dose-proposal.ts';
import {
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';

const medication = buildMedication();

/** The dose occurred on 2 February at `time`. */
function proposeDose({ time, schedule, stops = [], ...fields }) {
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication, schedule)],
    stops,
  });
  const extractedDose = {
    medicationId: medication.id,
    status: 'taken',
    occurredAt: { date: '2027-02-02', time },
    scheduledTime: null,
    statedDose: null,
    ...fields,
  };
  return createDoseProposal(
    extractedDose,
    { records, timeZone: 'America/Toronto' },
    { now: new Date('2027-02-03T12:00:00Z'), generateId: randomUUID },
  );
}

test('matches the nearest scheduled dose', () => {
  expect(proposeDose({ time: '19:40', schedule: { times: ['08:00', '20:00'] } })).toMatchObject({
    scheduledDate: '2027-02-02',
    scheduledTime: '20:00',
    occurredAt: '2027-02-03T00:40:00.000Z',
  });
});

test('matches the dose that the user named, although another is nearer', () => {
  const proposal = proposeDose({
    time: '15:00',
    scheduledTime: '08:00',
    schedule: { times: ['08:00', '20:00'] },
  });

  expect(proposal.scheduledTime).toBe('08:00');
});

test("a dose given just after midnight is the previous evening's", () => {
  expect(proposeDose({ time: '00:20', schedule: { times: ['22:00'] } }).scheduledDate).toBe(
    '2027-02-01',
  );
});

test("a late dose is never the next day's", () => {
  expect(proposeDose({ time: '23:00', schedule: { times: ['08:00'] } }).scheduledDate).toBe(
    '2027-02-02',
  );
});

test("a dose given at 03:00 is not the coming evening's", () => {
  expect(proposeDose({ time: '03:00', schedule: { times: ['19:30'] } }).scheduledDate).toBe(
    '2027-02-01',
  );
});

test("a midnight dose given at 23:45 is the next date's", () => {
  expect(proposeDose({ time: '23:45', schedule: { times: ['00:00', '12:00'] } })).toMatchObject({
    scheduledDate: '2027-02-03',
    scheduledTime: '00:00',
  });
});

test.each([
  [5, expect.objectContaining({ scheduledTime: '16:00' })],
  [10, 'higherAmount'],
  [2.5, 'lowerAmount'],
])('compares a stated %d mg with the amount for that time', (statedDose, expected) => {
  const schedule = {
    dose: 10,
    times: ['08:00', '16:00'],
    doseOverrides: [{ time: '16:00', dose: 5 }],
  };

  expect(proposeDose({ time: '16:10', statedDose, schedule })).toEqual(expected);
});

test('an as-needed dose has no scheduled time', () => {
  expect(proposeDose({ time: '20:00', schedule: { frequency: 'asNeeded' } })).toMatchObject({
    scheduledDate: null,
    scheduledTime: null,
  });
});

test.each([
  ['an unknown medication', { medicationId: randomUUID() }],
  ['a stopped medication', { stops: [buildStop(medication)] }],
  [
    'a stopped as-needed medication',
    { stops: [buildStop(medication)], schedule: { frequency: 'asNeeded' } },
  ],
  ['a skipped as-needed dose', { status: 'skipped', schedule: { frequency: 'asNeeded' } }],
  ['a skipped dose of another amount', { status: 'skipped', statedDose: 15 }],
])('proposes nothing for %s', (_, fields) => {
  expect(proposeDose({ time: '08:00', ...fields })).toBe('notScheduled');
});
