import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform, StyleSheet, View } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

import { useAppTheme } from '../../ui/theme.ts';

function ignoreBackButton(): void {}

/** An opaque view above the whole app, including an open editor or sheet. */
export function WindowOverlay({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  const content = (
    <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
      {children}
    </View>
  );

  // iOS does not present a Modal from a view controller that already presents an editor.
  if (Platform.OS === 'ios') return <FullWindowOverlay>{content}</FullWindowOverlay>;
  return (
    <Modal statusBarTranslucent navigationBarTranslucent onRequestClose={ignoreBackButton}>
      {content}
    </Modal>
  );
}
