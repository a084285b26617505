import { createBedtimeNote, type QuickNote } from '@care/domain/quick-log/quick-notes';
import { getDefaultWakingTime, getWakingInstant } from '@care/domain/quick-log/sleep-times';
import { formatCount } from '@care/domain/text/format-count';
import { useState, type ReactElement } from 'react';

import { useSelectedChild } from '../../session/account-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Button } from '../../ui/button.tsx';
import { DateTimeInput } from '../../ui/date-time-input.tsx';
import { FieldFrame } from '../../ui/form/field-frame.tsx';
import { FieldRow } from '../../ui/form/field-row.tsx';
import { useTimeZoneHint } from '../children/use-time-zone-hint.ts';

const DEFAULT_BEDTIME = '20:30';

export function BedtimeForm({ onSave }: { onSave: (note: QuickNote) => void }): ReactElement {
  const { timeZone } = useSelectedChild();
  const now = useNow();
  const hint = useTimeZoneHint();
  const [bedtime, setBedtime] = useState(DEFAULT_BEDTIME);
  const [wakingTime, setWakingTime] = useState(() => getDefaultWakingTime(now, timeZone));
  const wakingAt = getWakingInstant(wakingTime, now, timeZone);
  const note = wakingAt && createBedtimeNote(bedtime, wakingAt, timeZone);

  return (
    <>
      <FieldRow>
        <FieldFrame
          label="Bedtime"
          hint={hint}
          errorMessage={wakingAt && !note ? 'Check a.m. and p.m.' : undefined}
        >
          <DateTimeInput label="Bedtime" mode="time" value={bedtime} onChange={setBedtime} />
        </FieldFrame>
        <FieldFrame
          label="Woke up at"
          hint={hint}
          errorMessage={wakingAt ? undefined : "That time hasn't come yet"}
        >
          <DateTimeInput
            label="Woke up at"
            mode="time"
            value={wakingTime}
            onChange={setWakingTime}
          />
        </FieldFrame>
      </FieldRow>
      <Button
        variant="filled"
        label={note?.sleepHours ? `Save ${formatCount(note.sleepHours, 'hour')}` : 'Save'}
        isDisabled={!note}
        onPress={() => note && onSave(note)}
      />
    </>
  );
}
