import { endpoints } from '@care/domain/api/endpoints';
import type { FastifyInstance } from 'fastify';

import { updateAccount, type AccountChanges } from './queries.ts';
import type { ServerContext } from '../../context.ts';
import { registerEndpoint, type UserScope } from '../../http/register-endpoint.ts';

export function registerAccountRoutes(
  server: FastifyInstance,
  { clock, changePublisher }: ServerContext,
): void {
  /** The user's circles are notified too: they see the display name and the owner's consent. */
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
}
