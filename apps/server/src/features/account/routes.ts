import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { deleteDevice, listDevices, updateAccount, type AccountChanges } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint } from '../../http/register-endpoint.ts';
import type { UserScope } from '../../http/user-scope.ts';

export function registerAccountRoutes(
  server: FastifyInstance,
  { clock, changePublisher }: ServerContext,
): void {
  /** Also notifies the users of each accessible child, who see `displayName` and the consent. */
  async function changeAccount(
    { userId, runTransaction }: UserScope,
    changes: AccountChanges,
  ): Promise<void> {
    const children = await runTransaction(async (transaction) => {
      await updateAccount(transaction, userId, changes);
      return transaction.selectFrom('accessibleChildren').select('id').execute();
    });

    await changePublisher.publishUserChange(userId);
    for (const child of children) await changePublisher.publishChildChange(child.id);
  }

  registerEndpoint(server, endpoints.setDisplayName, ({ body, ...userScope }) =>
    changeAccount(userScope, { displayName: body.displayName.trim() }),
  );

  registerEndpoint(server, endpoints.setAiConsent, ({ body, ...userScope }) =>
    changeAccount(userScope, {
      aiConsentAt: body.isGranted ? clock.getTime().toISOString() : null,
    }),
  );

  registerEndpoint(server, endpoints.listDevices, ({ userId, deviceId, runTransaction }) =>
    runTransaction(async (transaction) => ({
      devices: await listDevices(transaction, { userId, deviceId }, clock.getTime()),
    })),
  );

  registerEndpoint(server, endpoints.signOutDevice, async ({ params, userId, runTransaction }) => {
    await runTransaction((transaction) => deleteDevice(transaction, { ...params, userId }));
    // If the app is open on that device, its sync gets a 401 and it returns to Sign in.
    await changePublisher.publishUserChange(userId);
  });
}
