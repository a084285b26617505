import { expect, test } from 'vitest';

import { canAccess, hasRight, NO_RIGHTS, OWNER_RIGHTS } from './rights.ts';

test.each([
  ['view', true],
  ['log', true],
  ['edit', false],
])('meds:log includes meds:%s: %s', (level, expected) => {
  expect(hasRight({ ...NO_RIGHTS, meds: 'log' }, 'meds', level)).toBe(expected);
});

test.each([
  ['view', true],
  ['log', false],
  ['edit', false],
])('an archived child allows meds:%s: %s', (level, expected) => {
  expect(canAccess({ rights: OWNER_RIGHTS, archived: true }, 'meds', level)).toBe(expected);
});
