import { execFile } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { afterAll } from 'vitest';

export const APP_DIRECTORY = join(import.meta.dirname, '../..');
export const ROOT_DIRECTORY = join(APP_DIRECTORY, '../..');

/** The directory lasts until the end of the test file. */
export async function createTemporaryDirectory() {
  const directory = await mkdtemp(join(tmpdir(), 'care-bundle-'));
  afterAll(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Runs the Expo CLI with the settings of a release build, without network access. */
export function runExpo(projectDirectory, args) {
  return promisify(execFile)(join(ROOT_DIRECTORY, 'node_modules/.bin/expo'), args, {
    cwd: projectDirectory,
    maxBuffer: Infinity,
    env: {
      ...process.env,
      CI: '1',
      NODE_ENV: 'production',
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_PUBLIC_API_URL: 'https://care.example.com',
    },
  });
}
