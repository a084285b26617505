import type { DocumentDetails } from '@care/domain/documents/document';

export interface PendingUpload {
  id: string;
  childId: string;
  storageKey: string;
  sizeBytes: number;
  /** Null for an avatar. */
  documentDetails: (DocumentDetails & { id: string }) | null;
  thumbnail: Buffer | null;
  hasStarted: boolean;
  createdAt: string;
}

export interface DocumentTables {
  pendingUploads: PendingUpload;
}
