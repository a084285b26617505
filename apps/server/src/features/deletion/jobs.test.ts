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

test('the erasure of an account logs its userId and each childId', async () => {
  const { owner, child, logger, runQueuedJobs } = await createDocumentContext();
  const logInfo = vi.spyOn(logger, 'info');

  await owner.sendRequest(endpoints.deleteAccount);
  await runQueuedJobs();

  expect(logInfo).toHaveBeenCalledWith({ childId: child.id }, 'Erased a child');
  expect(logInfo).toHaveBeenCalledWith({ userId: owner.userId }, 'Erased an account');
});
