import { once } from 'node:events';
import { setTimeout } from 'node:timers/promises';

import { SECOND_MS } from '@care/domain/time/durations';
import type { FastifyBaseLogger } from 'fastify';
import pg from 'pg';

import { CHANGE_CHANNEL, type ChangeNotification } from './change-publisher.ts';

const RECONNECT_DELAY_MS = SECOND_MS;

interface ListenerOptions {
  databaseUrl: string;
  logger: FastifyBaseLogger;
  signal: AbortSignal;
  /** Called on each connection: notifications sent before it are lost. */
  onConnect: () => void;
  onNotification: (notification: ChangeNotification) => void;
}

/** Listens on CHANGE_CHANNEL, and reconnects until `signal` aborts. */
export async function listenForChanges({
  databaseUrl,
  logger,
  signal,
  onConnect,
  onNotification,
}: ListenerOptions): Promise<void> {
  while (!signal.aborted) {
    const client = new pg.Client({
      connectionString: databaseUrl,
      connectionTimeoutMillis: 5 * SECOND_MS,
      keepAlive: true,
    });
    client.on('error', (error) =>
      logger.warn({ err: error }, 'Change listener lost its connection'),
    );
    client.on('notification', ({ payload = '{}' }) =>
      onNotification(JSON.parse(payload) as ChangeNotification),
    );

    try {
      await client.connect();
      await client.query(`listen ${CHANGE_CHANNEL}`);
      onConnect();
      await once(client, 'end', { signal });
    } catch {
      if (!signal.aborted) await setTimeout(RECONNECT_DELAY_MS);
    } finally {
      await client.end();
    }
  }
}
