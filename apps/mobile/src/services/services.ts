import type { Clock } from '@care/domain/time/clock';
import { createContext, type ComponentType } from 'react';

import type { BackgroundTask } from './background-task.ts';
import type { BiometricService } from './biometric-service.ts';
import type { CalendarService } from './calendar-service.ts';
import type { DatabaseStorage } from './database-storage.ts';
import type { DateTimePickerProps } from './date-time-picker.ts';
import type { DictationService } from './dictation-service.ts';
import type { ErrorReporter } from './error-reporter.ts';
import type { FileService } from './file-service.ts';
import type { LinkOpener } from './link-opener.ts';
import type { MediaService } from './media-service.ts';
import type { Network } from './network.ts';
import type { NotificationService } from './notification-service.ts';
import type { PasskeyService } from './passkey-service.ts';
import type { PdfViewerProps } from './pdf-viewer.ts';
import type { PrintService } from './print-service.ts';
import type { PurchaseService } from './purchase-service.ts';
import type { SecureStorage } from './secure-storage.ts';
import { useRequiredContext } from './use-required-context.ts';

/** Everything that the app needs from the device. An entry point supplies it. */
export interface Services {
  apiUrl: string;
  /** The model, such as "Pixel 9". */
  deviceName: string | null;
  /** Can be wrong. A session's `clock` is corrected by the server's. */
  deviceClock: Clock;
  getDeviceTimeZone: () => string;
  /** Returns a random UUID v4. */
  generateId: () => string;
  databaseStorage: DatabaseStorage;
  secureStorage: SecureStorage;
  backgroundTask: BackgroundTask;
  biometrics: BiometricService;
  calendar: CalendarService;
  dictation: DictationService;
  errorReporter: ErrorReporter;
  files: FileService;
  linkOpener: LinkOpener;
  media: MediaService;
  network: Network;
  notifications: NotificationService;
  passkeys: PasskeyService;
  printing: PrintService;
  purchases: PurchaseService;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfViewer: ComponentType<PdfViewerProps>;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}
