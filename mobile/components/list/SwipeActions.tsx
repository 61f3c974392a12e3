import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, size, space } from '@/constants/theme';
import type { Command } from '../controls/command';
import { TextButton } from '../controls/TextButton';

export function SwipeActions({
  commands,
  children,
}: {
  commands: readonly Command[];
  children: ReactNode;
}): ReactNode {
  // Closed, the buttons aren't there at all, so that no keyboard or screen reader lands on them.
  const [revealed, setRevealed] = useState(false);
  if (commands.length === 0) return children;
  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.row}
      onSwipeableOpenStartDrag={() => setRevealed(true)}
      onSwipeableClose={() => setRevealed(false)}
      renderRightActions={(_progress, _offset, swipeable) => (
        <View style={[styles.actions, { width: commands.length * size.field }]}>
          {revealed &&
            commands.map((command) => (
              <TextButton
                key={command.label}
                {...command}
                onPress={() => {
                  swipeable.close();
                  command.onPress();
                }}
              />
            ))}
        </View>
      )}
    >
      <View style={revealed && styles.held}>{children}</View>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { backgroundColor: colors.card },
  held: { pointerEvents: 'none' },
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-evenly',
    gap: space.xs,
    backgroundColor: colors.disabled,
  },
});
