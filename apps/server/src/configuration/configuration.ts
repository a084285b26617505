import { object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import {
  ageIdentitySetting,
  appleIdSetting,
  appleKeySetting,
  certificatesSetting,
  createChoiceSetting,
  createSetting,
  createUrlSetting,
  directorySetting,
  emailSetting,
  fingerprintsSetting,
  originSetting,
  portSetting,
  prefixesSetting,
  proxiesSetting,
  secureUrlSetting,
  senderSetting,
  sentryDsnSetting,
  serviceAccountSetting,
  writableDirectorySetting,
} from './settings.ts';
import { StartUpError } from './start-up-error.ts';

const MINIMUM_SECRET_LENGTH = 32;

/** The environment variables of the server. docs/deployment.md describes each one. */
export const configurationSchema = object({
  DATABASE_URL: createUrlSetting(['postgres://', 'postgresql://']).required(),
  PUBLIC_URL: originSetting.required(),
  HOST: string().default('127.0.0.1'),
  PORT: portSetting.default('3000'),
  TRUSTED_PROXIES: proxiesSetting,
  SERVER_SECRET: createSetting(
    `at least ${MINIMUM_SECRET_LENGTH} characters from "npm run generate-keys"`,
    (value) => value.length >= MINIMUM_SECRET_LENGTH,
  ).required(),
  FILE_DIRECTORY: writableDirectorySetting.required(),
  FILE_ENCRYPTION_KEY: ageIdentitySetting.required(),

  SMTP_URL: createUrlSetting(['smtp://', 'smtps://']).required(),
  SMTP_ALLOW_PLAINTEXT: createChoiceSetting(['true', 'false']).default('false'),
  MAIL_FROM: senderSetting.required(),
  SUPPORT_EMAIL: emailSetting.required(),

  AI_API_KEY: string().required(),
  AI_MODEL: string(),
  AI_BASE_URL: secureUrlSetting,

  APP_BUNDLE_ID: createSetting('a reverse-DNS name, such as ca.example.app', (value) =>
    /^[a-z]\w*(\.[a-z]\w*)+$/i.test(value),
  ).default('ca.childcarecompanion.app'),
  APPLE_TEAM_ID: appleIdSetting.required(),
  ANDROID_CERTIFICATE_FINGERPRINTS: fingerprintsSetting.required(),

  APNS_KEY_ID: appleIdSetting.required(),
  APNS_KEY_FILE: appleKeySetting.required(),
  APNS_ENVIRONMENT: createChoiceSetting(['production', 'sandbox']).default('production'),
  FCM_SERVICE_ACCOUNT_FILE: serviceAccountSetting.required(),

  APP_STORE_APP_ID: createSetting('a number', (value) => /^\d+$/.test(value)).required(),
  APP_STORE_ISSUER_ID: string().required(),
  APP_STORE_KEY_ID: appleIdSetting.required(),
  APP_STORE_KEY_FILE: appleKeySetting.required(),
  APPLE_ROOT_CERTIFICATE_FILES: certificatesSetting.required(),
  PLAY_SERVICE_ACCOUNT_FILE: serviceAccountSetting.required(),
  PLAY_NOTIFICATION_SENDER_EMAIL: emailSetting.required(),

  REGION_DATA_DIRECTORY: directorySetting,
  REGION_ALLOWED_PREFIXES: prefixesSetting,
  REGION_BLOCKED_PREFIXES: prefixesSetting,
  REVIEWER_EMAIL: emailSetting,

  SENTRY_DSN: sentryDsnSetting,
  // A higher level would also suppress the error reports.
  LOG_LEVEL: createChoiceSetting(['info', 'warn', 'error']).default('info'),
});

export type Configuration = InferType<typeof configurationSchema>;

/** Treats an empty variable as missing. Its error names every missing or invalid one. */
export async function parseEnvironment<Schema extends AnyObjectSchema>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): Promise<InferType<Schema>> {
  const values = Object.fromEntries(
    Object.keys(schema.fields).map((name) => [name, environment[name]?.trim() || undefined]),
  );

  try {
    return await schema.validate(values, { abortEarly: false });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const problems = error.inner.map(
      ({ path = '', message }) => `- ${path} ${values[path] ? message : 'is missing'}`,
    );
    throw new StartUpError(
      ['Invalid configuration (see docs/deployment.md):', ...problems.sort()].join('\n'),
    );
  }
}
