import { describe, expect, test } from 'vitest';

import { getAdherence, listAdherenceByMedication } from './adherence.ts';
import { listDoses } from './doses.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildSchoolBreak,
  buildStop,
} from '../../test/build-medication.ts';

const child = { timeZone: 'America/Toronto', archivedPeriods: [] };
const medication = buildMedication({ startDate: '2027-02-01' });
const februaryQuery = {
  child,
  now: new Date('2027-03-01T12:00-05:00'),
  startDate: '2027-02-01',
  endDate: '2027-02-28',
};
const firstDayQuery = { ...februaryQuery, endDate: '2027-02-01' };

function buildRecords({ schedule, ...overrides } = {}) {
  return buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication, schedule)],
    ...overrides,
  });
}

test('a dose taken by one user and later skipped by another is taken, with both logs', () => {
  const doseLogs = [
    buildDoseLog(medication),
    buildDoseLog(medication, { status: 'skipped', recordedAt: '2027-02-01T15:00:00Z' }),
  ];

  expect(listDoses(buildRecords({ doseLogs }), firstDayQuery)).toMatchObject([
    { status: 'taken', doseLogs },
  ]);
});

test('a dose skipped at 10 mg shows the 5 mg that the schedule changed to on that day', () => {
  const doseLogs = [buildDoseLog(medication, { status: 'skipped', dose: 10 })];

  expect(listDoses(buildRecords({ schedule: { dose: 5 }, doseLogs }), firstDayQuery)).toMatchObject(
    [{ status: 'skipped', dose: 5 }],
  );
});

test('an undone log does not count', () => {
  const doseLogs = [buildDoseLog(medication, { deletedAt: '2027-02-01T14:00:00Z' })];

  expect(listDoses(buildRecords({ doseLogs }), firstDayQuery)).toMatchObject([
    { status: 'missed', doseLogs: [] },
  ]);
});

test('taken doses keep the amount of their logs when the schedule says otherwise', () => {
  const doseLogs = [1, 2, 3, 4, 5].map((day) =>
    buildDoseLog(medication, { scheduledDate: `2027-02-0${day}`, dose: 10 }),
  );

  const doses = listDoses(buildRecords({ schedule: { dose: 15 }, doseLogs }), {
    ...februaryQuery,
    endDate: '2027-02-06',
  });

  expect(doses.map(({ dose }) => dose)).toEqual([10, 10, 10, 10, 10, 15]);
});

test('a log stays when its dose is no longer scheduled', () => {
  const records = buildRecords({
    stops: [buildStop(medication)],
    doseLogs: [buildDoseLog(medication)],
  });

  expect(listDoses(records, februaryQuery)).toMatchObject([{ status: 'taken', isOrphaned: true }]);
});

test('a medication has no missed dose before its createdAt', () => {
  const enteredLate = { ...medication, startDate: '2026-02-01', createdAt: '2027-02-01T20:00:00Z' };
  const records = buildRecords({
    medications: [enteredLate],
    schedules: [buildSchedule(enteredLate, { times: ['08:00', '19:00'] })],
  });

  const doses = listDoses(records, { ...firstDayQuery, startDate: '2026-02-01' });

  expect(doses).toMatchObject([{ scheduledDate: '2027-02-01', scheduledTime: '19:00' }]);
});

test('no dose is missed while the child is archived', () => {
  const archivedPeriods = [{ startAt: '2027-02-02T00:00:00Z', endAt: '2027-02-28T00:00:00Z' }];

  const doses = listDoses(buildRecords(), {
    ...februaryQuery,
    child: { ...child, archivedPeriods },
  });

  expect(doses.map(({ scheduledDate }) => scheduledDate)).toEqual(['2027-02-01', '2027-02-28']);
});

describe('adherence', () => {
  test('is 18 of 18 when every school-day dose of February is taken', () => {
    const schoolBreaks = [buildSchoolBreak('2027-02-12'), buildSchoolBreak('2027-02-15')];
    const records = buildRecords({ schedule: { frequency: 'schoolDays' }, schoolBreaks });
    const doseLogs = listDoses(records, februaryQuery).map(({ scheduledDate }) =>
      buildDoseLog(medication, { scheduledDate }),
    );

    expect(getAdherence(listDoses({ ...records, doseLogs }, februaryQuery))).toMatchObject({
      takenCount: 18,
      totalCount: 18,
      percentage: 100,
    });
  });

  test('counts a dose that was recorded after it showed as missed', () => {
    const doseLogs = [
      buildDoseLog(medication, {
        administeredAt: '2027-02-01T12:50:00Z',
        recordedAt: '2027-02-01T23:00:00Z',
      }),
    ];

    expect(getAdherence(listDoses(buildRecords({ doseLogs }), firstDayQuery))).toMatchObject({
      takenCount: 1,
      missedCount: 0,
    });
  });

  test('counts two taken logs of one dose once', () => {
    const doseLogs = [buildDoseLog(medication), buildDoseLog(medication)];

    expect(getAdherence(listDoses(buildRecords({ doseLogs }), firstDayQuery)).takenCount).toBe(1);
  });

  test('excludes due doses', () => {
    const doses = ['taken', 'taken', 'skipped', 'missed', 'due'].map((status) => ({ status }));

    expect(getAdherence(doses).percentage).toBe(50);
  });

  test('excludes as-needed uses', () => {
    const doseLogs = [2, 4, 6].map((day) =>
      buildAsNeededLog(medication, `2027-02-0${day}T02:00:00Z`),
    );
    const records = buildRecords({ schedule: { frequency: 'asNeeded' }, doseLogs });

    expect(getAdherence(listDoses(records, februaryQuery))).toMatchObject({
      totalCount: 0,
      percentage: null,
    });
  });

  test('is counted for each medication', () => {
    const other = buildMedication({ name: 'Intuniv' });
    const medications = [medication, other];
    const records = buildRecords({
      medications,
      schedules: medications.map((item) => buildSchedule(item)),
      doseLogs: [buildDoseLog(other)],
    });

    expect(listAdherenceByMedication(listDoses(records, firstDayQuery))).toMatchObject([
      { medication, percentage: 0 },
      { medication: other, percentage: 100 },
    ]);
  });
});
