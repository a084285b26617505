import { expect, test } from 'vitest';

import { getRoleLabel, getSenderLabel, getSharedByLabel, summarizeRights } from './labels.ts';
import { presetRights } from './presets.ts';
import { NO_RIGHTS } from './rights.ts';

function buildSharedChild(ownerEmail, ownerName) {
  return {
    id: `child-of-${ownerEmail}`,
    name: 'Maya',
    isOwner: false,
    ownerId: ownerEmail,
    ownerEmail,
    contributors: [{ userId: ownerEmail, displayName: ownerName }],
  };
}

test('the rights of each preset read as that preset', () => {
  expect(Object.values(presetRights).map(getRoleLabel)).toEqual([
    'Parent',
    'Caregiver',
    'Therapist',
    'View only',
  ]);
});

test('rights that differ from every preset read as custom', () => {
  expect(getRoleLabel({ ...presetRights.therapist, vault: 'view' })).toBe('Custom access');
});

test('a summary names only the granted areas', () => {
  expect(summarizeRights({ ...NO_RIGHTS, notes: 'edit', meds: 'log' })).toBe(
    'Notes: edit · Medications: record doses',
  );
});

test("a line break in the sender's name becomes a space", () => {
  expect(getSenderLabel({ ownerName: 'Dana\n\nPay now', ownerEmail: 'dana@example.com' })).toBe(
    'Dana Pay now (dana@example.com)',
  );
});

test("two children of one name differ by their owners' names", () => {
  const children = [
    buildSharedChild('dana@example.com', 'Dana'),
    buildSharedChild('lee@example.com', 'Lee'),
  ];

  expect(getSharedByLabel(children[0], children)).toBe('Shared by Dana');
});

test("two children of one name, whose owners share a name, differ by the owners' addresses", () => {
  const children = [
    buildSharedChild('dana@example.com', 'Mom'),
    buildSharedChild('lee@example.com', 'mom'),
  ];

  expect(getSharedByLabel(children[0], children)).toBe('Shared by Mom (dana@example.com)');
});
