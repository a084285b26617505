import type { AccessGrant } from '../memberships/membership.ts';

export type AuditAction =
  | 'memberInvited'
  | 'invitationResent'
  | 'invitationAccepted'
  | 'invitationDeclined'
  | 'invitationCancelled'
  | 'rightsChanged'
  | 'memberRevoked'
  | 'memberLeft'
  | 'membershipExpired'
  | 'documentOpened'
  | 'recordExported'
  | 'aiRequested';

/** Holds ids and rights, never record text. */
export interface AuditEvent {
  id: number;
  action: AuditAction;
  /** Null for an expiry, for a declined invitation, and after the actor's account was deleted. */
  actorId: string | null;
  /** The id of the membership or document that the action concerns. */
  subjectId: string | null;
  /** The `userId` of the membership that `subjectId` names. */
  memberId: string | null;
  /** The `inviteEmail` of that membership. Null after the member's account was deleted. */
  memberEmail: string | null;
  /** The new grant, for `memberInvited` and `rightsChanged`. */
  accessGrant: AccessGrant | null;
  createdAt: string;
}
