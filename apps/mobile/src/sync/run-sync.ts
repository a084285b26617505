import { endpoints } from '@care/domain/api/endpoints';

import { applyManifest } from './manifest.ts';
import { pullChanges, type PullProgress } from './pull.ts';
import { pushOutbox } from './push.ts';
import type { SyncContext } from './sync-context.ts';

/** One sync. Each step commits on its own, so the app can be killed between any two. */
export async function runSync(
  context: SyncContext,
  onPullProgress: (progress: PullProgress) => void,
): Promise<void> {
  const manifest = await context.api.sendRequest(endpoints.listChildren, {});
  await context.clock.recordServerTime(context.database, manifest.serverTime);
  await applyManifest(context, manifest);

  try {
    await pushOutbox(context);
  } finally {
    // A failing push must not hide the doses that other users recorded.
    await pullChanges(context, manifest.children, onPullProgress);
  }
}
