import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';

/** Sections side by side where there is room, and under one another on a phone. */
export function Columns({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.columns}>
      {Children.map(children, (child) => (
        <View style={styles.column}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md, columnGap: space.lg },
  column: { flexGrow: 1, flexShrink: 1, flexBasis: size.column, gap: space.md },
});
