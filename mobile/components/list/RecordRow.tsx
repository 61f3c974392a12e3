import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { useIsDesk, useWidth } from '@/hooks';
import { Touchable } from '../controls/Touchable';
import { AppText, dotted, TextOrNode } from '../text/AppText';
import { Row } from './Row';

type Slot = 'leading' | 'title' | 'subtitle' | 'value' | 'badge' | 'below';

/** One column of a desk's table, and its place in a phone's row. */
export interface Column<Item> {
  title: string;
  /** Text, or a node such as a pill. Cells of the `subtitle` slot are text. */
  cell: (item: Item) => ReactNode;
  /** Its place on a phone. Without one it shows in tables only. */
  slot?: Slot;
  /** On a phone, where the bare value would be unclear without its column's title. */
  phoneCell?: (item: Item) => ReactNode;
  /** Its share of a table's width: 1 unless given, and 0 for phones only. */
  share?: number;
  /** Aligned to the end, in even digits. The `value` slot is by default. */
  figure?: boolean;
  /** Left out of a table while a record is open beside it. */
  spare?: boolean;
}

interface RecordRowProps<Item> {
  item: Item;
  columns: readonly Column<Item>[];
  asTable: boolean;
  onPress?: () => void;
  selected?: boolean;
  /** For a heading or a total. */
  strong?: boolean;
}

/** Whether there is room for a table, and the `onLayout` that finds out. */
export function useTableLayout(): [boolean, (event: LayoutChangeEvent) => void] {
  const [width, measure] = useWidth(useIsDesk() ? size.table : 0);
  return [width >= size.table, measure];
}

function isFigure<Item>({ figure, slot }: Column<Item>): boolean {
  return figure ?? slot === 'value';
}

function Cells<Item>({
  columns,
  render,
}: {
  columns: readonly Column<Item>[];
  render: (column: Column<Item>) => ReactNode;
}): ReactNode {
  return columns
    .filter(({ share, slot }) => share !== 0 && slot !== 'leading')
    .map((column, index) => (
      <View
        key={index}
        style={[
          styles.cell,
          { flex: column.share ?? 1 },
          isFigure(column) && styles.figure,
          column.slot === 'below' && styles.stretched,
        ]}
      >
        {render(column)}
      </View>
    ));
}

export function TableHead<Item>({ columns }: { columns: readonly Column<Item>[] }): ReactNode {
  return (
    <View style={[styles.tableRow, styles.head]}>
      <Cells
        columns={columns}
        render={(column) => (
          <AppText variant="pill" color={colors.ink} align={isFigure(column) ? 'end' : 'start'}>
            {column.title}
          </AppText>
        )}
      />
    </View>
  );
}

function PhoneRow<Item>({ item, columns, onPress, selected }: RecordRowProps<Item>): ReactNode {
  const fill = (slot: Slot): ReactNode => {
    const cells = columns
      .filter((column) => column.slot === slot)
      .map(({ cell, phoneCell = cell }) => phoneCell(item))
      .filter(Boolean);
    if (cells.length <= 1) return cells[0];
    if (cells.every((cell) => typeof cell === 'string')) return dotted(...cells);
    return cells.map((cell, index) => <TextOrNode key={index}>{cell}</TextOrNode>);
  };
  return (
    <Row
      leading={fill('leading')}
      title={fill('title')}
      subtitle={fill('subtitle')}
      value={fill('value')}
      badge={fill('badge')}
      below={fill('below')}
      onPress={onPress}
      selected={selected}
    />
  );
}

export function RecordRow<Item>(props: RecordRowProps<Item>): ReactNode {
  const { item, columns, asTable, onPress, selected, strong } = props;
  if (!asTable) {
    return (
      <View style={strong && styles.strong}>
        <PhoneRow {...props} />
      </View>
    );
  }
  const cells = (
    <Cells
      columns={columns}
      render={(column) => (
        <TextOrNode
          variant={strong || column.slot === 'title' ? 'strong' : 'body'}
          figure={isFigure(column)}
          align={isFigure(column) ? 'end' : 'start'}
          numberOfLines={isFigure(column) ? undefined : 2}
          style={styles.text}
        >
          {column.cell(item)}
        </TextOrNode>
      )}
    />
  );
  const style = [styles.tableRow, strong && styles.strong, selected && styles.selected];
  if (!onPress) return <View style={style}>{cells}</View>;
  return (
    <Touchable onPress={onPress} style={style}>
      {cells}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tableRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.tab,
    paddingVertical: space.xs,
    paddingStart: space.md,
    paddingEnd: space.lg,
    borderStartWidth: space.xs,
    borderColor: colors.clear,
  },
  head: { minHeight: size.target, backgroundColor: colors.gold },
  strong: { backgroundColor: colors.disabled },
  selected: { borderColor: colors.green, backgroundColor: colors.input },
  cell: { minWidth: 0, alignItems: 'flex-start' },
  figure: { alignItems: 'flex-end' },
  stretched: { alignItems: 'stretch' },
  text: { maxWidth: '100%' },
});
