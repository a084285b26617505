import type { NoteCategory } from '@care/domain/notes/care-note';

import type { IconName } from '../../ui/icon.tsx';

export const categoryIcons: Record<NoteCategory, IconName> = {
  sleep: 'weather-night',
  food: 'food-apple-outline',
  mood: 'emoticon-happy-outline',
  behaviour: 'waves',
  moment: 'star-four-points-outline',
};

const MOOD_ICONS: IconName[] = [
  'emoticon-cry-outline',
  'emoticon-sad-outline',
  'emoticon-neutral-outline',
  'emoticon-happy-outline',
  'emoticon-excited-outline',
];

export function getMoodIcon(moodScore: number): IconName {
  return MOOD_ICONS[moodScore - 1] ?? categoryIcons.mood;
}
