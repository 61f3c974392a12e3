import type { IconName } from '../text/Icon';
import type { Command } from './command';

/** The pencil in a record's header. */
export function editCommand(label: string, onPress: () => unknown): Command & { icon: IconName } {
  return { icon: 'create-outline', writes: true, label, onPress };
}
