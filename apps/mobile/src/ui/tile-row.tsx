import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { ListCard } from './card.tsx';
import { IconBadge, type IconName } from './icon.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface Tile {
  label: string;
  accessibilityLabel?: string;
  icon: IconName;
  color: string;
  onPress: () => void;
}

/** Up to five buttons with an icon above the label. They wrap when large text leaves no room. */
export function TileRow({ tiles }: { tiles: Tile[] }): ReactElement {
  return (
    <ListCard>
      <View style={styles.row}>
        {tiles.map(({ label, accessibilityLabel = label, icon, color, onPress }) => (
          <TouchableRipple
            key={label}
            role="button"
            aria-label={accessibilityLabel}
            onPress={() => onPress()}
            style={styles.tile}
          >
            <Column gap="tiny" align="center">
              <IconBadge name={icon} color={color} />
              <Text variant="secondary">{label}</Text>
            </Column>
          </TouchableRipple>
        ))}
      </View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', paddingHorizontal: spacing.tiny },
  tile: { flexGrow: 1, minWidth: '17.5%', paddingVertical: spacing.small },
});
