import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import type { SyncManifest } from '@care/domain/children/endpoints';
import { addMilliseconds, SECOND_MS } from '@care/domain/time/durations';

import { applyManifest, deleteExpiredChildren } from './manifest.ts';
import { listEditedKeys } from './outbox.ts';
import { listStaleCollections, Puller, type PullProgress, type StaleCollection } from './pull.ts';
import { pushOutbox } from './push.ts';
import type { SyncContext } from './sync-context.ts';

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

/** Lists the collections that can hold another device's edit of a pending row. */
async function listEditedCollections(
  { database }: SyncContext,
  children: Child[],
): Promise<StaleCollection[]> {
  const editedKeys = await listEditedKeys(database);
  const staleCollections = await listStaleCollections(database, children);
  return staleCollections.filter(({ childId, collection }) =>
    editedKeys.some((key) => key.childId === childId && key.collection === collection),
  );
}

/** Returns whether the pull is complete. */
async function runRound(context: SyncContext, puller: Puller): Promise<boolean> {
  const { database, clock } = context;
  const manifest = await fetchManifest(context);
  await clock.recordServerTime(database, manifest.serverTime);
  await applyManifest(context, manifest);

  const deadline = addMilliseconds(clock.getTime(), ROUND_DURATION_MS);
  let isComplete: boolean;
  try {
    await puller.pullCollections(await listEditedCollections(context, manifest.children), deadline);
    await pushOutbox(context);
  } finally {
    // A failing push must not hide the doses that other users recorded.
    const staleCollections = await listStaleCollections(database, manifest.children);
    isComplete = await puller.pullCollections(staleCollections, deadline);
  }
  return isComplete;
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
