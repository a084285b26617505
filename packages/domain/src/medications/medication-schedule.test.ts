import { expect, test } from 'vitest';

import { formatDosage } from './labels.ts';
import { medicationScheduleFields, medicationScheduleSchema } from './medication-schedule.ts';
import { buildMedication, buildSchedule } from '../../test/build-medication.ts';
import { parseDecimal } from '../validation/parse-decimal.ts';
import { validateInput } from '../validation/validate-input.ts';

const medication = buildMedication();

test.each([
  ['.5', 0.5],
  ['2,5', 2.5],
  [' 10 ', 10],
])('a typed dose of "%s" is %d', (text, expectedDose) => {
  expect(medicationScheduleFields.dose.validateSync(parseDecimal(text).value)).toBe(expectedDose);
});

test.each([
  ['a dose of 0', { dose: 0 }],
  ['a negative dose', { dose: -1 }],
  ['a dose of "1 2"', { dose: '1 2' }],
  ['an override of 0', { doseOverrides: [{ time: '08:00', dose: 0 }] }],
  ['a null override', { doseOverrides: [null] }],
  ['no time', { times: [] }],
  ['times that are not a list', { times: 8 }],
  ['absent times', { times: undefined }],
  ['a repeated time', { times: ['08:00', '08:00'] }],
  ['selected days without a day', { frequency: 'selectedDays' }],
])('a schedule with %s is invalid', (_, overrides) => {
  expect(
    validateInput(medicationScheduleSchema, buildSchedule(medication, overrides)).isValid,
  ).toBe(false);
});

test.each([
  [{ dose: 0.025, times: ['20:00', '08:00'] }, '0.025 mg · Every day at 8:00 a.m. and 8:00 p.m.'],
  [{ frequency: 'selectedDays', daysOfWeek: [5, 1, 3] }, '10 mg · Mon, Wed and Fri at 8:00 a.m.'],
  [
    { frequency: 'asNeeded', minimumIntervalMinutes: 360, maximumDosesPer24Hours: 2 },
    '10 mg · As needed, at least 6 hours apart, at most 2 doses in 24 hours',
  ],
])('formats %o', (overrides, expectedText) => {
  expect(formatDosage(buildSchedule(medication, overrides))).toBe(expectedText);
});
