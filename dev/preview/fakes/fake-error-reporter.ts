import type { ErrorReporter } from '@care/mobile/src/services/error-reporter.ts';

export class FakeErrorReporter implements ErrorReporter {
  readonly reportedErrors: unknown[] = [];

  reportError(error: unknown): void {
    this.reportedErrors.push(error);
  }
}
