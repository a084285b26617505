import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch, TouchableRipple } from 'react-native-paper';

import { Icon } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

export interface ToggleRowProps {
  label: string;
  description?: string;
  role?: 'switch' | 'checkbox';
  value: boolean;
  onChange: (value: boolean) => void;
}

/** A switch or a checkbox whose whole row is the target. */
export function ToggleRow({
  label,
  description,
  role = 'switch',
  value,
  onChange,
}: ToggleRowProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role={role}
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      onPress={() => onChange(!value)}
    >
      <View style={styles.row}>
        {role === 'checkbox' && (
          <Icon
            name={value ? 'checkbox-marked' : 'checkbox-blank-outline'}
            color={colors.primary}
          />
        )}
        <Column gap="none" isFlexible>
          <Text>{label}</Text>
          {description ? <Text variant="secondary">{description}</Text> : null}
        </Column>
        {role === 'switch' && (
          <View aria-hidden style={styles.indicator}>
            <Switch value={value} />
          </View>
        )}
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: MINIMUM_TARGET_SIZE,
    paddingVertical: spacing.tiny,
  },
  indicator: { pointerEvents: 'none' },
});
