import { fork } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { EventEmitter, once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Identifies the connections of forked servers in pg_stat_activity. */
export const APPLICATION_NAME = 'forked-server';

/** Starts a server in its own process, on a test server's database, files and mail inbox. */
export async function forkServer({ databaseUrl, fileDirectory, mailInbox: { smtpUrl } }) {
  const env = {
    ...process.env,
    PGAPPNAME: APPLICATION_NAME,
    NODE_COMPILE_CACHE: join(tmpdir(), 'node-compile-cache'),
  };
  const childProcess = fork(
    join(import.meta.dirname, 'forked-server-main.ts'),
    [JSON.stringify({ databaseUrl, fileDirectory, smtpUrl })],
    { execArgv: ['--expose-gc'], env },
  );
  const exit = once(childProcess, 'exit');
  const events = new EventEmitter();
  childProcess.on('message', ({ eventName, value }) => events.emit(eventName, value));

  async function waitForEvent(eventName) {
    const [value] = await Promise.race([
      once(events, eventName),
      exit.then(([exitCode]) => {
        throw new Error(`The server process exited: exitCode=${exitCode}`);
      }),
    ]);
    return value;
  }

  const server = {
    hungCallCount: 0,
    pushMessages: [],
    isKilled: false,
    /** Runs one of the commands of forked-server-main.ts, and returns its result. */
    runCommand(commandName, argument) {
      const commandId = randomUUID();
      childProcess.send({ commandId, commandName, argument });
      return waitForEvent(commandId);
    },
    async killProcess() {
      server.isKilled = true;
      childProcess.kill('SIGKILL');
      await exit;
    },
  };
  events.on('hungCall', () => (server.hungCallCount += 1));
  events.on('pushMessage', (message) => server.pushMessages.push(message));
  onTestFinished(server.killProcess);

  server.url = await waitForEvent('listening');
  return server;
}
