import { expect, test } from 'vitest';

import { eventSchema } from './event.ts';
import { buildEvent } from '../../test/build-event.ts';
import { validateInput } from '../validation/validate-input.ts';

test('rejects an end before the start', () => {
  const event = buildEvent({ startAt: '2027-02-02T21:00:00Z', endAt: '2027-02-02T20:59:59Z' });

  expect(validateInput(eventSchema, event).description).toContain('endNotBeforeStart');
});

test('accepts an end equal to the start, written with another precision', () => {
  const event = buildEvent({ startAt: '2027-02-02T21:00:00Z', endAt: '2027-02-02T21:00:00.000Z' });

  expect(validateInput(eventSchema, event).isValid).toBe(true);
});

test('rejects an endAt that cannot be converted to a string, without throwing', () => {
  expect(validateInput(eventSchema, buildEvent({ endAt: { toString: 1 } })).isValid).toBe(false);
});
