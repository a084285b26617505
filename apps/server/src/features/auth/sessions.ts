import type { SessionTokens } from '@care/domain/auth/endpoints';
import { addMilliseconds, DAY_MS } from '@care/domain/time/durations';

import type { ServerContext } from '../../context.ts';
import { signAccessToken } from '../../http/access-tokens.ts';
import { ApiError } from '../../http/api-error.ts';
import { computeKeyedHash } from '../../http/keyed-hash.ts';
import { generateRandomToken } from '../../http/random-token.ts';
import { getSyncEpoch } from '../../sync/sync-epoch.ts';

const REFRESH_TOKEN_LIFETIME_MS = 90 * DAY_MS;

function hashRefreshToken(serverSecret: string, refreshToken: string): string {
  return computeKeyedHash(serverSecret, 'refreshToken', refreshToken);
}

function getValidityPeriod(now: Date): { refreshedAt: string; expiresAt: string } {
  return {
    refreshedAt: now.toISOString(),
    expiresAt: addMilliseconds(now, REFRESH_TOKEN_LIFETIME_MS).toISOString(),
  };
}

/** Registers a signed-in device. The caller has verified the user's credential. */
export async function createSession(
  { database, serverSecret, accessTokenKey, clock }: ServerContext,
  userId: string,
  deviceName: string | null,
): Promise<SessionTokens> {
  const now = clock.getTime();
  const refreshToken = generateRandomToken();

  const identity = await database
    .insertInto('devices')
    .values({
      userId,
      name: deviceName,
      refreshTokenHash: hashRefreshToken(serverSecret, refreshToken),
      createdAt: now.toISOString(),
      ...getValidityPeriod(now),
    })
    .returning(['userId', 'id as deviceId'])
    .executeTakeFirstOrThrow();

  return {
    userId,
    accessToken: signAccessToken(accessTokenKey, identity, now),
    refreshToken,
  };
}

/** Returns the address of the user who holds `refreshToken`, without rotating it. */
export async function findSessionEmail(
  { database, serverSecret }: ServerContext,
  refreshToken: string,
): Promise<string | null> {
  const presentedHash = hashRefreshToken(serverSecret, refreshToken);
  const user = await database
    .selectFrom('devices')
    .innerJoin('users', 'users.id', 'devices.userId')
    .select('email')
    .where((expression) =>
      expression.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }),
    )
    .executeTakeFirst();
  return user?.email ?? null;
}

/**
 * Rotates `refreshToken`. Its successor is derived from it, and it stays valid until that successor
 * is used. A retry or a simultaneous refresh therefore receives the same successor.
 */
export async function refreshSession(
  { database, serverSecret, accessTokenKey, clock }: ServerContext,
  { refreshToken, syncEpoch }: { refreshToken: string; syncEpoch: string | null },
): Promise<SessionTokens> {
  const now = clock.getTime();
  const presentedHash = hashRefreshToken(serverSecret, refreshToken);
  const nextRefreshToken = computeKeyedHash(serverSecret, 'nextRefreshToken', refreshToken);

  const identity = await database
    .updateTable('devices')
    .set({
      previousRefreshTokenHash: presentedHash,
      refreshTokenHash: hashRefreshToken(serverSecret, nextRefreshToken),
      ...getValidityPeriod(now),
    })
    .where((expression) =>
      expression.or({ refreshTokenHash: presentedHash, previousRefreshTokenHash: presentedHash }),
    )
    .where('expiresAt', '>', now.toISOString())
    .returning(['userId', 'id as deviceId'])
    .executeTakeFirst();
  if (!identity) {
    // SESSION_ENDED makes the device erase its synced records. After a restore, which also
    // invalidates tokens, those can be the only copy.
    const isSameEpoch = syncEpoch === (await getSyncEpoch(database));
    const errorCode = isSameEpoch ? 'SESSION_ENDED' : 'UNAUTHENTICATED';
    throw new ApiError(errorCode, 'refreshToken is unknown or expired');
  }

  const accessToken = signAccessToken(accessTokenKey, identity, now);
  return { userId: identity.userId, accessToken, refreshToken: nextRefreshToken };
}
