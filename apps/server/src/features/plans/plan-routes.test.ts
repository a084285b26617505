import { uploadDocument } from '@care/dev-server/uploads';
import { endpoints } from '@care/domain/api/endpoints';
import { buildFileContent } from '@care/domain/test/build-file';
import { expect, test } from 'vitest';

import { createSubscriptionContext, EXPIRES_AT } from '../../../test/subscription-context.ts';

async function createUsageContext() {
  const context = await createSubscriptionContext();
  const { owner, child, purchasePlan, executeSql } = context;
  await purchasePlan();
  await uploadDocument(owner, child.id, { content: buildFileContent('pdf', 5000) });
  await executeSql("insert into ai_usage values ($1, '2027-02', 7)", [owner.userId]);
  return context;
}

test("usage reports the owner's requests, storage and subscription", async () => {
  const { owner } = await createUsageContext();

  expect((await owner.sendRequest(endpoints.getPlanUsage)).body).toMatchObject({
    aiUsage: { requestCount: 7, maximumRequestCount: 300, resetDate: '2027-03-01' },
    usedStorageBytes: 5000,
    entitlement: { store: 'appStore', productId: 'core_monthly', expiresAt: EXPIRES_AT },
  });
});

test("a member's usage holds nothing of the owner's", async () => {
  const { createMember } = await createUsageContext();
  const member = await createMember({ vault: 'view', assistant: 'use' });

  expect((await member.sendRequest(endpoints.getPlanUsage)).body).toMatchObject({
    aiUsage: { requestCount: 0 },
    usedStorageBytes: 0,
    entitlement: null,
  });
});
