import { DURATION_MINUTES, getBehaviourChoices } from '@care/domain/quick-log/choices';
import { createBehaviourNote } from '@care/domain/quick-log/quick-notes';
import { formatCount } from '@care/domain/text/format-count';
import { useState, type ReactElement } from 'react';

import { ChoiceGroup } from './choice-group.tsx';
import { useSaveNote, type CategorySheetProps } from './use-save-note.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Button } from '../../ui/button.tsx';
import { Sheet } from '../../ui/sheet.tsx';

/** Returns the selected choice and a function that selects another, or clears the selected one. */
function useOptionalChoice<Value>(): [Value | null, (choice: Value) => void] {
  const [selectedChoice, setSelectedChoice] = useState<Value | null>(null);
  return [selectedChoice, (choice) => setSelectedChoice(choice === selectedChoice ? null : choice)];
}

export function BehaviourSheet({ recentNotes, onDismiss }: CategorySheetProps): ReactElement {
  const { name, timeZone } = useSelectedChild();
  const { clock } = useSession();
  const [behaviour, setBehaviour] = useState<string | null>(null);
  const [antecedent, toggleAntecedent] = useOptionalChoice<string>();
  const [durationMinutes, toggleDuration] = useOptionalChoice<number>();
  const [caregiverResponse, toggleResponse] = useOptionalChoice<string>();
  const saveAction = useSaveNote(onDismiss);
  const choices = getBehaviourChoices(recentNotes);

  function saveNote(): void {
    if (!behaviour) return;
    const input = { behaviour, antecedent, durationMinutes, caregiverResponse };
    saveAction.run(createBehaviourNote(input, clock.getTime(), timeZone));
  }

  const footer = (
    <>
      {saveAction.errorNotice}
      <Button variant="filled" label="Save" isDisabled={!behaviour} onPress={saveNote} />
    </>
  );

  return (
    <Sheet title={`${name}'s behaviour`} onDismiss={onDismiss} footer={footer}>
      <ChoiceGroup
        label="What happened?"
        choices={choices.behaviours}
        selectedChoice={behaviour}
        onPress={setBehaviour}
      />
      <ChoiceGroup
        label="What set it off, if you know?"
        choices={choices.antecedents}
        selectedChoice={antecedent}
        onPress={toggleAntecedent}
      />
      <ChoiceGroup
        label="How long it lasted (optional)"
        choices={DURATION_MINUTES}
        selectedChoice={durationMinutes}
        onPress={toggleDuration}
        formatLabel={(minutes) => `${minutes} min`}
        formatAccessibilityLabel={(minutes) => formatCount(minutes, 'minute')}
      />
      <ChoiceGroup
        label="What helped (optional)"
        choices={choices.caregiverResponses}
        selectedChoice={caregiverResponse}
        onPress={toggleResponse}
      />
    </Sheet>
  );
}
