import { expect, test } from 'vitest';

import { getEndDate, getExpiresAt, isAccessWidened } from './membership.ts';
import { NO_RIGHTS } from './rights.ts';

const TIME_ZONE = 'America/Toronto';

test.each([
  ['2027-02-01', '2027-02-02T05:00:00.000Z'],
  ['2027-03-14', '2027-03-15T04:00:00.000Z'],
  ['2027-11-07', '2027-11-08T05:00:00.000Z'],
])("endDate=%s lasts until midnight in the child's zone", (endDate, expiresAt) => {
  expect(getExpiresAt(endDate, TIME_ZONE)).toBe(expiresAt);
  expect(getEndDate(expiresAt, TIME_ZONE)).toBe(endDate);
});

test.each([
  ['the same grant', { meds: 'log' }, '2027-06-01T04:00:00Z', false],
  ['a lower level', { meds: 'view' }, '2027-06-01T04:00:00Z', false],
  ['an earlier end', { meds: 'log' }, '2027-05-01T04:00:00Z', false],
  ['a higher level', { meds: 'edit' }, '2027-06-01T04:00:00Z', true],
  ['another area in exchange', { notes: 'view' }, '2027-06-01T04:00:00Z', true],
  ['a later end', { meds: 'log' }, '2027-07-01T04:00:00Z', true],
  ['no end', { meds: 'log' }, null, true],
])('isAccessWidened compares %s', (_, rights, expiresAt, expected) => {
  const oldGrant = { rights: { ...NO_RIGHTS, meds: 'log' }, expiresAt: '2027-06-01T04:00:00.000Z' };
  const newGrant = { rights: { ...NO_RIGHTS, ...rights }, expiresAt };

  expect(isAccessWidened(oldGrant, newGrant)).toBe(expected);
});
