import type { InferType } from 'yup';

import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import { createEnumField, createNumberField, dateField } from '../validation/fields.ts';

export const measurementFields = {
  kind: createEnumField(['weight', 'height', 'pulse', 'bloodPressure']),
  /** For blood pressure, the systolic value. */
  value: createNumberField(0, 1000),
  diastolicValue: createNumberField(0, 1000).nullable(),
  unit: createEnumField(['kg', 'lb', 'cm', 'in', 'bpm', 'mmHg']),
  measuredDate: dateField,
};

export const measurementSchema = recordSchema.shape(measurementFields);

export interface Measurement extends InferType<typeof measurementSchema>, ServerFields, Authored {}
