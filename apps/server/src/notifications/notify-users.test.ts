import { expect, test } from 'vitest';

import { notifyUsers } from './notify-users.ts';
import { listPushTokens, registerPushToken } from '../../test/push-tokens.ts';
import { createTestContext } from '../../test/test-context.ts';

const content = {
  title: 'New invitation',
  body: 'Open the app to answer.',
  channel: 'updates',
  target: { route: '/invitations', childId: null },
};

/** Queues `content` for an owner whose devices have the tokens "first-device" and "second-device". */
async function queueNotification() {
  const context = await createTestContext();
  const { owner, createUser, database } = context;
  await registerPushToken(owner, 'first-device');
  await registerPushToken(await createUser({ email: owner.email }), 'second-device');
  await registerPushToken(await createUser(), 'other-user');
  await notifyUsers(database, [owner.userId], content);
  return context;
}

test('sends the content to each device of the user', async () => {
  const { runQueuedJobs, pushSender } = await queueNotification();

  await runQueuedJobs();

  expect(listPushTokens(pushSender.sentMessages)).toEqual(['first-device', 'second-device']);
  expect(pushSender.sentMessages).toMatchObject([content, content]);
});

test('a retry sends only to the device that failed', async () => {
  const { runQueuedJobs, pushSender, executeSql } = await queueNotification();
  pushSender.failingTokens.add('second-device');
  await runQueuedJobs();

  pushSender.failingTokens.clear();
  await executeSql(
    'select graphile_worker.reschedule_jobs(array(select id from graphile_worker.jobs), now())',
  );
  await runQueuedJobs();

  expect(listPushTokens(pushSender.sentMessages)).toEqual(['first-device', 'second-device']);
});

test('removes a token that the gateway rejects', async () => {
  const { runQueuedJobs, pushSender, executeSql } = await queueNotification();
  pushSender.invalidTokens.add('second-device');

  await runQueuedJobs();

  expect(await executeSql("select from devices where push_token = 'second-device'")).toEqual([]);
});

test('a queued notification does not follow a token to another user', async () => {
  const { runQueuedJobs, pushSender, createUser } = await queueNotification();
  await registerPushToken(await createUser(), 'second-device');

  await runQueuedJobs();

  expect(listPushTokens(pushSender.sentMessages)).toEqual(['first-device']);
});

test('deletes a notification whose last attempt has failed', async () => {
  const { runJob, executeSql } = await queueNotification();
  await executeSql(
    'select graphile_worker.permanently_fail_jobs(array(select min(id) from graphile_worker.jobs))',
  );

  await runJob('deleteFailedNotifications');

  expect(await executeSql('select attempts from graphile_worker.jobs')).toEqual([{ attempts: 0 }]);
});
