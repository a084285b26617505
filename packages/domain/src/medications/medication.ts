import type { InferType } from 'yup';

import { endDateField } from './end-date-field.ts';
import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import {
  booleanField,
  createNumberField,
  createRequiredTextField,
  createTextField,
  dateField,
  instantField,
} from '../validation/fields.ts';

export const medicationFields = {
  name: createRequiredTextField(200, "Enter the medication's name"),
  startDate: dateField,
  endDate: endDateField.nullable(),
  prescriber: createTextField(200).nullable(),
  instructions: createTextField(1000).nullable(),
  reminders: booleanField,
  createdAt: instantField,
  inventoryCount: createNumberField(0, 100_000).nullable(),
  inventoryCountedAt: instantField.nullable(),
};

export const medicationSchema = recordSchema.shape(medicationFields);

export interface Medication extends InferType<typeof medicationSchema>, ServerFields, Authored {}
