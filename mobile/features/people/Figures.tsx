import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components';
import { space } from '@/constants/theme';

/** A strip of a few figures, each under its label. */
export function Figures({
  figures,
}: {
  figures: readonly { label: string; value: string }[];
}): ReactNode {
  return (
    <View style={styles.strip}>
      {figures.map(({ label, value }) => (
        <View key={label} accessible style={styles.figure}>
          <AppText variant="caption" ink="quiet" align="center">
            {label}
          </AppText>
          <AppText variant="heading" ink="link" align="center">
            {value}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1 },
});
