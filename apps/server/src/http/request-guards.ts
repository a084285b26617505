import type { Clock } from '@care/domain/time/clock';
import { idField } from '@care/domain/validation/fields';
import type { FastifyRequest } from 'fastify';
import { decodeJwt } from 'jose';

import { verifyAccessToken, type AccessTokenClaims, type AccessTokenKey } from './access-tokens.ts';
import { ApiError } from './api-error.ts';
import type { Database } from '../database/database.ts';
import type { CheckRegion } from '../region/region-check.ts';

export interface HttpContext {
  database: Database;
  clock: Clock;
  accessTokenKey: AccessTokenKey;
  checkRegion: CheckRegion;
  reviewerEmail: string | null;
}

/** The address of the account that a request claims, before its credential is verified. */
export type ClaimedEmail = Promise<string | null> | string | null;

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

/**
 * Exempts a request that claims the store reviewers' account. The caller must then verify the
 * credential of that same account, so that a false claim gains nothing.
 */
export async function requireAllowedRegionOrReviewer(
  request: FastifyRequest,
  getClaimedEmail: () => ClaimedEmail,
): Promise<void> {
  const { checkRegion, reviewerEmail } = request.server.httpContext;
  if (checkRegion(request.ip) === 'allowed') return;
  if (reviewerEmail !== null && (await getClaimedEmail()) === reviewerEmail) return;
  requireAllowedRegion(request);
}

/** `userId` is unvalidated input. */
export async function findUserEmail(database: Database, userId: unknown): Promise<string | null> {
  if (!idField.isValidSync(userId, { strict: true })) return null;
  const user = await database
    .selectFrom('users')
    .select('email')
    .where('id', '=', userId)
    .executeTakeFirst();
  return user?.email ?? null;
}

// Also reads an expired token, so that the reviewer gets the 401 after which the app refreshes.
function getClaimedUserId(accessToken: string): string | undefined {
  try {
    return decodeJwt(accessToken).sub;
  } catch {
    return undefined;
  }
}

/** Checks the region, then `accessToken`. */
export async function authenticateRequest(
  request: FastifyRequest,
  accessToken = '',
): Promise<void> {
  const { database, accessTokenKey, clock } = request.server.httpContext;
  await requireAllowedRegionOrReviewer(request, () =>
    findUserEmail(database, getClaimedUserId(accessToken)),
  );
  request.identity = verifyAccessToken(accessTokenKey, accessToken, clock.getTime());
}
