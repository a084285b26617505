import { hasRight } from '@care/domain/memberships/rights';
import type { ReactElement } from 'react';

import { PermissionNotice } from './permission-notice.tsx';
import { ReminderToggle } from './reminder-toggle.tsx';
import { TestNotificationButton } from './test-notification-button.tsx';
import {
  hasAllPermissions,
  type NotificationPermissions,
} from '../../services/notification-service.ts';
import { useAccountState } from '../../session/account-context.ts';
import { Card } from '../../ui/card.tsx';
import { Notice } from '../../ui/notice.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Screen, ScrollContent } from '../../ui/screen.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useNotificationPermissions } from '../notifications/permissions.ts';

function DeviceSection({ permissions }: { permissions: NotificationPermissions }): ReactElement {
  return (
    <Section title="This phone">
      {hasAllPermissions(permissions) ? (
        <Notice
          tone="positive"
          icon="bell-check-outline"
          title="This phone can remind you"
          message="Silent mode and Do Not Disturb can still mute a reminder."
        />
      ) : (
        <PermissionNotice permissions={permissions} />
      )}
      {permissions.notificationStatus === 'granted' && (
        <TestNotificationButton canSchedule={permissions.canScheduleExactAlarms} />
      )}
    </Section>
  );
}

function ChildrenSection(): ReactElement | null {
  const children = useAccountState().children.filter(({ rights }) =>
    hasRight(rights, 'meds', 'view'),
  );
  if (children.length === 0) return null;

  return (
    <Section title="Dose reminders">
      <Card>
        {children.map((child) => (
          <ReminderToggle key={child.id} child={child} />
        ))}
      </Card>
      <Text variant="secondary">
        You get a reminder at each scheduled time, and one more 30 minutes later if nobody has
        recorded the dose. Your choice applies to all your phones, and to nobody else.
      </Text>
    </Section>
  );
}

export function NotificationSettingsScreen(): ReactElement {
  const permissionsQuery = useNotificationPermissions();

  return (
    <Screen title="Notifications">
      <QueryContent query={permissionsQuery}>
        {(permissions) => (
          <ScrollContent>
            <DeviceSection permissions={permissions} />
            <ChildrenSection />
          </ScrollContent>
        )}
      </QueryContent>
    </Screen>
  );
}
