import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { listDoseOutcomes, listDoses } from './doses.ts';
import {
  buildDoseLog,
  buildMedication,
  buildMedicationRecords,
  buildSchedule,
  buildStop,
} from '../../test/build-medication.ts';
import { listDates } from '../time/dates.ts';

const medication = buildMedication({ createdAt: '2027-02-02T18:00:00.000Z' });
const records = buildMedicationRecords({
  medications: [medication],
  schedules: [buildSchedule(medication, { times: ['08:00', '20:00'] })],
  stops: [
    buildStop(medication, {
      startDate: '2027-02-04',
      endDate: '2027-02-04',
      restartedAt: '2027-02-05T18:00:00.000Z',
    }),
  ],
});
const query = {
  child: {
    timeZone: 'America/Toronto',
    archivedPeriods: [{ startAt: '2027-02-06T18:00:00.000Z', endAt: '2027-02-07T18:00:00.000Z' }],
  },
  startDate: '2027-02-01',
  endDate: '2027-02-09',
  now: new Date('2027-02-09T15:00:00Z'),
};

const logFieldsArbitrary = fc.record({
  scheduledDate: fc.constantFrom(...listDates({ startDate: '2027-01-31', endDate: '2027-02-10' })),
  scheduledTime: fc.constantFrom('08:00', '12:00', '20:00'),
  status: fc.constantFrom('taken', 'skipped'),
  deletedAt: fc.constantFrom(null, null, '2027-02-09T00:00:00.000Z'),
});

test('listDoseOutcomes has the dates and statuses of listDoses', async () => {
  const samples = await fc.sample(fc.array(logFieldsArbitrary, { maxLength: 30, size: 'max' }), {
    seed: 1,
    numRuns: 100,
  });

  for (const logFields of samples) {
    const doseLogs = logFields.map((fields) => buildDoseLog(medication, fields));
    const outcomes = listDoseOutcomes({ ...records, doseLogs }, query);
    const doses = listDoses({ ...records, doseLogs }, query);

    expect(outcomes.map(({ date, status }) => `${date} ${status}`).sort()).toEqual(
      doses.map(({ scheduledDate, status }) => `${scheduledDate} ${status}`).sort(),
    );
  }
});
