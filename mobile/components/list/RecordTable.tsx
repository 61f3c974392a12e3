import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { offered, type Offered } from '../controls/command';
import { Card } from '../layout/Card';
import { RecordRow, TableHead, useTableLayout, type Column } from './RecordRow';
import { Rows } from './Row';

export interface RecordsProps<Item> {
  items: readonly Item[];
  columns: Offered<Column<Item>>;
  /** The record's address. */
  href?: (item: Item) => Href | false;
  /** In place of an address. */
  onPress?: (item: Item) => void;
  /** Marks headings and totals. */
  isStrong?: (item: Item) => boolean;
}

export function openerOf<Item>(
  { href, onPress }: Pick<RecordsProps<Item>, 'href' | 'onPress'>,
  item: Item,
): (() => void) | undefined {
  const address = href?.(item);
  if (address) return () => router.push(address);
  return onPress && (() => onPress(item));
}

/** A bounded number of records within a scrolling screen: a table where there is room, else rows. */
export function RecordTable<Item>(props: RecordsProps<Item>): ReactNode {
  const [asTable, measure] = useTableLayout();
  const columns = offered(props.columns);
  return (
    <View onLayout={measure}>
      <Card flush>
        {asTable && <TableHead columns={columns} />}
        <Rows>
          {props.items.map((item, index) => (
            <RecordRow
              key={index}
              item={item}
              columns={columns}
              asTable={asTable}
              strong={props.isStrong?.(item)}
              onPress={openerOf(props, item)}
            />
          ))}
        </Rows>
      </Card>
    </View>
  );
}
