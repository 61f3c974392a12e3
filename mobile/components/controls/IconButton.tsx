import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size } from '@/constants/theme';
import { Icon, type IconName } from '../text/Icon';
import { useUnavailable, type Command } from './command';
import { Touchable } from './Touchable';

export function IconButton(command: Command & { icon: IconName }): ReactNode {
  const unavailable = useUnavailable(command) || command.pending === true;
  return (
    <Touchable
      aria-label={command.label}
      disabled={unavailable}
      onPress={() => void command.onPress()}
      style={[styles.button, unavailable && styles.unavailable]}
    >
      <Icon name={command.icon} />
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
  unavailable: { opacity: 0.4 },
});
