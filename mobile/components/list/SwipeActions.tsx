import { useState, type ReactNode } from 'react';
import { I18nManager, StyleSheet } from 'react-native';
import Swipeable, { type SwipeableProps } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { colors, size, space } from '@/constants/theme';
import { useRightToLeft } from '@/stores/preferences';
import type { Command } from '../controls/command';
import { TextButton } from '../controls/TextButton';
import { Directed } from '../layout/Directed';

export function SwipeActions({
  commands,
  children,
}: {
  commands: readonly Command[];
  /** Told whether the row is swiped aside: a mouse ends its swipe with a click, which is no press. */
  children: (swiped: boolean) => ReactNode;
}): ReactNode {
  // Closed, the buttons aren't there at all, so that no keyboard or screen reader lands on them.
  const [revealed, setRevealed] = useState(false);
  const rightToLeft = useRightToLeft();
  if (commands.length === 0) return children(false);
  const renderActions: SwipeableProps['renderRightActions'] = (_progress, _offset, swipeable) => (
    <Directed style={[styles.actions, { width: commands.length * size.field }]}>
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
    </Directed>
  );
  return (
    // Swipeable measures itself in the system's direction, which may not be the language's.
    <Directed rightToLeft={I18nManager.getConstants().isRTL}>
      <Swipeable
        overshootLeft={false}
        overshootRight={false}
        childrenContainerStyle={styles.row}
        onSwipeableOpenStartDrag={() => setRevealed(true)}
        onSwipeableClose={() => setRevealed(false)}
        renderLeftActions={rightToLeft ? renderActions : undefined}
        renderRightActions={rightToLeft ? undefined : renderActions}
      >
        <Directed style={revealed && styles.held}>{children(revealed)}</Directed>
      </Swipeable>
    </Directed>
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
