import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { NotificationPermissions } from '../../services/notification-service.ts';
import { useServices } from '../../services/services.ts';
import type { Session } from '../../session/session.ts';

const queryKey = ['notificationPermissions'];

/** Reads the permissions again when the user returns from the system settings. */
export function useNotificationPermissions(): UseQueryResult<NotificationPermissions> {
  const { notifications } = useServices();
  return useQuery({
    queryKey,
    queryFn: () => notifications.getPermissions(),
    refetchOnWindowFocus: true,
  });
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
