import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

/** Runs a file of src/ with only `environment`. It can connect only to the servers named there. */
export function startEntryPoint(sourcePath, environment = {}, commandArguments = []) {
  const { DATABASE_URL, SMTP_URL, AI_BASE_URL } = environment;
  const allowedUrls = [DATABASE_URL, SMTP_URL, AI_BASE_URL].filter(Boolean);
  const childProcess = spawn(
    process.execPath,
    ['--import', './restrict-connections.ts', join('../src', sourcePath), ...commandArguments],
    {
      cwd: import.meta.dirname,
      env: { ...environment, ALLOWED_URLS: JSON.stringify(allowedUrls) },
    },
  );

  let output = '';
  for (const stream of [childProcess.stdout, childProcess.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const exit = once(childProcess, 'close').then(([exitCode]) => ({ exitCode, output }));
  onTestFinished(async () => {
    childProcess.kill('SIGKILL');
    await exit;
  });

  return { exit, getOutput: () => output, sendSignal: (signal) => childProcess.kill(signal) };
}
