import { object, type InferType } from 'yup';

import type { EmergencyCard } from '../emergency/emergency-card.ts';
import type { Rights } from '../memberships/rights.ts';
import type { Plan } from '../plans/plan.ts';
import type { CollectionName } from '../sync/collections.ts';
import {
  createArrayField,
  createRequiredTextField,
  createTextField,
  dateField,
  idField,
  timeZoneField,
} from '../validation/fields.ts';

export const childParamsSchema = object({ childId: idField });

export const childProfileSchema = object({
  name: createRequiredTextField(100, "Enter your child's name"),
  timeZone: timeZoneField,
  birthDate: dateField.nullable(),
  diagnoses: createArrayField(createRequiredTextField(100), 20),
  school: createTextField(200).nullable(),
  notes: createTextField(5000).nullable(),
});

export type ChildProfile = InferType<typeof childProfileSchema>;

export interface ArchivedPeriod {
  startAt: string;
  /** Null while the child is archived. */
  endAt: string | null;
}

/** The owner, or a current or past member whose account still exists. */
interface Contributor {
  userId: string;
  displayName: string | null;
  canRecordDoses: boolean;
}

/**
 * A child as one user sees it. Without `profile: view`, `diagnoses` is empty, and `birthDate`,
 * `school`, `notes` and `emergencyCard` are null.
 */
export interface Child extends ChildProfile {
  id: string;
  ownerId: string;
  ownerEmail: string;
  avatarKey: string | null;
  emergencyCard: EmergencyCard | null;
  archived: boolean;
  archivedPeriods: ArchivedPeriod[];
  createdAt: string;
  isOwner: boolean;
  rights: Rights;
  /** The end of the user's membership. */
  accessExpiresAt: string | null;
  /** The owner's plan in effect, which sets the limits for this child. */
  plan: Plan;
  hasOwnerAiConsent: boolean;
  contributors: Contributor[];
  /** Whether the user gets this child's dose reminders. */
  areRemindersEnabled: boolean;
  /** Has an entry for each collection that the user may view. */
  collectionVersions: Partial<Record<CollectionName, number>>;
}

/** Returns the name shown on a record. `userId` is null after its account was deleted. */
export function getContributorName(
  child: Pick<Child, 'ownerId' | 'contributors'>,
  userId: string | null,
): string {
  const contributor = child.contributors.find((candidate) => candidate.userId === userId);
  if (!contributor) return 'Former member';
  return contributor.displayName ?? (userId === child.ownerId ? 'Parent' : 'Circle member');
}
