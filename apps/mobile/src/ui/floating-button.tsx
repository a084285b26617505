import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button.tsx';
import { CORNER_RADIUS, spacing } from './theme.ts';

/** The main action of a list screen. List and ScrollContent leave room for it at their end. */
export function FloatingButton(props: Omit<ButtonProps, 'variant'>): ReactElement {
  return (
    <View style={styles.container}>
      <Button variant="filled" icon="plus" {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: spacing.medium,
    bottom: spacing.medium,
    maxWidth: '90%',
    borderRadius: CORNER_RADIUS,
    boxShadow: '0 4px 12px #00000038',
  },
});
