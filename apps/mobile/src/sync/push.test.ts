import { buildNote } from '@care/domain/test/build-note';

import { runSync } from './run-sync.ts';
import { limitBandwidth } from '../../test/limit-bandwidth.ts';
import { createTestContext } from '../../test/test-context.ts';
import { createDevice } from '../../test/test-device.ts';

test('a push completes on a connection that is too slow for a full batch', async () => {
  const { server, owner, child } = await createTestContext();
  const { session } = await createDevice(server, owner);
  await session.syncEngine.stop();
  await session.writeRecords(child.id, { notes: Array.from({ length: 30 }, () => buildNote()) });

  await runSync(limitBandwidth(session, 20), () => {});

  const { body } = await owner.pullRecords('notes', child.id);
  expect(body.records).toHaveLength(30);
});
