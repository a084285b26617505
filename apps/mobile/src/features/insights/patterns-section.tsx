import { PATTERN_CAVEAT, type Pattern } from '@care/domain/insights/pattern';
import type { RangeKey } from '@care/domain/insights/ranges';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { categoryIcons } from '../notes/note-icons.ts';

interface Props {
  patterns: Pattern[];
  rangeKey: RangeKey;
}

export function PatternsSection({ patterns, rangeKey }: Props): ReactElement {
  const { categoryColors } = useAppTheme();

  return (
    <Section title="Patterns">
      <ListCard>
        {patterns.length === 0 && (
          <ListRow
            icon="magnify"
            title="No clear patterns in this period"
            description="A pattern appears only when enough days show it. Keep noting sleep, mood and behaviour, or try a longer period."
          />
        )}
        {patterns.map(({ id, category, title, description }) => (
          <ListRow
            key={id}
            icon={categoryIcons[category]}
            iconColor={categoryColors[category]}
            title={title}
            description={description}
            onPress={() =>
              router.navigate({ pathname: '/pattern', params: { patternId: id, rangeKey } })
            }
          />
        ))}
      </ListCard>
      <Text variant="secondary">{PATTERN_CAVEAT}</Text>
    </Section>
  );
}
