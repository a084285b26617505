import type { AiClient, AiRequest, AiResult } from '@care/server/features/assistant/ai-client';
import { briefPrompt, narrativePrompt } from '@care/server/features/briefs/prompts';

import { createDemoBriefOutput, createDemoNarrativeOutput } from './demo/brief-output.ts';
import { createDemoChatOutput } from './demo/chat-output.ts';

function createDemoOutput(request: AiRequest): object {
  switch (request.systemPrompt) {
    case briefPrompt.systemPrompt:
      return createDemoBriefOutput(request);
    case narrativePrompt.systemPrompt:
      return createDemoNarrativeOutput(request);
    default:
      return createDemoChatOutput(request);
  }
}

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
      this.#queuedResults.shift() ?? { status: 'completed', output: createDemoOutput(request) },
    );
  }
}
