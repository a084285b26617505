import { object, type InferType } from 'yup';

import { getCallUrl } from './phone-number.ts';
import {
  createArrayField,
  createRequiredTextField,
  createTextField,
} from '../validation/fields.ts';

export const MAXIMUM_CONTACT_COUNT = 8;

const emergencyContactSchema = object({
  name: createRequiredTextField(100, 'Enter a name'),
  relationship: createTextField(60).nullable(),
  phoneNumber: createTextField(40).test(
    'phoneNumber',
    'Enter one number with its area code, like 416-555-0123 or 416-555-0123 ext. 4',
    (phoneNumber) => typeof phoneNumber === 'string' && getCallUrl(phoneNumber) !== null,
  ),
});

export const emergencyCardSchema = object({
  allergies: createTextField(1000).nullable(),
  communication: createTextField(1000).nullable(),
  calmingStrategies: createTextField(1000).nullable(),
  wanderingLocations: createTextField(1000).nullable(),
  contacts: createArrayField(emergencyContactSchema, MAXIMUM_CONTACT_COUNT),
});

export type EmergencyCard = InferType<typeof emergencyCardSchema>;

export const EMPTY_EMERGENCY_CARD: EmergencyCard = {
  allergies: null,
  communication: null,
  calmingStrategies: null,
  wanderingLocations: null,
  contacts: [],
};
