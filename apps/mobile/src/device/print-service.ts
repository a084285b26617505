import type { PrintService } from '../services/print-service.ts';

export function createPrintService(): PrintService {
  return {};
}
