import { systemClock } from '@care/domain/time/clock';
import { randomUUID } from 'expo-crypto';
import { modelName } from 'expo-device';

import { createBackgroundTask } from './background-task.ts';
import { createBiometricService } from './biometric-service.ts';
import { createCalendarService } from './calendar-service.ts';
import { createDatabaseStorage } from './database-storage.ts';
import { DateTimePicker } from './date-time-picker.tsx';
import { getDeviceTimeZone } from './device-time-zone.ts';
import { createDictationService } from './dictation-service.ts';
import { createErrorReporter } from './error-reporter.ts';
import { createFileService } from './file-service.ts';
import { createLinkOpener } from './link-opener.ts';
import { createMediaService } from './media-service.ts';
import { createNetwork } from './network.ts';
import { createNotificationService } from './notification-service.ts';
import { createPasskeyService } from './passkey-service.ts';
import { PdfViewer } from './pdf-viewer.tsx';
import { createPrintService } from './print-service.ts';
import { createPurchaseService } from './purchase-service.ts';
import { createSecureStorage } from './secure-storage.ts';
import type { Services } from '../services/services.ts';

export function createDeviceServices(apiUrl: string): Services {
  const secureStorage = createSecureStorage();

  return {
    apiUrl,
    deviceName: modelName,
    deviceClock: systemClock,
    getDeviceTimeZone,
    generateId: randomUUID,
    databaseStorage: createDatabaseStorage(secureStorage),
    secureStorage,
    backgroundTask: createBackgroundTask(),
    biometrics: createBiometricService(),
    calendar: createCalendarService(),
    dictation: createDictationService(),
    errorReporter: createErrorReporter(),
    files: createFileService(),
    linkOpener: createLinkOpener(),
    media: createMediaService(),
    network: createNetwork(),
    notifications: createNotificationService(),
    passkeys: createPasskeyService(),
    printing: createPrintService(),
    purchases: createPurchaseService(),
    DateTimePicker,
    PdfViewer,
  };
}
