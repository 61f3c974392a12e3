import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { radius, size, space } from '@/constants/theme';
import { AppText } from '../text/AppText';
import { Icon } from '../text/Icon';
import { useUnavailable, type Command } from './command';
import { Touchable } from './Touchable';

/** A lesser action, set as a link. */
export function TextButton(command: Command): ReactNode {
  const { label, icon, danger, pending, onPress } = command;
  const unavailable = useUnavailable(command) || pending === true;
  const ink = unavailable ? 'quiet' : danger ? 'error' : 'link';
  return (
    <Touchable disabled={unavailable} onPress={() => void onPress()} style={styles.button}>
      {icon && <Icon name={icon} ink={ink} />}
      <AppText variant="strong" ink={ink} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    paddingHorizontal: space.xs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
