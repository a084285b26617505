import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { listAuditEvents } from './queries.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwner } from '../../http/require-access.ts';

export function registerAuditRoutes(server: FastifyInstance): void {
  registerEndpoint(
    server,
    endpoints.listAuditEvents,
    ({ params: { childId }, query, runTransaction }) =>
      runTransaction(async (transaction) => {
        await requireOwner(transaction, childId);

        return listAuditEvents(transaction, childId, query.cursor);
      }),
  );
}
