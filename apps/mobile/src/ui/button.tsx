import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { CORNER_RADIUS, MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

export interface ButtonProps {
  label: string;
  onPress: () => void;
  /** A screen has at most one `filled` button. */
  variant?: 'filled' | 'tonal' | 'text' | 'destructive';
  icon?: IconName;
  isLoading?: boolean;
  isDisabled?: boolean;
  /** Shares the spare width of a Row. */
  isFlexible?: boolean;
  /** Replaces `label` for a screen reader, where the label alone is ambiguous. */
  accessibilityLabel?: string;
}

/** Unlike Paper's Button, it wraps a long label and is 48 points high. */
export function Button({
  label,
  onPress,
  variant = 'tonal',
  icon,
  isLoading = false,
  isDisabled = false,
  isFlexible,
  accessibilityLabel = label,
}: ButtonProps): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  const { backgroundColor, color } = {
    filled: { backgroundColor: colors.primary, color: colors.onPrimary },
    tonal: { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer },
    text: { backgroundColor: 'transparent', color: colors.primary },
    destructive: { backgroundColor: colors.errorContainer, color: colors.onErrorContainer },
  }[variant];

  return (
    <TouchableRipple
      role="button"
      aria-label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      borderless
      style={[
        styles.button,
        { backgroundColor },
        isFlexible && styles.flexible,
        isDisabled && styles.disabled,
      ]}
    >
      <View style={styles.content}>
        {isLoading && <ActivityIndicator aria-hidden color={color} />}
        {icon && !isLoading && !isLargeText && <Icon name={icon} color={color} />}
        <Text variant="label" color={color} isCentered>
          {label}
        </Text>
      </View>
    </TouchableRipple>
  );
}

export function IconButton({
  icon,
  label,
  onPress,
  isDisabled,
}: Pick<ButtonProps, 'label' | 'onPress' | 'isDisabled'> & { icon: IconName }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <TouchableRipple
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      borderless
      style={[styles.iconButton, isDisabled && styles.disabled]}
    >
      <Icon name={icon} color={colors.onSurface} />
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: MINIMUM_TARGET_SIZE,
    maxWidth: '100%',
    borderRadius: CORNER_RADIUS,
    justifyContent: 'center',
  },
  content: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
  },
  iconButton: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  flexible: { flexGrow: 1 },
  disabled: { opacity: 0.45 },
});
