import { getMoodLabel, MOOD_SCORES } from '@care/domain/notes/labels';
import { createMoodNote } from '@care/domain/quick-log/quick-notes';
import type { ReactElement } from 'react';

import { useSaveNote, type CategorySheetProps } from './use-save-note.ts';
import { useSelectedChild } from '../../session/account-context.ts';
import { useSession } from '../../session/session-context.ts';
import { Sheet } from '../../ui/sheet.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { TileRow } from '../../ui/tile-row.tsx';
import { getMoodIcon } from '../notes/note-icons.ts';

export function MoodSheet({ onDismiss }: CategorySheetProps): ReactElement {
  const { name, timeZone } = useSelectedChild();
  const { clock } = useSession();
  const { categoryColors } = useAppTheme();
  const saveAction = useSaveNote(onDismiss);
  const tiles = MOOD_SCORES.map((moodScore) => ({
    label: getMoodLabel(moodScore),
    icon: getMoodIcon(moodScore),
    color: categoryColors.mood,
    onPress: () => saveAction.run(createMoodNote(moodScore, clock.getTime(), timeZone)),
  }));

  return (
    <Sheet title={`${name}'s mood`} onDismiss={onDismiss} footer={saveAction.errorNotice}>
      <TileRow tiles={tiles} />
    </Sheet>
  );
}
