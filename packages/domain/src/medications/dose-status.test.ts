import { expect, test } from 'vitest';

import { getDoseStatus } from './dose-status.ts';

test.each([
  ['2027-02-01T16:59:59Z', 'due'],
  ['2027-02-01T17:00:00Z', 'missed'],
])('at %s, a dose of 13:00Z without a log is %s', (now, expectedStatus) => {
  expect(getDoseStatus(new Date('2027-02-01T13:00:00Z'), [], new Date(now))).toBe(expectedStatus);
});
