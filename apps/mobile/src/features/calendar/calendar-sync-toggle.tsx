import { useState, type ReactElement } from 'react';

import { useDeviceCalendars } from './use-device-calendars.ts';
import type { DeviceCalendar } from '../../services/calendar-service.ts';
import { useServices } from '../../services/services.ts';
import { ListCard } from '../../ui/card.tsx';
import { Column } from '../../ui/layout.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { SystemSettingsButton } from '../../ui/system-settings-button.tsx';
import { Text } from '../../ui/text.tsx';
import { ToggleRow } from '../../ui/toggle-row.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

interface Props {
  /** The device calendar that the event is copied to, or null. */
  calendarId: string | null;
  onChange: (calendarId: string | null) => void;
}

function CalendarPickerSheet({
  calendars,
  onSelect,
  onDismiss,
}: {
  calendars: DeviceCalendar[];
  onSelect: (calendarId: string) => void;
  onDismiss: () => void;
}): ReactElement {
  return (
    <Sheet title="Choose a calendar" onDismiss={onDismiss}>
      <Text>Anyone who shares the calendar will see the title, time and place.</Text>
      <ListCard>
        {calendars.map(({ id, title, accountName }) => (
          <ListRow
            key={id}
            icon="calendar-blank-outline"
            title={title}
            description={accountName}
            onPress={() => {
              onDismiss();
              onSelect(id);
            }}
          />
        ))}
      </ListCard>
    </Sheet>
  );
}

/** Says why the event cannot be copied, if it cannot. */
function SyncProblemNotice({
  calendars,
  calendarId,
}: Pick<Props, 'calendarId'> & { calendars: DeviceCalendar[] | null }): ReactElement | null {
  if (calendars === null)
    return (
      <Notice
        tone="caution"
        message="Calendar access is off. Allow full access in Settings to sync."
      >
        <SystemSettingsButton />
      </Notice>
    );
  if (calendars.length === 0)
    return (
      <Notice
        tone="caution"
        message="This phone has no calendar to add to. Add an Apple or Google account in your calendar app first."
      />
    );
  if (calendarId !== null && !calendars.some(({ id }) => id === calendarId))
    return (
      <Notice
        tone="caution"
        message="The calendar you chose is no longer on this phone. Turn sync off and on to choose another."
      />
    );
  return null;
}

export function CalendarSyncToggle({ calendarId, onChange }: Props): ReactElement {
  const { calendar } = useServices();
  const { data: calendars, refetch } = useDeviceCalendars();
  const [step, setStep] = useState<'idle' | 'choosingCalendar' | 'unavailable'>('idle');
  const isEnabled = calendarId !== null;
  const calendarTitle = calendars?.find(({ id }) => id === calendarId)?.title;

  const enableAction = useSubmitAction(async () => {
    await calendar.requestPermission();
    const { data } = await refetch({ throwOnError: true });
    setStep(data?.length ? 'choosingCalendar' : 'unavailable');
  });

  const description = [
    `Copies the title, time and place to ${calendarTitle ? `“${calendarTitle}”` : 'an Apple or Google calendar'}. Notes stay in this app.`,
    ...(calendars === null ? ['Needs access to your calendars.'] : []),
  ].join(' ');

  return (
    <Column>
      <ToggleRow
        label="Sync to my phone's calendar"
        description={description}
        value={isEnabled || enableAction.isRunning || step === 'choosingCalendar'}
        onChange={(value) => (value ? enableAction.run() : onChange(null))}
      />
      {enableAction.errorNotice}
      {(isEnabled || step === 'unavailable') && calendars !== undefined && (
        <SyncProblemNotice calendars={calendars} calendarId={calendarId} />
      )}
      {step === 'choosingCalendar' && (
        <CalendarPickerSheet
          calendars={calendars ?? []}
          onSelect={onChange}
          onDismiss={() => setStep('idle')}
        />
      )}
    </Column>
  );
}
