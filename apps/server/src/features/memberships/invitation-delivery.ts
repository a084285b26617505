import { getSenderLabel } from '@care/domain/memberships/labels';
import type { NotificationContent } from '@care/domain/notifications/notification-content';

import { findInviteeId } from './queries.ts';
import type { ServerJob } from '../../context.ts';
import type { Transaction } from '../../database/transaction.ts';
import { enqueueJob } from '../../jobs/job.ts';
import type { MailMessage } from '../../mail/mailer.ts';
import { notifyUsers } from '../../notifications/notify-users.ts';

const INVITATION_NOTIFICATION: NotificationContent = {
  title: 'Care circle invitation',
  body: "You're invited to join a care circle.",
  channel: 'updates',
  target: { route: '/invitations', childId: null },
};

interface MailFields {
  inviteEmail: string;
  ownerName: string | null;
  ownerEmail: string;
}

/** Says nothing about the child, not even the name: `inviteEmail` can be mistyped. */
function buildInvitationMail({ inviteEmail, ...sender }: MailFields): MailMessage {
  return {
    to: inviteEmail,
    subject: "You're invited to a care circle on Child Care Companion",
    text: [
      `${getSenderLabel(sender)} invited you to a care circle on Child Care Companion.`,
      `To answer, get the Child Care Companion app for iPhone or Android, and sign in with this address: ${inviteEmail}. Joining is free.`,
      "If you don't know this person, you can ignore this e-mail.",
    ].join('\n\n'),
  };
}

export const sendInvitationMailJob: ServerJob<{ membershipId: string }> = {
  name: 'sendInvitationMail',
  async run({ database, sendMail }, { membershipId }) {
    const mailFields = await database
      .selectFrom('memberships')
      .innerJoin('children', 'children.id', 'memberships.childId')
      .innerJoin('users', 'users.id', 'children.ownerId')
      .select(['inviteEmail', 'users.displayName as ownerName', 'users.email as ownerEmail'])
      .where('memberships.id', '=', membershipId)
      .where('memberships.status', '<>', 'revoked')
      .where('children.deletedAt', 'is', null)
      .executeTakeFirst();
    if (mailFields) await sendMail(buildInvitationMail(mailFields));
  },
};

/** Queues the mail and, if the invited address has an account, a push notification. */
export async function enqueueInvitation(
  transaction: Transaction,
  membershipId: string,
): Promise<{ inviteeId: string | null }> {
  await enqueueJob(transaction, sendInvitationMailJob, { membershipId });

  const inviteeId = await findInviteeId(transaction, membershipId);
  if (inviteeId) await notifyUsers(transaction, [inviteeId], INVITATION_NOTIFICATION);
  return { inviteeId };
}
