import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon, IconBadge, type IconName } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { MINIMUM_TARGET_SIZE, spacing } from './theme.ts';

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
  const content = (
    <View style={styles.row}>
      {leading ?? (icon && <IconBadge name={icon} color={iconColor} />)}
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
});
