import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AxisLabel } from './chart-axes.tsx';
import { Column, Row } from '../layout.tsx';
import { iconSizes, spacing, useAppTheme } from '../theme.ts';

const MAXIMUM_BAR_HEIGHT = 56;

export interface ChartColumn {
  label: string;
  /** Null draws a gap. */
  value: number | null;
  /** An icon below the bar. */
  icon: ReactNode;
}

/** A few vertical bars from zero. Its parent supplies the text equivalent. */
export function ColumnChart({
  columns,
  color,
}: {
  columns: ChartColumn[];
  color: string;
}): ReactElement {
  const { colors } = useAppTheme();
  const maximum = Math.max(1, ...columns.map((column) => column.value ?? 0));

  return (
    <Row gap="none" align="flex-end">
      {columns.map(({ label, value, icon }) => (
        <Column key={label} gap="tiny" align="center" isFlexible>
          <AxisLabel text={value ?? '–'} />
          <View
            style={[
              styles.bar,
              value === null
                ? { backgroundColor: colors.outlineVariant }
                : { backgroundColor: color, height: (MAXIMUM_BAR_HEIGHT * value) / maximum },
            ]}
          />
          <View style={styles.icon}>{icon}</View>
          <AxisLabel text={label} />
        </Column>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { width: spacing.medium, minHeight: spacing.tiny / 2, borderRadius: spacing.tiny },
  icon: { minHeight: iconSizes.medium },
});
