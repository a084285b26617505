import { listLabelledPoints, type Chart } from '@care/domain/insights/chart';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text as PaperText } from 'react-native-paper';

import { spacing, useAppTheme } from '../theme.ts';

export const PLOT_HEIGHT = 152;
export const PLOT_INSET = spacing.small + spacing.tiny;

/** Larger labels would overlap. The text below the chart has no such limit. */
const MAXIMUM_FONT_SCALE = 1.25;

export function AxisLabel({ text }: { text: string | number }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PaperText
      variant="bodySmall"
      maxFontSizeMultiplier={MAXIMUM_FONT_SCALE}
      style={{ color: colors.onSurfaceVariant }}
    >
      {text}
    </PaperText>
  );
}

export function ValueAxis({ chart }: { chart: Chart }): ReactElement {
  return (
    <View style={styles.valueAxis}>
      {chart.valueTicks.map((tick) => (
        <View key={tick} style={styles.valueLabel}>
          <AxisLabel text={tick} />
        </View>
      ))}
    </View>
  );
}

/** The outer labels align with the edges. Any other label is centred on its point. */
export function DateAxis({ chart, width }: { chart: Chart; width: number }): ReactElement {
  return (
    <View pointerEvents="none" style={styles.dateAxis}>
      {listLabelledPoints(chart).map(({ position, axisLabel }) => (
        <View
          key={position}
          style={[
            StyleSheet.absoluteFill,
            position === 0 || position === 1
              ? { alignItems: position === 0 ? 'flex-start' : 'flex-end' }
              : { alignItems: 'center', transform: [{ translateX: (position - 0.5) * width }] },
          ]}
        >
          <AxisLabel text={axisLabel} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  valueAxis: {
    height: PLOT_HEIGHT,
    flexDirection: 'column-reverse',
    justifyContent: 'space-between',
    alignItems: 'flex-end',
  },
  valueLabel: { height: 2 * PLOT_INSET, justifyContent: 'center' },
  dateAxis: { height: spacing.large },
});
