import { endpoints } from '@care/domain/api/endpoints';
import { canAccess } from '@care/domain/memberships/rights';
import type { FastifyInstance } from 'fastify';

import { checkChild, refreshChildCheck } from './child-check.ts';
import { buildCheckResponse, runInteractionCheck } from './run-check.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireAccess } from '../../http/require-access.ts';
import { requireSignedInDevice } from '../../http/user-scope.ts';

export function registerInteractionRoutes(
  server: FastifyInstance,
  { interactionChecker, clock, changePublisher }: ServerContext,
): void {
  registerEndpoint(server, endpoints.checkInteractions, async ({ body, runTransaction }) => {
    await requireSignedInDevice(runTransaction);
    const medications = body.medicationNames.map((name) => ({ name }));
    return buildCheckResponse(runInteractionCheck(interactionChecker, medications));
  });

  registerEndpoint(server, endpoints.suggestMedicationNames, async ({ body, runTransaction }) => {
    await requireSignedInDevice(runTransaction);
    return interactionChecker.suggestNames(body.text);
  });

  registerEndpoint(
    server,
    endpoints.checkChildInteractions,
    async ({ params: { childId }, userId, runTransaction }) => {
      const check = await runTransaction(async (transaction) => {
        const access = await requireAccess(transaction, { childId, area: 'meds', level: 'view' });

        const { timeZone } = access;
        const scope = { transaction, childId, timeZone, userId, now: clock.getTime() };
        return canAccess(access, 'meds', 'edit')
          ? refreshChildCheck(interactionChecker, scope)
          : checkChild(interactionChecker, scope);
      });

      if (check.hasChanges) await changePublisher.publishChildChange(childId, 'interactionFlags');
      return buildCheckResponse(check);
    },
  );
}
