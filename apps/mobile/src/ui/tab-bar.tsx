import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text, TouchableRipple } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon, type IconName } from './icon.tsx';
import { BORDER_WIDTH, CORNER_RADIUS, spacing, useAppTheme } from './theme.ts';

/** The largest scale at which five labels fit on a 320-point screen. */
const MAXIMUM_LABEL_SCALE = 1.15;

export interface Tab {
  name: string;
  label: string;
  icon: IconName;
}

interface Props {
  tabs: Tab[];
  selectedName: string | undefined;
  onSelect: (name: string) => void;
}

export function TabBar({ tabs, selectedName, onSelect }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { bottom } = useSafeAreaInsets();

  return (
    <View
      role="tablist"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.outlineVariant,
          paddingBottom: bottom,
        },
      ]}
    >
      {tabs.map(({ name, label, icon }) => {
        const isSelected = name === selectedName;
        const color = isSelected ? colors.onPrimaryContainer : colors.onSurfaceVariant;
        return (
          <TouchableRipple
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            style={styles.tab}
          >
            <>
              <View
                style={[
                  styles.indicator,
                  isSelected && { backgroundColor: colors.primaryContainer },
                ]}
              >
                <Icon name={icon} color={color} />
              </View>
              <Text
                variant="labelMedium"
                maxFontSizeMultiplier={MAXIMUM_LABEL_SCALE}
                style={{ color, letterSpacing: 0 }}
              >
                {label}
              </Text>
            </>
          </TouchableRipple>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', borderTopWidth: BORDER_WIDTH },
  tab: { flex: 1, alignItems: 'center', gap: spacing.tiny, paddingVertical: spacing.small },
  indicator: {
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.tiny,
    borderRadius: CORNER_RADIUS,
    overflow: 'hidden',
  },
});
