import { hasLostArea } from '@care/domain/assistant/ai-access';
import type { Rights } from '@care/domain/memberships/rights';

import type { Database } from '../../database/database.ts';
import { listChildren } from '../../sync/manifest.ts';

/**
 * Deletes the rows whose `rights` have an area that the user has since lost, and returns whether
 * there were any. A foreign key deletes the rows of a lost child.
 */
export async function deleteLostAiOutput(
  database: Database,
  tableName: 'chats' | 'briefs' | 'narratives',
): Promise<boolean> {
  const scopes = await database
    .selectFrom(tableName)
    .select(['childId', 'rights'])
    .distinct()
    .execute();
  if (scopes.length === 0) return false;

  const children = await listChildren(database);
  let hasDeletedRows = false;
  for (const scope of scopes) {
    const rights = children.find(({ id }) => id === scope.childId)?.rights;
    if (!rights || JSON.stringify(rights) === scope.rights) continue;

    if (hasLostArea(JSON.parse(scope.rights) as Rights, rights)) {
      hasDeletedRows = true;
      await database
        .deleteFrom(tableName)
        .where((where) => where.and(scope))
        .execute();
    } else {
      await database
        .updateTable(tableName)
        .set({ rights: JSON.stringify(rights) })
        .where((where) => where.and(scope))
        .execute();
    }
  }
  return hasDeletedRows;
}
