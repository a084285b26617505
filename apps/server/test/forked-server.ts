import { fork } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Starts a second server, in its own process, on the same database and file directory. */
export async function forkServer({ databaseUrl, fileDirectory }) {
  const entryPath = join(import.meta.dirname, 'forked-server-main.ts');
  const serverProcess = fork(entryPath, [databaseUrl, fileDirectory], {
    execArgv: ['--expose-gc'],
  });
  const exit = once(serverProcess, 'exit');

  async function killProcess() {
    serverProcess.kill('SIGKILL');
    await exit;
  }
  onTestFinished(killProcess);

  const [url] = await once(serverProcess, 'message');
  return {
    url,
    killProcess,
    /** Returns `{liveBytes, peakResidentBytes}`. */
    async measureMemory() {
      serverProcess.send('measureMemory');
      const [memory] = await once(serverProcess, 'message');
      return memory;
    },
  };
}
