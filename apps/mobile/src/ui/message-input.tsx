import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import { Icon } from './icon.tsx';
import { Row } from './layout.tsx';
import { BORDER_WIDTH, MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

interface Props {
  label: string;
  placeholder: string;
  value: string;
  isEditable: boolean;
  canSend: boolean;
  onChangeText: (text: string) => void;
  onSend: () => void;
  /** An IconButton inside the field. */
  children?: ReactNode;
}

/** A chat's text field, which grows to a few lines, with its Send button. */
export function MessageInput({
  label,
  isEditable,
  canSend,
  onSend,
  children,
  ...inputProps
}: Props): ReactElement {
  const { colors, fonts } = useAppTheme();

  return (
    <Row align="flex-end">
      <View
        style={[
          styles.field,
          {
            backgroundColor: isEditable ? colors.surface : colors.surfaceVariant,
            borderColor: colors.outline,
          },
        ]}
      >
        <TextInput
          multiline
          aria-label={label}
          editable={isEditable}
          placeholderTextColor={colors.onSurfaceVariant}
          style={[styles.input, { color: colors.onSurface, fontSize: fonts.bodyLarge.fontSize }]}
          {...inputProps}
        />
        {children}
      </View>
      <TouchableRipple
        role="button"
        aria-label="Send"
        disabled={!canSend}
        onPress={() => onSend()}
        borderless
        style={[
          styles.sendButton,
          { backgroundColor: canSend ? colors.primary : colors.surfaceVariant },
        ]}
      >
        <Icon name="arrow-up" color={canSend ? colors.onPrimary : colors.outline} />
      </TouchableRipple>
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderWidth: BORDER_WIDTH,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: MINIMUM_TARGET_SIZE,
    maxHeight: 3 * MINIMUM_TARGET_SIZE,
    paddingLeft: spacing.medium,
    paddingTop: spacing.small + spacing.tiny,
    paddingBottom: spacing.small + spacing.tiny,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
  },
  sendButton: {
    width: MINIMUM_TARGET_SIZE,
    height: MINIMUM_TARGET_SIZE,
    borderRadius: MINIMUM_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
