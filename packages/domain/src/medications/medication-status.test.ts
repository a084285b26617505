import { expect, test } from 'vitest';

import { getMedicationStatus } from './medication-status.ts';
import { buildMedication, buildStop } from '../../test/build-medication.ts';

const medication = buildMedication({ startDate: '2027-02-01' });

test.each([
  ['2027-01-31', 'upcoming'],
  ['2027-02-01', 'active'],
  ['2027-02-05', 'upcoming'],
  ['2027-02-10', 'stopped'],
])('on %s, a medication with a closed and an open stop is %s', (date, expectedStatus) => {
  const stops = [
    buildStop(medication, { startDate: '2027-02-04', endDate: '2027-02-05' }),
    buildStop(medication, { startDate: '2027-02-10' }),
  ];

  expect(getMedicationStatus(medication, stops, date)).toBe(expectedStatus);
});
