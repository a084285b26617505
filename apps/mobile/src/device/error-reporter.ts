import type { ErrorReporter } from '../services/error-reporter.ts';

export function createErrorReporter(): ErrorReporter {
  return { reportError: (error) => console.error(error) };
}
