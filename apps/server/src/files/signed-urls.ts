import { timingSafeEqual } from 'node:crypto';

import { buildRequestPath } from '@care/domain/api/endpoint';
import type { SignedEndpoint, signedQuerySchema } from '@care/domain/api/signed-url';
import type { Clock } from '@care/domain/time/clock';
import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';
import type { FastifyRequest } from 'fastify';
import type { InferType } from 'yup';

import type { Database } from '../database/database.ts';
import type { Identity } from '../database/transaction.ts';
import { ApiError } from '../http/api-error.ts';
import { computeKeyedHash } from '../http/keyed-hash.ts';
import { createUserScope, type UserScope } from '../http/user-scope.ts';

/** A transfer must start within this time. It may end later. */
const SIGNED_URL_LIFETIME_MS = 2 * MINUTE_MS;

type SignedQuery = InferType<typeof signedQuerySchema>;

interface SigningContext {
  serverSecret: string;
  clock: Clock;
}

function computeSignature(
  serverSecret: string,
  claims: Omit<SignedQuery, 'signature'> & { method: string; path: string },
): string {
  const { method, path, userId, deviceId, expiresAt } = claims;
  const signedText = JSON.stringify([method, path, userId, deviceId, expiresAt]);
  return computeKeyedHash(serverSecret, 'signedUrl', signedText);
}

function isEqualInConstantTime(actualText: string, expectedText: string): boolean {
  const actual = Buffer.from(actualText);
  const expected = Buffer.from(expectedText);
  return actual.length === expected.length && timingSafeEqual(actual, expected);
}

/** Returns a short-lived path and query, valid for one user, device, method and `params`. */
export function signUrl(
  { serverSecret, clock }: SigningContext,
  endpoint: SignedEndpoint,
  { params, userId, deviceId }: Identity & { params?: object },
): string {
  const expiresAt = addMilliseconds(clock.getTime(), SIGNED_URL_LIFETIME_MS).toISOString();
  const claims = { userId, deviceId, expiresAt };
  const path = buildRequestPath(endpoint, { params });
  const signature = computeSignature(serverSecret, { ...claims, method: endpoint.method, path });
  return buildRequestPath(endpoint, { params, query: { ...claims, signature } });
}

/**
 * Returns the scope of the user for whom the request's URL was signed. The signature proves only
 * the identity: the handler still checks that user's current rights.
 */
export function verifySignedUrl(
  { serverSecret, clock, database }: SigningContext & { database: Database },
  { request, query }: { request: FastifyRequest; query: SignedQuery },
): UserScope {
  const { expiresAt, signature } = query;
  const { method, url } = request;
  const [path = ''] = url.split('?');

  const expectedSignature = computeSignature(serverSecret, { ...query, method, path });
  if (!isEqualInConstantTime(signature, expectedSignature)) {
    throw new ApiError('FORBIDDEN', 'signature does not match the method, path and query');
  }
  if (new Date(expiresAt) <= clock.getTime()) {
    throw new ApiError('FORBIDDEN', `The URL expired at expiresAt=${expiresAt}`);
  }
  return createUserScope(database, query);
}
