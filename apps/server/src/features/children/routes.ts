import { randomUUID } from 'node:crypto';

import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { requireChildCountWithinPlan } from './child-limit.ts';
import {
  getChild,
  insertChild,
  listChildren,
  listOwnedChildIds,
  saveChildProfile,
} from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwnerOfActiveChild } from '../../http/require-access.ts';
import { getSyncEpoch } from '../../sync/sync-epoch.ts';
import { getAccount, lockAccount } from '../account/queries.ts';
import { listLeftChildIds, listReceivedInvitations } from '../memberships/queries.ts';

export function registerChildRoutes(
  server: FastifyInstance,
  { clock, changePublisher }: ServerContext,
): void {
  registerEndpoint(server, endpoints.listChildren, ({ userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      const now = clock.getTime();
      const syncEpoch = await getSyncEpoch(transaction);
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
      const childCount = (await listOwnedChildIds(transaction, userId)).length;
      await requireChildCountWithinPlan(transaction, { userId, childCount, now });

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
