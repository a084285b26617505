import type { FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { List } from './list.tsx';
import { spacing } from './theme.ts';

const MINIMUM_COLUMN_WIDTH = 160;

type Props<Item> = Omit<FlashListProps<Item>, 'renderItem' | 'numColumns'> & {
  renderCell: (item: Item) => ReactElement;
};

/** Splits each gap between its two cells, so that all cells have the same width. */
function getCellStyle(columnIndex: number, columnCount: number): ViewStyle {
  return {
    flexGrow: 1,
    paddingLeft: (spacing.small * columnIndex) / columnCount,
    paddingRight: (spacing.small * (columnCount - 1 - columnIndex)) / columnCount,
  };
}

/** A List with as many columns as the window's width and the text size allow. */
export function Grid<Item>({ renderCell, ...listProps }: Props<Item>): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const columnCount = Math.max(1, Math.floor(width / (MINIMUM_COLUMN_WIDTH * fontScale)));

  return (
    <List
      {...listProps}
      numColumns={columnCount}
      renderItem={({ item, index }) => (
        <View style={getCellStyle(index % columnCount, columnCount)}>{renderCell(item)}</View>
      )}
    />
  );
}
