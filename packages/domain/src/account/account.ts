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

export interface Device {
  id: string;
  name: string | null;
  /** Whether this device made the request. */
  isCurrent: boolean;
  createdAt: string;
  /** A device in use refreshes its tokens every 15 minutes. */
  refreshedAt: string;
}

export const displayNameField = createRequiredTextField(60, 'Enter your name');
