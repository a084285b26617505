import { ApiUser } from '@care/dev-server/api-user';
import { uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { acquireLock } from './database-faults.ts';
import { expectRecovery } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';
import { PDF_CONTENT } from '../document-context.ts';

/** Returns the owner of a second family, who has one child and one document. */
async function createOtherOwner({ cluster, createAccount }) {
  const user = new ApiUser(cluster.urls[0], await createAccount());
  const child = await user.createChild({ name: 'Leo' });
  await uploadDocument(user, child.id, { content: PDF_CONTENT });
  return user;
}

test('a deletion request whose server is killed before the commit deletes nothing', async () => {
  const context = await createFaultContext();
  const user = await createOtherOwner(context);
  // The request deletes memberships after it has marked the children as deleted.
  const lock = await acquireLock(context, 'lock table memberships in share mode');
  const failure = user.sendRequest(endpoints.deleteAccount).catch((error) => error);
  await lock.waitForBlockedStatements(1);

  await context.cluster.servers[0].killProcess();
  await lock.release();

  expect(await failure).toBeInstanceOf(TypeError);
  const { children } = await user.getManifest();
  expect(children).toMatchObject([{ name: 'Leo' }]);
  await expectRecovery(context);
});

test('an erasure whose server is killed is completed by the other server', async () => {
  const context = await createFaultContext();
  const user = await createOtherOwner(context);
  await context.cluster.killServerDuringCall('fileDeletion', () =>
    user.sendRequest(endpoints.deleteAccount),
  );

  await context.cluster.enqueueJob('enqueueErasures');

  await expect
    .poll(() => context.executeSql('select from users where id = $1', [user.userId]))
    .toEqual([]);
  expect(await context.listStorageKeys()).toEqual([]);
  await expectRecovery(context);
});
