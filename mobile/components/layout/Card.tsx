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
  /** As tall as its place, to match its neighbours in a row. */
  fill?: boolean;
  children: ReactNode;
}

export function Card({ patterned, flush, fill, children }: CardProps): ReactNode {
  return (
    <Surface value="card">
      <View style={[styles.card, !flush && styles.padded, fill && styles.fill]}>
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
  fill: { flexGrow: 1 },
  padded: { gap: space.md, padding: space.lg },
});
