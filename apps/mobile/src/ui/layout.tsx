import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { spacing } from './theme.ts';

interface StackProps {
  gap?: keyof typeof spacing | 'none';
  align?: 'flex-start' | 'center' | 'flex-end' | 'stretch';
  /** Takes the remaining space of its parent. */
  isFlexible?: boolean;
  isPadded?: boolean;
  children?: ReactNode;
}

function getStackStyle({ gap = 'small', align, isFlexible, isPadded }: StackProps): object {
  return {
    gap: gap === 'none' ? 0 : spacing[gap],
    alignItems: align,
    ...(isFlexible && { flex: 1 }),
    ...(isPadded && { padding: spacing.medium }),
  };
}

export function Column(props: StackProps): ReactElement {
  return <View style={getStackStyle(props)}>{props.children}</View>;
}

/** With `isWrapping`, children move to a new line when large text leaves no room. */
export function Row({
  isWrapping,
  align = 'center',
  ...props
}: StackProps & { isWrapping?: boolean }): ReactElement {
  return (
    <View
      style={[
        getStackStyle({ align, ...props }),
        { flexDirection: 'row', flexWrap: isWrapping ? 'wrap' : 'nowrap' },
      ]}
    >
      {props.children}
    </View>
  );
}
