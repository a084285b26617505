import { endpoints } from '@care/domain/api/endpoints';

export function inviteMember(user, childId, fields) {
  return user.sendRequest(endpoints.createMembership, {
    params: { childId },
    body: { inviteEmail: 'sam@example.com', rights: { notes: 'view' }, ...fields },
  });
}

export function resendInvitation(user, membershipId) {
  return user.sendRequest(endpoints.resendInvitation, { params: { membershipId } });
}

export function acceptInvitation(user, membershipId) {
  return user.sendRequest(endpoints.acceptInvitation, { params: { membershipId } });
}

export function updateMembership(user, membershipId, body) {
  return user.sendRequest(endpoints.updateMembership, { params: { membershipId }, body });
}

export function revokeMembership(user, membershipId) {
  return user.sendRequest(endpoints.revokeMembership, { params: { membershipId } });
}

export async function listMemberships(user, childId) {
  const { body } = await user.sendRequest(endpoints.listMemberships, { params: { childId } });
  return body.memberships;
}

export async function listAuditEvents(user, childId) {
  const { body } = await user.sendRequest(endpoints.listAuditEvents, { params: { childId } });
  return body.auditEvents;
}
