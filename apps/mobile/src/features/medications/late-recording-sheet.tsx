import { resolveAdministeredAt } from '@care/domain/medications/administered-at';
import type { Dose } from '@care/domain/medications/doses';
import { formatTime } from '@care/domain/time/format';
import { useState, type ReactElement } from 'react';

import { buildRecording, useRecordDose } from './use-record-dose.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { useNow, useToday } from '../../session/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Column } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

export const FUTURE_TIME_MESSAGE = "Choose a time that isn't in the future";

/** Asks for the time of a dose that is recorded hours later, when "now" is probably wrong. */
export function LateRecordingSheet({
  dose,
  onDismiss,
}: {
  dose: Dose;
  onDismiss: () => void;
}): ReactElement {
  const { timeZone } = useSelectedChild();
  const now = useNow();
  const today = useToday(timeZone);
  const [time, setTime] = useState(dose.scheduledTime);
  const { recordDose, confirmationSheet } = useRecordDose();
  const recordAction = useSubmitAction(async (administeredAt: string | null) => {
    if (await recordDose({ ...buildRecording(dose, 'taken'), administeredAt })) onDismiss();
  });
  const administeredAt = resolveAdministeredAt(dose, time, timeZone);
  const isInFuture = administeredAt > now;

  return (
    <Sheet title={`When was ${dose.medication.name} given?`} onDismiss={onDismiss}>
      <FieldFrame errorMessage={isInFuture ? FUTURE_TIME_MESSAGE : undefined}>
        <DateTimeInput label="Time given" mode="time" value={time} onChange={setTime} />
      </FieldFrame>
      {recordAction.errorNotice}
      <Column>
        <Button
          variant="filled"
          label={`Taken at ${formatTime(time)}`}
          isDisabled={isInFuture}
          onPress={() => recordAction.run(administeredAt.toISOString())}
        />
        {dose.scheduledDate === today && (
          <Button variant="text" label="Taken just now" onPress={() => recordAction.run(null)} />
        )}
      </Column>
      {confirmationSheet}
    </Sheet>
  );
}
