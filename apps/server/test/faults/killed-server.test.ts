import { uploadDocument } from '@care/dev-server/uploads';
import { buildDoseLog } from '@care/domain/test/build-medication';
import { HOUR_MS, MINUTE_MS } from '@care/domain/time/durations';
import { expect, test } from 'vitest';

import { acquireLock } from './database-faults.ts';
import { expectRecovery, seedRemindersDueNow } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';
import { EMPTY_STORAGE, PDF_CONTENT, startPartialUpload } from '../document-context.ts';
import { listPushTokens, registerPushToken } from '../push-tokens.ts';

const REMINDER_COUNT = 2000;

async function killServerDuringUpload(context, fields) {
  const [server] = context.cluster.servers;
  startPartialUpload(server.url + (await context.createUploadUrl(fields)));
  await context.waitForTemporaryFile();
  await server.killProcess();
}

async function expectEachReminderOnce(cluster) {
  await expect.poll(() => new Set(listPushTokens(cluster.pushMessages)).size).toBe(REMINDER_COUNT);
  expect(cluster.pushMessages).toHaveLength(REMINDER_COUNT);
}

test('a push whose server is killed before the commit is stored once', async () => {
  const context = await createFaultContext();
  const lock = await acquireLock(context, 'lock table dose_logs in share mode');
  const syncs = context.saveRecordsOnEachDevice();
  await lock.waitForBlockedStatements(2);

  await context.cluster.servers[0].killProcess();
  await lock.release();
  await syncs;

  await expectRecovery(context);
});

test('a push whose server is killed between the commit and the response is stored once', async () => {
  const context = await createFaultContext();
  const [server] = context.cluster.servers;
  const [device] = context.devices;
  device.services.network.interceptRequest = async (request, sendRequest) => {
    const response = await sendRequest();
    if (server.isKilled || !/^POST .*dose-logs$/.test(request)) return response;
    await server.killProcess();
    throw new TypeError('Connection reset');
  };

  await context.saveRecords(device);

  expect(server.isKilled).toBe(true);
  await expectRecovery(context);
});

test('an upload whose server is killed can be repeated on the other server', async () => {
  const context = await createFaultContext();
  const documentId = crypto.randomUUID();
  await killServerDuringUpload(context, { documentId });

  await uploadDocument(context.ownerClients[1], context.child.id, {
    documentId,
    content: PDF_CONTENT,
  });

  expect(await context.getStorageState()).toMatchObject({
    documentCount: 1,
    usedBytes: PDF_CONTENT.length,
  });
  await expectRecovery(context);
});

test('an upload whose server is killed leaves nothing after the cleanup job', async () => {
  const context = await createFaultContext();
  await killServerDuringUpload(context);

  await context.cluster.advanceTime(2 * HOUR_MS);
  await context.cluster.enqueueJob('deleteAbandonedUploads');

  await expect.poll(context.getStorageState).toEqual(EMPTY_STORAGE);
  await expectRecovery(context);
});

test('two servers that run the reminder job together send each reminder once', async () => {
  const context = await createFaultContext();
  await seedRemindersDueNow(context, REMINDER_COUNT);

  await context.cluster.runCommand('runJob', 'sendReminders');

  await expectEachReminderOnce(context.cluster);
});

test('a reminder batch whose server is killed is sent by the next run', async () => {
  const context = await createFaultContext();
  const { cluster, executeSql } = context;
  await seedRemindersDueNow(context, REMINDER_COUNT);
  await cluster.killServerDuringCall('apns', () => cluster.enqueueJob('sendReminders'));
  // Waits for a claim that PostgreSQL is still executing for the killed process.
  await executeSql('select from reminders for update');

  await cluster.advanceTime(MINUTE_MS);
  await cluster.enqueueJob('sendReminders');

  await expectEachReminderOnce(cluster);
  await expectRecovery(context);
});

test('a duplicate dose alert whose server is killed is sent 2 minutes later', async () => {
  const context = await createFaultContext();
  const { owner, child, medication, cluster } = context;
  const doseLogs = [buildDoseLog(medication), buildDoseLog(medication)];
  context.savedRecords.doseLogs.push(...doseLogs);
  await registerPushToken(owner, 'owner', 'ios');
  await cluster.killServerDuringCall('apns', () =>
    owner.seedRecords('doseLogs', child.id, doseLogs),
  );

  await cluster.advanceTime(2 * MINUTE_MS);
  await context.cluster.enqueueJob('unlockNotificationJobs');

  await expect
    .poll(() => cluster.pushMessages.filter(({ pushToken }) => pushToken === 'owner'))
    .toMatchObject([{ title: 'Possible double dose' }]);
  await expectRecovery(context);
});
