import { expect, test } from 'vitest';

import { getBinomialPValue, getMeanDifferencePValue } from './statistics.ts';

test('8 or more successes in 10 fair trials have the probability 56/1024', () => {
  expect(getBinomialPValue(8, 10, 0.5)).toBeCloseTo(56 / 1024, 10);
});

test('the binomial p-value does not underflow at 50,001 trials', () => {
  expect(getBinomialPValue(25_001, 50_001, 0.5)).toBeCloseTo(0.5, 5);
});

test.each([
  { first: [3, 3], second: [3, 3] },
  { first: [1, 5], second: [2, 4] },
])('$first and $second, with equal means, have the p-value 1', ({ first, second }) => {
  expect(getMeanDifferencePValue(first, second)).toBe(1);
});

test('a z-score of 3 gives slightly more than the normal p-value, 0.0027', () => {
  const pValue = getMeanDifferencePValue(Array(5).fill(1), Array(5).fill(5));

  expect(pValue).toBeGreaterThan(0.0027);
  expect(pValue).toBeLessThan(0.003);
});
