import type { PrintService } from '@care/mobile/src/services/print-service.ts';

export class FakePrintService implements PrintService {}
