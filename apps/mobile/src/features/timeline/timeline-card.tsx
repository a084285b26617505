import { formatMonthAndDay } from '@care/domain/time/format';
import type { TimelineEntry } from '@care/domain/timeline/timeline';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { TouchableRipple } from 'react-native-paper';

import { ListCard } from '../../ui/card.tsx';
import { LeadingIcon, type IconName } from '../../ui/icon.tsx';
import { Column, Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import { useAppTheme } from '../../ui/theme.ts';

const MILESTONE_LINE_COUNT = 5;

const entryIcons: Record<TimelineEntry['kind'], IconName> = {
  milestone: 'flag-outline',
  start: 'pill',
  doseChange: 'swap-vertical',
  stop: 'pill-off',
  restart: 'pill',
};

export function TimelineCard({ entry }: { entry: TimelineEntry }): ReactElement {
  const { colors, categoryColors } = useAppTheme();
  const { kind, recordId, date, text, ageText } = entry;
  const isMilestone = kind === 'milestone';
  const route = isMilestone ? `/note?noteId=${recordId}` : `/medication?medicationId=${recordId}`;

  return (
    <ListCard>
      <TouchableRipple role="button" onPress={() => router.navigate(route)}>
        <Row gap="medium" align="flex-start" isPadded>
          <LeadingIcon
            name={entryIcons[kind]}
            color={isMilestone ? categoryColors.moment : colors.primary}
          />
          <Column gap="none" isFlexible>
            <Text variant="secondary">
              {[formatMonthAndDay(date), ageText].filter(Boolean).join(' · ')}
            </Text>
            <Text numberOfLines={isMilestone ? MILESTONE_LINE_COUNT : undefined}>{text}</Text>
          </Column>
        </Row>
      </TouchableRipple>
    </ListCard>
  );
}
