import { formatNumber } from '@care/domain/text/format-count';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column, Row } from '../layout.tsx';
import { Text } from '../text.tsx';
import { spacing, useAppTheme } from '../theme.ts';

interface Bar {
  label: string;
  value: number;
  color: string;
}

/** Horizontal bars from zero, each with its label and value in text. */
export function BarList({ bars }: { bars: Bar[] }): ReactElement {
  const { colors } = useAppTheme();
  const maximum = Math.max(...bars.map((bar) => bar.value)) || 1;

  return (
    <Column>
      {bars.map(({ label, value, color }) => (
        <View key={label} accessible aria-label={`${label}: ${value}`}>
          <Row>
            <Text variant="secondary" isFlexible>
              {label}
            </Text>
            <Text variant="label">{formatNumber(value)}</Text>
          </Row>
          <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
            <View
              style={[styles.bar, { backgroundColor: color, width: `${(100 * value) / maximum}%` }]}
            />
          </View>
        </View>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ bar: { height: spacing.small, borderRadius: spacing.tiny } });
