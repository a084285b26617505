import type { Clock } from '@care/domain/time/clock';
import type { FastifyRequest } from 'fastify';

import { verifyAccessToken, type AccessTokenClaims, type AccessTokenKey } from './access-tokens.ts';
import { ApiError } from './api-error.ts';
import type { Database } from '../database/database.ts';
import type { CheckRegion } from '../region/region-check.ts';

export interface HttpContext {
  database: Database;
  clock: Clock;
  accessTokenKey: AccessTokenKey;
  checkRegion: CheckRegion;
}

declare module 'fastify' {
  interface FastifyInstance {
    httpContext: HttpContext;
  }
  interface FastifyRequest {
    /** Set by `authenticateRequest`. */
    identity: AccessTokenClaims;
  }
}

export function requireAllowedRegion(request: FastifyRequest): void {
  const result = request.server.httpContext.checkRegion(request.ip);
  if (result !== 'allowed') {
    throw new ApiError('REGION_BLOCKED', `The client address is blocked: reason=${result}`, {
      reason: result,
    });
  }
}

export async function authenticateRequest(
  request: FastifyRequest,
  accessToken = '',
): Promise<void> {
  const { accessTokenKey, clock } = request.server.httpContext;
  request.identity = await verifyAccessToken(accessTokenKey, accessToken, clock.getTime());
}
