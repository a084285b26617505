import { publishMembershipChange } from './publish-membership-change.ts';
import { isExpired } from './queries.ts';
import type { ServerJob } from '../../context.ts';
import { recordAuditEvent } from '../audit/queries.ts';

/** Access ends at `expiresAt` without this job, which records the expiry and notifies devices. */
export const revokeExpiredMembershipsJob: ServerJob = {
  name: 'revokeExpiredMemberships',
  cronSchedule: '* * * * *',
  async run({ database, changePublisher }) {
    const changes = await database.transaction().execute(async (transaction) => {
      const memberships = await transaction
        .updateTable('memberships')
        .set({ status: 'revoked' })
        .where('status', '<>', 'revoked')
        .where(isExpired)
        .returning((expression) => [
          'id',
          'childId',
          expression
            .selectFrom('users')
            .select('users.id')
            .whereRef('users.email', '=', 'memberships.inviteEmail')
            .as('inviteeId'),
        ])
        .execute();
      for (const { id, childId } of memberships) {
        await recordAuditEvent(transaction, {
          childId,
          action: 'membershipExpired',
          subjectId: id,
        });
      }
      return memberships;
    });

    for (const change of changes) await publishMembershipChange(changePublisher, change);
  },
};
