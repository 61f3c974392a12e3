import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors } from '@/constants/theme';

export function Ground({ children }: { children?: ReactNode }): ReactNode {
  return (
    <LinearGradient colors={[colors.green, colors.deepGreen]} style={styles.ground}>
      {children}
    </LinearGradient>
  );
}

const styles = StyleSheet.create({ ground: { flex: 1 } });
