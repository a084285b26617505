import type { AiClient, AiRequest, AiResult } from '@care/server/features/assistant/ai-client';

import { createDemoChatOutput } from './demo/chat-output.ts';

export class FakeAiClient implements AiClient {
  readonly requests: AiRequest[] = [];
  readonly #queuedResults: AiResult[] = [];

  /** The next calls return `results`, in order, instead of demo output. */
  queueResults(...results: AiResult[]): void {
    this.#queuedResults.push(...results);
  }

  generateOutput(request: AiRequest): Promise<AiResult> {
    this.requests.push(request);
    return Promise.resolve(
      this.#queuedResults.shift() ?? { status: 'completed', output: createDemoChatOutput(request) },
    );
  }
}
