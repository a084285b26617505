import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import { planLimits } from '@care/domain/plans/plan';
import type { FastifyInstance } from 'fastify';

import { getChild, insertChild, listChildren, saveChildProfile } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwnerOfActiveChild } from '../../http/require-access.ts';
import { getAccount, lockAccount } from '../account/queries.ts';
import { listLeftChildIds, listReceivedInvitations } from '../memberships/queries.ts';

async function requireChildCountWithinPlan(
  transaction: Transaction,
  userId: string,
  now: Date,
): Promise<void> {
  const { plan } = await getAccount(transaction, userId, now);
  const { childCount } = planLimits[plan];
  const ownedChildren = await transaction
    .selectFrom('children')
    .select('id')
    .where('ownerId', '=', userId)
    .execute();
  if (ownedChildren.length > childCount) {
    throw new ApiError('PLAN_LIMIT_REACHED', `plan=${plan} allows childCount=${childCount}`);
  }
}

export function registerChildRoutes(
  server: FastifyInstance,
  { clock, changePublisher }: ServerContext,
): void {
  registerEndpoint(server, endpoints.listChildren, ({ userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      const now = clock.getTime();
      const { syncEpoch } = await transaction
        .selectFrom('syncState')
        .selectAll()
        .executeTakeFirstOrThrow();
      return {
        children: await listChildren(transaction, now),
        account: await getAccount(transaction, userId, now),
        invitations: await listReceivedInvitations(transaction),
        leftChildIds: await listLeftChildIds(transaction, userId),
        syncEpoch,
        serverTime: clock.getTime().toISOString(),
      };
    }),
  );

  registerEndpoint(server, endpoints.createChild, async ({ body, userId, runTransaction }) => {
    const now = clock.getTime();
    const { id, ...profile } = body;
    const childId = id ?? randomUUID();

    const child = await runTransaction(async (transaction) => {
      await lockAccount(transaction, userId);
      const { name, timeZone } = profile;
      await insertChild(transaction, {
        id: childId,
        ownerId: userId,
        name,
        timeZone,
        createdAt: now.toISOString(),
      });
      // Both checks follow the insert, so that a retry with the same id passes them.
      await requireOwnerOfActiveChild(transaction, childId);
      await requireChildCountWithinPlan(transaction, userId, now);

      await saveChildProfile(transaction, childId, profile);
      return getChild(transaction, childId, now);
    });

    await changePublisher.publishUserChange(userId);
    return child;
  });

  registerEndpoint(
    server,
    endpoints.updateChild,
    async ({ params: { childId }, body, runTransaction }) => {
      const child = await runTransaction(async (transaction) => {
        await requireOwnerOfActiveChild(transaction, childId);

        await saveChildProfile(transaction, childId, body);
        return getChild(transaction, childId, clock.getTime());
      });

      await changePublisher.publishChildChange(childId);
      return child;
    },
  );
}
