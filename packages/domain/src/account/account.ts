import type { Plan } from '../plans/plan.ts';
import { createRequiredTextField } from '../validation/fields.ts';

export interface Account {
  id: string;
  email: string;
  displayName: string | null;
  aiConsentAt: string | null;
  /** The plan in effect: `free` once `planExpiresAt` has passed. */
  plan: Plan;
  planExpiresAt: string | null;
}

export const displayNameField = createRequiredTextField(60, 'Enter your name');
