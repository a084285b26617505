import { endpoints } from '@care/domain/api/endpoints';
import { expect, test, vi } from 'vitest';

import { createDocumentContext } from '../../../test/document-context.ts';

test('an erasure that fails on the files completes when it is retried', async () => {
  const context = await createDocumentContext();
  await context.addDocument();
  await context.owner.sendRequest(endpoints.deleteAccount);
  vi.spyOn(context.fileStore, 'deleteChildDirectory').mockRejectedValueOnce(new Error('EIO'));
  await context.runQueuedJobs();
  expect(await context.listStorageKeys()).toHaveLength(1);

  await context.runJob('enqueueErasures');
  await context.runQueuedJobs();

  expect(await context.listStorageKeys()).toEqual([]);
  expect(await context.executeSql('select from users')).toEqual([]);
});

test('the erasure jobs ignore an account and a child that are not deleted', async () => {
  const { owner, child, addDocument, runJob, listDocuments, listStorageKeys } =
    await createDocumentContext();
  await addDocument();

  await runJob('eraseAccount', { userId: owner.userId });
  await runJob('eraseChild', { childId: child.id });

  expect(await listDocuments()).toHaveLength(1);
  expect(await listStorageKeys()).toHaveLength(1);
});

test("the operator's statements in docs/account.md delete an account", async () => {
  const { executeSql, runJob, runQueuedJobs } = await createDocumentContext({
    owner: { email: 'dana@example.com' },
  });

  await executeSql(`
    begin;
    select set_config('app.user_id', id::text, true) from users where email = 'dana@example.com';
    select mark_account_deleted();
    commit;
  `);
  await runJob('enqueueErasures');
  await runQueuedJobs();

  expect(await executeSql('select from users')).toEqual([]);
});
