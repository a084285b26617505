import { FakeClock } from '@care/dev-server/fake-clock';
import { ONTARIO_TIME_ZONE } from '@care/domain/time/time-zones';
import type { Services } from '@care/mobile/src/services/services.ts';

import { FakeBackgroundTask } from './fake-background-task.ts';
import { FakeBiometricService } from './fake-biometric-service.ts';
import { FakeCalendarService } from './fake-calendar-service.ts';
import { FakeDictationService } from './fake-dictation-service.ts';
import { FakeErrorReporter } from './fake-error-reporter.ts';
import { FakeFileService } from './fake-file-service.ts';
import { FakeLinkOpener } from './fake-link-opener.ts';
import { FakeMediaService } from './fake-media-service.ts';
import { FakeNetwork } from './fake-network.ts';
import { FakeNotificationService } from './fake-notification-service.ts';
import { FakePasskeyService } from './fake-passkey-service.ts';
import { FakePrintService } from './fake-print-service.ts';
import { FakePurchaseService } from './fake-purchase-service.ts';
import { FakeSecureStorage } from './fake-secure-storage.ts';

/** Every fake that is not a component. Node can load these without React Native. */
export function createHeadlessServices({
  apiUrl,
  databaseStorage,
}: Pick<Services, 'apiUrl' | 'databaseStorage'>): Omit<Services, 'DateTimePicker' | 'PdfViewer'> {
  const network = new FakeNetwork();
  const files = new FakeFileService(network);

  return {
    apiUrl,
    deviceName: 'Browser preview',
    deviceClock: new FakeClock(),
    getDeviceTimeZone: () => ONTARIO_TIME_ZONE,
    generateId: () => crypto.randomUUID(),
    databaseStorage,
    secureStorage: new FakeSecureStorage(),
    backgroundTask: new FakeBackgroundTask(),
    biometrics: new FakeBiometricService(),
    calendar: new FakeCalendarService(),
    dictation: new FakeDictationService(),
    errorReporter: new FakeErrorReporter(),
    files,
    linkOpener: new FakeLinkOpener(),
    media: new FakeMediaService(files),
    network,
    notifications: new FakeNotificationService(),
    passkeys: new FakePasskeyService(),
    printing: new FakePrintService(),
    purchases: new FakePurchaseService(),
  };
}
