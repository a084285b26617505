import { SECOND_MS } from '@care/domain/time/durations';
import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { toast, Toaster } from 'sonner-native';

import { Button } from './button.tsx';
import { Text } from './text.tsx';
import { CORNER_RADIUS, MINIMUM_TARGET_SIZE, spacing, useAppTheme } from './theme.ts';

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
  return (
    <View style={[styles.toast, { backgroundColor: colors.onSurface }]}>
      <Text color={colors.surface} isFlexible>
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

/** Clears the tab bar, a floating button and an editor's Save button. */
const BOTTOM_OFFSET = 144;

export function ToastHost(): ReactElement {
  return <Toaster position="bottom-center" offset={BOTTOM_OFFSET} visibleToasts={1} />;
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
});
