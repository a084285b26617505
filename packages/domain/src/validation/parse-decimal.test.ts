import { expect, test } from 'vitest';

import { parseDecimal } from './parse-decimal.ts';

test.each([
  ['.5', 0.5],
  ['2,5', 2.5],
  [' 10 ', 10],
  ['0,125', 0.125],
  ['１０', 10],
])('parses "%s" as %d', (text, value) => {
  expect(parseDecimal(text)).toEqual({ isValid: true, value });
});

test('asks whether "1,000" is 1 or 1000', () => {
  expect(parseDecimal('1,000').message).toBe('Enter 1 or 1000, without the comma');
});

test.each(['1 2', '1.2.3', '1e3', 'ten', ''])('rejects "%s"', (text) => {
  expect(parseDecimal(text).isValid).toBe(false);
});
