import type { InferType } from 'yup';

import { endDateField } from './end-date-field.ts';
import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import { dateField, idField, instantField } from '../validation/fields.ts';

export const medicationStopSchema = recordSchema.shape({
  medicationId: idField,
  startDate: dateField,
  /** Null until a restart. */
  endDate: endDateField.nullable(),
  /** When the restart was entered. An earlier dose on the day of the restart is not missed. */
  restartedAt: instantField.nullable(),
});

export interface MedicationStop
  extends InferType<typeof medicationStopSchema>, ServerFields, Authored {}
