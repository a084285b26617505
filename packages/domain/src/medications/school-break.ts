import type { InferType } from 'yup';

import { endDateField } from './end-date-field.ts';
import { recordSchema, type Authored, type ServerFields } from '../sync/record.ts';
import { dateField } from '../validation/fields.ts';

export const schoolBreakSchema = recordSchema.shape({
  startDate: dateField,
  endDate: endDateField,
});

export interface SchoolBreak extends InferType<typeof schoolBreakSchema>, ServerFields, Authored {}
