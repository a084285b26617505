import { PATTERN_CAVEAT } from '@care/domain/insights/pattern';
import type { RangeKey } from '@care/domain/insights/ranges';
import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { usePatterns } from './use-patterns.ts';
import { ListCard } from '../../ui/card.tsx';
import { ListRow } from '../../ui/list-row.tsx';
import { QueryContent } from '../../ui/query-content.tsx';
import { Section } from '../../ui/section.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';
import { categoryIcons } from '../notes/note-icons.ts';

export function PatternsSection({ rangeKey }: { rangeKey: RangeKey }): ReactElement {
  const { categoryColors } = useAppTheme();
  const patternsQuery = usePatterns(rangeKey);

  return (
    <Section title="Patterns">
      <QueryContent query={patternsQuery}>
        {(patterns) => (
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
                  router.push({ pathname: '/pattern', params: { patternId: id, rangeKey } })
                }
              />
            ))}
          </ListCard>
        )}
      </QueryContent>
      <Text variant="secondary">{PATTERN_CAVEAT}</Text>
    </Section>
  );
}
