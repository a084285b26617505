import { endpoints } from '@care/domain/api/endpoints';
import { planLimits } from '@care/domain/plans/plan';
import type { FastifyInstance } from 'fastify';

import { applyPlan } from './apply-plan.ts';
import { findEntitlement } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwner } from '../../http/require-access.ts';
import { getAccount } from '../account/queries.ts';
import { getAiUsage } from '../assistant/usage-queries.ts';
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

        const { plan } = await getAccount(transaction, userId, clock.getTime());
        const { childCount } = planLimits[plan];
        if (new Set(childIds).size > childCount) {
          throw new ApiError('PLAN_LIMIT_REACHED', `plan=${plan} allows childCount=${childCount}`);
        }
      });

      await applyPlan(context, userId, childIds);
    },
  );
}
