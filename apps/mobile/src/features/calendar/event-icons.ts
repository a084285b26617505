import type { EventType } from '@care/domain/calendar/event';

import type { IconName } from '../../ui/icon.tsx';

export const eventTypeIcons: Record<EventType, IconName> = {
  appointment: 'calendar-clock-outline',
  task: 'format-list-checks',
};
