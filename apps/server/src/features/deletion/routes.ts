import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { deleteAccount } from './delete-account.ts';
import { eraseChildJob } from './jobs.ts';
import { notifyMembersOfDeletion } from './notify-members.ts';
import { markChildDeleted } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireOwner } from '../../http/require-access.ts';
import { enqueueJob } from '../../jobs/job.ts';
import { applyPlanJob } from '../plans/apply-plan.ts';

export function registerDeletionRoutes(
  server: FastifyInstance,
  { changePublisher }: ServerContext,
): void {
  async function publishUserChanges(userIds: string[]): Promise<void> {
    for (const userId of new Set(userIds)) await changePublisher.publishUserChange(userId);
  }

  registerEndpoint(server, endpoints.deleteAccount, async ({ userId, runTransaction }) => {
    const affectedUserIds = await runTransaction((transaction) =>
      deleteAccount(transaction, userId),
    );

    await publishUserChanges([...affectedUserIds, userId]);
  });

  registerEndpoint(server, endpoints.deleteChild, async ({ params, userId, runTransaction }) => {
    const affectedUserIds = await runTransaction(async (transaction) => {
      await requireOwner(transaction, params.childId);

      await notifyMembersOfDeletion(transaction, [params.childId]);
      await enqueueJob(transaction, eraseChildJob, params);
      // An archived sibling may now be within the plan's child limit.
      await enqueueJob(transaction, applyPlanJob, { userId });
      return markChildDeleted(transaction, params.childId);
    });

    await publishUserChanges([...affectedUserIds, userId]);
  });
}
