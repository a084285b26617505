import { expect, test } from 'vitest';

import { createCachedGetLocalHour } from './local-time-cache.ts';

test.each([
  ['2027-02-01T04:59:00.000Z', 'America/Toronto', 23],
  ['2027-03-14T06:59:00.000Z', 'America/Toronto', 1],
  ['2027-03-14T07:00:00.000Z', 'America/Toronto', 3],
  ['2027-07-01T19:00:00.000Z', 'America/Toronto', 15],
  ['2027-11-07T05:30:00.000Z', 'America/Toronto', 1],
  ['2027-11-07T06:30:00.000Z', 'America/Toronto', 1],
  ['2027-02-01T12:29:00.000Z', 'America/St_Johns', 8],
])('%s in %s is in hour %i', (instant, timeZone, expectedHour) => {
  expect(createCachedGetLocalHour(timeZone)(instant)).toBe(expectedHour);
});
