import { hasAllRights, type Rights } from './rights.ts';
import { addDays } from '../time/dates.ts';
import { addMilliseconds } from '../time/durations.ts';
import { getLocalDate, getStartOfDay } from '../time/time-zones.ts';

/** What the owner chooses for one member. */
export interface AccessGrant {
  rights: Rights;
  /** The first instant without access. Null if access has no end. */
  expiresAt: string | null;
}

export type MembershipStatus = 'pending' | 'active' | 'revoked';

export interface Membership extends AccessGrant {
  id: string;
  childId: string;
  /** Null until the invitation is accepted. */
  userId: string | null;
  inviteEmail: string;
  status: MembershipStatus;
  /** When the invitation was last sent. */
  invitedAt: string;
}

/** Returns the end of `endDate`, the last date with access. */
export function getExpiresAt(endDate: string, timeZone: string): string {
  return getStartOfDay(addDays(endDate, 1), timeZone).toISOString();
}

/** Returns the last date with access. */
export function getEndDate(expiresAt: string, timeZone: string): string {
  return getLocalDate(addMilliseconds(expiresAt, -1), timeZone);
}

function getExpiryEpochMs({ expiresAt }: AccessGrant): number {
  return expiresAt === null ? Infinity : Date.parse(expiresAt);
}

/** Whether `newGrant` has a higher level than `oldGrant` in any area, or ends later. */
export function isAccessWidened(oldGrant: AccessGrant, newGrant: AccessGrant): boolean {
  return (
    !hasAllRights(oldGrant.rights, newGrant.rights) ||
    getExpiryEpochMs(newGrant) > getExpiryEpochMs(oldGrant)
  );
}

export function isSameGrant(firstGrant: AccessGrant, secondGrant: AccessGrant): boolean {
  return !isAccessWidened(firstGrant, secondGrant) && !isAccessWidened(secondGrant, firstGrant);
}
