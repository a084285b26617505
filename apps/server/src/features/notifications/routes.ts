import { endpoints } from '@care/domain/api/endpoints';
import { buildTestContent } from '@care/domain/notifications/notification-content';
import { HOUR_MS } from '@care/domain/time/durations';
import type { FastifyInstance } from 'fastify';
import { sql } from 'kysely';

import type { ServerContext } from '../../context.ts';
import { ApiError } from '../../http/api-error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import { requireSignedInDevice } from '../../http/user-scope.ts';
import { notifyDevice } from '../../notifications/notify-device.ts';

const TEST_NOTIFICATION_RATE_LIMIT: RateLimit = {
  name: 'testNotification',
  maximumCount: 20,
  windowMs: HOUR_MS,
};

export function registerNotificationRoutes(server: FastifyInstance, context: ServerContext): void {
  registerEndpoint(server, endpoints.setPushToken, async ({ body, deviceId, runTransaction }) => {
    const statement = sql`select set_push_token(${deviceId}, ${body.pushToken}, ${body.platform})`;
    await runTransaction((transaction) => statement.execute(transaction));
  });

  registerEndpoint(
    server,
    endpoints.sendTestNotification,
    async ({ userId, deviceId, runTransaction }) => {
      await requireSignedInDevice(runTransaction);
      await consumeRateLimit(context, TEST_NOTIFICATION_RATE_LIMIT, userId);

      try {
        const result = await notifyDevice(context, { deviceId, content: buildTestContent('push') });
        return { isSent: result === 'sent' };
      } catch (error) {
        throw new ApiError('SERVICE_UNAVAILABLE', 'The push gateway did not accept the message', {
          cause: error,
        });
      }
    },
  );
}
