import { buildNote } from '@care/domain/test/build-note';
import { expect, onTestFinished, test } from 'vitest';

import { acquireLock, terminateConnections } from './database-faults.ts';
import { expectRecovery, seedRemindersDueNow } from './expect-recovery.ts';
import { createFaultContext } from './fault-context.ts';

const TERMINATION_COUNT = 4;
const NOTES_BETWEEN_TERMINATIONS = 20;

test('pushes whose connections are terminated in their transactions are stored once', async () => {
  const context = await createFaultContext();
  const lock = await acquireLock(context, 'lock table dose_logs in share mode');
  const syncs = context.saveRecordsOnEachDevice();
  await lock.waitForBlockedStatements(2);

  await terminateConnections(context);
  await lock.release();
  await syncs;

  await expectRecovery(context);
});

test('connections that are terminated repeatedly under load lose no write', async () => {
  const context = await createFaultContext();
  const { child, savedRecords } = context;
  let isLoadRunning = true;
  onTestFinished(() => void (isLoadRunning = false));

  async function repeatDuringLoad(runStep) {
    while (isLoadRunning) await runStep();
  }
  async function pushNoteUntilAcknowledged(client) {
    const note = buildNote();
    await expect
      .poll(() => client.pushRecords('notes', child.id, [note]))
      .toMatchObject({ statusCode: 200 });
    savedRecords.notes.push(note);
    // Keeps the job workers busy too.
    await context.cluster.enqueueJob('sendReminders');
  }
  const clients = context.ownerClients.flatMap((client) => Array(8).fill(client));
  const load = Promise.all([
    repeatDuringLoad(context.saveRecordsOnEachDevice),
    ...clients.map((client) => repeatDuringLoad(() => pushNoteUntilAcknowledged(client))),
  ]);

  for (let index = 0; index < TERMINATION_COUNT; index += 1) {
    const expectedCount = savedRecords.notes.length + NOTES_BETWEEN_TERMINATIONS;
    await expect.poll(() => savedRecords.notes.length).toBeGreaterThanOrEqual(expectedCount);
    await terminateConnections(context);
  }
  isLoadRunning = false;
  await load;

  await expectRecovery(context);
});

test("a server that loses its connection while it records a job's result runs the next job", async () => {
  const context = await createFaultContext();
  const { cluster } = context;
  // Otherwise the other server could run the next job.
  await cluster.servers[1].killProcess();
  await cluster.runCommand('hangService', 'apns');
  await seedRemindersDueNow(context, 1);
  await context.cluster.enqueueJob('sendReminders');
  await expect.poll(() => cluster.hungCallCount).toBe(1);
  const lock = await acquireLock(context, 'select from graphile_worker._private_jobs for update');
  await cluster.runCommand('resumeService', 'apns');
  await lock.waitForBlockedStatements(1);

  await terminateConnections(context);
  await lock.release();

  await expectRecovery(context);
});
