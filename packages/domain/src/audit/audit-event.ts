export type AuditAction =
  | 'memberInvited'
  | 'invitationResent'
  | 'invitationAccepted'
  | 'invitationDeclined'
  | 'rightsChanged'
  | 'memberRevoked'
  | 'memberLeft'
  | 'membershipExpired'
  | 'documentOpened'
  | 'recordExported'
  | 'aiRequested';
