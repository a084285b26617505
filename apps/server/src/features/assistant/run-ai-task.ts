import { getAiAvailability, hasLostArea } from '@care/domain/assistant/ai-access';
import { AI_CALL_TIMEOUT_MS } from '@care/domain/assistant/endpoints';
import { redactEmailAddresses } from '@care/domain/assistant/redact-email-addresses';
import type { Child } from '@care/domain/children/child';
import { HOUR_MS } from '@care/domain/time/durations';
import { validateInput } from '@care/domain/validation/validate-input';
import { sql } from 'kysely';
import type { Schema } from 'yup';

import type { AiClient, AiMessage, AiRequest, AiResult, JsonSchema } from './ai-client.ts';
import { countAiRequest, releaseAiReservation, reserveAiRequest } from './usage-queries.ts';
import type { ServerContext } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { requireAccess } from '../../http/require-access.ts';
import type { UserScope } from '../../http/user-scope.ts';
import { getAccount, lockAccount } from '../account/queries.ts';
import { recordAuditEvent } from '../audit/queries.ts';
import { getChild } from '../children/queries.ts';

/** Failed calls are not counted, so the quota alone does not bound the calls to the provider. */
const AI_RATE_LIMIT: RateLimit = { name: 'aiRequest', maximumCount: 120, windowMs: HOUR_MS };

/** The constant part of a task. Both schemas describe `Output`. */
export interface AiPrompt<Output> {
  systemPrompt: string;
  outputSchema: JsonSchema;
  /** Adds the bounds that the provider's JSON Schema subset cannot express. */
  validationSchema: Schema<Output>;
}

export interface AiInput {
  excerpt: { data: string };
  messages: AiMessage[];
}

export interface AiTask<Input extends AiInput, Output, Result> {
  childId: string;
  prompt: AiPrompt<Output>;
  /** Runs before the call. It may throw, for example for a plan limit, at no cost to the quota. */
  loadInput: (transaction: Transaction, child: Child) => Promise<Input>;
  /** Runs after the call. If a concurrent retry has stored a result, this call is not counted. */
  findStoredResult?: (transaction: Transaction) => Promise<Result | null | undefined>;
  /** Runs after the call, if the user still has both consents and every area of the input. */
  handleOutput: (
    transaction: Transaction,
    completion: { child: Child; input: Input; output: Output },
  ) => Promise<Result> | Result;
}

async function requireAiAccess(
  transaction: Transaction,
  { childId, userId, now }: { childId: string; userId: string; now: Date },
): Promise<Child> {
  await requireAccess(transaction, { childId, area: 'assistant', level: 'use' });
  const child = await getChild(transaction, childId, now);
  const availability = getAiAvailability(child, await getAccount(transaction, userId, now));
  if (availability !== 'available') {
    throw new ApiError(
      'AI_CONSENT_REQUIRED',
      `availability=${availability} for childId=${childId}`,
    );
  }
  return child;
}

/** Retries invalid output once. `aiClient` retries a failed connection itself. */
async function generateValidOutput<Output>(
  aiClient: AiClient,
  { validationSchema, ...prompt }: AiPrompt<Output>,
  { excerpt, messages }: AiInput,
): Promise<AiResult<Output>> {
  const signal = AbortSignal.timeout(AI_CALL_TIMEOUT_MS);
  const request: AiRequest = {
    ...prompt,
    data: excerpt.data,
    messages: messages.map(({ role, content }) => ({
      role,
      content: redactEmailAddresses(content),
    })),
  };

  async function runAttempt(): Promise<AiResult<Output>> {
    const result = await aiClient.generateOutput(request, signal);
    if (result.status !== 'completed') return result;
    const validation = validateInput(validationSchema, result.output);
    return validation.isValid
      ? { status: 'completed', output: validation.value }
      : { status: 'invalidOutput', reason: validation.description };
  }

  const result = await runAttempt();
  return result.status === 'invalidOutput' ? runAttempt() : result;
}

/**
 * The only caller of `AiClient`. Checks access and both consents, reserves one request of the
 * owner's quota, records the audit event, calls the provider outside any transaction, and validates
 * the output. The request is counted in the transaction that stores its result.
 */
export async function runAiTask<Input extends AiInput, Output, Result>(
  context: ServerContext,
  { userId, runTransaction }: UserScope,
  { childId, prompt, loadInput, findStoredResult, handleOutput }: AiTask<Input, Output, Result>,
): Promise<Result> {
  const now = context.clock.getTime();
  await consumeRateLimit(context, AI_RATE_LIMIT, userId);

  const { initialChild, input, reservation } = await runTransaction(async (transaction) => {
    const child = await requireAiAccess(transaction, { childId, userId, now });
    const loadedInput = await loadInput(transaction, child);
    await recordAuditEvent(transaction, { childId, action: 'aiRequested' });
    return {
      initialChild: child,
      input: loadedInput,
      // Last, because it locks the owner's usage row until the commit.
      reservation: await reserveAiRequest(transaction, child, now),
    };
  });

  try {
    const result = await generateValidOutput(context.aiClient, prompt, input);
    if (result.status !== 'completed') {
      context.logger.warn(result, 'AI call failed');
      const errorCode = result.status === 'refused' ? 'AI_REFUSED' : 'AI_BUSY';
      throw new ApiError(errorCode, `The AI call ended with status=${result.status}`);
    }

    return await runTransaction(async (transaction) => {
      await sql`select lock_own_membership(${childId})`.execute(transaction);
      // Concurrent retries then store and count one result.
      await lockAccount(transaction, userId);
      const child = await requireAiAccess(transaction, { childId, userId, now });
      if (hasLostArea(initialChild.rights, child.rights)) {
        throw new ApiError('FORBIDDEN', `userId=${userId} lost an area of childId=${childId}`);
      }
      const storedResult = await findStoredResult?.(transaction);
      if (storedResult) return storedResult;

      await countAiRequest(transaction, reservation);
      return handleOutput(transaction, { child, input, output: result.output });
    });
  } finally {
    await releaseAiReservation(context.database, reservation);
  }
}
