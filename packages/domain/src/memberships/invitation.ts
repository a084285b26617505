import type { Rights } from './rights.ts';

/** A pending membership, as the invited user sees it. */
export interface Invitation {
  membershipId: string;
  childName: string;
  ownerName: string | null;
  rights: Rights;
  expiresAt: string | null;
}
