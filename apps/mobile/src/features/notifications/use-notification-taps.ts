import type { NotificationTarget } from '@care/domain/notifications/notification-content';
import { router } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { selectChild, useAccountState } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import type { Session } from '../../session/session.ts';
import { listChildren } from '../../sync/manifest.ts';
import { showToast } from '../../ui/toast.tsx';

const TAB_ROUTES = ['/', '/notes', '/medications', '/calendar', '/more'];

async function hasChild({ database }: Session, childId: string): Promise<boolean> {
  return (await listChildren(database)).some(({ id }) => id === childId);
}

/** Starts a sync and selects the target's child. Returns false if the user has no such child. */
async function prepareTarget(session: Session, { childId }: NotificationTarget): Promise<boolean> {
  const sync = session.syncEngine.requestSync();
  if (childId === null) return true;

  if (!(await hasChild(session, childId))) {
    await sync;
    if (!(await hasChild(session, childId))) return false;
  }
  await selectChild(session, childId);
  return true;
}

function openRoute(route: string): void {
  if (!TAB_ROUTES.includes(route)) router.push(route);
  else if (router.canDismiss()) router.dismissTo(route);
  else router.navigate(route);
}

export function useNotificationTaps(): void {
  const session = useSession();
  const { selectedChildId } = useAccountState();
  const [tappedTarget, setTappedTarget] = useState<NotificationTarget | null>(null);
  const openedTargetRef = useRef<NotificationTarget | null>(null);

  useEffect(() => {
    const { notifications, errorReporter } = session.services;
    async function handleTap(target: NotificationTarget): Promise<void> {
      if (await prepareTarget(session, target)) setTappedTarget({ ...target });
      else showToast("That child's record isn't on this phone");
    }
    return notifications.subscribeToTaps((target) => {
      handleTap(target).catch((error: unknown) => errorReporter.reportError(error));
    });
  }, [session]);

  // A screen keeps the child that it opens with, so navigation waits for the selection to render.
  useEffect(() => {
    if (!tappedTarget || tappedTarget === openedTargetRef.current) return;
    if (tappedTarget.childId !== null && tappedTarget.childId !== selectedChildId) return;
    openedTargetRef.current = tappedTarget;
    openRoute(tappedTarget.route);
  }, [tappedTarget, selectedChildId]);
}
