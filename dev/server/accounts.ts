// Creates users and memberships directly in the database, for demo data and tests.
import { randomUUID } from 'node:crypto';

import { ELIGIBLE_REGION } from '@care/domain/auth/eligibility';
import type { MembershipStatus } from '@care/domain/memberships/membership';
import { NO_RIGHTS, type Rights } from '@care/domain/memberships/rights';
import type { Plan } from '@care/domain/plans/plan';
import type { ServerContext } from '@care/server/context';
import { findOrCreateUser } from '@care/server/features/auth/queries';
import { createSession } from '@care/server/features/auth/sessions';
import { verifyAccessToken } from '@care/server/http/access-tokens';

import type { SignedInAccount } from './api-user.ts';

export interface AccountOptions {
  email?: string;
  displayName?: string;
  plan?: Plan;
  hasAiConsent?: boolean;
}

/** Signs a new device in. With the `email` of an existing user, it adds a device to that user. */
export async function createAccount(
  context: ServerContext,
  { email = `${randomUUID()}@example.com`, displayName, plan, hasAiConsent }: AccountOptions = {},
): Promise<SignedInAccount> {
  const now = context.clock.getTime();
  const userId = await findOrCreateUser(
    context.database,
    { email, birthDate: '1988-04-12', region: ELIGIBLE_REGION },
    now,
  );
  await context.database
    .updateTable('users')
    .set({ email, displayName, plan, aiConsentAt: hasAiConsent ? now.toISOString() : undefined })
    .where('id', '=', userId)
    .execute();

  const tokens = await createSession(context, userId, 'Pixel 9');
  const { deviceId } = verifyAccessToken(context.accessTokenKey, tokens.accessToken, now);
  return { ...tokens, email, deviceId };
}

interface MembershipOptions {
  childId: string;
  userId: string;
  inviteEmail: string;
  rights: Partial<Rights>;
  status?: MembershipStatus;
  expiresAt?: string;
}

/** Returns the membership's id. */
export async function addMembership(
  { database, clock }: ServerContext,
  { userId, rights, status = 'active', ...fields }: MembershipOptions,
): Promise<string> {
  const { id } = await database
    .insertInto('memberships')
    .values({
      ...fields,
      status,
      userId: status === 'pending' ? null : userId,
      rights: { ...NO_RIGHTS, ...rights },
      invitedAt: clock.getTime().toISOString(),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  return id;
}
