import { expect, test } from 'vitest';

import { formatDosage } from './labels.ts';
import { buildMedication, buildSchedule } from '../../test/build-medication.ts';

const medication = buildMedication();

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
