import type { BaseRecord, ServerFields } from '../sync/record.ts';

export interface Document extends BaseRecord, ServerFields {
  title: string;
  kind: 'report' | 'form' | 'other';
  docDate: string | null;
  storageKey: string;
  mimeType: string;
  sizeBytes: number;
  uploadedBy: string | null;
}
