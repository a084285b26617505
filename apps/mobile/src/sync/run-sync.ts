import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import type { SyncManifest } from '@care/domain/children/endpoints';
import { addMilliseconds, SECOND_MS } from '@care/domain/time/durations';

import { applyManifest, deleteExpiredChildren } from './manifest.ts';
import { listDivergedKeys } from './outbox.ts';
import { listStaleCollections, Puller, type PullProgress, type StaleCollection } from './pull.ts';
import { pushOutbox } from './push.ts';
import type { CollectionKey, SyncContext } from './sync-context.ts';

const ROUND_DURATION_MS = 5 * SECOND_MS;

async function fetchManifest(context: SyncContext): Promise<SyncManifest> {
  try {
    return await context.api.sendRequest(endpoints.listChildren, {});
  } catch (error) {
    // Staying offline must not extend a membership.
    await deleteExpiredChildren(context);
    throw error;
  }
}

/** After a restore, only a pull of these collections shows which queued rows the backup lacks. */
async function listDivergedCollections(
  { database }: SyncContext,
  children: Child[],
): Promise<StaleCollection[]> {
  const divergedKeys = await listDivergedKeys(database);
  const staleCollections = await listStaleCollections(database, children);
  return staleCollections.filter(({ childId, collection }) =>
    divergedKeys.some((key) => key.childId === childId && key.collection === collection),
  );
}

/** Returns whether the sync is complete. */
async function runRound(context: SyncContext, puller: Puller): Promise<boolean> {
  const { database, clock } = context;
  const requestedAt = clock.getTime();
  const manifest = await fetchManifest(context);
  await clock.recordServerTime(database, manifest.serverTime, requestedAt);
  await applyManifest(context, manifest);

  const { children } = manifest;
  const deadline = addMilliseconds(clock.getTime(), ROUND_DURATION_MS);
  let deferredKey: CollectionKey | null;
  let unfinishedKey: CollectionKey | null;
  try {
    const divergedCollections = await listDivergedCollections(context, children);
    deferredKey = await puller.pullCollections(divergedCollections, deadline);
    await pushOutbox(context, deferredKey);
  } finally {
    // A failing push must not hide the doses that other users recorded.
    const staleCollections = await listStaleCollections(database, children);
    unfinishedKey = await puller.pullCollections(staleCollections, deadline);
  }
  return !deferredKey && !unfinishedKey;
}

/**
 * One sync. Each step commits on its own, so the app can be killed between any two. A long pull
 * takes several rounds, so that it does not delay the doses that are recorded meanwhile.
 */
export async function runSync(
  context: SyncContext,
  onPullProgress: (progress: PullProgress) => void,
): Promise<void> {
  const puller = new Puller(context, onPullProgress);
  let isComplete = false;
  while (!isComplete) isComplete = await runRound(context, puller);
}
