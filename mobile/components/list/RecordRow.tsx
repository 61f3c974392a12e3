import type { ReactNode } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import { colors, size, space } from '@/constants/theme';
import { useIsDesk, useWidth } from '@/hooks';
import { useRightToLeft } from '@/stores/preferences';
import { Touchable } from '../controls/Touchable';
import { useRoom } from '../layout/useRoom';
import { dotted, TextOrNode, type AppTextProps } from '../text/AppText';
import { DOCUMENT_NUMBER } from '../text/line-breaks';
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
  /** Aligned to the right, in even digits. The `value` slot is by default. */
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
  const { fontScale } = useRoom();
  return [width >= size.table * fontScale, measure];
}

function isFigure<Item>({ figure, slot }: Column<Item>): boolean {
  return figure ?? slot === 'value';
}

interface TableColumn<Item> extends Column<Item> {
  /** Text that follows a figure, which it would otherwise touch. */
  setOff: boolean;
}

function tableColumns<Item>(columns: readonly Column<Item>[]): TableColumn<Item>[] {
  const shown = columns.filter(({ share, slot }) => share !== 0 && slot !== 'leading');
  const figures = shown.map(isFigure);
  return shown.map((column, index) => ({
    ...column,
    setOff: figures[index - 1] === true && !figures[index],
  }));
}

interface CellProps<Item> extends AppTextProps {
  column: TableColumn<Item>;
}

function Cell<Item>({ column, children, ...text }: CellProps<Item>): ReactNode {
  // Digits run the same way in every language, so figures line up on the right in Arabic too.
  const atEnd = !useRightToLeft() && isFigure(column);
  const isNumber = typeof children === 'string' && children.replace(DOCUMENT_NUMBER, '') === '';
  return (
    <View
      style={[
        styles.cell,
        { flex: column.share ?? 1 },
        atEnd && styles.atEnd,
        (text.figure === true || isNumber) && styles.whole,
        column.slot === 'below' && styles.stretched,
      ]}
    >
      <TextOrNode
        {...text}
        align={atEnd ? 'end' : 'start'}
        style={[styles.text, column.setOff && styles.setOff]}
      >
        {children}
      </TextOrNode>
    </View>
  );
}

export function TableHead<Item>({ columns }: { columns: readonly Column<Item>[] }): ReactNode {
  return (
    <View style={[styles.tableRow, styles.head]}>
      {tableColumns(columns).map((column, index) => (
        <Cell key={index} column={column} variant="pill" color={colors.ink}>
          {column.title}
        </Cell>
      ))}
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
  const cells = tableColumns(columns).map((column, index) => (
    <Cell
      key={index}
      column={column}
      variant={strong || column.slot === 'title' ? 'strong' : 'body'}
      figure={isFigure(column)}
      numberOfLines={isFigure(column) ? undefined : 2}
    >
      {column.cell(item)}
    </Cell>
  ));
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
  atEnd: { alignItems: 'flex-end' },
  // It takes room from its neighbours sooner than be cut.
  whole: { minWidth: 'auto' },
  setOff: { paddingStart: space.lg },
  stretched: { alignItems: 'stretch' },
  text: { maxWidth: '100%' },
});
