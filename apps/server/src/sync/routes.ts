import {
  COLLECTION_NAMES,
  collections,
  WRITABLE_COLLECTION_NAMES,
  writableCollections,
  type CollectionName,
} from '@care/domain/sync/collections';
import {
  getPullEndpoint,
  getPushEndpoint,
  MAXIMUM_PULL_RECORD_COUNT,
} from '@care/domain/sync/endpoints';
import type { Clock } from '@care/domain/time/clock';
import type { FastifyInstance } from 'fastify';

import type { ChangePublisher } from './change-publisher.ts';
import { createPullPage } from './pull.ts';
import type { AnyPushHook } from './push-hook.ts';
import { pushRecords } from './push.ts';
import type { PushTarget } from './store-records.ts';
import { createUpsertRecords } from './upsert-records.ts';
import { registerEndpoint } from '../http/register-endpoint.ts';

interface SyncContext {
  clock: Clock;
  changePublisher: ChangePublisher;
}

function registerPull(server: FastifyInstance, collectionName: CollectionName): void {
  const { area } = collections[collectionName];
  const pullPage = createPullPage(collectionName);

  registerEndpoint(
    server,
    getPullEndpoint(collectionName),
    async ({ params: { childId }, query, runChildTransaction, reply }) => {
      const { cursor = 0, limit = MAXIMUM_PULL_RECORD_COUNT } = query;
      const responseJson = await runChildTransaction(
        { childId, area, level: 'view' },
        (transaction) => pullPage(transaction, { childId, cursor, limit }),
      );
      return reply.type('application/json').send(responseJson);
    },
  );
}

function registerPush(
  server: FastifyInstance,
  { clock, changePublisher }: SyncContext,
  target: PushTarget,
): void {
  const { collectionName } = target;
  const { area, writeLevel } = writableCollections[collectionName];

  registerEndpoint(
    server,
    getPushEndpoint(collectionName),
    async ({ params: { childId }, body, runChildTransaction }) => {
      const results = await runChildTransaction(
        { childId, area, level: writeLevel },
        (transaction, access) =>
          pushRecords({ transaction, access, now: clock.getTime() }, target, body),
      );

      if (results.some(({ status }) => status === 'applied')) {
        changePublisher.queueChildChange(childId, collectionName);
      }
      return { results };
    },
  );
}

export function registerSyncRoutes(
  server: FastifyInstance,
  context: SyncContext,
  pushHooks: AnyPushHook[],
): void {
  server.addHook('onClose', () => context.changePublisher.flushQueue());

  for (const collectionName of COLLECTION_NAMES) registerPull(server, collectionName);
  for (const collectionName of WRITABLE_COLLECTION_NAMES) {
    const hooks = pushHooks.filter((hook) => hook.collectionName === collectionName);
    const upsertRecords = createUpsertRecords(collectionName);
    registerPush(server, context, { collectionName, upsertRecords, hooks });
  }
}
