// Expiry is compared with PostgreSQL's now(), not the context's clock, because the policies are.
import type { Invitation } from '@care/domain/memberships/invitation';
import type { AccessGrant, Membership } from '@care/domain/memberships/membership';
import { sql, type SelectQueryBuilder } from 'kysely';

import type { Tables } from '../../database/database.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';

const MEMBERSHIP_COLUMNS = [
  'id',
  'childId',
  'userId',
  'inviteEmail',
  'status',
  'rights',
  'invitedAt',
  'expiresAt',
] as const;

/** Null for a membership without `expiresAt`. */
export const isExpired = sql<boolean>`(memberships.expires_at <= now())`;

function createForbiddenError(membershipId: string): ApiError {
  return new ApiError('FORBIDDEN', `The user has no access to membershipId=${membershipId}`);
}

/** Selects the pending and active memberships that have not expired. */
function selectCurrentMemberships(
  transaction: Transaction,
): SelectQueryBuilder<Tables, 'memberships', Membership> {
  return transaction
    .selectFrom('memberships')
    .select(MEMBERSHIP_COLUMNS)
    .where('status', '<>', 'revoked')
    .where(isExpired, 'is not', true);
}

export function listMemberships(transaction: Transaction, childId: string): Promise<Membership[]> {
  return selectCurrentMemberships(transaction)
    .where('childId', '=', childId)
    .orderBy('status')
    .orderBy('invitedAt')
    .execute();
}

/** Locks the row. Throws FORBIDDEN unless the membership is current and the user owns its child. */
export function lockOwnedMembership(
  transaction: Transaction,
  membershipId: string,
): Promise<Membership> {
  return selectCurrentMemberships(transaction)
    .where('id', '=', membershipId)
    .forUpdate()
    .executeTakeFirstOrThrow(() => createForbiddenError(membershipId));
}

export function listReceivedInvitations(transaction: Transaction): Promise<Invitation[]> {
  return transaction
    .selectFrom('receivedInvitations')
    .selectAll()
    .orderBy('childName')
    .orderBy('membershipId')
    .execute();
}

/** Returns each child whose latest membership of `userId` ended by that user's choice. */
export async function listLeftChildIds(
  transaction: Transaction,
  userId: string,
): Promise<string[]> {
  const latestMemberships = await transaction
    .selectFrom('memberships')
    .distinctOn('childId')
    .select(['childId', 'hasLeft'])
    .where('userId', '=', userId)
    .orderBy('childId')
    .orderBy('invitedAt', 'desc')
    .execute();
  return latestMemberships.filter(({ hasLeft }) => hasLeft).map(({ childId }) => childId);
}

export async function requireFutureExpiry(
  transaction: Transaction,
  { expiresAt }: AccessGrant,
): Promise<void> {
  const { rows } = await sql`select 1 where ${expiresAt}::timestamptz <= now()`.execute(
    transaction,
  );
  if (rows.length > 0) {
    throw new ApiError('INVALID_REQUEST', `expiresAt=${expiresAt} must be in the future`);
  }
}

/** Throws ALREADY_INVITED if `inviteEmail` has a current membership of the child. */
export async function insertMembership(
  transaction: Transaction,
  membership: Omit<Membership, 'id' | 'userId' | 'status'>,
): Promise<Membership> {
  // Until the expiry job revokes it, an expired membership occupies the unique index.
  const expiredMembership = await transaction
    .selectFrom('memberships')
    .select('id')
    .where('childId', '=', membership.childId)
    .where('inviteEmail', '=', membership.inviteEmail)
    .where('status', '<>', 'revoked')
    .where(isExpired)
    .executeTakeFirst();
  if (expiredMembership) await revokeMembership(transaction, expiredMembership.id);

  return transaction
    .insertInto('memberships')
    .values(membership)
    .onConflict((conflict) => conflict.doNothing())
    .returning(MEMBERSHIP_COLUMNS)
    .executeTakeFirstOrThrow(
      () =>
        new ApiError(
          'ALREADY_INVITED',
          `inviteEmail already has a membership of childId=${membership.childId}`,
        ),
    );
}

export async function updateMembership(
  transaction: Transaction,
  membershipId: string,
  changes: AccessGrant | Pick<Membership, 'invitedAt'>,
): Promise<void> {
  await transaction
    .updateTable('memberships')
    .set(changes)
    .where('id', '=', membershipId)
    .execute();
}

/** Returns null if no account has the invited address. The result must not reach a response. */
export async function findInviteeId(
  transaction: Transaction,
  membershipId: string,
): Promise<string | null> {
  const { inviteeId } = await transaction
    .selectNoFrom(sql<string | null>`find_invitee_id(${membershipId})`.as('inviteeId'))
    .executeTakeFirstOrThrow();
  return inviteeId;
}

/** Idempotent. Throws FORBIDDEN unless the membership is current and addressed to `userId`. */
export async function acceptInvitation(
  transaction: Transaction,
  membershipId: string,
  userId: string,
): Promise<Membership> {
  await sql`select accept_invitation(${membershipId})`.execute(transaction);
  return selectCurrentMemberships(transaction)
    .where('id', '=', membershipId)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => createForbiddenError(membershipId));
}

/** Idempotent. Throws FORBIDDEN unless the user is the owner, the member or the invited user. */
export async function revokeMembership(
  transaction: Transaction,
  membershipId: string,
): Promise<{ childId: string }> {
  const { childId } = await transaction
    .selectNoFrom(sql<string | null>`revoke_membership(${membershipId})`.as('childId'))
    .executeTakeFirstOrThrow();
  if (!childId) throw createForbiddenError(membershipId);
  return { childId };
}
