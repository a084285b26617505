import { describe, expect, test } from 'vitest';

import { listDoseWarnings } from './dose-warnings.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';

const child = { timeZone: 'America/Toronto', archivedPeriods: [] };
const medication = buildMedication();

function listWarnings({ schedule, doseLogs = [], scheduledTime = null, instant }) {
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication, schedule)],
    doseLogs,
  });
  const dose = {
    medicationId: medication.id,
    scheduledDate: scheduledTime && '2027-02-01',
    scheduledTime,
  };
  return listDoseWarnings(records, dose, child, new Date(instant));
}

describe('a scheduled dose', () => {
  const instant = '2027-02-01T08:05-05:00';
  const schedule = { times: ['08:00', '20:00'] };

  test('has no warning when only another time of the day was taken', () => {
    expect(
      listWarnings({
        schedule,
        doseLogs: [buildDoseLog(medication)],
        scheduledTime: '20:00',
        instant: '2027-02-01T20:00-05:00',
      }),
    ).toEqual([]);
  });

  test('warns when it is already taken', () => {
    const doseLog = buildDoseLog(medication);

    expect(listWarnings({ doseLogs: [doseLog], scheduledTime: '08:00', instant })).toEqual([
      { kind: 'alreadyTaken', doseLog },
    ]);
  });

  test('has no warning when it was only skipped', () => {
    expect(
      listWarnings({
        doseLogs: [buildDoseLog(medication, { status: 'skipped' })],
        scheduledTime: '08:00',
        instant,
      }),
    ).toEqual([]);
  });

  test('warns when it was taken that day at a time that is no longer scheduled', () => {
    const doseLog = buildDoseLog(medication, { scheduledTime: '08:00' });

    expect(
      listWarnings({
        schedule: { times: ['09:00'] },
        doseLogs: [doseLog],
        scheduledTime: '09:00',
        instant,
      }),
    ).toEqual([{ kind: 'takenOffSchedule', doseLog }]);
  });

  test("warns when the evening's dose is chosen while the morning's is due", () => {
    expect(listWarnings({ schedule, scheduledTime: '20:00', instant })).toEqual([
      { kind: 'nearerDoseDue', scheduledAt: new Date('2027-02-01T08:00-05:00') },
    ]);
  });

  test("warns when the evening's dose is chosen just after the morning's was taken", () => {
    const doseLog = buildDoseLog(medication);

    expect(
      listWarnings({ schedule, doseLogs: [doseLog], scheduledTime: '20:00', instant }),
    ).toEqual([{ kind: 'nearbyDoseTaken', doseLog }]);
  });

  test('warns at 12:00 when the 08:00 dose was given at 11:30', () => {
    const doseLog = buildDoseLog(medication, { administeredAt: '2027-02-01T16:30:00.000Z' });

    expect(
      listWarnings({
        schedule: { times: ['08:00', '12:00'] },
        doseLogs: [doseLog],
        scheduledTime: '12:00',
        instant: '2027-02-01T12:00-05:00',
      }),
    ).toEqual([{ kind: 'nearbyDoseTaken', doseLog }]);
  });

  test.each([
    ['17:59', ['scheduledLater']],
    ['18:00', []],
  ])('of 20:00, recorded at %s, has the warnings %j', (time, expectedKinds) => {
    const warnings = listWarnings({
      schedule: { times: ['20:00'] },
      scheduledTime: '20:00',
      instant: `2027-02-01T${time}-05:00`,
    });

    expect(warnings.map(({ kind }) => kind)).toEqual(expectedKinds);
  });
});

describe('an as-needed dose', () => {
  const twoPerDay = { frequency: 'asNeeded', maximumDosesPer24Hours: 2 };
  const sixHoursApart = { frequency: 'asNeeded', minimumIntervalMinutes: 360 };
  const buildLogs = (...times) =>
    times.map((time) =>
      buildAsNeededLog(medication, new Date(`2027-02-01T${time}-05:00`).toISOString()),
    );

  test('warns at 06:00 when two doses, the maximum, were given at 14:00 and 22:00', () => {
    expect(
      listWarnings({
        schedule: twoPerDay,
        doseLogs: buildLogs('14:00', '22:00'),
        instant: '2027-02-02T06:00-05:00',
      }),
    ).toEqual([{ kind: 'maximumDoses', doseCount: 2, maximumCount: 2 }]);
  });

  test('stops counting a dose after 24 hours', () => {
    expect(
      listWarnings({
        schedule: twoPerDay,
        doseLogs: buildLogs('14:00', '22:00'),
        instant: '2027-02-02T14:00-05:00',
      }),
    ).toEqual([]);
  });

  test('counts later doses when it is recorded for an earlier time', () => {
    expect(
      listWarnings({
        schedule: twoPerDay,
        doseLogs: buildLogs('14:00', '22:00'),
        instant: '2027-02-01T06:00-05:00',
      }),
    ).toMatchObject([{ kind: 'maximumDoses' }]);
  });

  test('warns at 22:00 that a 6-hour interval from 20:00 ends at 02:00', () => {
    const doseLogs = buildLogs('20:00');

    expect(
      listWarnings({ schedule: sixHoursApart, doseLogs, instant: '2027-02-01T22:00-05:00' }),
    ).toEqual([
      {
        kind: 'minimumInterval',
        doseLog: doseLogs[0],
        intervalEndAt: new Date('2027-02-02T02:00-05:00'),
      },
    ]);
  });

  test('has no warning once the interval has ended', () => {
    expect(
      listWarnings({
        schedule: sixHoursApart,
        doseLogs: buildLogs('20:00'),
        instant: '2027-02-02T02:00-05:00',
      }),
    ).toEqual([]);
  });

  test('has no limit unless the parent entered one', () => {
    expect(
      listWarnings({
        schedule: { frequency: 'asNeeded' },
        doseLogs: buildLogs('18:00', '19:00', '20:00'),
        instant: '2027-02-01T21:00-05:00',
      }),
    ).toEqual([]);
  });

  test('warns about a dose recorded minutes ago, even without limits', () => {
    expect(
      listWarnings({
        schedule: { frequency: 'asNeeded' },
        doseLogs: buildLogs('20:00'),
        instant: '2027-02-01T20:05-05:00',
      }),
    ).toMatchObject([{ kind: 'alreadyTaken' }]);
  });
});
