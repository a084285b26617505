import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { NotificationPermissions } from '../../services/notification-service.ts';
import { useServices } from '../../services/services.ts';
import type { Session } from '../../session/session.ts';

const queryKey = ['notificationPermissions'];

/** Reads the permissions again when the user returns from the system settings. */
export function useNotificationPermissions(): UseQueryResult<NotificationPermissions> {
  const { notifications } = useServices();
  const query = useQuery({ queryKey, queryFn: () => notifications.getPermissions() });
  const { refetch } = query;

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') void refetch();
    });
    return () => subscription.remove();
  }, [refetch]);

  return query;
}

export async function requestMissingPermission(
  { services, queryClient, reconcileDevice }: Session,
  { notificationStatus }: NotificationPermissions,
): Promise<void> {
  switch (notificationStatus) {
    case 'requestable':
      await services.notifications.requestNotificationPermission();
      break;
    case 'denied':
      await services.linkOpener.openSettings();
      break;
    case 'granted':
      await services.notifications.requestExactAlarmPermission();
  }
  void reconcileDevice();
  await queryClient.invalidateQueries({ queryKey });
}
