import { expect, test } from 'vitest';

import { formatEventTimes } from './labels.ts';
import { ONTARIO_TIME_ZONE } from '../time/time-zones.ts';

const options = { timeZone: ONTARIO_TIME_ZONE, now: new Date('2027-02-01T15:00:00Z') };
const startAt = '2027-02-02T21:00:00Z';

test.each([
  [null, 'Tomorrow, 4:00 p.m.'],
  ['2027-02-02T21:45:00Z', 'Tomorrow, 4:00 to 4:45 p.m.'],
  ['2027-02-03T12:00:00Z', 'Tomorrow, 4:00 p.m. to Wed, Feb 3, 7:00 a.m.'],
])('formats endAt=%s as "%s"', (endAt, expectedText) => {
  expect(formatEventTimes({ startAt, endAt }, options)).toBe(expectedText);
});

test('names both day periods of an event that crosses noon', () => {
  const times = { startAt: '2027-02-02T16:00:00Z', endAt: '2027-02-02T17:00:00Z' };

  expect(formatEventTimes(times, options)).toBe('Tomorrow, 11:00 a.m. to 12:00 p.m.');
});

test('omits the date that the heading shows', () => {
  const text = formatEventTimes(
    { startAt, endAt: null },
    { ...options, headingDate: '2027-02-02' },
  );

  expect(text).toBe('4:00 p.m.');
});
