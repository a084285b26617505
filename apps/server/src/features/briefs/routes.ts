import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { generateBrief } from './generate-brief.ts';
import { generateNarrative } from './generate-narrative.ts';
import { deleteBrief, listBriefs, requireBriefAccess, updateBrief } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

export function registerBriefRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, endpoints.createBrief, ({ params, body, ...userScope }) =>
    generateBrief(context, userScope, params.childId, body),
  );

  registerEndpoint(server, endpoints.listBriefs, ({ params, userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      await requireBriefAccess(transaction, params.childId);
      return { briefs: await listBriefs(transaction, { ...params, userId }) };
    }),
  );

  registerEndpoint(server, endpoints.updateBrief, ({ params, body, userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      await requireBriefAccess(transaction, params.childId);
      return updateBrief(transaction, { ...params, userId }, body);
    }),
  );

  registerEndpoint(server, endpoints.deleteBrief, ({ params, userId, runTransaction }) =>
    runTransaction(async (transaction) => {
      await requireBriefAccess(transaction, params.childId);
      await deleteBrief(transaction, { ...params, userId });
    }),
  );

  registerEndpoint(server, endpoints.createNarrative, ({ params, body, ...userScope }) =>
    generateNarrative(context, userScope, params.childId, body),
  );
}
