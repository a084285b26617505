import MaterialIcon, {
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { getTint, iconSizes, spacing, useAppTheme } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: string;
  size?: keyof typeof iconSizes;
}

/** Decorative: a screen reader skips it. */
export function Icon({ name, color, size = 'medium' }: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <MaterialIcon
      aria-hidden
      name={name}
      size={iconSizes[size]}
      color={color ?? colors.onSurfaceVariant}
    />
  );
}

/** An icon on a tinted circle. */
export function IconBadge({ name, color, size = 'medium' }: Props): ReactElement {
  const { colors } = useAppTheme();
  const iconColor = color ?? colors.primary;
  const diameter = iconSizes[size] + (size === 'large' ? spacing.huge : spacing.medium);

  return (
    <View
      style={[
        styles.badge,
        {
          width: diameter,
          height: diameter,
          borderRadius: diameter / 2,
          backgroundColor: getTint(iconColor),
        },
      ]}
    >
      <Icon name={name} color={iconColor} size={size} />
    </View>
  );
}

/** An IconBadge at the start of a row. Large text takes its width. */
export function LeadingIcon(props: Props): ReactElement | null {
  return useIsLargeText() ? null : <IconBadge {...props} />;
}

const styles = StyleSheet.create({ badge: { alignItems: 'center', justifyContent: 'center' } });
