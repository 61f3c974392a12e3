import { memo, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { offered, type Command, type Offered } from '../controls/command';
import { SplitContext } from '../layout/SplitView';
import { Surface } from '../text/surface';
import { RecordRow, TableHead, useTableLayout, type Column } from './RecordRow';
import { openerOf, type RecordsProps } from './RecordTable';
import { RowDivider } from './Row';
import { SwipeActions } from './SwipeActions';
import { VirtualList } from './VirtualList';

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

function keyOf(item: unknown, index: number): string {
  return idOf(item) ?? String(index);
}

interface SliceProps<Item> extends Pick<
  RecordListProps<Item>,
  'href' | 'onPress' | 'isStrong' | 'swipeActions'
> {
  item: Item;
  columns: readonly Column<Item>[];
  asTable: boolean;
  first: boolean;
  last: boolean;
  selected: boolean;
  /** Opens a record beside the list, in place of going to its address. */
  openBeside?: (id: string | undefined) => void;
}

/** One record's part of the card. */
function Slice<Item>(props: SliceProps<Item>): ReactNode {
  const { item, columns, asTable, first, last, selected, href, openBeside } = props;
  const open = openBeside && href?.(item) ? () => openBeside(idOf(item)) : openerOf(props, item);
  return (
    <Surface value="card">
      <View style={[styles.slice, first && styles.first, last && styles.last]}>
        {first && asTable && <TableHead columns={columns} />}
        <SwipeActions
          key={props.swipeActions && idOf(item)}
          commands={asTable ? [] : offered(props.swipeActions?.(item))}
        >
          {(swiped) => (
            <RecordRow
              {...{ item, columns, asTable, selected }}
              strong={props.isStrong?.(item)}
              onPress={open && (() => swiped || open())}
            />
          )}
        </SwipeActions>
        {!last && <RowDivider />}
      </View>
    </Surface>
  );
}

// The compiler doesn't memoize what a list draws through a callback.
const MemoizedSlice = memo(Slice) as typeof Slice;

/** Any number of records as one card. It scrolls by itself and mounts only the rows in view. */
export function RecordList<Item>(props: RecordListProps<Item>): ReactNode {
  const { items, href, onPress, isStrong, lead, tail, swipeActions, onEndReached } = props;
  const [asTable, measure] = useTableLayout();
  const split = use(SplitContext);
  const beside = split?.pane === 'list' ? split : null;
  const openId = beside?.openId;
  // Where no column goes, opening a record redraws only its own row.
  const isNarrowed =
    asTable && openId !== undefined && offered(props.columns).some(({ spare }) => spare);
  const columns = offered(props.columns).filter(({ spare }) => !(spare && isNarrowed));

  return (
    <View style={styles.list} onLayout={measure}>
      <VirtualList
        {...{ items, keyOf, onEndReached }}
        renderRow={(item, index) => (
          <MemoizedSlice
            {...{ item, columns, asTable, href, onPress, isStrong, swipeActions }}
            first={index === 0}
            last={index === items.length - 1}
            selected={openId !== undefined && openId === idOf(item)}
            openBeside={beside?.open}
          />
        )}
        header={lead ? <View style={styles.lead}>{lead}</View> : null}
        footer={<View style={[styles.tail, items.length > 0 && styles.afterRows]}>{tail}</View>}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1 },
  lead: { gap: space.md, paddingBottom: space.md },
  tail: { gap: space.md, paddingBottom: space.sm },
  afterRows: { paddingTop: space.md },
  // A phone's list places rows only to within a pixel, so each reaches one pixel into the next.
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
