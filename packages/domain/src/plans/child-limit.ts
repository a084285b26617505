import { planLimits, type Plan } from './plan.ts';
import type { ArchivedPeriod, Child } from '../children/child.ts';

export type ArchiveState = Pick<Child, 'id' | 'archived' | 'archivedPeriods'>;

interface ChildLimitInput {
  ownedChildren: (ArchiveState & Pick<Child, 'createdAt'>)[];
  plan: Plan;
  /** The children that the owner chose to keep active. */
  preferredChildIds: string[];
  now: Date;
}

function toggleArchived({ id, archived, archivedPeriods }: ArchiveState, now: Date): ArchiveState {
  const changedAt = now.toISOString();
  const periods: ArchivedPeriod[] = archived
    ? archivedPeriods.map((period) => ({ ...period, endAt: period.endAt ?? changedAt }))
    : [...archivedPeriods, { startAt: changedAt, endAt: null }];
  return { id, archived: !archived, archivedPeriods: periods };
}

/**
 * Returns the new state of each child that `plan` archives or restores. Preferred children have
 * priority, then those already active, which preserves an earlier choice, then those added first.
 */
export function listArchiveChanges({
  ownedChildren,
  plan,
  preferredChildIds,
  now,
}: ChildLimitInput): ArchiveState[] {
  const isPreferred = ({ id }: ArchiveState): boolean => preferredChildIds.includes(id);
  const isOverLimit = (index: number): boolean => index >= planLimits[plan].childCount;

  return [...ownedChildren]
    .sort(
      (first, second) =>
        Number(isPreferred(second)) - Number(isPreferred(first)) ||
        Number(first.archived) - Number(second.archived) ||
        Date.parse(first.createdAt) - Date.parse(second.createdAt),
    )
    .filter((child, index) => child.archived !== isOverLimit(index))
    .map((child) => toggleArchived(child, now));
}
