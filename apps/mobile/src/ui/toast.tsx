import { SECOND_MS } from '@care/domain/time/durations';
import type { ReactElement, ReactNode } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { toast, Toaster } from 'sonner-native';

import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { CORNER_RADIUS, MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface ToastAction {
  label: string;
  onPress: () => void;
}

function ToastContent({
  message,
  action,
}: {
  message: string;
  action?: ToastAction;
}): ReactElement {
  const { colors } = useAppTheme();
  const isLargeText = useIsLargeText();
  return (
    <View
      style={[styles.toast, isLargeText && styles.stacked, { backgroundColor: colors.onSurface }]}
    >
      <Text color={colors.surface} isFlexible={!isLargeText}>
        {message}
      </Text>
      {action && <Button variant="tonal" {...action} />}
    </View>
  );
}

export function showToast(message: string, action?: ToastAction): void {
  const dismissingAction = action && {
    label: action.label,
    onPress: () => {
      toast.dismiss(toastId);
      action.onPress();
    },
  };
  const toastId = toast.custom(<ToastContent message={message} action={dismissingAction} />, {
    duration: (action ? 8 : 4) * SECOND_MS,
  });
  AccessibilityInfo.announceForAccessibility(message);
}

export function dismissToasts(): void {
  toast.dismiss();
}

/** Clears the tab bar and, above it, a floating button or the quick-log row. */
const TAB_BAR_OFFSET = 176;
/** Clears an editor's Save button. */
const FOOTER_OFFSET = 80;

/** The library's own overlay on iOS is modal, which confines VoiceOver to the toast. */
function NonModalOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

export function ToastHost(): ReactElement {
  const { bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardState();
  // With large text, a tall toast needs the height.
  const restingOffset = useIsLargeText() ? FOOTER_OFFSET : TAB_BAR_OFFSET;

  return (
    <Toaster
      position="bottom-center"
      offset={keyboard.isVisible ? keyboard.height + FOOTER_OFFSET : bottom + restingOffset}
      visibleToasts={1}
      ToasterOverlayWrapper={Platform.OS === 'ios' ? NonModalOverlay : undefined}
    />
  );
}

const styles = StyleSheet.create({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.small,
    minHeight: MINIMUM_TARGET_SIZE + spacing.small,
    marginHorizontal: spacing.medium,
    padding: spacing.small,
    paddingLeft: spacing.medium,
    borderRadius: CORNER_RADIUS,
  },
  stacked: { flexDirection: 'column', alignItems: 'stretch', paddingRight: spacing.medium },
});
