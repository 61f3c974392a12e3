import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { usePullToRefresh } from './usePullToRefresh';
import type { VirtualListProps } from './virtual-list';

/** Scrolls any number of rows, and mounts only those near the view. */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  const { items, keyOf, renderRow, header, footer, onEndReached } = props;
  return (
    <FlashList
      data={items}
      renderItem={({ item, index }) => renderRow(item, index)}
      keyExtractor={keyOf}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // A record that was just added must come into view at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={onEndReached}
      onEndReachedThreshold={1}
      refreshControl={usePullToRefresh()}
      keyboardShouldPersistTaps="handled"
    />
  );
}
