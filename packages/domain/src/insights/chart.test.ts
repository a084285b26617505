import * as fc from 'fast-check';
import { expect, test } from 'vitest';

import { getValueTicks, listLabelledPoints } from './chart.ts';

test('value ticks enclose every value', async () => {
  const values = fc.array(fc.double({ min: 0, max: 550, noNaN: true }), { minLength: 1 });

  await fc.assert(
    fc.property(values, (sample) => {
      const ticks = getValueTicks(sample);
      expect(ticks[0]).toBeLessThanOrEqual(Math.min(...sample));
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(Math.max(...sample));
    }),
    { seed: 1 },
  );
});

test('equal values still give an axis with a height', () => {
  expect(getValueTicks([9, 9])).toEqual([9, 10, 11]);
});

test.each([
  { positions: [0, 0.25, 0.5, 0.75, 1], expected: [0, 0.5, 1] },
  { positions: [0, 0.1, 1], expected: [0, 1] },
  { positions: [0.5, 0.5], expected: [0.5] },
])('of points at $positions, the date axis labels $expected', ({ positions, expected }) => {
  const chart = { points: positions.map((position) => ({ position })) };

  expect(listLabelledPoints(chart).map((point) => point.position)).toEqual(expected);
});
