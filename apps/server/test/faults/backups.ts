// The procedure of "Backup and restore" in docs/deployment.md.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { cp, mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { onTestFinished } from 'vitest';

import { ensureTestDatabase } from '../databases.ts';
import { startTestServer } from '../test-server.ts';

const runProgram = promisify(execFile);

export async function createBackup({ databaseUrl, fileDirectory }) {
  const directory = await mkdtemp(join(tmpdir(), 'care-backup-'));
  onTestFinished(() => rm(directory, { recursive: true }));
  const backup = { dumpPath: join(directory, 'dump'), fileDirectory: join(directory, 'files') };

  await runProgram('pg_dump', ['--format=custom', '--file', backup.dumpPath, databaseUrl]);
  await cp(fileDirectory, backup.fileDirectory, { recursive: true });
  return backup;
}

/** Returns the URL of a new database that holds the dump, with a new syncEpoch. */
async function restoreDatabase(dumpPath) {
  const suffix = `restored_${randomBytes(4).toString('hex')}`;
  const databaseUrl = await ensureTestDatabase(suffix, { isMigrated: false });
  const options = ['--no-owner', '--exit-on-error', '--dbname', databaseUrl];
  await runProgram('pg_restore', [...options, dumpPath]);
  await runProgram('npm', ['run', 'reset-sync-epoch'], {
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  return databaseUrl;
}

/**
 * Stops the servers, and starts new ones on the restored database and files. Returns the fault
 * context for that database.
 */
export async function restoreBackup(context, backup, { downtimeMs = 0 } = {}) {
  const { cluster, clock } = context;
  await cluster.killServers();
  await cluster.advanceTime(downtimeMs);

  const testServer = await startTestServer(await restoreDatabase(backup.dumpPath), { clock });
  onTestFinished(() => testServer.close());
  await cp(backup.fileDirectory, testServer.fileDirectory, { recursive: true });
  await cluster.startServers(testServer);
  return { ...context, ...testServer };
}
