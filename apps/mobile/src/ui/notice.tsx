import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from './icon.tsx';
import { Column, Row } from './layout.tsx';
import { Text } from './text.tsx';
import { CORNER_RADIUS, spacing } from './theme.ts';
import { useToneColors, type Tone } from './tone.ts';
import { useIsLargeText } from './use-is-large-text.ts';

interface Props {
  tone?: Tone;
  icon?: IconName;
  title?: string;
  message?: string;
  /** Buttons. */
  children?: ReactNode;
}

/** A banner inside a screen's content. */
export function Notice({
  tone = 'neutral',
  icon = 'information-outline',
  title,
  message,
  children,
}: Props): ReactElement {
  const { backgroundColor, color } = useToneColors(tone);
  const isLargeText = useIsLargeText();
  return (
    <View aria-live="polite" style={[styles.notice, { backgroundColor }]}>
      <Row align="flex-start">
        {!isLargeText && <Icon name={icon} color={color} />}
        <Column gap="tiny" isFlexible>
          {title ? (
            <Text variant="title" color={color}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={color}>{message}</Text> : null}
        </Column>
      </Row>
      {children ? <Row isWrapping>{children}</Row> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: CORNER_RADIUS, padding: spacing.medium, gap: spacing.small },
});
