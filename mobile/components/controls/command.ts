import { useOnline } from '@/stores/connection';
import type { IconName } from '../text/Icon';

/** Something the user can do, wherever it is offered: a button, a header, a menu or a swipe. */
export interface Command {
  label: string;
  onPress: () => unknown;
  icon?: IconName;
  /** It saves, opens a form that does, or otherwise needs the server, so it is disabled offline. */
  writes?: boolean;
  disabled?: boolean;
  pending?: boolean;
  danger?: boolean;
}

/** A list in which what doesn't apply can be left as `false`. */
export type Offered<Item> = readonly (Item | false | null | undefined)[];

export function offered<Item>(items: Offered<Item> = []): Item[] {
  return items.filter((item): item is Item => Boolean(item));
}

export function useUnavailable({
  writes,
  disabled,
}: Pick<Command, 'writes' | 'disabled'>): boolean {
  const online = useOnline();
  return disabled === true || (writes === true && !online);
}
