import type { AccessGrant } from './membership.ts';

/** A pending membership, as the invited user sees it. */
export interface Invitation extends AccessGrant {
  membershipId: string;
  childId: string;
  childName: string;
  timeZone: string;
  ownerName: string | null;
  /** Verified at sign-in, unlike `ownerName`, which the owner types. */
  ownerEmail: string;
}
