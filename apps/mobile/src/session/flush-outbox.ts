import type { Session } from './session.ts';
import { RequestError } from '../api/request-error.ts';
import { countOutboxEntries } from '../sync/outbox.ts';

/** Precedes a request after which the server refuses the pending writes. Throws if any remains. */
export async function flushOutbox({ database, syncEngine }: Session): Promise<void> {
  await syncEngine.requestSync();
  const entryCount = await countOutboxEntries(database);
  if (entryCount > 0)
    throw new RequestError('UNREACHABLE', `The outbox has entryCount=${entryCount}`);
}
