import { endpoints } from '@care/domain/api/endpoints';
import { planLimits } from '@care/domain/plans/plan';
import { expect, test } from 'vitest';

import { createDocumentContext } from '../../../test/document-context.ts';

/** One document fills the owner's storage, except for `freeBytes`. */
async function createNearlyFullContext({ freeBytes, plan = 'free' }) {
  const context = await createDocumentContext({ owner: { plan } });
  const documentParams = await context.addDocument();
  const usedBytes = planLimits[plan].storageBytes - freeBytes;
  await context.executeSql('update documents set size_bytes = $1', [usedBytes]);
  return { ...context, documentParams };
}

test('refuses a file one byte above the remaining storage', async () => {
  const { requestUpload } = await createNearlyFullContext({ freeBytes: 1000 });

  const response = await requestUpload({ sizeBytes: 1001 });

  expect(response.body.errorCode).toBe('STORAGE_QUOTA_EXCEEDED');
});

test('parallel uploads to two children fill the quota exactly', async () => {
  const context = await createNearlyFullContext({ freeBytes: 3000, plan: 'core' });
  const sibling = await context.owner.createChild({ name: 'Theo' });
  const childIds = Array(6).fill([context.child.id, sibling.id]).flat();
  const uploadUrls = await Promise.all(
    childIds.map((childId) => context.createUploadUrl({ childId, sizeBytes: 1000 })),
  );

  const responses = await Promise.all(uploadUrls.map((url) => context.sendContent(url)));

  const refusals = responses.filter(({ errorCode }) => errorCode === 'STORAGE_QUOTA_EXCEEDED');
  expect(refusals).toHaveLength(9);
  const { usedBytes, storageKeys } = await context.getStorageState();
  expect(usedBytes).toBe(planLimits.core.storageBytes);
  expect(storageKeys).toHaveLength(4);
});

test("a member's upload counts against the owner's plan, including a child they cannot see", async () => {
  const context = await createNearlyFullContext({ freeBytes: 1, plan: 'core' });
  const { id: childId } = await context.owner.createChild({ name: 'Theo' });
  const member = await context.createMember({ vault: 'edit' }, { childId, plan: 'pro' });

  const response = await context.requestUpload({ user: member, childId });

  expect(response.body.errorCode).toBe('STORAGE_QUOTA_EXCEEDED');
});

test('an expired plan has the free quota', async () => {
  const context = await createNearlyFullContext({ freeBytes: 5000, plan: 'core' });
  await context.executeSql("update users set plan_expires_at = '2020-01-01'");

  expect((await context.requestUpload()).body.errorCode).toBe('STORAGE_QUOTA_EXCEEDED');
});

test('deleting a document frees its storage', async () => {
  const { owner, documentParams, requestUpload } = await createNearlyFullContext({ freeBytes: 0 });

  await owner.sendRequest(endpoints.deleteDocument, { params: documentParams });

  expect((await requestUpload()).statusCode).toBe(200);
});
