import { expect, test } from 'vitest';

import { listAdjacentDoses } from './adjacent-doses.ts';
import {
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
} from '../../test/build-medication.ts';

test('in a new time zone, the last dose keeps its instant and the next follows the new clock', () => {
  const medication = buildMedication({ startDate: '2027-02-01' });
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [buildSchedule(medication)],
    doseLogs: [buildDoseLog(medication)],
  });

  const adjacentDoses = listAdjacentDoses(
    records,
    { timeZone: 'America/Regina', archivedPeriods: [] },
    new Date('2027-02-01T13:30:00Z'),
  );

  expect(adjacentDoses).toMatchObject([
    { lastTakenAt: '2027-02-01T13:00:00.000Z', nextScheduledAt: new Date('2027-02-02T14:00:00Z') },
  ]);
});
