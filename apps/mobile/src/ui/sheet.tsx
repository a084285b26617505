import type { ReactElement, ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button.tsx';
import { Text } from './text.tsx';
import { BACKDROP_COLOR, spacing, useAppTheme } from './theme.ts';

interface Props {
  title: string;
  onDismiss: () => void;
  /** Stays visible below the scrolling content. */
  footer?: ReactNode;
  children: ReactNode;
}

/**
 * A bottom sheet, open while it is mounted. It is a native modal, so it also covers an editor.
 * iOS presents one modal from a view at a time: nest a second Sheet inside the first.
 */
export function Sheet({ title, onDismiss, footer, children }: Props): ReactElement {
  const { colors } = useAppTheme();
  const { top, bottom } = useSafeAreaInsets();

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.backdrop, { paddingTop: top + spacing.medium }]}
      >
        <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onDismiss} />
        <View
          onAccessibilityEscape={onDismiss}
          style={[styles.sheet, { backgroundColor: colors.background, paddingBottom: bottom }]}
        >
          <View style={styles.header}>
            <Text variant="heading" role="heading" isFlexible>
              {title}
            </Text>
            <IconButton icon="close" label="Dismiss" onPress={onDismiss} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
          {footer ? <View style={styles.footer}>{footer}</View> : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: BACKDROP_COLOR },
  sheet: { flexShrink: 1, borderTopLeftRadius: spacing.large, borderTopRightRadius: spacing.large },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.medium,
  },
  content: { gap: spacing.medium, padding: spacing.medium, paddingTop: 0 },
  footer: { gap: spacing.small, padding: spacing.medium, paddingTop: spacing.small },
});
