import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Divider } from 'react-native-paper';

import { BORDER_WIDTH, CORNER_RADIUS, spacing, useAppTheme } from './theme.ts';

/** A surface that holds ListRows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }]}
    >
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider bold />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

/** A padded surface. */
export function Card({ children }: { children: ReactNode }): ReactElement {
  return (
    <ListCard>
      <View style={styles.content}>{children}</View>
    </ListCard>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: CORNER_RADIUS, borderWidth: BORDER_WIDTH, overflow: 'hidden' },
  content: { padding: spacing.medium, gap: spacing.small },
});
