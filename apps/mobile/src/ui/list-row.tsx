import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, LeadingIcon, type IconName } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { MINIMUM_TARGET_SIZE, spacing } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface Props {
  title: string;
  description?: string | null;
  icon?: IconName;
  iconColor?: string;
  /** Replaces the icon. */
  leading?: ReactNode;
  /** Replaces the chevron of a row with `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Shown below the description. */
  children?: ReactNode;
}

export function ListRow({
  title,
  description,
  icon,
  iconColor,
  leading,
  trailing,
  onPress,
  children,
}: Props): ReactElement {
  const isLargeText = useIsLargeText();
  const content = (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {leading ?? (icon && <LeadingIcon name={icon} color={iconColor} />)}
      <Column gap="none" isFlexible>
        <Text variant="title">{title}</Text>
        {description ? <Text variant="secondary">{description}</Text> : null}
        {children}
      </Column>
      {trailing ?? (onPress && <Icon name="chevron-right" />)}
    </View>
  );

  if (!onPress) return content;
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      {content}
    </TouchableRipple>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.medium,
    minHeight: MINIMUM_TARGET_SIZE + spacing.medium,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small + spacing.tiny,
  },
  largeTextRow: { gap: spacing.small, paddingRight: spacing.tiny },
});
