import { endpoints } from '@care/domain/api/endpoints';
import { normalizeEmail } from '@care/domain/auth/email';
import type { Membership } from '@care/domain/memberships/membership';
import { NO_RIGHTS } from '@care/domain/memberships/rights';
import { DAY_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { enqueueInvitation } from './invitation-delivery.ts';
import {
  acceptInvitation,
  insertMembership,
  lockOwnedMembership,
  requireFutureExpiry,
  updateMembership,
} from './queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwnerOfActiveChild } from '../../http/require-access.ts';
import { getAccount } from '../account/queries.ts';
import { recordAuditEvent } from '../audit/queries.ts';

const SENDER_RATE_LIMIT: RateLimit = {
  name: 'invitationSender',
  maximumCount: 40,
  windowMs: DAY_MS,
};
// Counted for each sender, so that one user cannot exhaust the limit of another user's address.
const RECIPIENT_RATE_LIMIT: RateLimit = {
  name: 'invitationRecipient',
  maximumCount: 10,
  windowMs: DAY_MS,
};

async function lockResendableMembership(
  transaction: Transaction,
  membershipId: string,
): Promise<Membership> {
  const membership = await lockOwnedMembership(transaction, membershipId);
  await requireOwnerOfActiveChild(transaction, membership.childId);
  if (membership.status !== 'pending') {
    throw new ApiError('ALREADY_INVITED', `membershipId=${membershipId} is already accepted`);
  }
  return membership;
}

export function registerInvitationRoutes(server: FastifyInstance, context: ServerContext): void {
  const { clock, changePublisher } = context;

  async function consumeInvitationLimits(ownerId: string, inviteEmail: string): Promise<void> {
    await consumeRateLimit(context, RECIPIENT_RATE_LIMIT, `${ownerId}:${inviteEmail}`);
    await consumeRateLimit(context, SENDER_RATE_LIMIT, ownerId);
  }

  registerEndpoint(
    server,
    endpoints.createMembership,
    async ({ params: { childId }, body, userId, runTransaction }) => {
      const now = clock.getTime();
      const inviteEmail = normalizeEmail(body.inviteEmail);
      const accessGrant = { rights: { ...NO_RIGHTS, ...body.rights }, expiresAt: body.expiresAt };

      await runTransaction(async (transaction) => {
        await requireOwnerOfActiveChild(transaction, childId);
        await requireFutureExpiry(transaction, accessGrant);
        const owner = await getAccount(transaction, userId, now);
        if (inviteEmail === owner.email) {
          throw new ApiError('ALREADY_INVITED', `inviteEmail is the owner of childId=${childId}`);
        }
      });
      await consumeInvitationLimits(userId, inviteEmail);

      const { membership, inviteeId } = await runTransaction(async (transaction) => {
        const membership = await insertMembership(transaction, {
          ...accessGrant,
          childId,
          inviteEmail,
          invitedAt: now.toISOString(),
        });
        await recordAuditEvent(transaction, {
          childId,
          action: 'memberInvited',
          subjectId: membership.id,
          accessGrant,
        });
        return { membership, ...(await enqueueInvitation(transaction, membership.id)) };
      });

      await changePublisher.publishUserChange(userId);
      if (inviteeId) await changePublisher.publishUserChange(inviteeId);
      return membership;
    },
  );

  registerEndpoint(
    server,
    endpoints.resendInvitation,
    async ({ params: { membershipId }, userId, runTransaction }) => {
      const { inviteEmail } = await runTransaction((transaction) =>
        lockResendableMembership(transaction, membershipId),
      );
      await consumeInvitationLimits(userId, inviteEmail);

      await runTransaction(async (transaction) => {
        const { childId } = await lockResendableMembership(transaction, membershipId);

        await updateMembership(transaction, membershipId, {
          invitedAt: clock.getTime().toISOString(),
        });
        await recordAuditEvent(transaction, {
          childId,
          action: 'invitationResent',
          subjectId: membershipId,
        });
        await enqueueInvitation(transaction, membershipId);
      });
    },
  );

  registerEndpoint(
    server,
    endpoints.acceptInvitation,
    async ({ params: { membershipId }, userId, runTransaction }) => {
      const { childId } = await runTransaction((transaction) =>
        acceptInvitation(transaction, membershipId, userId),
      );

      await changePublisher.publishChildChange(childId);
    },
  );
}
