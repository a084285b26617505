import type { ArchivedPeriod, Child } from '@care/domain/children/child';
import type { EmergencyCard } from '@care/domain/emergency/emergency-card';
import type { Invitation } from '@care/domain/memberships/invitation';
import type { MembershipStatus } from '@care/domain/memberships/membership';
import type { Rights } from '@care/domain/memberships/rights';
import type { Generated, JSONColumnType } from 'kysely';

export interface ChildAccess {
  childId: string;
  ownerId: string;
  timeZone: string;
  archived: boolean;
  userId: string;
  isOwner: boolean;
  rights: Rights;
  expiresAt: string | null;
}

type ProfileField = 'birthDate' | 'diagnoses' | 'school' | 'notes' | 'emergencyCard';

export interface ChildTables {
  children: {
    id: string;
    ownerId: string;
    name: string;
    timeZone: string;
    avatarKey: string | null;
    archived: Generated<boolean>;
    archivedPeriods: JSONColumnType<ArchivedPeriod[], string | undefined>;
    createdAt: string;
    deletedAt: string | null;
  };
  childProfiles: {
    childId: string;
    birthDate: string | null;
    diagnoses: string[];
    school: string | null;
    notes: string | null;
    emergencyCard: EmergencyCard | null;
  };
  memberships: {
    id: Generated<string>;
    childId: string;
    userId: string | null;
    inviteEmail: string;
    status: Generated<MembershipStatus>;
    rights: Rights;
    invitedAt: string;
    expiresAt: string | null;
    hasLeft: Generated<boolean>;
  };
  /** A view of the pending memberships that are addressed to the current user. */
  receivedInvitations: Invitation;
  /** A view of every user's access. Jobs can read it; the request role cannot. */
  childAccess: ChildAccess;
  /** A view of the current user's children. `plan` and `planExpiresAt` are the owner's. */
  accessibleChildren: Omit<Child, ProfileField | 'collectionVersions' | 'areRemindersEnabled'> & {
    planExpiresAt: string | null;
  };
}
