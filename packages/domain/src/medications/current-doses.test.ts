import { describe, expect, test } from 'vitest';

import { listCurrentDoses } from './current-doses.ts';
import {
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';

const child = { timeZone: 'America/Toronto', archivedPeriods: [] };
const medication = buildMedication({ startDate: '2027-02-01' });

describe("Monday's 22:00 dose", () => {
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication, { times: ['22:00'] })],
  });
  const afterMidnight = new Date('2027-02-02T00:20-05:00');

  test('is still current at 00:20 on Tuesday', () => {
    expect(listCurrentDoses(records, child, afterMidnight)[0]).toMatchObject({
      scheduledDate: '2027-02-01',
      status: 'due',
    });
  });

  test("recorded at 00:20 leaves Tuesday's due", () => {
    const doseLogs = [
      buildDoseLog(medication, {
        scheduledTime: '22:00',
        administeredAt: afterMidnight.toISOString(),
      }),
    ];

    expect(listCurrentDoses({ ...records, doseLogs }, child, afterMidnight)).toMatchObject([
      { scheduledDate: '2027-02-01', status: 'taken' },
      { scheduledDate: '2027-02-02', status: 'due' },
    ]);
  });

  test('is no longer current once it is missed', () => {
    expect(listCurrentDoses(records, child, new Date('2027-02-02T02:00-05:00'))).toMatchObject([
      { scheduledDate: '2027-02-02' },
    ]);
  });
});
