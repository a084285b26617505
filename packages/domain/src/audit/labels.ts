import type { AuditAction, AuditEvent } from './audit-event.ts';
import { getContributorName, type Child } from '../children/child.ts';
import { getMemberName } from '../memberships/labels.ts';

/** Returns one sentence for the child's owner, who is the only reader of audit events. */
export function describeAuditEvent(
  { action, actorId, memberId, memberEmail }: AuditEvent,
  child: Pick<Child, 'ownerId' | 'contributors'>,
): string {
  const actorName = actorId === child.ownerId ? 'You' : getContributorName(child, actorId);
  const memberName = memberEmail
    ? getMemberName(child, { userId: memberId, inviteEmail: memberEmail })
    : 'a former member';

  const descriptions: Record<AuditAction, string> = {
    memberInvited: `${actorName} invited ${memberName}`,
    invitationResent: `${actorName} resent the invitation to ${memberName}`,
    invitationAccepted: `${actorName} joined the circle`,
    invitationDeclined: `The invitation to ${memberName} was declined`,
    invitationCancelled: `${actorName} cancelled the invitation to ${memberName}`,
    rightsChanged: `${actorName} changed access for ${memberName}`,
    memberRevoked: `${actorName} removed ${memberName}`,
    memberLeft: `${actorName} left the circle`,
    membershipExpired: `Access for ${memberName} reached its end date`,
    documentOpened: `${actorName} opened a document`,
    recordExported: `${actorName} exported the record`,
    aiRequested: `${actorName} made an AI request`,
  };
  return descriptions[action];
}
