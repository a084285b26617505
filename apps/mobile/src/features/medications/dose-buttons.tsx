import type { DoseLog } from '@care/domain/medications/dose-log';
import { getDoseStatus } from '@care/domain/medications/dose-status';
import type { Dose } from '@care/domain/medications/doses';
import { formatTime } from '@care/domain/time/format';
import { getInstant } from '@care/domain/time/time-zones';
import { useState, type ReactElement } from 'react';

import { useRecordDose, type DoseRecording } from './use-record-dose.tsx';
import { useSelectedChild } from '../../session/account-context.ts';
import { useNow, useToday } from '../../session/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Sheet } from '../../ui/sheet.tsx';
import { useAction } from '../../ui/use-action.ts';
import { useSubmitAction } from '../../ui/use-submit-action.tsx';

export const FUTURE_TIME_MESSAGE = "Choose a time that isn't in the future";

function buildRecording(
  { medicationId, scheduledDate, scheduledTime }: Dose,
  status: DoseLog['status'],
): DoseRecording {
  return { medicationId, scheduledDate, scheduledTime, status };
}

/** Asks for the time of a dose that is recorded hours later, when "now" is probably wrong. */
function LateRecordingSheet({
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
  const administeredAt = getInstant({ date: dose.scheduledDate, time }, timeZone);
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

const takenLabels = {
  due: 'Taken',
  missed: 'Taken',
  skipped: 'Taken after all',
  taken: 'I gave it too',
};

/** Taken and Skipped or, once the dose has a log, a quieter button that adds a `taken` log. */
export function DoseButtons({
  dose,
  timingText,
}: {
  dose: Dose;
  timingText: string;
}): ReactElement {
  const [isAskingTime, setIsAskingTime] = useState(false);
  const { recordDose, confirmationSheet } = useRecordDose();
  const recordAction = useAction((status: DoseLog['status']) =>
    recordDose(buildRecording(dose, status)),
  );
  const isUnrecorded = dose.doseLogs.length === 0;
  const isLate = getDoseStatus(dose.scheduledAt, [], useNow()) === 'missed';
  const doseName = `${dose.medication.name}, ${timingText}`;

  return (
    <Row isWrapping>
      <Button
        {...(isUnrecorded ? { icon: 'check', isFlexible: true } : { variant: 'text' })}
        label={takenLabels[dose.status]}
        accessibilityLabel={`${takenLabels[dose.status]}: ${doseName}`}
        onPress={() => (isLate ? setIsAskingTime(true) : recordAction.run('taken'))}
      />
      {isUnrecorded && (
        <Button
          variant="text"
          label="Skipped"
          accessibilityLabel={`Skipped: ${doseName}`}
          isFlexible
          onPress={() => recordAction.run('skipped')}
        />
      )}
      {isAskingTime && <LateRecordingSheet dose={dose} onDismiss={() => setIsAskingTime(false)} />}
      {confirmationSheet}
    </Row>
  );
}
