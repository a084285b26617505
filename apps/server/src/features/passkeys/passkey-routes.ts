import { endpoints } from '@care/domain/api/endpoints';
import { MAXIMUM_PASSKEY_COUNT } from '@care/domain/passkeys/passkey';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';

import { createChallenge, redeemChallenge } from './challenges.ts';
import { sendPasskeyMailJob } from './passkey-mail.ts';
import { buildRegistrationOptions, verifyAttestation } from './webauthn.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { getAccount, lockAccount } from '../account/queries.ts';

const REGISTRATION_RATE_LIMIT: RateLimit = {
  name: 'passkeyRegistration',
  maximumCount: 30,
  windowMs: HOUR_MS,
};

async function listCredentialIds(transaction: Transaction, userId: string): Promise<string[]> {
  const passkeys = await transaction
    .selectFrom('passkeys')
    .select('credentialId')
    .where('userId', '=', userId)
    .execute();
  return passkeys.map(({ credentialId }) => credentialId);
}

function requireCountBelowMaximum(credentialIds: string[]): void {
  if (credentialIds.length >= MAXIMUM_PASSKEY_COUNT) {
    throw new ApiError(
      'INVALID_REQUEST',
      `An account has at most ${MAXIMUM_PASSKEY_COUNT} passkeys`,
    );
  }
}

export function registerPasskeyRoutes(server: FastifyInstance, context: ServerContext): void {
  const { clock } = context;

  registerEndpoint(server, endpoints.listPasskeys, ({ userId, runTransaction }) =>
    runTransaction(async (transaction) => ({
      passkeys: await transaction
        .selectFrom('passkeys')
        .select(['id', 'deviceName', 'createdAt', 'lastUsedAt'])
        .where('userId', '=', userId)
        .orderBy('createdAt')
        .execute(),
    })),
  );

  registerEndpoint(
    server,
    endpoints.startPasskeyRegistration,
    async ({ userId, runTransaction }) => {
      const { account, credentialIds } = await runTransaction(async (transaction) => ({
        account: await getAccount(transaction, userId, clock.getTime()),
        credentialIds: await listCredentialIds(transaction, userId),
      }));
      requireCountBelowMaximum(credentialIds);
      await consumeRateLimit(context, REGISTRATION_RATE_LIMIT, userId);

      const challenge = await createChallenge(context, userId);
      return buildRegistrationOptions(context, challenge, { account, credentialIds });
    },
  );

  registerEndpoint(server, endpoints.createPasskey, async ({ body, userId, runTransaction }) => {
    await redeemChallenge(context, body.challenge, userId);
    const credential = await verifyAttestation(context, body);

    await runTransaction(async (transaction) => {
      await lockAccount(transaction, userId);
      requireCountBelowMaximum(await listCredentialIds(transaction, userId));

      const passkey = await transaction
        .insertInto('passkeys')
        .values({
          userId,
          credentialId: credential.id,
          publicKey: Buffer.from(credential.publicKey),
          signatureCount: credential.counter,
          deviceName: body.deviceName,
          createdAt: clock.getTime().toISOString(),
        })
        .onConflict((conflict) => conflict.doNothing())
        .returning('id as passkeyId')
        .executeTakeFirstOrThrow(
          () => new ApiError('INVALID_PASSKEY', 'credentialId is already registered'),
        );
      await enqueueJob(transaction, sendPasskeyMailJob, passkey);
    });
  });

  registerEndpoint(
    server,
    endpoints.deletePasskey,
    ({ params: { passkeyId }, userId, runTransaction }) =>
      runTransaction(async (transaction) => {
        await transaction
          .deleteFrom('passkeys')
          .where('userId', '=', userId)
          .where('id', '=', passkeyId)
          .returning('id')
          .executeTakeFirstOrThrow(
            () => new ApiError('FORBIDDEN', `userId=${userId} has no passkeyId=${passkeyId}`),
          );
      }),
  );
}
