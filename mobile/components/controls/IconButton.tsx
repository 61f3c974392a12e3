import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size } from '@/constants/theme';
import { tooltip } from '@/device/tooltip';
import { Icon, type IconName } from '../text/Icon';
import { useUnavailable, type Command } from './command';
import { Touchable } from './Touchable';

interface IconButtonProps extends Command {
  icon: IconName;
  /** It leads to the screen that is open. */
  current?: boolean;
}

export function IconButton({ current, ...command }: IconButtonProps): ReactNode {
  const unavailable = useUnavailable(command) || command.pending === true;
  return (
    <Touchable
      ref={tooltip(command.label)}
      aria-label={command.label}
      aria-current={current ? 'page' : undefined}
      disabled={unavailable}
      onPress={() => void command.onPress()}
      style={[styles.button, current && styles.current, unavailable && styles.unavailable]}
    >
      <Icon name={command.icon} color={current ? colors.ink : undefined} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  current: { backgroundColor: colors.gold },
  unavailable: { opacity: 0.4 },
});
