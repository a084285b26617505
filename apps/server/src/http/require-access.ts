import { canAccess, hasRight, type Area, type Rights } from '@care/domain/memberships/rights';
import { sql } from 'kysely';

import { ApiError } from './api-error.ts';
import type { ChildAccess } from '../database/tables/children.ts';
import type { Transaction } from '../database/transaction.ts';

/** Requires the owner or an active member, with any rights. An unknown id is FORBIDDEN too. */
export async function requireChildAccess(
  transaction: Transaction,
  childId: string,
): Promise<ChildAccess> {
  const { rows } = await sql<ChildAccess>`select * from get_child_access(${childId})`.execute(
    transaction,
  );
  const [access] = rows;
  if (!access) throw new ApiError('FORBIDDEN', `The user has no access to childId=${childId}`);
  return access;
}

export async function requireAccess<Key extends Area>(
  transaction: Transaction,
  { childId, area, level }: { childId: string; area: Key; level: Rights[Key] },
): Promise<ChildAccess> {
  const access = await requireChildAccess(transaction, childId);
  if (!hasRight(access.rights, area, level)) {
    throw new ApiError(
      'FORBIDDEN',
      `userId=${access.userId} lacks ${area}:${level} for childId=${childId}`,
    );
  }
  if (!canAccess(access, area, level)) throw createArchivedError(childId);
  return access;
}

export async function requireOwner(
  transaction: Transaction,
  childId: string,
): Promise<ChildAccess> {
  const access = await requireChildAccess(transaction, childId);
  if (!access.isOwner) {
    throw new ApiError('FORBIDDEN', `userId=${access.userId} does not own childId=${childId}`);
  }
  return access;
}

/** Like `requireOwner`, for a write that an archived child does not allow. */
export async function requireOwnerOfActiveChild(
  transaction: Transaction,
  childId: string,
): Promise<ChildAccess> {
  const access = await requireOwner(transaction, childId);
  if (access.archived) throw createArchivedError(childId);
  return access;
}

export function createArchivedError(childId: string): ApiError {
  return new ApiError('CHILD_ARCHIVED', `childId=${childId} is archived and read-only`);
}
