import type { InferType } from 'yup';

import { medicationScheduleFields } from './medication-schedule.ts';
import { recordSchema, type ServerFields } from '../sync/record.ts';
import {
  createEnumField,
  createTextField,
  dateField,
  idField,
  instantField,
  timeField,
} from '../validation/fields.ts';

export const doseLogFields = {
  medicationId: idField,
  /** Null, like `scheduledTime`, for an as-needed dose. */
  scheduledDate: dateField.nullable(),
  scheduledTime: timeField.nullable(),
  status: createEnumField(['taken', 'skipped']),
  dose: medicationScheduleFields.dose,
  unit: medicationScheduleFields.unit,
  unitsPerDose: medicationScheduleFields.unitsPerDose,
  comment: createTextField(1000).nullable(),
  administeredAt: instantField.nullable(),
  recordedAt: instantField,
};

export const doseLogSchema = recordSchema.shape(doseLogFields);

export interface DoseLog extends InferType<typeof doseLogSchema>, ServerFields {
  recordedBy: string | null;
}
