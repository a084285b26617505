import { object, type InferType } from 'yup';

import {
  createArrayField,
  createRequiredTextField,
  createTextField,
} from '../validation/fields.ts';

export const emergencyContactSchema = object({
  name: createRequiredTextField(100, 'Enter a name'),
  relationship: createTextField(60).nullable(),
  phoneNumber: createRequiredTextField(40, 'Enter a phone number'),
});

export const emergencyCardSchema = object({
  allergies: createTextField(1000).nullable(),
  communication: createTextField(1000).nullable(),
  calmingStrategies: createTextField(1000).nullable(),
  wanderingLocations: createTextField(1000).nullable(),
  contacts: createArrayField(emergencyContactSchema, 8),
});

export type EmergencyCard = InferType<typeof emergencyCardSchema>;
