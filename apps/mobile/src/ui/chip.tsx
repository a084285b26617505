import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

interface Props {
  label: string;
  onPress: () => void;
  /** `radio` for one choice of several, `checkbox` for any number, `button` for an action. */
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
  iconColor?: string;
  accessibilityLabel?: string;
}

export function Chip({
  label,
  onPress,
  role = 'radio',
  isSelected = false,
  icon,
  iconColor,
  accessibilityLabel = label,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const textColor = isSelected ? colors.onPrimaryContainer : colors.onSurface;
  // A check mark would widen a radio chip, and move the other choices under the thumb.
  const iconName = isSelected && (icon || role === 'checkbox') ? 'check' : icon;

  return (
    <TouchableRipple
      role={role}
      aria-label={accessibilityLabel}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => onPress()}
      borderless
      style={[
        styles.chip,
        isSelected && styles.selected,
        {
          backgroundColor: isSelected ? colors.primaryContainer : colors.surface,
          borderColor: isSelected ? colors.primary : colors.outlineVariant,
        },
      ]}
    >
      <View style={styles.content}>
        {iconName && (
          <Icon name={iconName} size="small" color={isSelected ? textColor : iconColor} />
        )}
        <Text variant="label" color={textColor}>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: MINIMUM_TARGET_SIZE,
    minWidth: MINIMUM_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    borderWidth: 1,
    padding: 1,
    justifyContent: 'center',
  },
  selected: { borderWidth: 2, padding: 0 },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.small + spacing.tiny,
    paddingVertical: spacing.tiny,
  },
});
