import { endpoints } from '@care/domain/api/endpoints';
import type { Child } from '@care/domain/children/child';
import type { SyncManifest } from '@care/domain/children/endpoints';

import { applyManifest, deleteExpiredChildren } from './manifest.ts';
import { listEditedKeys } from './outbox.ts';
import { listStaleCollections, pullCollections, type PullProgress } from './pull.ts';
import { pushOutbox } from './push.ts';
import type { SyncContext } from './sync-context.ts';

async function fetchManifest(context: SyncContext): Promise<SyncManifest> {
  try {
    return await context.api.sendRequest(endpoints.listChildren, {});
  } catch (error) {
    // Staying offline must not extend a membership.
    await deleteExpiredChildren(context);
    throw error;
  }
}

/** Fetches the other devices' edits that the pending edits would overwrite. */
async function pullEditedCollections(
  context: SyncContext,
  children: Child[],
  onProgress: (progress: PullProgress) => void,
): Promise<void> {
  const editedKeys = await listEditedKeys(context.database);
  const staleCollections = await listStaleCollections(context.database, children);
  const editedCollections = staleCollections.filter(({ childId, collection }) =>
    editedKeys.some((key) => key.childId === childId && key.collection === collection),
  );
  await pullCollections(context, editedCollections, onProgress);
}

/** One sync. Each step commits on its own, so the app can be killed between any two. */
export async function runSync(
  context: SyncContext,
  onPullProgress: (progress: PullProgress) => void,
): Promise<void> {
  const manifest = await fetchManifest(context);
  await context.clock.recordServerTime(context.database, manifest.serverTime);
  await applyManifest(context, manifest);

  try {
    await pullEditedCollections(context, manifest.children, onPullProgress);
    await pushOutbox(context);
  } finally {
    // A failing push must not hide the doses that other users recorded.
    const staleCollections = await listStaleCollections(context.database, manifest.children);
    await pullCollections(context, staleCollections, onPullProgress);
  }
}
