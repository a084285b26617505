import { object, type InferType } from 'yup';

import { getAge } from '../time/dates.ts';
import { getLocalDate, ONTARIO_TIME_ZONE } from '../time/time-zones.ts';
import { createTextField, dateField } from '../validation/fields.ts';

/** ISO 3166-2 code of Ontario. */
export const ELIGIBLE_REGION = 'CA-ON';
const MINIMUM_AGE_YEARS = 18;

export const eligibilitySchema = object({ birthDate: dateField, region: createTextField(16) });

export type Eligibility = InferType<typeof eligibilitySchema>;

export function isEligible({ birthDate, region }: Eligibility, now: Date): boolean {
  const age = getAge(birthDate, getLocalDate(now, ONTARIO_TIME_ZONE));
  return region === ELIGIBLE_REGION && age.years >= MINIMUM_AGE_YEARS;
}
