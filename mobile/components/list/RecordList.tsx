import { useIsFocused } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { Activity, use, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { offered, type Command, type Offered } from '../controls/command';
import { SplitContext } from '../layout/SplitView';
import { Surface } from '../text/surface';
import { RecordRow, TableHead, useTableLayout } from './RecordRow';
import { openerOf, type RecordsProps } from './RecordTable';
import { RowDivider } from './Row';
import { SwipeActions } from './SwipeActions';
import { usePullToRefresh } from './usePullToRefresh';

export interface RecordListProps<Item> extends RecordsProps<Item> {
  /** Above the rows, scrolling with them. */
  lead?: ReactNode;
  /** Under the rows, or in their place when there are none. */
  tail?: ReactNode;
  /** Shortcuts on a phone. Each must also be offered on the record's own page. */
  swipeActions?: (item: Item) => Offered<Command>;
  onEndReached?: () => void;
}

function idOf(item: unknown): string | undefined {
  return (item as { id?: string }).id;
}

/** Any number of records as one card. It scrolls by itself and mounts only the rows in view. */
export function RecordList<Item>(props: RecordListProps<Item>): ReactNode {
  const { items, href, isStrong, lead, tail, swipeActions, onEndReached } = props;
  const [asTable, measure] = useTableLayout();
  const refreshControl = usePullToRefresh();
  // A browser gives a hidden screen's rows no height, so the list would mount every one of them.
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  const split = use(SplitContext);
  const beside = split?.pane === 'list' ? split : null;
  const columns = offered(props.columns).filter(
    ({ spare }) => !(spare && asTable && beside?.openId),
  );

  const renderItem = ({ item, index }: { item: Item; index: number }): React.JSX.Element => (
    <Surface value="card">
      <View
        style={[
          styles.slice,
          index === 0 && styles.first,
          index === items.length - 1 && styles.last,
        ]}
      >
        {index === 0 && asTable && <TableHead columns={columns} />}
        <SwipeActions
          key={swipeActions && idOf(item)}
          commands={asTable ? [] : offered(swipeActions?.(item))}
        >
          <RecordRow
            item={item}
            columns={columns}
            asTable={asTable}
            strong={isStrong?.(item)}
            selected={beside?.openId !== undefined && beside.openId === idOf(item)}
            onPress={beside && href?.(item) ? () => beside.open(idOf(item)) : openerOf(props, item)}
          />
        </SwipeActions>
        {index < items.length - 1 && <RowDivider />}
      </View>
    </Surface>
  );

  return (
    <View style={styles.list} onLayout={measure}>
      <Activity mode={isHidden ? 'hidden' : 'visible'}>
        <FlashList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item, index) => idOf(item) ?? String(index)}
          ListHeaderComponent={lead ? <View style={styles.lead}>{lead}</View> : null}
          ListFooterComponent={
            <View style={[styles.tail, items.length > 0 && styles.afterRows]}>{tail}</View>
          }
          // A record that was just added must come into view at the top.
          maintainVisibleContentPosition={{ disabled: true }}
          onEndReached={onEndReached}
          onEndReachedThreshold={1}
          refreshControl={refreshControl}
          keyboardShouldPersistTaps="handled"
          tabIndex={0}
        />
      </Activity>
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  lead: { gap: space.md, paddingBottom: space.md },
  tail: { gap: space.md, paddingBottom: space.sm },
  afterRows: { paddingTop: space.md },
  // The list places rows only to within a pixel, so each reaches one pixel into the next.
  // Reused rows paint in any order, which would hide a divider at a row's top.
  slice: {
    marginBottom: -size.hairline,
    paddingBottom: size.hairline,
    overflow: 'hidden',
    borderLeftWidth: size.outline,
    borderRightWidth: size.outline,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: size.outline,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  last: {
    borderBottomWidth: size.outline,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
});
