import type { ReactElement } from 'react';

import { ScrollContent } from '../../ui/screen.tsx';
import { AssistantButton } from '../assistant/assistant-button.tsx';
import { UpcomingEventsSection } from '../calendar/upcoming-events-section.tsx';
import { WeekChartSection } from '../insights/week-chart-section.tsx';
import { TodaysDosesSection } from '../medications/todays-doses-section.tsx';
import { MembershipNotices } from '../memberships/membership-notices.tsx';
import { RecentNotesSection } from '../notes/recent-notes-section.tsx';
import { ArchivedChildNotice } from '../plans/archived-child-notice.tsx';
import { QuickLogRow } from '../quick-log/quick-log-row.tsx';
import { ReminderStatusNotice } from '../reminders/reminder-status-notice.tsx';
import { SyncNotices } from '../sync-status/sync-notices.tsx';

/** Each part renders nothing when the user has no right to it. */
export function HomeScreen(): ReactElement {
  return (
    <ScrollContent>
      <SyncNotices />
      <MembershipNotices />
      <ArchivedChildNotice />
      <TodaysDosesSection />
      <ReminderStatusNotice />
      <AssistantButton />
      <QuickLogRow />
      <UpcomingEventsSection />
      <RecentNotesSection />
      <WeekChartSection />
    </ScrollContent>
  );
}
