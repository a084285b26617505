import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button.tsx';
import { closeScreen } from './close-screen.ts';
import { Text } from './text.tsx';
import { BORDER_WIDTH, MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

/** Lets the end of the content scroll clear of a FloatingButton. */
export const CONTENT_BOTTOM_PADDING = 2 * MINIMUM_TARGET_SIZE;

/** The distance from the caret to the keyboard: a footer, and the hint below a field. */
const CARET_OFFSET = 2.5 * MINIMUM_TARGET_SIZE;

/** A bar that stays below scrolling content. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{children}</View>;
}

interface Props {
  title?: string;
  /** The leading button of the header. */
  navigation?: 'back' | 'close' | 'none';
  /** The trailing buttons of the header. */
  headerActions?: ReactNode;
  /** Stays visible above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen outside the tabs. Its child is a ScrollContent, a List or a state. */
export function Screen({
  title,
  navigation = 'back',
  headerActions,
  footer,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();

  return (
    <View
      style={[
        styles.flexible,
        {
          backgroundColor: colors.background,
          paddingTop: top,
          paddingBottom: bottom,
          paddingLeft: left,
          paddingRight: right,
        },
      ]}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.flexible}>
        <View style={[styles.header, navigation === 'none' && styles.headerWithoutButton]}>
          {navigation === 'back' && (
            <IconButton icon="arrow-left" label="Back" onPress={closeScreen} />
          )}
          {navigation === 'close' && (
            <IconButton icon="close" label="Close" onPress={closeScreen} />
          )}
          <View style={styles.flexible}>
            {title ? (
              <Text variant="header" role="heading">
                {title}
              </Text>
            ) : null}
          </View>
          {headerActions}
        </View>
        <View style={styles.flexible}>{children}</View>
        {footer ? <Footer>{footer}</Footer> : null}
      </KeyboardAvoidingView>
    </View>
  );
}

/** Padded content of a bounded length. Content that grows belongs in a List. */
export function ScrollContent({ children }: { children: ReactNode }): ReactElement {
  const keyboardHeight = useKeyboardState(({ height }) => height);

  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      // Screen already ends above the keyboard, so the content needs no inset.
      extraKeyboardSpace={-keyboardHeight}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  flexible: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.tiny,
    minHeight: MINIMUM_TARGET_SIZE + spacing.small,
    paddingHorizontal: spacing.tiny,
  },
  headerWithoutButton: { paddingLeft: spacing.medium },
  footer: {
    gap: spacing.small,
    paddingHorizontal: spacing.medium,
    paddingVertical: spacing.small,
    borderTopWidth: BORDER_WIDTH,
  },
  content: {
    flexGrow: 1,
    gap: spacing.medium,
    padding: spacing.medium,
    paddingTop: spacing.small,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
});
