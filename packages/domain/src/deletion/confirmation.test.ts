import { expect, test } from 'vitest';

import { isDeletionConfirmed } from './confirmation.ts';

test.each(['DELETE', 'delete', ' Delete '])('%j confirms a deletion', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(true);
});

test.each(['', 'DELET', "don't delete"])('%j does not confirm a deletion', (typedText) => {
  expect(isDeletionConfirmed(typedText)).toBe(false);
});
