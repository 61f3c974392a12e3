import type { ReactElement } from 'react';

export interface VirtualListProps<Item> {
  items: readonly Item[];
  keyOf: (item: Item, index: number) => string;
  renderRow: (item: Item, index: number) => ReactElement;
  header: ReactElement | null;
  footer: ReactElement;
  /** Given only while more rows can be asked for. */
  onEndReached?: () => void;
}
