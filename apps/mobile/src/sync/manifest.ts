import type { Account } from '@care/domain/account/account';
import type { Child } from '@care/domain/children/child';
import type { SyncManifest } from '@care/domain/children/endpoints';
import type { Invitation } from '@care/domain/memberships/invitation';
import { canViewCollection, COLLECTION_NAMES } from '@care/domain/sync/collections';
import { sql } from 'kysely';

import { listOutboxEntries, listOutboxKeys, moveToUnsavedWrites } from './outbox.ts';
import type { CollectionKey, SyncContext } from './sync-context.ts';
import { applySyncEpoch } from './sync-epoch.ts';
import type { Database, TableName } from '../database/database.ts';
import { setSetting, type Setting } from '../database/settings.ts';

const RECORD_TABLE_NAMES: TableName[] = [
  ...COLLECTION_NAMES,
  'outbox',
  'unsavedWrites',
  'syncCursors',
];

/** Null until the first sync. */
export const accountSetting: Setting<Account | null> = { key: 'account', defaultValue: null };
export const invitationsSetting: Setting<Invitation[]> = { key: 'invitations', defaultValue: [] };

export async function listChildren(database: Database): Promise<Child[]> {
  const rows = await database
    .selectFrom('children')
    .select('record')
    .orderBy('sortIndex')
    .execute();
  return rows.map(({ record }) => JSON.parse(record) as Child);
}

function isVisible(children: Child[], { childId, collection }: CollectionKey): boolean {
  return children.some(({ id, rights }) => id === childId && canViewCollection(rights, collection));
}

/** Deletes what the user may no longer see, and returns whether there was anything. */
async function deleteLostCollections(
  transaction: Database,
  previousChildren: Child[],
  children: Child[],
): Promise<boolean> {
  const lostOutboxKeys = (await listOutboxKeys(transaction)).filter(
    (key) => !isVisible(children, key),
  );
  for (const key of lostOutboxKeys) {
    for (const entry of await listOutboxEntries(transaction, key)) {
      await moveToUnsavedWrites(transaction, entry, 'ACCESS_REMOVED');
    }
  }

  const lostKeys = previousChildren
    .flatMap(({ id }) => COLLECTION_NAMES.map((collection) => ({ childId: id, collection })))
    .filter((key) => isVisible(previousChildren, key) && !isVisible(children, key))
    .concat(lostOutboxKeys);
  for (const { childId, collection } of lostKeys) {
    await transaction.deleteFrom(collection).where('childId', '=', childId).execute();
    await transaction
      .deleteFrom('syncCursors')
      .where('childId', '=', childId)
      .where('collection', '=', collection)
      .execute();
    await transaction
      .deleteFrom('unsavedWrites')
      .where('childId', '=', childId)
      .where(sql<boolean>`collection = ${collection}`)
      .where('reason', '=', 'OVERWRITTEN')
      .execute();
    await transaction
      .deleteFrom('drafts')
      .where('childId', '=', childId)
      .where('key', 'like', `${collection}:%`)
      .execute();
  }
  return lostKeys.length > 0;
}

async function replaceChildren(
  transaction: Database,
  previousChildren: Child[],
  children: Child[],
  leftChildIds: string[],
): Promise<void> {
  const removedChildren = previousChildren.filter(
    (previous) => !children.some(({ id }) => id === previous.id),
  );
  for (const { id, name, isOwner } of removedChildren) {
    await transaction.deleteFrom('children').where('id', '=', id).execute();
    if (isOwner || leftChildIds.includes(id)) continue;
    await transaction.replaceInto('removedChildren').values({ id, name }).execute();
  }

  for (const [sortIndex, child] of children.entries()) {
    const row = { id: child.id, sortIndex, record: JSON.stringify(child) };
    // "replace into" would delete the row, and with it the rows that reference it.
    await transaction
      .insertInto('children')
      .values(row)
      .onConflict((conflict) => conflict.doUpdateSet(row))
      .execute();
    await transaction.deleteFrom('removedChildren').where('id', '=', child.id).execute();
  }
}

export async function applyManifest(
  context: SyncContext,
  { children, account, invitations, leftChildIds, syncEpoch }: SyncManifest,
): Promise<void> {
  const changedTables: TableName[] = ['children', 'removedChildren', 'settings'];

  await context.database.transaction().execute(async (transaction) => {
    const previousChildren = await listChildren(transaction);
    // In this order, the user's writes to a child that a restored backup lacks move to "Not saved".
    const hasNewEpoch = await applySyncEpoch(context, transaction, syncEpoch);
    const hasLostCollections = await deleteLostCollections(transaction, previousChildren, children);
    if (hasLostCollections || hasNewEpoch) changedTables.push(...RECORD_TABLE_NAMES);

    await replaceChildren(transaction, previousChildren, children, leftChildIds);
    await setSetting(transaction, accountSetting, account);
    await setSetting(transaction, invitationsSetting, invitations);
  });
  await context.invalidateTables(changedTables);
}

/** Applies `accessExpiresAt` on a device that cannot get a manifest. */
export async function deleteExpiredChildren({
  database,
  clock,
  invalidateTables,
}: SyncContext): Promise<void> {
  const previousChildren = await listChildren(database);
  const children = previousChildren.filter(
    ({ accessExpiresAt }) =>
      accessExpiresAt === null || new Date(accessExpiresAt) > clock.getTime(),
  );
  if (children.length === previousChildren.length) return;

  await database.transaction().execute(async (transaction) => {
    await deleteLostCollections(transaction, previousChildren, children);
    await replaceChildren(transaction, previousChildren, children, []);
  });
  await invalidateTables(['children', 'removedChildren', ...RECORD_TABLE_NAMES]);
}
