import type { QueryClient } from '@tanstack/react-query';

import { createQueryClient, invalidateTableQueries } from './query-client.ts';
import type { ApiClient } from '../api/api-client.ts';
import { reportUnexpectedError } from '../api/request-error.ts';
import type { Database } from '../database/database.ts';
import type { Services } from '../services/services.ts';
import { loadCorrectedClock } from '../sync/corrected-clock.ts';
import { SerialRunner } from '../sync/serial-runner.ts';
import type { SyncContext } from '../sync/sync-context.ts';
import { SyncEngine } from '../sync/sync-engine.ts';
import { writeRecords, type RecordInputs } from '../sync/write-records.ts';

/** Everything that belongs to the signed-in user. */
export interface Session extends SyncContext {
  services: Services;
  queryClient: QueryClient;
  syncEngine: SyncEngine;
  /** Saves on the device and starts a sync, which it does not wait for. */
  writeRecords: (childId: string, inputs: RecordInputs) => Promise<void>;
  /** Runs every SessionListener, for example after the user changes a setting that one reads. */
  reconcileDevice: () => Promise<void>;
  /** Waits for the work in progress, and starts no more. */
  stop: () => Promise<void>;
}

/** Keeps state outside the database, such as local notifications, in line with the database. */
export interface SessionListener {
  /**
   * Runs at start and after each write and sync, never twice at once, so it must be idempotent and
   * cheap when nothing changed. It may throw a RequestError: the next run is the retry.
   */
  reconcile(session: Session): Promise<void>;
  /** Runs at sign-out, before the database is deleted. */
  cleanUp?(session: Session): Promise<void>;
}

interface SessionOptions {
  userId: string;
  database: Database;
  api: ApiClient;
  services: Services;
  listeners: SessionListener[];
}

export async function startSession({
  userId,
  database,
  api,
  services,
  listeners,
}: SessionOptions): Promise<Session> {
  const reportError = (error: unknown): void =>
    reportUnexpectedError(services.errorReporter, error);
  const listenerRunners = listeners.map(
    (listener) => new SerialRunner(() => listener.reconcile(session).catch(reportError)),
  );
  const reconcileDevice = async (): Promise<void> => {
    await Promise.all(listenerRunners.map((runner) => runner.requestRun()));
  };

  const queryClient = createQueryClient();
  const context: SyncContext = {
    userId,
    database,
    api,
    clock: await loadCorrectedClock(database, services.deviceClock),
    invalidateTables: (tableNames) => invalidateTableQueries(queryClient, tableNames),
  };
  const syncEngine = new SyncEngine(context, services, {
    onSyncEnd: () => void reconcileDevice(),
    onSyncError: reportError,
  });

  const session: Session = {
    ...context,
    services,
    queryClient,
    syncEngine,
    reconcileDevice,
    async writeRecords(childId, inputs) {
      await writeRecords(context, childId, inputs);
      void reconcileDevice();
      void syncEngine.requestSync();
    },
    async stop() {
      await Promise.all([syncEngine.stop(), ...listenerRunners.map((runner) => runner.stop())]);
      queryClient.clear();
    },
  };

  await syncEngine.start();
  void reconcileDevice();
  return session;
}
