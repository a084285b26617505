import { systemClock } from '@care/domain/time/clock';
import type { ServerDependencies } from '@care/server/context';
import { FileStore } from '@care/server/files/file-store';
import { createSmtpSender } from '@care/server/mail/mailer';
import { createLoggerOptions } from '@care/server/monitoring/logger-options';
import type { RegionRanges } from '@care/server/region/load-region-ranges';
import { createRegionCheck } from '@care/server/region/region-check';

import { FakeAiClient } from './fake-ai-client.ts';
import { FakeBillingProvider } from './fake-billing-provider.ts';
import { FakePushSender } from './fake-push-sender.ts';

const LOOPBACK_PREFIXES = ['127.0.0.0/8', '::1/128'];
const PRIVATE_PREFIXES = ['10.0.0.0/8', '172.16.0.0/12', '192.168.0.0/16', 'fc00::/7', 'fe80::/10'];
const DEV_FILE_ENCRYPTION_KEY =
  'AGE-SECRET-KEY-1NAQ9NFQ9CEJRAM4C470X9GY07YW54GQ7REMNG6ATVXCP295DFU5Q3H62C3';

interface DevOptions {
  databaseUrl: string;
  smtpUrl: string;
  fileDirectory: string;
  regionRanges: RegionRanges;
}

/** The fakes and fixed secrets that the dev server and the tests share. */
export function createDevDependencies({
  databaseUrl,
  smtpUrl,
  fileDirectory,
  regionRanges,
}: DevOptions): Omit<ServerDependencies, 'interactionChecker'> {
  return {
    databaseUrl,
    publicUrl: 'https://care.example.com',
    supportEmail: 'support@example.com',
    reviewerEmail: null,
    serverSecret: 'development-secret-that-protects-nothing',
    trustedProxies: LOOPBACK_PREFIXES,
    appIdentity: {
      bundleId: 'ca.childcarecompanion.app',
      appleTeamId: 'DEVTEAM123',
      androidCertificateFingerprints: [Array(32).fill('AB').join(':')],
    },
    loggerOptions: createLoggerOptions('warn'),
    clock: systemClock,
    checkRegion: createRegionCheck(regionRanges, {
      allowedPrefixes: [...LOOPBACK_PREFIXES, ...PRIVATE_PREFIXES],
      blockedPrefixes: [],
    }),
    sendMail: createSmtpSender({
      smtpUrl,
      fromAddress: 'Child Care Companion <hello@example.com>',
    }),
    fileStore: new FileStore({ directory: fileDirectory, encryptionKey: DEV_FILE_ENCRYPTION_KEY }),
    aiClient: new FakeAiClient(),
    billingProvider: new FakeBillingProvider(),
    pushSender: new FakePushSender(),
  };
}
