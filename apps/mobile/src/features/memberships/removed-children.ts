import type { UseQueryResult } from '@tanstack/react-query';

import type { Tables } from '../../database/database.ts';
import { useSession } from '../../session/session-context.ts';
import { useLocalQuery } from '../../session/use-local-query.ts';
import { useAction, type Action } from '../../ui/use-action.ts';

export type RemovedChild = Tables['removedChildren'];

export const ACCESS_REMOVED_TITLE = 'Access removed';

export function useRemovedChildren(): UseQueryResult<RemovedChild[]> {
  return useLocalQuery({
    key: ['removedChildren'],
    tables: ['removedChildren'],
    runQuery: (database) =>
      database.selectFrom('removedChildren').selectAll().orderBy('name').execute(),
  });
}

export function useDismissAction(removedChildren: RemovedChild[]): Action {
  const { database, invalidateTables } = useSession();

  return useAction(async () => {
    const childIds = removedChildren.map(({ id }) => id);
    await database.deleteFrom('removedChildren').where('id', 'in', childIds).execute();
    await invalidateTables(['removedChildren']);
  });
}

export function describeRemovedChildren(removedChildren: RemovedChild[]): string {
  const names = removedChildren.map(({ name }) => name).join(' and ');
  return `You're no longer in the care circle for ${names}. What was shared with you has been deleted from this phone.`;
}
