import type { Services } from '@care/mobile/src/services/services.ts';

import { FakeDateTimePicker } from './fake-date-time-picker.tsx';
import { FakePdfViewer } from './fake-pdf-viewer.tsx';
import { createHeadlessServices } from './headless-services.ts';

/** The device services of the preview and of the app's tests. */
export function createFakeServices(
  options: Pick<Services, 'apiUrl' | 'databaseStorage'>,
): Services {
  return {
    ...createHeadlessServices(options),
    DateTimePicker: FakeDateTimePicker,
    PdfViewer: FakePdfViewer,
  };
}
