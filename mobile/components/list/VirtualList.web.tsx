import { useIsFocused } from '@react-navigation/native';
import { observeElementOffset, useVirtualizer } from '@tanstack/react-virtual';
import {
  useCallback,
  useEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactNode,
} from 'react';
import { View, type LayoutChangeEvent } from 'react-native';
import { size } from '@/constants/theme';
import type { VirtualListProps } from './virtual-list';

const ROWS_BEYOND_VIEW = 4;
const ROWS_READ_AHEAD = 20;

// The offset is read once more after a scroll. By then a record may hide the list, which reads 0.
const observeOffsetInView: typeof observeElementOffset = (list, report) =>
  observeElementOffset(list, (offset, isScrolling) =>
    report(list.options.useCachedMeasurements ? (list.scrollOffset ?? 0) : offset, isScrolling),
  );

/**
 * The keyboard and screen readers follow the page's order, so rows stand in that order here.
 * FlashList reuses its rows in any order.
 */
export function VirtualList<Item>(props: VirtualListProps<Item>): ReactNode {
  'use no memo'; // The virtualizer changes in place.
  const { items, keyOf, renderRow, header, footer, onEndReached } = props;
  const scroller = useRef<HTMLDivElement>(null);
  const [headerHeight, setHeaderHeight] = useState(0);
  const virtualizer = useVirtualizer({
    count: items.length,
    getItemKey: useCallback((index: number) => keyOf(items[index] as Item, index), [items, keyOf]),
    getScrollElement: () => scroller.current,
    estimateSize: () => size.button,
    overscan: ROWS_BEYOND_VIEW,
    scrollMargin: headerHeight,
    // A screen out of view measures 0, and will come back as it was.
    useCachedMeasurements: !useIsFocused(),
    observeElementOffset: observeOffsetInView,
  });
  const rows = virtualizer.getVirtualItems();

  const isNearEnd = items.length - (rows.at(-1)?.index ?? 0) <= ROWS_READ_AHEAD;
  useEffect(() => {
    if (isNearEnd) onEndReached?.();
  }, [isNearEnd, onEndReached]);

  const measureHeader = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    if (layout.width > 0) setHeaderHeight(layout.height);
  };
  const height = virtualizer.getTotalSize();
  const paddingTop = rows[0] ? rows[0].start - headerHeight : 0;
  return (
    // Not a ScrollView: that replaces its element's scrollTo(), which the virtualizer calls.
    <div ref={scroller} tabIndex={0} style={styles.scroller}>
      <View onLayout={measureHeader}>{header}</View>
      <div style={{ ...styles.rows, height, paddingTop }}>
        {rows.map(({ key, index }) => (
          <div key={key} ref={virtualizer.measureElement} data-index={index} style={styles.row}>
            {renderRow(items[index] as Item, index)}
          </div>
        ))}
      </div>
      {footer}
    </div>
  );
}

const styles = {
  scroller: {
    flex: '1 1 0px',
    overflow: 'hidden auto',
    // The virtualizer itself makes up for rows that change above the view.
    overflowAnchor: 'none',
    willChange: 'scroll-position',
  },
  rows: { boxSizing: 'border-box' },
  row: { display: 'flow-root' },
} satisfies Record<string, CSSProperties>;
