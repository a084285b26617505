import { generateKeyPairSync } from 'node:crypto';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { rootCertificates } from 'node:tls';

import { generateIdentity } from 'age-encryption';

import { exportPrivateKey } from './export-private-key.ts';
import { generateRandomToken } from '../src/http/random-token.ts';

/** Writes self-made credentials into `directory`, and returns every required setting. */
export async function writeProductionSettings(directory: string): Promise<Record<string, string>> {
  async function writeCredential(fileName: string, content: string): Promise<string> {
    await writeFile(join(directory, fileName), content);
    return join(directory, fileName);
  }
  const appleKeyPath = await writeCredential(
    'apple.p8',
    exportPrivateKey(generateKeyPairSync('ec', { namedCurve: 'P-256' }).privateKey),
  );
  const serviceAccountPath = await writeCredential(
    'google.json',
    JSON.stringify({
      project_id: 'test-project',
      client_email: 'server@example.com',
      private_key: exportPrivateKey(generateKeyPairSync('rsa', { modulusLength: 2048 }).privateKey),
    }),
  );

  return {
    DATABASE_URL: 'postgres://database.invalid/care',
    PUBLIC_URL: 'https://care.example.com',
    SERVER_SECRET: generateRandomToken(),
    FILE_DIRECTORY: directory,
    FILE_ENCRYPTION_KEY: await generateIdentity(),
    SMTP_URL: 'smtps://mail.invalid',
    MAIL_FROM: 'Child Care Companion <hello@example.com>',
    SUPPORT_EMAIL: 'support@example.com',
    AI_API_KEY: 'test-ai-key',
    APPLE_TEAM_ID: 'TESTTEAM12',
    ANDROID_CERTIFICATE_FINGERPRINTS: Array(32).fill('AB').join(':'),
    APNS_KEY_ID: 'TESTKEY123',
    APNS_KEY_FILE: appleKeyPath,
    FCM_SERVICE_ACCOUNT_FILE: serviceAccountPath,
    APP_STORE_APP_ID: '1234567890',
    APP_STORE_ISSUER_ID: crypto.randomUUID(),
    APP_STORE_KEY_ID: 'TESTKEY456',
    APP_STORE_KEY_FILE: appleKeyPath,
    APPLE_ROOT_CERTIFICATE_FILES: await writeCredential('root.pem', rootCertificates[0] ?? ''),
    PLAY_SERVICE_ACCOUNT_FILE: serviceAccountPath,
    PLAY_NOTIFICATION_SENDER_EMAIL: 'pubsub@example.com',
  };
}
