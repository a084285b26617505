import Anthropic, { APIError } from '@anthropic-ai/sdk';
import { SECOND_MS } from '@care/domain/time/durations';

import type { AiClient, AiRequest, AiResult } from './ai-client.ts';

/** Includes the model's thinking. */
const MAXIMUM_OUTPUT_TOKEN_COUNT = 8192;

interface AnthropicOptions {
  apiKey: string;
  model?: string;
  baseUrl?: string;
  attemptTimeoutMs?: number;
}

/** Escapes "<" as JSON allows, so that record text cannot close the element. */
function wrapData(data: string): string {
  return `<record_excerpt>\n${data.replaceAll('<', '\\u003c')}\n</record_excerpt>`;
}

function parseMessage({ stop_reason: stopReason, content }: Anthropic.Message): AiResult {
  const reason = `stopReason=${stopReason}`;
  if (stopReason === 'refusal') return { status: 'refused', reason };
  if (stopReason !== 'end_turn') return { status: 'invalidOutput', reason };

  const textBlock = content.findLast((block) => block.type === 'text');
  try {
    return { status: 'completed', output: JSON.parse(textBlock?.text ?? '') };
  } catch {
    return { status: 'invalidOutput', reason: 'The last text block is not JSON' };
  }
}

/** Calls Anthropic's Messages API with structured output. */
export class AnthropicAiClient implements AiClient {
  readonly #client: Anthropic;
  readonly #model: string;

  constructor({
    apiKey,
    model = 'claude-sonnet-5-6',
    baseUrl = 'https://api.anthropic.com',
    attemptTimeoutMs = 30 * SECOND_MS,
  }: AnthropicOptions) {
    this.#model = model;
    this.#client = new Anthropic({
      apiKey,
      baseURL: baseUrl,
      timeout: attemptTimeoutMs,
      maxRetries: 1,
      // Traces and debug logs would hold record text.
      openTelemetry: false,
      logLevel: 'off',
    });
  }

  async generateOutput(
    { systemPrompt, data, messages, outputSchema }: AiRequest,
    signal: AbortSignal,
  ): Promise<AiResult> {
    try {
      const message = await this.#client.messages.create(
        {
          model: this.#model,
          max_tokens: MAXIMUM_OUTPUT_TOKEN_COUNT,
          system: systemPrompt,
          // The API joins consecutive user messages into one turn.
          messages: [{ role: 'user', content: wrapData(data) }, ...messages],
          output_config: { effort: 'low', format: { type: 'json_schema', schema: outputSchema } },
        },
        { signal },
      );
      return parseMessage(message);
    } catch (error) {
      // A body that is cut off or is not JSON raises a plain error. Any message can quote text.
      const statusCode: unknown = error instanceof APIError ? error.status : undefined;
      const errorName = error instanceof Error ? error.constructor.name : typeof error;
      return { status: 'unavailable', reason: `${errorName} statusCode=${String(statusCode)}` };
    }
  }
}
