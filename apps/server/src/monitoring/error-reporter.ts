import { redactError } from '@care/domain/monitoring/redact-error';
import { SECOND_MS } from '@care/domain/time/durations';
import {
  defaultStackParser,
  linkedErrorsIntegration,
  makeNodeTransport,
  NodeClient,
  Scope,
} from '@sentry/node';

const FLUSH_TIMEOUT_MS = 5 * SECOND_MS;

export interface ErrorReporter {
  reportError(error: unknown, tags: Record<string, string | undefined>): void;
  flushEvents(): Promise<void>;
}

/**
 * Uses its own client in place of `Sentry.init`, which instruments HTTP, SQL, AI calls and the
 * console. An event therefore holds only what `reportError` passes. Without `dsn`, none is sent.
 */
export function createErrorReporter(dsn: string | undefined): ErrorReporter {
  const client = new NodeClient({
    dsn,
    transport: makeNodeTransport,
    stackParser: defaultStackParser,
    integrations: [linkedErrorsIntegration()],
  });
  const scope = new Scope();
  scope.setClient(client);
  client.init();

  return {
    reportError(error, tags) {
      scope.captureException(redactError(error), { captureContext: { tags } });
    },
    async flushEvents() {
      await client.flush(FLUSH_TIMEOUT_MS);
    },
  };
}
