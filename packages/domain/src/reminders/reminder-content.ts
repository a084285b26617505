import type { Reminder } from './reminder.ts';
import type { NotificationContent } from '../notifications/notification-content.ts';
import { formatCount } from '../text/format-count.ts';
import { formatTime } from '../time/format.ts';

export interface ReminderSummary extends Pick<
  Reminder,
  'childId' | 'kind' | 'scheduledDate' | 'scheduledTime'
> {
  childName: string;
  dueDoseCount: number;
}

/**
 * Someone else may already have given the doses, so the text never says to give them. It counts
 * medications, because "2 doses" could be read as an amount.
 */
export function buildReminderContent({
  childId,
  childName,
  kind,
  scheduledDate,
  scheduledTime,
  dueDoseCount,
}: ReminderSummary): NotificationContent {
  const doseText = `${formatCount(dueDoseCount, 'medication')} scheduled for ${formatTime(scheduledTime)}`;
  const isFollowUp = kind === 'followUp';

  return {
    title: `${isFollowUp ? 'Follow-up' : 'Reminder'} for ${childName}`,
    body: isFollowUp ? `${doseText} may not be recorded yet. Open the app to check.` : doseText,
    channel: 'doses',
    target: { route: `/doses?date=${scheduledDate}&time=${scheduledTime}`, childId },
  };
}
