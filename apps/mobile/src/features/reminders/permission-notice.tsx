import type { ReactElement } from 'react';

import type { NotificationPermissions } from '../../services/notification-service.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Notice } from '../../ui/notice.tsx';
import { useAction } from '../../ui/use-action.ts';
import { requestMissingPermission } from '../notifications/permissions.ts';

const explanationsByNotificationStatus = {
  requestable: {
    icon: 'bell-off-outline',
    title: "This phone can't remind you yet",
    message:
      'Allow notifications to get dose reminders and care circle alerts. They never name a medication.',
    buttonLabel: 'Turn on notifications',
  },
  denied: {
    icon: 'bell-off-outline',
    title: "This phone can't remind you",
    message: "Notifications are off for this app. Turn them on in your phone's Settings.",
    buttonLabel: 'Open Settings',
  },
  granted: {
    icon: 'alarm-off',
    title: "This phone can't remind you offline",
    message: 'Allow “Alarms & reminders” so that reminders come on time, even with no signal.',
    buttonLabel: 'Allow alarms',
  },
} as const;

/** Explains and requests the first permission that is missing from `permissions`. */
export function PermissionNotice({
  permissions,
}: {
  permissions: NotificationPermissions;
}): ReactElement {
  const session = useSession();
  const requestAction = useAction(() => requestMissingPermission(session, permissions));
  const { buttonLabel, ...explanation } =
    explanationsByNotificationStatus[permissions.notificationStatus];

  return (
    <Notice tone="caution" {...explanation}>
      <Button label={buttonLabel} isLoading={requestAction.isRunning} onPress={requestAction.run} />
    </Notice>
  );
}
