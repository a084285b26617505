import { canAccess, hasRight, type Area, type Rights } from '@care/domain/memberships/rights';
import { sql } from 'kysely';

import { ApiError } from './api-error.ts';
import type { ChildAccess } from '../database/tables/children.ts';
import type { Transaction } from '../database/transaction.ts';

export interface AccessRequirement<Key extends Area> {
  childId: string;
  area: Key;
  level: Rights[Key];
}

async function findChildAccess(
  transaction: Transaction,
  childId: string,
): Promise<ChildAccess | undefined> {
  const { rows } = await sql<ChildAccess>`select * from get_child_access(${childId})`.execute(
    transaction,
  );
  return rows[0];
}

function createNoAccessError(childId: string): ApiError {
  return new ApiError('FORBIDDEN', `The user has no access to childId=${childId}`);
}

/** Requires the owner or an active member, with any rights. An unknown id is FORBIDDEN too. */
export async function requireChildAccess(
  transaction: Transaction,
  childId: string,
): Promise<ChildAccess> {
  const access = await findChildAccess(transaction, childId);
  if (!access) throw createNoAccessError(childId);
  return access;
}

export function assertAccess<Key extends Area>(
  access: ChildAccess | undefined,
  { childId, area, level }: AccessRequirement<Key>,
): asserts access is ChildAccess {
  if (!access) throw createNoAccessError(childId);
  if (!hasRight(access.rights, area, level)) {
    throw new ApiError(
      'FORBIDDEN',
      `userId=${access.userId} lacks ${area}:${level} for childId=${childId}`,
    );
  }
  if (!canAccess(access, area, level)) throw createArchivedError(childId);
}

export async function requireAccess<Key extends Area>(
  transaction: Transaction,
  requirement: AccessRequirement<Key>,
): Promise<ChildAccess> {
  const access = await findChildAccess(transaction, requirement.childId);
  assertAccess(access, requirement);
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
