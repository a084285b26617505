import { endpoints } from '@care/domain/api/endpoints';
import { isAccessWidened, isSameGrant } from '@care/domain/memberships/membership';
import { NO_RIGHTS } from '@care/domain/memberships/rights';
import type { FastifyInstance } from 'fastify';

import { publishMembershipChange } from './publish-membership-change.ts';
import {
  findInviteeId,
  listMemberships,
  lockOwnedMembership,
  requireFutureExpiry,
  revokeMembership,
  updateMembership,
} from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireChildAccess, requireOwner } from '../../http/require-access.ts';
import { recordAuditEvent } from '../audit/queries.ts';

export function registerMembershipRoutes(
  server: FastifyInstance,
  { changePublisher }: ServerContext,
): void {
  registerEndpoint(server, endpoints.listMemberships, ({ params: { childId }, runTransaction }) =>
    runTransaction(async (transaction) => {
      const { isOwner, userId } = await requireChildAccess(transaction, childId);

      const memberships = await listMemberships(transaction, childId);
      return {
        memberships: memberships.filter((membership) => isOwner || membership.userId === userId),
      };
    }),
  );

  registerEndpoint(
    server,
    endpoints.updateMembership,
    async ({ params: { membershipId }, body, runTransaction }) => {
      const accessGrant = { rights: { ...NO_RIGHTS, ...body.rights }, expiresAt: body.expiresAt };

      const change = await runTransaction(async (transaction) => {
        const membership = await lockOwnedMembership(transaction, membershipId);
        const { childId, archived } = await requireOwner(transaction, membership.childId);
        if (archived && isAccessWidened(membership, accessGrant)) {
          throw new ApiError(
            'CHILD_ARCHIVED',
            `childId=${childId} is archived, so access can only be reduced`,
          );
        }
        await requireFutureExpiry(transaction, accessGrant);

        if (!isSameGrant(membership, accessGrant)) {
          await updateMembership(transaction, membershipId, accessGrant);
          await recordAuditEvent(transaction, {
            childId,
            action: 'rightsChanged',
            subjectId: membershipId,
            accessGrant,
          });
        }
        return { childId, inviteeId: await findInviteeId(transaction, membershipId) };
      });

      await publishMembershipChange(changePublisher, change);
    },
  );

  registerEndpoint(
    server,
    endpoints.revokeMembership,
    async ({ params: { membershipId }, userId, runTransaction }) => {
      const change = await runTransaction(async (transaction) => {
        const { childId } = await revokeMembership(transaction, membershipId);
        // findInviteeId answers only the owner. Any other caller is the invitee.
        return { childId, inviteeId: (await findInviteeId(transaction, membershipId)) ?? userId };
      });

      await publishMembershipChange(changePublisher, change);
    },
  );
}
