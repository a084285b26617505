import type { ReactElement, ReactNode } from 'react';
import { Text as PaperText } from 'react-native-paper';

import { useAppTheme } from './theme.ts';

const paperVariants = {
  headline: 'headlineMedium',
  heading: 'titleLarge',
  title: 'titleMedium',
  body: 'bodyLarge',
  label: 'labelLarge',
  secondary: 'bodyMedium',
} as const;

interface Props {
  variant?: keyof typeof paperVariants;
  /** A colour of the theme. */
  color?: string;
  role?: 'heading' | 'alert';
  isCentered?: boolean;
  /** Takes the remaining width of a Row. */
  isFlexible?: boolean;
  selectable?: boolean;
  numberOfLines?: number;
  children: ReactNode;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  isFlexible,
  ...textProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = variant === 'secondary' ? colors.onSurfaceVariant : colors.onSurface;

  return (
    <PaperText
      variant={paperVariants[variant]}
      style={[
        { color: color ?? defaultColor, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isFlexible && { flex: 1 },
      ]}
      {...textProps}
    />
  );
}
