import type { CalendarEvent } from '@care/domain/calendar/event';
import { formatInstant } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';

import { useSelectedChild } from '../../session/account-context.ts';
import { useNow } from '../../session/use-now.ts';
import { ListCard } from '../../ui/card.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Icon } from '../../ui/icon.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Sheet } from '../../ui/sheet.tsx';

interface Props {
  appointments: CalendarEvent[];
  selectedAppointment: CalendarEvent;
  onSelect: (eventId: string) => void;
}

export function AppointmentPicker({
  appointments,
  selectedAppointment,
  onSelect,
}: Props): ReactElement {
  const { timeZone } = useSelectedChild();
  const now = useNow();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <FieldFrame label="Appointment">
      <ListCard>
        <ListRow
          icon="calendar-outline"
          title={selectedAppointment.title}
          description={formatInstant(selectedAppointment.startAt, timeZone, now)}
          trailing={<Icon name="chevron-down" />}
          onPress={() => setIsOpen(true)}
        />
      </ListCard>
      {isOpen && (
        <Sheet title="Which appointment?" onDismiss={() => setIsOpen(false)}>
          <ListCard>
            {appointments.map(({ id, title, startAt }) => (
              <ListRow
                key={id}
                title={title}
                description={formatInstant(startAt, timeZone, now)}
                trailing={
                  <Icon
                    name={id === selectedAppointment.id ? 'radiobox-marked' : 'radiobox-blank'}
                  />
                }
                onPress={() => {
                  onSelect(id);
                  setIsOpen(false);
                }}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </FieldFrame>
  );
}
