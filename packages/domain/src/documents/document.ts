import { object, type InferType } from 'yup';

import type { MimeType } from './file-rules.ts';
import type { BaseRecord, ServerFields } from '../sync/record.ts';
import { createEnumField, createRequiredTextField, dateField } from '../validation/fields.ts';

export const DOCUMENT_KINDS = ['report', 'form', 'other'] as const;
export const MAXIMUM_TITLE_LENGTH = 150;

export type DocumentKind = (typeof DOCUMENT_KINDS)[number];

export const documentKindLabels: Record<DocumentKind, string> = {
  report: 'Report',
  form: 'Form',
  other: 'Other',
};

export const documentDetailsSchema = object({
  title: createRequiredTextField(MAXIMUM_TITLE_LENGTH, 'Enter a title'),
  kind: createEnumField(DOCUMENT_KINDS),
  docDate: dateField.nullable(),
});

export type DocumentDetails = InferType<typeof documentDetailsSchema>;

export interface Document extends DocumentDetails, BaseRecord, ServerFields {
  storageKey: string;
  mimeType: MimeType;
  sizeBytes: number;
  hasThumbnail: boolean;
  uploadedBy: string | null;
}
