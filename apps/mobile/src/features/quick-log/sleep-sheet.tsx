import { getNightHours } from '@care/domain/insights/note-day';
import { getSleepChoices, NAP_HOURS } from '@care/domain/quick-log/choices';
import { createSleepNote } from '@care/domain/quick-log/quick-notes';
import { getDefaultWakingTime, getWakingInstant } from '@care/domain/quick-log/sleep-times';
import { formatCount } from '@care/domain/text/format-count';
import { getLocalDate } from '@care/domain/time/time-zones';
import { useState, type ReactElement } from 'react';

import { BedtimeForm } from './bedtime-form.tsx';
import { ChoiceGroup } from './choice-group.tsx';
import { useSaveNote, type CategorySheetProps } from './use-save-note.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useNow } from '../../session/use-now.ts';
import { Notice } from '../../ui/notice.tsx';
import { Sheet } from '../../ui/sheet.tsx';

const MODES = ['hours', 'bedtime', 'nap'] as const;
const modeLabels = { hours: 'Last night', bedtime: 'By bedtime', nap: 'Nap' };

function HourChoices(props: {
  label: string;
  choices: number[];
  onPress: (sleepHours: number) => void;
}): ReactElement {
  return (
    <ChoiceGroup
      {...props}
      formatLabel={(hours) => `${hours} h`}
      formatAccessibilityLabel={(hours) => formatCount(hours, 'hour')}
    />
  );
}

export function SleepSheet({ recentNotes, onDismiss }: CategorySheetProps): ReactElement {
  const { name, timeZone } = useSelectedChild();
  const now = useNow();
  const [mode, setMode] = useState<(typeof MODES)[number]>('hours');
  const saveAction = useSaveNote(onDismiss);

  const { usualHours, otherHours } = getSleepChoices(recentNotes);
  const hasUsualHours = usualHours.length > 0;
  const wakingAt = getWakingInstant(getDefaultWakingTime(now, timeZone), now, timeZone) ?? now;
  const wakingDate = getLocalDate(wakingAt, timeZone);
  const loggedHours = getNightHours({
    sleepNotes: recentNotes.filter((note) => note.occurredDate === wakingDate),
  });

  const saveNight = (sleepHours: number): void =>
    saveAction.run(createSleepNote({ sleepHours, isNap: false }, wakingAt, timeZone));
  const saveNap = (sleepHours: number): void =>
    saveAction.run(createSleepNote({ sleepHours, isNap: true }, now, timeZone));

  return (
    <Sheet title={`${name}'s sleep`} onDismiss={onDismiss} footer={saveAction.errorNotice}>
      <ChoiceGroup
        choices={MODES}
        selectedChoice={mode}
        onPress={setMode}
        formatLabel={(choice) => modeLabels[choice]}
      />
      {loggedHours !== null && mode !== 'nap' && (
        <Notice message={`Last night is already logged: ${formatCount(loggedHours, 'hour')}`} />
      )}
      {mode === 'hours' && (
        <>
          {hasUsualHours && (
            <HourChoices
              label="A usual night? Tap to save."
              choices={usualHours}
              onPress={saveNight}
            />
          )}
          <HourChoices
            label={hasUsualHours ? 'Other lengths' : 'How long? Tap to save.'}
            choices={otherHours}
            onPress={saveNight}
          />
        </>
      )}
      {mode === 'bedtime' && <BedtimeForm onSave={saveAction.run} />}
      {mode === 'nap' && (
        <HourChoices label="How long? Tap to save." choices={NAP_HOURS} onPress={saveNap} />
      )}
    </Sheet>
  );
}
