import type { ReactElement, RefCallback } from 'react';
import { StyleSheet } from 'react-native';
import {
  TextInput as PaperTextInput,
  type TextInputProps as PaperTextInputProps,
} from 'react-native-paper';

import { CORNER_RADIUS, MINIMUM_TARGET_SIZE, useAppTheme } from './theme.ts';

export type TextInputProps = Pick<
  PaperTextInputProps,
  | 'value'
  | 'onChangeText'
  | 'onBlur'
  | 'onSubmitEditing'
  | 'placeholder'
  | 'multiline'
  | 'autoFocus'
  | 'autoCapitalize'
  | 'autoComplete'
  | 'autoCorrect'
  | 'inputMode'
  | 'returnKeyType'
  | 'editable'
  | 'maxLength'
  | 'error'
> & {
  /** The accessible name. FieldFrame shows it. */
  label: string;
  /** Starts a multiline input at the height of one line. */
  isCompact?: boolean;
  /** With a field's `ref`, a failed submit focuses the first invalid input and scrolls to it. */
  ref?: RefCallback<unknown>;
};

export function TextInput({ label, isCompact, ...inputProps }: TextInputProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <PaperTextInput
      mode="outlined"
      aria-label={label}
      // Paper's default is 1.5.
      maxFontSizeMultiplier={2}
      outlineStyle={styles.outline}
      style={{ backgroundColor: colors.surface }}
      contentStyle={inputProps.multiline && !isCompact && styles.multiline}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: CORNER_RADIUS },
  multiline: { minHeight: 2.5 * MINIMUM_TARGET_SIZE },
});
