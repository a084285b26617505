import type { DocumentDetails } from '@care/domain/documents/document';

import type { RequestErrorCode } from '../../api/request-error.ts';

/** A document that the server has not confirmed. */
export interface DocumentUpload extends DocumentDetails {
  documentId: string;
  childId: string;
  thumbnailBase64: string | null;
  /** Why the last attempt failed. Null if it was stopped or interrupted. */
  errorCode: RequestErrorCode | null;
}

/** File contents are kept here, and not as files, so that they are encrypted with the database. */
export interface DocumentTables {
  documentUploads: DocumentUpload;
  /** A separate table, because SQLite rewrites a whole row to update one column. */
  documentUploadContents: { documentId: string; content: Uint8Array<ArrayBuffer> };
  /** Thumbnails, by their document's `storageKey`, and avatars. */
  cachedImages: { storageKey: string; childId: string; imageBase64: string };
}

export const documentTableStatements = [
  `create table documentUploads (
    documentId text primary key,
    childId text not null references children on delete cascade,
    title text not null, kind text not null, docDate text, errorCode text, thumbnailBase64 text
  )`,
  `create table documentUploadContents (
    documentId text primary key references documentUploads on delete cascade,
    content blob not null
  )`,
  `create table cachedImages (
    storageKey text primary key,
    childId text not null references children on delete cascade,
    imageBase64 text not null
  )`,
];
