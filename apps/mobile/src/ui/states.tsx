import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Button } from './button.tsx';
import { IconBadge, type IconName } from './icon.tsx';
import { Text } from './text.tsx';
import { spacing, useAppTheme } from './theme.ts';

export function LoadingState(): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator aria-label="Loading" size="large" color={colors.primary} />
    </View>
  );
}

interface EmptyStateProps {
  icon: IconName;
  title: string;
  /** Says what to do next. */
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

export function EmptyState({ icon, title, message, children }: EmptyStateProps): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View style={styles.container}>
      <IconBadge name={icon} size="large" />
      <Text variant="heading" role="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color={colors.onSurfaceVariant} isCentered>
          {message}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

export function ErrorState({
  message = 'Nothing was lost.',
  onRetry,
  children,
}: {
  message?: string;
  onRetry: () => unknown;
  /** Further buttons. */
  children?: ReactNode;
}): ReactElement {
  return (
    <EmptyState icon="alert-circle-outline" title="This didn't load" message={message}>
      <Button label="Try again" onPress={onRetry} />
      {children}
    </EmptyState>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.medium,
    paddingVertical: spacing.large,
    paddingHorizontal: spacing.medium,
  },
});
