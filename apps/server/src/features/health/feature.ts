import { endpoints } from '@care/domain/api/endpoints';
import { sql } from 'kysely';

import type { Feature } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';

export const healthFeature: Feature = {
  registerRoutes(server, { database }) {
    registerEndpoint(server, endpoints.checkHealth, async () => {
      try {
        await sql`select 1`.execute(database);
      } catch (error) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'The database is unreachable', { cause: error });
      }
      return { status: 'ok' as const };
    });
  },
};
