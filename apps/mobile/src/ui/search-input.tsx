import type { ReactElement } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { IconButton } from './button.tsx';
import { Icon } from './icon.tsx';
import { MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

const MAXIMUM_SEARCH_LENGTH = 100;

interface Props {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchInput({ label, value, onChangeText }: Props): ReactElement {
  const { colors, fonts } = useAppTheme();
  return (
    <View style={[styles.container, { backgroundColor: colors.surfaceVariant }]}>
      <Icon name="magnify" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.onSurfaceVariant}
        returnKeyType="search"
        maxLength={MAXIMUM_SEARCH_LENGTH}
        value={value}
        onChangeText={onChangeText}
        style={[styles.input, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }]}
      />
      {value !== '' && (
        <IconButton icon="close" label="Clear search" onPress={() => onChangeText('')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
  },
  input: { flex: 1, minWidth: 0, minHeight: MINIMUM_TARGET_SIZE },
});
