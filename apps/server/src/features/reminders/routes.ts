import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireAccess } from '../../http/require-access.ts';

export function registerReminderRoutes(
  server: FastifyInstance,
  { changePublisher }: ServerContext,
): void {
  registerEndpoint(
    server,
    endpoints.setReminderSetting,
    async ({ params: { childId }, body, userId, runTransaction }) => {
      await runTransaction(async (transaction) => {
        await requireAccess(transaction, { childId, area: 'meds', level: 'view' });

        await transaction
          .insertInto('reminderSettings')
          .values({ childId, userId, ...body })
          .onConflict((conflict) => conflict.columns(['childId', 'userId']).doUpdateSet(body))
          .execute();
      });

      await changePublisher.publishUserChange(userId);
    },
  );

  registerEndpoint(
    server,
    endpoints.reportLocalReminders,
    async ({ body, deviceId, runTransaction }) => {
      await runTransaction((transaction) =>
        transaction
          .updateTable('devices')
          .set({ localReminderIds: body.reminderIds })
          .where('id', '=', deviceId)
          .execute(),
      );
    },
  );
}
