import type { AiClient } from '@care/server/features/assistant/ai-client';

export class FakeAiClient implements AiClient {}
