import type { InferType } from 'yup';

import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import {
  booleanField,
  createEnumField,
  createRequiredTextField,
  createTextField,
  idField,
  instantField,
} from '../validation/fields.ts';

export const eventFields = {
  type: createEnumField(['appointment', 'task']),
  title: createRequiredTextField(200, 'Enter a title'),
  startAt: instantField,
  endAt: instantField.nullable(),
  location: createTextField(300).nullable(),
  notes: createTextField(5000).nullable(),
  done: booleanField,
  seriesId: idField.nullable(),
};

export const eventSchema = recordSchema.shape(eventFields);

export interface CalendarEvent extends InferType<typeof eventSchema>, ServerFields, Authored {}
