import { listMealOutcomes } from '@care/domain/quick-log/choices';
import { createMealNote, getDefaultMeal, MEALS } from '@care/domain/quick-log/quick-notes';
import { useState, type ReactElement } from 'react';

import { ChoiceGroup } from './choice-group.tsx';
import { useSaveNote, type CategorySheetProps } from './use-save-note.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Sheet } from '../../ui/sheet.tsx';

export function MealSheet({ recentNotes, onDismiss }: CategorySheetProps): ReactElement {
  const { name, timeZone } = useSelectedChild();
  const { clock } = useSession();
  const [meal, setMeal] = useState(() => getDefaultMeal(clock.getTime(), timeZone));
  const saveAction = useSaveNote(onDismiss);

  return (
    <Sheet title={`${name}'s meal`} onDismiss={onDismiss} footer={saveAction.errorNotice}>
      <ChoiceGroup label="Which meal?" choices={MEALS} selectedChoice={meal} onPress={setMeal} />
      <ChoiceGroup
        label="How did it go? Tap to save."
        choices={listMealOutcomes(recentNotes)}
        onPress={(outcome) =>
          saveAction.run(createMealNote({ meal, outcome }, clock.getTime(), timeZone))
        }
      />
    </Sheet>
  );
}
