import { object, type InferType } from 'yup';

import { idField, instantField } from '../validation/fields.ts';

/** The fields that a device sets on every record. */
export const recordSchema = object({
  id: idField,
  updatedAt: instantField,
  deletedAt: instantField.nullable(),
});

export type BaseRecord = InferType<typeof recordSchema>;

/** The fields that the server sets on every record. A user id is null after account deletion. */
export interface ServerFields {
  childId: string;
  updatedBy: string | null;
}

export interface Authored {
  authorId: string | null;
}
