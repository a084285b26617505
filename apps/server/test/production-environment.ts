import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { onTestFinished } from 'vitest';

import { writeProductionSettings } from './production-settings.ts';

/** Returns every required setting, with self-made credentials that last until the test ends. */
export async function createProductionEnvironment(overrides = {}) {
  const directory = await mkdtemp(join(tmpdir(), 'care-production-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  return { ...(await writeProductionSettings(directory)), ...overrides };
}
