import { expect, test } from 'vitest';

import { listArchiveChanges } from './child-limit.ts';

const NOW = '2027-03-01T00:00:00.000Z';
const ARCHIVED_AT = '2027-02-01T00:00:00.000Z';

/** Children are numbered in the order of their creation, and passed in reverse. */
function listChanges(plan, archivedFlags, preferredChildIds = []) {
  const ownedChildren = archivedFlags
    .map((archived, index) => ({
      id: `child${index}`,
      archived,
      archivedPeriods: archived ? [{ startAt: ARCHIVED_AT, endAt: null }] : [],
      createdAt: `2027-01-0${index + 1}T00:00:00.000Z`,
    }))
    .reverse();
  return listArchiveChanges({ ownedChildren, plan, preferredChildIds, now: new Date(NOW) });
}

test('a downgrade archives the children added last', () => {
  expect(listChanges('core', [false, false, false, false])).toMatchObject([
    { id: 'child2', archived: true },
    { id: 'child3', archived: true },
  ]);
});

test('archiving opens an archived period', () => {
  const [change] = listChanges('free', [false, false]);

  expect(change.archivedPeriods).toEqual([{ startAt: NOW, endAt: null }]);
});

test('an upgrade restores as many children as fit, and closes their periods', () => {
  expect(listChanges('core', [false, true, true])).toEqual([
    { id: 'child1', archived: false, archivedPeriods: [{ startAt: ARCHIVED_AT, endAt: NOW }] },
  ]);
});

test('a preferred child replaces an active one', () => {
  expect(listChanges('free', [false, true], ['child1'])).toMatchObject([
    { id: 'child1', archived: false },
    { id: 'child0', archived: true },
  ]);
});

test("reapplying a plan keeps the owner's earlier choice", () => {
  expect(listChanges('free', [true, false])).toEqual([]);
});
