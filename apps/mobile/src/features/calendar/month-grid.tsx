import { listMonthWeeks } from '@care/domain/calendar/event-dates';
import { formatCount } from '@care/domain/text/format-count';
import { addMonths, getDayOfWeek } from '@care/domain/time/dates';
import { getMonthName, getWeekdayName } from '@care/domain/time/format';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text as PaperText, TouchableRipple } from 'react-native-paper';

import { IconButton } from '../../ui/button.tsx';
import { ListCard } from '../../ui/card.tsx';
import { Row } from '../../ui/layout.tsx';
import { Text } from '../../ui/text.tsx';
import {
  CORNER_RADIUS,
  DOT_SIZE,
  MINIMUM_TARGET_SIZE,
  spacing,
  useAppTheme,
} from '../../ui/theme.ts';

/** At a larger scale, the numbers of adjacent days run together on a 320-point screen. */
const MAXIMUM_DAY_SCALE = 1.4;
const DAYS_OF_WEEK = [7, 1, 2, 3, 4, 5, 6];

interface DayCellProps {
  date: string;
  eventCount: number;
  isSelected: boolean;
  isToday: boolean;
  onPress: () => void;
}

function DayCell({ date, eventCount, isSelected, isToday, onPress }: DayCellProps): ReactElement {
  const { colors } = useAppTheme();
  const dayOfMonth = Number(date.slice(8));
  const label = [
    isToday ? 'Today' : getWeekdayName(getDayOfWeek(date)),
    `${getMonthName(date)} ${dayOfMonth}`,
    formatCount(eventCount, 'event'),
  ].join(', ');
  const dotColor = isSelected ? colors.onPrimary : colors.primary;

  return (
    <TouchableRipple
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      onPress={onPress}
      borderless
      style={[
        styles.cell,
        styles.day,
        isToday && { backgroundColor: colors.primaryContainer },
        isSelected && { backgroundColor: colors.primary },
      ]}
    >
      <>
        <PaperText
          variant={isToday || isSelected ? 'titleMedium' : 'bodyLarge'}
          maxFontSizeMultiplier={MAXIMUM_DAY_SCALE}
          style={{ color: isSelected ? colors.onPrimary : colors.onSurface }}
        >
          {dayOfMonth}
        </PaperText>
        <View style={[styles.dot, eventCount > 0 && { backgroundColor: dotColor }]} />
      </>
    </TouchableRipple>
  );
}

interface Props {
  /** The grid shows the month of this date. */
  selectedDate: string;
  today: string;
  countEvents: (date: string) => number;
  onSelectDate: (date: string) => void;
}

export function MonthGrid({ selectedDate, today, countEvents, onSelectDate }: Props): ReactElement {
  return (
    <ListCard>
      <View style={styles.grid}>
        <View style={styles.header}>
          <Text variant="title" role="heading">
            {getMonthName(selectedDate)} {selectedDate.slice(0, 4)}
          </Text>
          <Row gap="none">
            <IconButton
              icon="calendar-today-outline"
              label="Go to today"
              isDisabled={selectedDate === today}
              onPress={() => onSelectDate(today)}
            />
            <IconButton
              icon="chevron-left"
              label="Previous month"
              onPress={() => onSelectDate(addMonths(selectedDate, -1))}
            />
            <IconButton
              icon="chevron-right"
              label="Next month"
              onPress={() => onSelectDate(addMonths(selectedDate, 1))}
            />
          </Row>
        </View>
        <Row gap="none">
          {DAYS_OF_WEEK.map((dayOfWeek) => (
            <View key={dayOfWeek} aria-hidden style={styles.cell}>
              <Text variant="secondary">{getWeekdayName(dayOfWeek).charAt(0)}</Text>
            </View>
          ))}
        </Row>
        {listMonthWeeks(selectedDate).map((week) => (
          <Row key={week.find(Boolean)} gap="none">
            {week.map((date, columnIndex) =>
              date === null ? (
                <View key={columnIndex} style={styles.cell} />
              ) : (
                <DayCell
                  key={date}
                  date={date}
                  eventCount={countEvents(date)}
                  isSelected={date === selectedDate}
                  isToday={date === today}
                  onPress={() => onSelectDate(date)}
                />
              ),
            )}
          </Row>
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  grid: { padding: spacing.tiny },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.small,
  },
  cell: { flex: 1, alignItems: 'center' },
  day: { minHeight: MINIMUM_TARGET_SIZE, justifyContent: 'center', borderRadius: CORNER_RADIUS },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: DOT_SIZE / 2 },
});
