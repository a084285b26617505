import { getAvatarImage } from './avatar-image.ts';
import type { SessionListener } from '../../session/session.ts';
import { listChildren } from '../../sync/manifest.ts';
import { loadImage } from '../documents/cached-images.ts';

/** Caches every child's avatar before a screen shows it: the emergency card needs it offline. */
export const avatarListener: SessionListener = {
  async reconcile(session) {
    const children = await listChildren(session.database);
    const images = children.flatMap((child) => getAvatarImage(child) ?? []);
    // The next run retries a download that fails.
    await Promise.allSettled(images.map((image) => loadImage(session, image)));
  },
};
