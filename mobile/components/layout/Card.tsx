import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space } from '@/constants/theme';
import { Arches } from '../brand/Arches';
import { Surface } from '../text/surface';

interface CardProps {
  /** With the arches behind it. */
  patterned?: boolean;
  /** Without padding, for rows that reach its edges. */
  flush?: boolean;
  children: ReactNode;
}

export function Card({ patterned, flush, children }: CardProps): ReactNode {
  return (
    <Surface value="card">
      <View style={[styles.card, !flush && styles.padded]}>
        {patterned && <Arches />}
        {children}
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  card: {
    overflow: 'hidden',
    borderWidth: size.outline,
    borderColor: colors.outline,
    borderRadius: radius.card,
    backgroundColor: colors.card,
  },
  padded: { gap: space.md, padding: space.lg },
});
