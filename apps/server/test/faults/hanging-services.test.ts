// No call times out here, so whatever completes has not waited for one.
import { ApiUser } from '@care/dev-server/api-user';
import { formatFakeReceipt } from '@care/dev-server/fake-receipt';
import { endpoints } from '@care/domain/api/endpoints';
import { buildTestContent } from '@care/domain/notifications/notification-content';
import { buildDoseLog } from '@care/domain/test/build-medication';
import { expect, test } from 'vitest';

import { expectConvergence, expectRecovery, seedRemindersDueNow } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';
import { WORKER_POOLS } from '../../src/jobs/job-runners.ts';
import { notifyUsers } from '../../src/notifications/notify-users.ts';
import { inviteMember } from '../memberships.ts';
import { registerPushToken } from '../push-tokens.ts';

/** Sends each server more requests than it has pool connections, and waits until all hang. */
async function hangRequests({ cluster, pool }, sendRequest) {
  const requestCount = pool.options.max + 1;
  const expectedCount = cluster.hungCallCount + requestCount * cluster.servers.length;
  for (const serverIndex of cluster.servers.keys()) {
    // Each request fails when its server is killed at the end of the test.
    void Promise.allSettled(Array.from({ length: requestCount }, () => sendRequest(serverIndex)));
  }
  await expect.poll(() => cluster.hungCallCount).toBe(expectedCount);
}

function countWorkers(cluster, poolName) {
  return cluster.servers.length * WORKER_POOLS.find(({ name }) => name === poolName).workerCount;
}

/** Queues more jobs than the servers have workers, and waits until every worker of the pool hangs. */
async function hangJobs({ cluster }, poolName, enqueueJob) {
  const expectedCount = cluster.hungCallCount + countWorkers(cluster, poolName);
  const workerCount = WORKER_POOLS.reduce((sum, { name }) => sum + countWorkers(cluster, name), 0);
  for (let index = 0; index <= workerCount; index += 1) await enqueueJob();
  await expect.poll(() => cluster.hungCallCount).toBe(expectedCount);
}

function createEmail() {
  return `${crypto.randomUUID()}@example.com`;
}

async function hangSmtp(context) {
  await context.cluster.runCommand('hangService', 'smtp');
  await hangRequests(context, (serverIndex) =>
    context.ownerClients[serverIndex].sendRequest(endpoints.requestSignInCode, {
      body: { email: createEmail() },
    }),
  );
  await hangJobs(context, 'default', async () => {
    const user = await context.createUser();
    const child = await user.createChild({ name: 'Leo' });
    await inviteMember(user, child.id, { inviteEmail: createEmail() });
  });
}

test('notes, doses and reminders continue while SMTP hangs', async () => {
  const context = await createFaultContext();

  await hangSmtp(context);

  await expectRecovery(context);
});

test('a duplicate dose alert is sent while SMTP hangs', async () => {
  const context = await createFaultContext();
  const { cluster, child, medication, ownerClients } = context;
  await hangSmtp(context);

  const doseLogs = [buildDoseLog(medication), buildDoseLog(medication)];
  await ownerClients[0].seedRecords('doseLogs', child.id, doseLogs);

  await expect
    .poll(() => cluster.pushMessages.map(({ title }) => title))
    .toContain('Possible double dose');
});

test('notes, doses and reminders continue while the AI provider hangs', async () => {
  const context = await createFaultContext();
  await context.cluster.runCommand('hangService', 'ai');

  await hangRequests(context, (serverIndex) =>
    context.ownerClients[serverIndex].sendRequest(endpoints.sendChatMessage, {
      params: { childId: context.child.id },
      body: { text: 'How did Maya sleep?' },
    }),
  );

  await expectRecovery(context);
});

test('notes, doses and reminders continue while billing hangs', async () => {
  const context = await createFaultContext();
  const { owner, clock, cluster, ownerClients } = context;
  // reconcilePlans asks the store about a subscription that expires now.
  const receipt = formatFakeReceipt({
    userId: owner.userId,
    productId: 'core_monthly',
    expiresAt: clock.getTime().toISOString(),
  });
  const submitReceipt = (user) =>
    user.sendRequest(endpoints.verifyPurchase, { body: { store: 'appStore', receipt } });
  await submitReceipt(owner);
  await cluster.runCommand('hangService', 'billing');

  await hangRequests(context, (serverIndex) => submitReceipt(ownerClients[serverIndex]));
  await hangJobs(context, 'default', () => context.cluster.enqueueJob('reconcilePlans'));

  await expectRecovery(context);
});

test('notes, doses and reminders through APNs continue while FCM hangs', async () => {
  const context = await createFaultContext();
  const { owner, cluster, database, createAccount } = context;
  await cluster.runCommand('hangService', 'fcm');

  await hangRequests(context, async (serverIndex) => {
    const user = new ApiUser(cluster.urls[serverIndex], await createAccount());
    await registerPushToken(user, user.userId, 'android');
    await user.sendRequest(endpoints.sendTestNotification);
  });
  await hangJobs(context, 'notifications', () =>
    notifyUsers(database, [owner.userId], buildTestContent('push')),
  );

  await expectRecovery(context);
});

test('notes and doses continue while every reminder worker waits for its gateway', async () => {
  const context = await createFaultContext();
  const { cluster } = context;
  await cluster.runCommand('hangService', 'apns');
  const workerCount = countWorkers(cluster, 'reminders');

  // One at a time, because a run claims every reminder that is due.
  for (let hungCallCount = 1; hungCallCount <= workerCount; hungCallCount += 1) {
    await seedRemindersDueNow(context, 1);
    await cluster.enqueueJob('sendReminders');
    await expect.poll(() => cluster.hungCallCount).toBe(hungCallCount);
  }

  await context.saveRecordsOnEachDevice();
  await expectConvergence(context);
  await cluster.runCommand('resumeService', 'apns');
  await expect.poll(() => cluster.pushMessages).toHaveLength(workerCount);
  await expectRecovery(context);
});
