import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { Rows } from './Row';

/** Rows within a padded card or a sheet, reaching its edges. */
export function EdgeToEdgeRows({ children }: { children: ReactNode }): ReactNode {
  return (
    <View style={styles.rows}>
      <Rows>{children}</Rows>
    </View>
  );
}

const styles = StyleSheet.create({ rows: { marginHorizontal: -space.lg } });
