import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parseEnv } from 'node:util';

import { expect, test } from 'vitest';

import { configurationSchema, parseEnvironment } from './configuration.ts';
import { createProductionEnvironment } from '../../test/production-environment.ts';

const SETTING_NAMES = Object.keys(configurationSchema.fields).sort();

async function parseConfiguration(overrides) {
  return parseEnvironment(configurationSchema, await createProductionEnvironment(overrides));
}

function readProjectFile(path) {
  return readFile(join(import.meta.dirname, '../../../..', path), 'utf8');
}

test('by default, no account, address or proxy bypasses the region check', async () => {
  const configuration = await parseConfiguration();

  expect(configuration.REVIEWER_EMAIL).toBeUndefined();
  expect(configuration.REGION_ALLOWED_PREFIXES).toBeUndefined();
  expect(configuration.TRUSTED_PROXIES).toBeUndefined();
});

test('an empty variable takes the default', async () => {
  expect(await parseConfiguration({ PORT: '' })).toMatchObject({ PORT: '3000' });
});

test('accepts the optional settings', async () => {
  const settings = {
    TRUSTED_PROXIES: '127.0.0.1, 10.0.0.0/8, ::1',
    REGION_BLOCKED_PREFIXES: '203.0.113.0/24,2001:db8::/32',
    REVIEWER_EMAIL: 'Reviewer@example.com',
    AI_BASE_URL: 'https://ai.example.com/anthropic',
    SENTRY_DSN: 'https://key@sentry.example.com/1',
  };

  expect(await parseConfiguration(settings)).toMatchObject(settings);
});

test('names every missing and invalid setting in one error', async () => {
  const parsing = parseConfiguration({ AI_API_KEY: undefined, SMTP_URL: ' ', PORT: '70000' });

  await expect(parsing).rejects.toThrow(
    [
      '- AI_API_KEY is missing',
      '- PORT must be an integer from 0 to 65535',
      '- SMTP_URL is missing',
    ].join('\n'),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://care:password@localhost/care'],
  ['PUBLIC_URL', 'http://api.example.com'],
  ['PUBLIC_URL', 'https://api.example.com/path'],
  ['TRUSTED_PROXIES', '0.0.0.0/0'],
  ['SERVER_SECRET', 'short-secret'],
  ['FILE_DIRECTORY', '/missing/directory'],
  ['FILE_DIRECTORY', import.meta.filename],
  ['FILE_ENCRYPTION_KEY', 'AGE-SECRET-KEY-1TRUNCATED'],
  ['SMTP_ALLOW_PLAINTEXT', 'yes'],
  ['MAIL_FROM', 'Child Care Companion'],
  ['AI_BASE_URL', 'http://ai.example.com'],
  ['ANDROID_CERTIFICATE_FINGERPRINTS', 'AB:CD'],
  ['APNS_KEY_FILE', import.meta.filename],
  ['FCM_SERVICE_ACCOUNT_FILE', import.meta.filename],
  ['APPLE_ROOT_CERTIFICATE_FILES', import.meta.filename],
  ['REGION_ALLOWED_PREFIXES', '192.0.2.0/24,192.0.2.1'],
  ['REVIEWER_EMAIL', '*'],
  ['SENTRY_DSN', 'https://errors.example.com'],
])('rejects %s=%s without quoting the value', async (name, value) => {
  const schema = configurationSchema.pick([name]);

  const { message } = await parseEnvironment(schema, { [name]: value }).catch((error) => error);

  expect(message).toContain(`- ${name} must be`);
  expect(message).not.toContain(value);
});

test('.env.example lists every setting', async () => {
  expect(Object.keys(parseEnv(await readProjectFile('.env.example'))).sort()).toEqual(
    SETTING_NAMES,
  );
});

test('docs/deployment.md describes every setting', async () => {
  const page = await readProjectFile('docs/deployment.md');

  expect(SETTING_NAMES.filter((name) => !page.includes(`\`${name}\``))).toEqual([]);
});
