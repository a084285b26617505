import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';
import { useToneColors, type Tone } from './tone.ts';

/** A short status, in words as well as colour. */
export function Badge({
  label,
  icon,
  tone = 'neutral',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}): ReactElement {
  const { backgroundColor, color } = useToneColors(tone);
  return (
    <View style={[styles.badge, { backgroundColor }]}>
      {icon && <Icon name={icon} size="small" color={color} />}
      <Text variant="secondary" color={color}>
        {label}
      </Text>
    </View>
  );
}

export function PendingBadge(): ReactElement {
  return <Badge tone="caution" icon="cloud-upload-outline" label="Waiting to sync" />;
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    maxWidth: '100%',
    gap: spacing.tiny,
    paddingHorizontal: spacing.small,
    paddingVertical: spacing.tiny / 2,
    borderRadius: spacing.small,
  },
});
