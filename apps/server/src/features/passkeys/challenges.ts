import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';

import type { ServerContext, ServerJob } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { generateRandomToken } from '../../http/random-token.ts';

export const CHALLENGE_LIFETIME_MS = 5 * MINUTE_MS;

/** `userId` is the user who is adding a passkey, or null for a sign-in. */
export async function createChallenge(
  { database, clock }: ServerContext,
  userId: string | null,
): Promise<string> {
  const challenge = generateRandomToken();
  const expiresAt = addMilliseconds(clock.getTime(), CHALLENGE_LIFETIME_MS).toISOString();
  await database.insertInto('passkeyChallenges').values({ challenge, userId, expiresAt }).execute();
  return challenge;
}

/** Commits immediately, so an attempt that then fails verification has also used the challenge. */
export async function redeemChallenge(
  { database, clock }: ServerContext,
  challenge: string,
  userId: string | null,
): Promise<void> {
  await database
    .deleteFrom('passkeyChallenges')
    .where('challenge', '=', challenge)
    .where('userId', 'is not distinct from', userId)
    .where('expiresAt', '>', clock.getTime().toISOString())
    .returning('challenge')
    .executeTakeFirstOrThrow(
      () => new ApiError('INVALID_PASSKEY', 'challenge is unknown, used or expired'),
    );
}

export const deleteExpiredChallengesJob: ServerJob = {
  name: 'deleteExpiredPasskeyChallenges',
  cronSchedule: '19 * * * *',
  async run({ database, clock }) {
    await database
      .deleteFrom('passkeyChallenges')
      .where('expiresAt', '<=', clock.getTime().toISOString())
      .execute();
  },
};
