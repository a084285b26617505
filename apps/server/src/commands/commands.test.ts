import { parseEnv } from 'node:util';

import { endpoints } from '@care/domain/api/endpoints';
import { expect, test } from 'vitest';

import { startEntryPoint } from '../../test/entry-point-process.ts';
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
  const getSyncEpoch = async () => (await owner.sendRequest(endpoints.listChildren)).body.syncEpoch;
  const previousSyncEpoch = await getSyncEpoch();

  await startEntryPoint('commands/reset-sync-epoch.ts', { DATABASE_URL: databaseUrl }).exit;

  expect(await getSyncEpoch()).not.toBe(previousSyncEpoch);
});
