import type { AiClient } from './ai-client.ts';

export class AnthropicAiClient implements AiClient {
  constructor(_options: { apiKey: string; model?: string; baseUrl?: string }) {}
}
