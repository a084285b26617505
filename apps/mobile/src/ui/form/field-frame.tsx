import type { ReactElement, ReactNode } from 'react';

import { Column } from '../layout.tsx';
import { Text } from '../text.tsx';
import { useAppTheme } from '../theme.ts';

interface Props {
  label?: string;
  isOptional?: boolean;
  hint?: string;
  errorMessage?: string;
  children: ReactNode;
}

/** The label above an input, and the error or the hint below it. */
export function FieldFrame({
  label,
  isOptional,
  hint,
  errorMessage,
  children,
}: Props): ReactElement {
  const { colors } = useAppTheme();
  return (
    <Column gap="tiny">
      {label ? <Text variant="label">{isOptional ? `${label} (optional)` : label}</Text> : null}
      {children}
      {errorMessage ? (
        <Text variant="secondary" role="alert" color={colors.error}>
          {errorMessage}
        </Text>
      ) : null}
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}
