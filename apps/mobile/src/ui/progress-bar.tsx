import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text.tsx';
import { spacing, useAppTheme } from './theme.ts';

export function ProgressBar({
  label,
  fraction,
}: {
  label: string;
  fraction: number;
}): ReactElement {
  const { colors } = useAppTheme();
  const percentage = Math.round(100 * Math.min(fraction, 1));

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.container}
    >
      <Text>{label}</Text>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View style={[styles.bar, { backgroundColor: colors.primary, width: `${percentage}%` }]} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.small },
  bar: { height: spacing.small, borderRadius: spacing.tiny },
});
