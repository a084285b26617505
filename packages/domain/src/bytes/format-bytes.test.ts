import { expect, test } from 'vitest';

import { formatBytes } from './format-bytes.ts';
import { GIGABYTE, MEGABYTE } from './units.ts';

test.each([
  [0, '0 KB'],
  [1, '1 KB'],
  [2.54 * MEGABYTE, '2.5 MB'],
  [200 * MEGABYTE, '200 MB'],
  [2 * GIGABYTE, '2 GB'],
])('formats %i bytes as %s', (sizeBytes, text) => {
  expect(formatBytes(sizeBytes)).toBe(text);
});
