import { parseEnv } from 'node:util';

import { describe, expect, test } from 'vitest';

import { startEntryPoint } from '../../test/entry-point-process.ts';
import { registerPushToken } from '../../test/push-tokens.ts';
import { createTestContext } from '../../test/test-context.ts';
import { configurationSchema, parseEnvironment } from '../configuration/configuration.ts';

test('generate-keys prints keys that the configuration accepts', async () => {
  const { output } = await startEntryPoint('commands/generate-keys.ts').exit;

  const keys = parseEnv(output);
  const schema = configurationSchema.pick(['SERVER_SECRET', 'FILE_ENCRYPTION_KEY']);
  expect(await parseEnvironment(schema, keys)).toEqual(keys);
});

test('reset-sync-epoch changes the syncEpoch that devices receive', async () => {
  const { owner, databaseUrl } = await createTestContext();
  const getSyncEpoch = async () => (await owner.getManifest()).syncEpoch;
  const previousSyncEpoch = await getSyncEpoch();

  await startEntryPoint('commands/reset-sync-epoch.ts', { DATABASE_URL: databaseUrl }).exit;

  expect(await getSyncEpoch()).not.toBe(previousSyncEpoch);
});

test('reset-sync-epoch asks every user to open the app', async () => {
  const { owner, databaseUrl, runQueuedJobs, pushSender } = await createTestContext();
  await registerPushToken(owner, 'owner-token');

  await startEntryPoint('commands/reset-sync-epoch.ts', { DATABASE_URL: databaseUrl }).exit;
  await runQueuedJobs();

  expect(pushSender.sentMessages).toMatchObject([{ title: 'Please open the app' }]);
});

describe('delete-account', () => {
  async function runDeleteAccount({ databaseUrl, runQueuedJobs }, email) {
    const environment = { DATABASE_URL: databaseUrl };
    const result = await startEntryPoint('commands/delete-account.ts', environment, [email]).exit;
    await runQueuedJobs();
    return result;
  }

  test('erases only the account of the address, in any letter case', async () => {
    const context = await createTestContext({ owner: { email: 'dana@example.com' } });
    const member = await context.createMember({ meds: 'log' });

    await runDeleteAccount(context, 'Dana@Example.com');

    expect(await context.executeSql('select id from users')).toEqual([{ id: member.userId }]);
  });

  test('tells the members that their reminders stop', async () => {
    const context = await createTestContext();
    await registerPushToken(await context.createMember({ meds: 'log' }), 'member-token');

    await runDeleteAccount(context, context.owner.email);

    expect(context.pushSender.sentMessages).toMatchObject([{ title: 'Access removed' }]);
  });

  test('exits with one line for an unknown address', async () => {
    const result = await runDeleteAccount(await createTestContext(), 'nobody@example.com');

    expect(result).toEqual({ exitCode: 1, output: 'No account has email=nobody@example.com\n' });
  });
});
