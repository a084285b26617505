import { object, type InferType } from 'yup';

import { idField, instantField } from '../validation/fields.ts';

/** The fields that a device sets on every record. */
export const recordSchema = object({
  id: idField,
  updatedAt: instantField,
  deletedAt: instantField.nullable(),
});

export type BaseRecord = InferType<typeof recordSchema>;

/** A record as the server returns it. `version` increases with each write to its collection. */
export interface VersionedRecord extends BaseRecord {
  version: number;
}

/** The fields that the server sets on every record. A user id is null after account deletion. */
export interface ServerFields {
  childId: string;
  updatedBy: string | null;
}

export interface Authored {
  authorId: string | null;
}

/** Whether `record` replaces `storedRecord` under last write wins. A retry does not. */
export function isNewerRecord(
  record: Pick<BaseRecord, 'updatedAt'>,
  storedRecord: Pick<BaseRecord, 'updatedAt'>,
): boolean {
  return Date.parse(record.updatedAt) > Date.parse(storedRecord.updatedAt);
}
