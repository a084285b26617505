import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwnerOfActiveChild } from '../../http/require-access.ts';

export function registerEmergencyRoutes(
  server: FastifyInstance,
  { changePublisher }: ServerContext,
): void {
  registerEndpoint(
    server,
    endpoints.updateEmergencyCard,
    async ({ params: { childId }, body, runTransaction }) => {
      await runTransaction(async (transaction) => {
        await requireOwnerOfActiveChild(transaction, childId);

        await transaction
          .updateTable('childProfiles')
          .set({ emergencyCard: body })
          .where('childId', '=', childId)
          .execute();
      });

      await changePublisher.publishChildChange(childId);
    },
  );
}
