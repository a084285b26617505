import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { applyPlan } from './apply-plan.ts';
import { findEntitlement } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwner } from '../../http/require-access.ts';
import { getAccount } from '../account/queries.ts';
import { getAiUsage } from '../assistant/usage-queries.ts';
import { requireChildCountWithinPlan } from '../children/child-limit.ts';
import { getUsedStorageBytes } from '../documents/storage-quota.ts';

export function registerPlanRoutes(server: FastifyInstance, context: ServerContext): void {
  const { clock } = context;

  registerEndpoint(server, endpoints.getPlanUsage, ({ userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      const now = clock.getTime();
      const { plan } = await getAccount(transaction, userId, now);
      return {
        aiUsage: await getAiUsage(transaction, { ownerId: userId, plan }, now),
        usedStorageBytes: await getUsedStorageBytes(transaction, userId),
        entitlement: await findEntitlement(transaction, userId, now),
      };
    }),
  );

  registerEndpoint(
    server,
    endpoints.setActiveChildren,
    async ({ body: { childIds }, userId, runTransaction }) => {
      await runTransaction(async (transaction) => {
        for (const childId of childIds) await requireOwner(transaction, childId);

        await requireChildCountWithinPlan(transaction, {
          userId,
          childCount: new Set(childIds).size,
          now: clock.getTime(),
        });
      });

      await applyPlan(context, userId, childIds);
    },
  );
}
