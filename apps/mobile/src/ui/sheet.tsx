import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from './button.tsx';
import { Text } from './text.tsx';
import { BACKDROP_COLOR, BORDER_WIDTH, spacing, useAppTheme } from './theme.ts';
import { dismissToasts, ToastHost } from './toast.tsx';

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
  // An earlier toast would put its Undo button over the sheet's choices.
  useEffect(dismissToasts, []);

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onDismiss}>
      <GestureHandlerRootView>
        <KeyboardAvoidingView
          behavior="padding"
          style={[styles.backdrop, { paddingTop: top + spacing.medium }]}
        >
          <Pressable aria-hidden style={StyleSheet.absoluteFill} onPress={onDismiss} />
          <View
            onAccessibilityEscape={onDismiss}
            style={[
              styles.sheet,
              {
                backgroundColor: colors.background,
                borderColor: colors.outlineVariant,
                paddingBottom: bottom,
              },
            ]}
          >
            <View style={styles.header}>
              <Text variant="header" role="heading" isFlexible>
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
        {/* On Android, a Modal is a window above the app's ToastHost. */}
        {Platform.OS === 'android' && <ToastHost />}
      </GestureHandlerRootView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: BACKDROP_COLOR },
  sheet: {
    flexShrink: 1,
    borderTopWidth: BORDER_WIDTH,
    borderTopLeftRadius: spacing.large,
    borderTopRightRadius: spacing.large,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.small,
    paddingLeft: spacing.medium,
  },
  content: { gap: spacing.medium, padding: spacing.medium, paddingTop: 0 },
  footer: { gap: spacing.small, padding: spacing.medium, paddingTop: spacing.small },
});
