import { expect, test } from 'vitest';

import { resolveAdministeredAt } from './administered-at.ts';

test.each([
  ['21:30', '2027-02-01T21:30-05:00'],
  ['00:20', '2027-02-02T00:20-05:00'],
])("Monday's 22:00 dose, given at %s, was given at %s", (time, expectedInstant) => {
  const dose = { scheduledDate: '2027-02-01', scheduledTime: '22:00' };

  expect(resolveAdministeredAt(dose, time, 'America/Toronto')).toEqual(new Date(expectedInstant));
});
