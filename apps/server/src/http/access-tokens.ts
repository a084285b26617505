// fast-jwt is synchronous. jose would send each request's token through the thread pool, where it
// costs more and waits behind file and DNS calls.
import { MINUTE_MS, SECOND_MS } from '@care/domain/time/durations';
import { createSigner, createVerifier } from 'fast-jwt';

import { ApiError } from './api-error.ts';
import { computeKeyedHash } from './keyed-hash.ts';
import type { Identity } from '../database/transaction.ts';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

/** `iat` and `exp` are in epoch seconds. */
interface TokenPayload {
  sub: string;
  deviceId: string;
  iat: number;
  exp: number;
}

export interface AccessTokenKey {
  signPayload: (payload: TokenPayload) => string;
  /** Ignores `exp`, which fast-jwt would compare with the system's time, not the server's clock. */
  verifySignature: (accessToken: string) => TokenPayload;
}

export interface AccessTokenClaims extends Identity {
  expiresAt: Date;
}

export function deriveAccessTokenKey(serverSecret: string): AccessTokenKey {
  const key = computeKeyedHash(serverSecret, 'accessTokenKey', '');
  return {
    signPayload: createSigner({ key, algorithm: 'HS256' }),
    verifySignature: createVerifier({
      key,
      algorithms: ['HS256'],
      requiredClaims: ['exp'],
      ignoreExpiration: true,
    }),
  };
}

export function signAccessToken(
  key: AccessTokenKey,
  { userId, deviceId }: Identity,
  now: Date,
): string {
  const iat = Math.floor(now.getTime() / SECOND_MS);
  const exp = iat + ACCESS_TOKEN_LIFETIME_MS / SECOND_MS;
  return key.signPayload({ sub: userId, deviceId, iat, exp });
}

function readPayload(key: AccessTokenKey, accessToken: string): TokenPayload {
  try {
    return key.verifySignature(accessToken);
  } catch (error) {
    throw new ApiError('UNAUTHENTICATED', 'accessToken is missing or invalid', { cause: error });
  }
}

export function verifyAccessToken(
  key: AccessTokenKey,
  accessToken: string,
  now: Date,
): AccessTokenClaims {
  const { sub, deviceId, exp } = readPayload(key, accessToken);
  const expiresAt = new Date(exp * SECOND_MS);
  if (expiresAt <= now) {
    throw new ApiError('UNAUTHENTICATED', `accessToken expired at ${expiresAt.toISOString()}`);
  }
  return { userId: sub, deviceId, expiresAt };
}
