import { expect, test } from 'vitest';

import { describeAuditEvent } from './labels.ts';

const child = {
  ownerId: 'dana',
  contributors: [
    { userId: 'dana', displayName: 'Dana' },
    { userId: 'sam', displayName: 'Sam' },
  ],
};

test.each([
  ['You invited lee@example.com', { action: 'memberInvited', memberEmail: 'lee@example.com' }],
  ['You removed Sam', { action: 'memberRevoked', memberId: 'sam', memberEmail: 'sam@example.com' }],
  ['You removed a former member', { action: 'memberRevoked' }],
  ['Sam opened a document', { action: 'documentOpened', actorId: 'sam' }],
  ['Former member made an AI request', { action: 'aiRequested', actorId: null }],
])('describes an event as "%s"', (expected, fields) => {
  const auditEvent = { actorId: 'dana', memberId: null, memberEmail: null, ...fields };

  expect(describeAuditEvent(auditEvent, child)).toBe(expected);
});
