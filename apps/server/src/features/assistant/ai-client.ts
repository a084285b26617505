export interface AiMessage {
  role: 'user' | 'assistant';
  content: string;
}

export type JsonSchema = Record<string, unknown>;

export interface AiRequest {
  /** Constant instructions. It never holds record text. */
  systemPrompt: string;
  /** The record excerpt, as JSON. */
  data: string;
  /** Starts and ends with a user message. */
  messages: AiMessage[];
  /** Must be a constant: the provider compiles each new schema, and limits how often. */
  outputSchema: JsonSchema;
}

/** `reason` is for the log, and never holds text of the request or the output. */
export type AiResult<Output = unknown> =
  | { status: 'completed'; output: Output }
  | { status: 'refused' | 'invalidOutput' | 'unavailable'; reason: string };

export interface AiClient {
  /** Retries a rate limit, a server error or a timeout once, and stops when `signal` aborts. */
  generateOutput(request: AiRequest, signal: AbortSignal): Promise<AiResult>;
}
