import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';

interface StackProps {
  gap?: keyof typeof space;
  /** Takes the room that is left in a row. */
  grow?: boolean;
  centered?: boolean;
  children: ReactNode;
}

/** Children under one another. */
export function Stack({ gap = 'md', grow, centered, children }: StackProps): ReactNode {
  return (
    <View style={[{ gap: space[gap] }, grow && styles.grow, centered && styles.middle]}>
      {children}
    </View>
  );
}

/** Children side by side, wrapping where they don't fit. `spread` pushes them to both ends. */
export function Inline({
  gap = 'sm',
  grow,
  centered,
  spread,
  children,
}: StackProps & { spread?: boolean }): ReactNode {
  return (
    <View
      style={[
        styles.inline,
        { gap: space[gap] },
        grow && styles.grow,
        centered && styles.centered,
        spread && styles.spread,
      ]}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  inline: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', maxWidth: '100%' },
  grow: { flex: 1, minWidth: 0 },
  middle: { alignItems: 'center' },
  centered: { justifyContent: 'center' },
  spread: { justifyContent: 'space-between' },
});
