// Starts the dev server and Metro, as `npm run dev` does, on free ports and a temporary database.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { ensureTestDatabase } from '@care/server/test/databases';
import getPort from 'get-port';

async function startProcess(command, environment, readinessUrl) {
  const childProcess = spawn(command, {
    shell: true,
    detached: true,
    stdio: ['ignore', 'ignore', 'inherit'],
    env: { ...process.env, ...environment },
  });
  const exit = once(childProcess, 'exit');
  // A negative id signals the whole process group, which includes the children of the shell.
  const killProcessGroup = () => process.kill(-childProcess.pid, 'SIGKILL');
  process.once('exit', killProcessGroup);
  childProcess.once('exit', () => process.off('exit', killProcessGroup));

  while (
    !(await fetch(readinessUrl).then(
      ({ ok }) => ok,
      () => false,
    ))
  ) {
    if (childProcess.exitCode !== null)
      throw new Error(`"${command}" exited: exitCode=${childProcess.exitCode}`);
    await setTimeout(250);
  }
  return async () => {
    killProcessGroup();
    await exit;
  };
}

export async function setup(project) {
  const [serverPort, previewPort] = [await getPort(), await getPort()];
  const serverUrl = `http://127.0.0.1:${serverPort}`;
  const previewUrl = `http://localhost:${previewPort}`;
  const fileDirectory = await mkdtemp(join(tmpdir(), 'care-files-'));
  const serverEnvironment = {
    PORT: serverPort,
    DATABASE_URL: await ensureTestDatabase('preview'),
    FILE_DIRECTORY: fileDirectory,
    AI_API_KEY: '',
  };

  const stopFunctions = await Promise.all([
    startProcess('npm run --silent dev:server', serverEnvironment, `${serverUrl}/health`),
    startProcess(
      `npm start --silent --workspace dev/preview -- --port ${previewPort}`,
      { EXPO_PUBLIC_API_PORT: serverPort, CI: '1', NODE_ENV: 'development' },
      previewUrl,
    ),
  ]);
  project.provide('serverUrl', serverUrl);
  project.provide('previewUrl', previewUrl);

  return async () => {
    await Promise.all(stopFunctions.map((stopProcess) => stopProcess()));
    await rm(fileDirectory, { recursive: true });
  };
}
