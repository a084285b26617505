import { describe, expect, test } from 'vitest';

import { listDoses } from './doses.ts';
import { formatMedicationChange, listMedicationChanges } from './medication-changes.ts';
import { getMedicationStatus } from './medication-status.ts';
import { buildRestartWrites } from './restart.ts';
import {
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';

const medication = buildMedication({ startDate: '2027-02-01' });
const schedule = buildSchedule(medication, { times: ['08:00', '20:00'] });

function listChangeTexts(overrides) {
  const records = buildMedicationRecords({
    medications: [medication],
    schedules: [schedule],
    ...overrides,
  });
  return listMedicationChanges(records).map(
    (change) => `${change.date} ${formatMedicationChange(change)}`,
  );
}

test('a titration of three steps is a start and two changes', () => {
  const schedules = [
    buildSchedule(medication),
    buildSchedule(medication, { effectiveDate: '2027-02-08', dose: 15 }),
    buildSchedule(medication, { effectiveDate: '2027-02-22', dose: 20 }),
  ];

  expect(listChangeTexts({ schedules })).toEqual([
    '2027-02-01 Started Biphentin, 10 mg',
    '2027-02-08 Biphentin changed from 10 mg to 15 mg',
    '2027-02-22 Biphentin changed from 15 mg to 20 mg',
  ]);
});

test('a new schedule with the same amount and times is not a change', () => {
  const schedules = [schedule, { ...schedule, effectiveDate: '2027-02-08', strength: '5 mg' }];

  expect(listChangeTexts({ schedules })).toHaveLength(1);
});

test('the day after endDate is a stop', () => {
  expect(listChangeTexts({ medications: [{ ...medication, endDate: '2027-02-10' }] })).toContain(
    '2027-02-11 Stopped Biphentin',
  );
});

describe('a restart at 15:00 on 16 February', () => {
  const restart = {
    medication,
    restartDate: '2027-02-16',
    now: new Date('2027-02-16T15:00-05:00'),
    newStopId: 'new',
  };
  const stop = buildStop(medication, { startDate: '2027-02-02' });

  test('leaves no dose between a stop at noon and the restart', () => {
    const { medicationStops } = buildRestartWrites({ ...restart, stops: [stop] });
    const doseLogs = [buildDoseLog(medication, { scheduledDate: '2027-02-02' })];
    const records = buildMedicationRecords({
      medications: [medication],
      schedules: [schedule],
      stops: medicationStops,
      doseLogs,
    });
    const child = { timeZone: 'America/Toronto', archivedPeriods: [] };

    expect(
      listDoses(records, {
        child,
        now: restart.now,
        startDate: '2027-02-02',
        endDate: '2027-02-16',
      }),
    ).toMatchObject([
      { scheduledDate: '2027-02-02', scheduledTime: '08:00', status: 'taken' },
      { scheduledDate: '2027-02-16', scheduledTime: '20:00', status: 'due' },
    ]);
  });

  test('keeps the stop among the changes', () => {
    const { medicationStops } = buildRestartWrites({ ...restart, stops: [stop] });

    expect(listChangeTexts({ stops: medicationStops }).slice(1)).toEqual([
      '2027-02-02 Stopped Biphentin',
      '2027-02-16 Restarted Biphentin, 10 mg',
    ]);
  });

  test('ends the stops of two devices', () => {
    const { medicationStops } = buildRestartWrites({
      ...restart,
      stops: [stop, buildStop(medication, { startDate: '2027-02-03' })],
    });

    expect(getMedicationStatus(medication, medicationStops, '2027-02-16')).toBe('active');
  });

  test('deletes a stop of the same day', () => {
    const { medicationStops } = buildRestartWrites({
      ...restart,
      stops: [buildStop(medication, { startDate: '2027-02-16' })],
    });

    expect(medicationStops).toMatchObject([{ deletedAt: restart.now.toISOString() }]);
  });

  test('replaces a past endDate with a stop over the gap', () => {
    const writes = buildRestartWrites({
      ...restart,
      medication: { ...medication, endDate: '2027-02-05' },
      stops: [],
    });

    expect(writes).toMatchObject({
      medications: [{ endDate: null }],
      medicationStops: [{ startDate: '2027-02-06', endDate: '2027-02-15' }],
    });
  });
});
