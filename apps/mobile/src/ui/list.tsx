import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_BOTTOM_PADDING } from './screen.tsx';
import { Text } from './text.tsx';
import { spacing } from './theme.ts';

function ItemSeparator(): ReactElement {
  return <View style={styles.separator} />;
}

/** The `ItemSeparatorComponent` of a List whose items are Sections. */
export function SectionSeparator(): ReactElement {
  return <View style={styles.sectionSeparator} />;
}

/** A List item that titles the items after it. */
export function ListHeading({ title }: { title: string }): ReactElement {
  return (
    <View style={styles.heading}>
      <Text variant="title" role="heading">
        {title}
      </Text>
    </View>
  );
}

/** A virtualized list with the screen's margins. */
export function List<Item>(props: FlashListProps<Item>): ReactElement {
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      ListHeaderComponentStyle={styles.header}
      ItemSeparatorComponent={ItemSeparator}
      // Otherwise a row added at the top would appear above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    paddingHorizontal: spacing.medium,
    paddingTop: spacing.small,
    paddingBottom: CONTENT_BOTTOM_PADDING,
  },
  header: { paddingBottom: spacing.medium },
  heading: { paddingVertical: spacing.small },
  sectionSeparator: { height: spacing.medium },
  separator: { height: spacing.small },
});
