import { fork } from 'node:child_process';
import { once } from 'node:events';

import { expect, onTestFinished, test } from 'vitest';

import { listPushTokens } from '../../../test/push-tokens.ts';
import { getTorontoInstant } from '../../../test/reminder-context.ts';
import { seedDueReminders } from '../../../test/seed-due-reminders.ts';
import { createTestContext } from '../../../test/test-context.ts';

const REMINDER_COUNT = 2000;
const now = getTorontoInstant('08:00');

async function startServerProcess(options) {
  const modulePath = new URL('../../../test/reminder-process.ts', import.meta.url);
  const serverProcess = fork(modulePath, [JSON.stringify(options)], { execArgv: [] });
  onTestFinished(() => serverProcess.kill());
  await once(serverProcess, 'message');
  return serverProcess;
}

/** Returns the messages that the process sent. */
async function runJobInProcess(serverProcess) {
  const messages = [];
  serverProcess.on('message', (message) => messages.push(message));
  serverProcess.send('run');
  await once(serverProcess, 'disconnect');
  return messages;
}

test('two server processes send each reminder once', async () => {
  const { pool, databaseUrl } = await createTestContext();
  await seedDueReminders(pool, REMINDER_COUNT, now);
  const serverProcesses = await Promise.all([
    startServerProcess({ databaseUrl, now }),
    startServerProcess({ databaseUrl, now }),
  ]);

  const messages = (await Promise.all(serverProcesses.map(runJobInProcess))).flat();

  expect(messages).toHaveLength(REMINDER_COUNT);
  expect(new Set(listPushTokens(messages)).size).toBe(REMINDER_COUNT);
});

test('a server that is killed during a batch loses no reminder', async () => {
  const { pool, databaseUrl, clock, runJob, pushSender } = await createTestContext();
  await seedDueReminders(pool, REMINDER_COUNT, now);
  const serverProcess = await startServerProcess({ databaseUrl, now, isGatewayHanging: true });
  serverProcess.send('run');
  await once(serverProcess, 'message');

  serverProcess.kill('SIGKILL');
  await once(serverProcess, 'exit');
  // Waits for a claim that PostgreSQL is still executing for the killed process.
  await pool.query('select from reminders for update');
  clock.setTime(getTorontoInstant('08:01'));
  await runJob('sendReminders');

  expect(pushSender.sentMessages).toHaveLength(REMINDER_COUNT);
});
