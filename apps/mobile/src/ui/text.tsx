import type { ReactElement, ReactNode } from 'react';
import { Text as PaperText } from 'react-native-paper';

import { useAppTheme } from './theme.ts';

/** Text that starts large scales less, so that a long word still fits a 320-point screen. */
const propsByVariant = {
  headline: { variant: 'headlineMedium', maxFontSizeMultiplier: 1.4 },
  heading: { variant: 'titleLarge', maxFontSizeMultiplier: 1.8 },
  /** The title of a header, which does not scroll away. */
  header: { variant: 'titleLarge', maxFontSizeMultiplier: 1.3 },
  title: { variant: 'titleMedium' },
  body: { variant: 'bodyLarge' },
  label: { variant: 'labelLarge' },
  secondary: { variant: 'bodyMedium' },
} as const;

interface Props {
  variant?: keyof typeof propsByVariant;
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

/** Keeps "20 mg" and "7:45 a.m." on one line. */
function insertNonBreakingSpaces(node: ReactNode): ReactNode {
  if (Array.isArray(node)) return node.map(insertNonBreakingSpaces);
  return typeof node === 'string'
    ? node.replace(/(\d) (mg|mcg|mL|[ap]\.m\.)/g, '$1\u00A0$2')
    : node;
}

export function Text({
  variant = 'body',
  color,
  isCentered,
  isFlexible,
  children,
  ...textProps
}: Props): ReactElement {
  const { colors } = useAppTheme();
  const defaultColor = variant === 'secondary' ? colors.onSurfaceVariant : colors.onSurface;

  return (
    <PaperText
      {...propsByVariant[variant]}
      style={[
        { color: color ?? defaultColor, flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        isFlexible && { flex: 1 },
      ]}
      {...textProps}
    >
      {insertNonBreakingSpaces(children)}
    </PaperText>
  );
}
