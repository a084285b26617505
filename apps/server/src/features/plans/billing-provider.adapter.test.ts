import { redactError } from '@care/domain/monitoring/redact-error';
import { expect, test } from 'vitest';

import { createStoreError } from './billing-provider.ts';

test("a store error's reason survives the redaction of the logs", () => {
  const error = redactError(createStoreError('appStore', 401));

  expect(error.cause.message).toBe('code=appStore:401');
});
