import type { ReactElement, ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MINIMUM_WIDTH = 152;

/** Fills a wrapping Row, and takes a line of its own on a narrow screen or with large text. */
export function WrappingCell({ children }: { children: ReactNode }): ReactElement {
  const { fontScale } = useWindowDimensions();

  return (
    <View style={{ flexGrow: 1, flexShrink: 1, flexBasis: MINIMUM_WIDTH * fontScale }}>
      {children}
    </View>
  );
}
