import { randomInt } from 'node:crypto';

import { addMilliseconds, MINUTE_MS } from '@care/domain/time/durations';

import type { ServerContext } from '../../context.ts';
import { computeKeyedHash } from '../../http/keyed-hash.ts';
import type { MailMessage } from '../../mail/mailer.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAXIMUM_ATTEMPT_COUNT = 5;

function hashEmail(serverSecret: string, email: string): string {
  return computeKeyedHash(serverSecret, 'email', email);
}

function hashSignInCode(serverSecret: string, email: string, signInCode: string): string {
  return computeKeyedHash(serverSecret, 'signInCode', `${email}:${signInCode}`);
}

/** Replaces any earlier code for `email`. */
export async function createSignInCode(
  { database, serverSecret, clock }: ServerContext,
  email: string,
): Promise<string> {
  const signInCode = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    emailHash: hashEmail(serverSecret, email),
    codeHash: hashSignInCode(serverSecret, email, signInCode),
    attemptCount: 0,
    expiresAt: addMilliseconds(clock.getTime(), CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  };
  await database
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('emailHash').doUpdateSet(row))
    .execute();
  return signInCode;
}

/** Returns true at most once for a code. Each statement is atomic, so parallel attempts all count. */
export async function redeemSignInCode(
  { database, serverSecret, clock }: ServerContext,
  email: string,
  signInCode: string,
): Promise<boolean> {
  const emailHash = hashEmail(serverSecret, email);

  const { numUpdatedRows } = await database
    .updateTable('signInCodes')
    .set((expression) => ({ attemptCount: expression('attemptCount', '+', 1) }))
    .where('emailHash', '=', emailHash)
    .where('attemptCount', '<', MAXIMUM_ATTEMPT_COUNT)
    .where('expiresAt', '>', clock.getTime().toISOString())
    .executeTakeFirstOrThrow();
  if (numUpdatedRows === 0n) return false;

  const { numDeletedRows } = await database
    .deleteFrom('signInCodes')
    .where('emailHash', '=', emailHash)
    .where('codeHash', '=', hashSignInCode(serverSecret, email, signInCode))
    .executeTakeFirstOrThrow();
  return numDeletedRows === 1n;
}

export function buildSignInMail(email: string, signInCode: string): MailMessage {
  return {
    to: email,
    subject: 'Your Child Care Companion sign-in code',
    text: [
      `Your sign-in code is ${signInCode}.`,
      `It works once, for ${CODE_LIFETIME_MINUTES} minutes. If you didn't ask for it, you can ignore this e-mail.`,
    ].join('\n\n'),
  };
}
