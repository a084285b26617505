import { endpoints } from '@care/domain/api/endpoints';
import { normalizeEmail } from '@care/domain/auth/email';
import { systemClock } from '@care/domain/time/clock';

import type { Configuration } from './configuration.ts';
import { readAppleKey, readCertificate, readServiceAccount } from './credential-files.ts';
import { splitList } from './settings.ts';
import { StartUpError } from './start-up-error.ts';
import type { ServerDependencies } from '../context.ts';
import { AnthropicAiClient } from '../features/assistant/anthropic-ai-client.ts';
import { loadInteractionChecker } from '../features/interactions/table-interaction-checker.ts';
import type { BillingProvider } from '../features/plans/billing-provider.ts';
import { createBillingProvider } from '../features/plans/create-billing-provider.ts';
import { FileStore } from '../files/file-store.ts';
import { createSmtpSender } from '../mail/mailer.ts';
import type { ErrorReporter } from '../monitoring/error-reporter.ts';
import { createLoggerOptions } from '../monitoring/logger-options.ts';
import { createPushSender } from '../notifications/create-push-sender.ts';
import type { PushSender } from '../notifications/push-sender.ts';
import { loadRegionRanges } from '../region/load-region-ranges.ts';
import { createRegionCheck, type CheckRegion } from '../region/region-check.ts';

function configurePushSender(configuration: Configuration): PushSender {
  return createPushSender({
    apns: {
      teamId: configuration.APPLE_TEAM_ID,
      keyId: configuration.APNS_KEY_ID,
      privateKey: readAppleKey(configuration.APNS_KEY_FILE),
      bundleId: configuration.APP_BUNDLE_ID,
      environment: configuration.APNS_ENVIRONMENT,
    },
    fcm: { ...readServiceAccount(configuration.FCM_SERVICE_ACCOUNT_FILE), clock: systemClock },
  });
}

function configureBillingProvider(configuration: Configuration): BillingProvider {
  const notificationPath = endpoints.receiveGooglePlayNotification.path;
  return createBillingProvider({
    appStore: {
      bundleId: configuration.APP_BUNDLE_ID,
      appAppleId: Number(configuration.APP_STORE_APP_ID),
      issuerId: configuration.APP_STORE_ISSUER_ID,
      keyId: configuration.APP_STORE_KEY_ID,
      privateKey: readAppleKey(configuration.APP_STORE_KEY_FILE),
      rootCertificates: splitList(configuration.APPLE_ROOT_CERTIFICATE_FILES).map(readCertificate),
    },
    googlePlay: {
      ...readServiceAccount(configuration.PLAY_SERVICE_ACCOUNT_FILE),
      packageName: configuration.APP_BUNDLE_ID,
      notificationAudience: new URL(notificationPath, configuration.PUBLIC_URL).href,
      notificationSenderEmail: configuration.PLAY_NOTIFICATION_SENDER_EMAIL,
    },
  });
}

async function configureRegionCheck(configuration: Configuration): Promise<CheckRegion> {
  const regionRanges = await loadRegionRanges(configuration.REGION_DATA_DIRECTORY).catch(
    (error: Error) => {
      throw new StartUpError(`Cannot load REGION_DATA_DIRECTORY: ${error.message}`);
    },
  );
  return createRegionCheck(regionRanges, {
    allowedPrefixes: splitList(configuration.REGION_ALLOWED_PREFIXES),
    blockedPrefixes: splitList(configuration.REGION_BLOCKED_PREFIXES),
  });
}

/** Creates the real adapters. None of them connects before its first call. */
export async function createDependencies(
  configuration: Configuration,
  errorReporter: ErrorReporter,
): Promise<ServerDependencies> {
  const { REVIEWER_EMAIL } = configuration;

  return {
    databaseUrl: configuration.DATABASE_URL,
    publicUrl: new URL(configuration.PUBLIC_URL).origin,
    supportEmail: configuration.SUPPORT_EMAIL,
    reviewerEmail: REVIEWER_EMAIL ? normalizeEmail(REVIEWER_EMAIL) : null,
    serverSecret: configuration.SERVER_SECRET,
    trustedProxies: splitList(configuration.TRUSTED_PROXIES),
    appIdentity: {
      bundleId: configuration.APP_BUNDLE_ID,
      appleTeamId: configuration.APPLE_TEAM_ID,
      androidCertificateFingerprints: splitList(configuration.ANDROID_CERTIFICATE_FINGERPRINTS),
    },
    loggerOptions: createLoggerOptions(configuration.LOG_LEVEL, errorReporter),
    clock: systemClock,
    checkRegion: await configureRegionCheck(configuration),
    sendMail: createSmtpSender({
      smtpUrl: configuration.SMTP_URL,
      fromAddress: configuration.MAIL_FROM,
      allowsPlaintext: configuration.SMTP_ALLOW_PLAINTEXT === 'true',
    }),
    fileStore: new FileStore({
      directory: configuration.FILE_DIRECTORY,
      encryptionKey: configuration.FILE_ENCRYPTION_KEY,
    }),
    aiClient: new AnthropicAiClient({
      apiKey: configuration.AI_API_KEY,
      model: configuration.AI_MODEL,
      baseUrl: configuration.AI_BASE_URL,
    }),
    billingProvider: configureBillingProvider(configuration),
    interactionChecker: await loadInteractionChecker(),
    pushSender: configurePushSender(configuration),
  };
}
