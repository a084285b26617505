import { expect, test } from 'vitest';

import { getDefaultWakingTime, getSleepHours, getWakingInstant } from './sleep-times.ts';
import { ONTARIO_TIME_ZONE } from '../time/time-zones.ts';

test('a bedtime after midnight lies on the waking date', () => {
  expect(getSleepHours('00:40', new Date('2027-02-02T07:00-05:00'), ONTARIO_TIME_ZONE)).toBe(6.33);
});

test.each([
  ['in the evening ended that morning', '2027-02-02T21:00-05:00'],
  ['just after midnight ended on the previous date', '2027-02-03T00:30-05:00'],
])('a night logged %s', (_, now) => {
  expect(getWakingInstant('07:00', new Date(now), ONTARIO_TIME_ZONE)).toEqual(
    new Date('2027-02-02T07:00-05:00'),
  );
});

test('a waking at 03:00 that is logged at 03:30 lies on that date', () => {
  expect(getWakingInstant('03:00', new Date('2027-02-02T03:30-05:00'), ONTARIO_TIME_ZONE)).toEqual(
    new Date('2027-02-02T03:00-05:00'),
  );
});

test('a waking time later this morning is rejected', () => {
  expect(
    getWakingInstant('07:00', new Date('2027-02-02T06:50-05:00'), ONTARIO_TIME_ZONE),
  ).toBeNull();
});

test('early in the morning, the default waking time is the current time', () => {
  expect(getDefaultWakingTime(new Date('2027-02-02T05:20-05:00'), ONTARIO_TIME_ZONE)).toBe('05:20');
});
