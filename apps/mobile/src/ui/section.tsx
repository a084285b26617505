import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './button.tsx';
import { Column } from './layout.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

interface Props {
  title: string;
  action?: Pick<ButtonProps, 'label' | 'onPress' | 'accessibilityLabel'>;
  children?: ReactNode;
}

export function Section({ title, action, children }: Props): ReactElement {
  return (
    <Column>
      <View style={[styles.header, action && styles.headerWithAction]}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {action && <Button variant="text" {...action} />}
      </View>
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  // The button's target is taller than the title.
  headerWithAction: { marginVertical: -spacing.tiny },
});
