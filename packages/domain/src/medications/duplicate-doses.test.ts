import { describe, expect, test } from 'vitest';

import { listDuplicateDoses } from './duplicate-doses.ts';
import {
  buildAsNeededLog,
  buildDoseLog,
  buildMedication,
  buildSchedule,
} from '../../test/build-medication.ts';

const medication = buildMedication();

function listDuplicates(doseLogs, scheduleOverrides) {
  return listDuplicateDoses(
    { doseLogs, schedules: [buildSchedule(medication, scheduleOverrides)] },
    'America/Toronto',
  );
}

test('two taken logs of one dose are a duplicate', () => {
  const doseLogs = [
    buildDoseLog(medication, { administeredAt: '2027-02-01T12:55:00Z' }),
    buildDoseLog(medication),
  ];

  expect(listDuplicates(doseLogs)).toEqual([
    { medicationId: medication.id, date: '2027-02-01', doseLogs },
  ]);
});

test.each([
  ['skipped', { status: 'skipped' }],
  ['undone', { deletedAt: '2027-02-01T14:00:00Z' }],
  ['for another time', { scheduledTime: '12:00' }],
  ['marked as the same dose', { sameDoseAsLogId: 'first' }],
])('a second log that is %s is not a duplicate', (_, overrides) => {
  expect(
    listDuplicates([
      buildDoseLog(medication, { id: 'first' }),
      buildDoseLog(medication, overrides),
    ]),
  ).toEqual([]);
});

test.each([
  ['two users within the interval', 'sam', '2027-02-01T22:00:00Z', 1],
  ['two users a full interval apart', 'sam', '2027-02-02T02:00:00Z', 0],
  ['one user, who was warned', 'dana', '2027-02-01T22:00:00Z', 0],
])(
  'as-needed doses by %s (%s at %s) give %i duplicates',
  (_, recordedBy, administeredAt, expectedCount) => {
    const doseLogs = [
      buildAsNeededLog(medication, '2027-02-01T20:00:00Z', { recordedBy: 'dana' }),
      buildAsNeededLog(medication, administeredAt, { recordedBy }),
    ];

    expect(
      listDuplicates(doseLogs, { frequency: 'asNeeded', minimumIntervalMinutes: 360 }),
    ).toHaveLength(expectedCount);
  },
);

describe('after a change of times', () => {
  function countDuplicates(oldTimes, newTimes, recordersByTime) {
    const schedules = [
      buildSchedule(medication, { times: oldTimes }),
      buildSchedule(medication, { times: newTimes, effectiveDate: '2027-02-01' }),
    ];
    const doseLogs = Object.entries(recordersByTime).map(([scheduledTime, recordedBy]) =>
      buildDoseLog(medication, { scheduledTime, recordedBy }),
    );
    return listDuplicateDoses({ doseLogs, schedules }, 'America/Toronto').length;
  }

  test.each([
    [['08:00'], ['19:00'], { '08:00': 'sam', '19:00': 'dana' }],
    [['08:00', '20:00'], ['09:00', '19:00'], { '20:00': 'sam', '19:00': 'dana' }],
  ])(
    'from %j to %j, logs of the old and the new time are a duplicate',
    (oldTimes, newTimes, recordersByTime) => {
      expect(countDuplicates(oldTimes, newTimes, recordersByTime)).toBe(1);
    },
  );

  test('a log of the old time is no duplicate of a dose that did not move', () => {
    const recordersByTime = { '08:00': 'dana', '12:00': 'sam' };

    expect(countDuplicates(['08:00', '12:00'], ['08:00', '17:00'], recordersByTime)).toBe(0);
  });

  test('one user who follows the old times causes no duplicate', () => {
    const recordersByTime = { '08:00': 'sam', '12:00': 'sam' };

    expect(countDuplicates(['08:00', '12:00'], ['09:00'], recordersByTime)).toBe(0);
  });

  test('two logs of one old time are a duplicate, also with another old time between them', () => {
    const doseLogs = [
      buildDoseLog(medication, { scheduledTime: '08:00' }),
      buildDoseLog(medication, { scheduledTime: '12:00' }),
      buildDoseLog(medication, { scheduledTime: '08:00', administeredAt: '2027-02-01T18:00:00Z' }),
    ];

    expect(listDuplicates(doseLogs, { times: ['09:00'] })).toMatchObject([
      { doseLogs: [doseLogs[0], doseLogs[2]] },
    ]);
  });
});
