import { expect, test } from 'vitest';

import { getInsightRange, isRangeInPlan, RANGE_KEYS } from './ranges.ts';

test.each([
  ['7days', '2027-05-25'],
  ['30days', '2027-05-02'],
  ['3months', '2027-03-01'],
  ['1year', '2026-06-01'],
  ['all', '2020-02-29'],
])('on 31 May 2027, the range %s starts on %s', (rangeKey, startDate) => {
  const range = getInsightRange(rangeKey, '2027-05-31', '2020-02-29');

  expect(range).toEqual({ startDate, endDate: '2027-05-31' });
});

test('the range "all" of an empty record covers 7 days', () => {
  expect(getInsightRange('all', '2027-05-31').startDate).toBe('2027-05-25');
});

test.each([
  ['free', ['7days', '30days', '3months']],
  ['core', RANGE_KEYS],
  ['pro', RANGE_KEYS],
])('the plan %s allows %j', (plan, expected) => {
  expect(RANGE_KEYS.filter((rangeKey) => isRangeInPlan(rangeKey, plan))).toEqual(expected);
});
