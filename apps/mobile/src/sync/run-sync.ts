import { endpoints } from '@care/domain/api/endpoints';
import type { SyncManifest } from '@care/domain/children/endpoints';

import { applyManifest, deleteExpiredChildren } from './manifest.ts';
import { pullChanges, type PullProgress } from './pull.ts';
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

/** One sync. Each step commits on its own, so the app can be killed between any two. */
export async function runSync(
  context: SyncContext,
  onPullProgress: (progress: PullProgress) => void,
): Promise<void> {
  const manifest = await fetchManifest(context);
  await context.clock.recordServerTime(context.database, manifest.serverTime);
  await applyManifest(context, manifest);

  try {
    await pushOutbox(context);
  } finally {
    // A failing push must not hide the doses that other users recorded.
    await pullChanges(context, manifest.children, onPullProgress);
  }
}
