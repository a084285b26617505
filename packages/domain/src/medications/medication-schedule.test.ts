import { expect, test } from 'vitest';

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
