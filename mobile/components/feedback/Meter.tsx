import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones, type Tone } from '@/constants/theme';
import { AppText } from '../text/AppText';

export interface MeterPart {
  /** Of the whole bar, from 0 to 1. */
  share: number;
  tone: Tone;
}

/** A bar of one or more parts. It repeats figures that stand beside it, so screen readers skip it. */
export function Meter({ parts }: { parts: readonly MeterPart[] }): ReactNode {
  return (
    <View aria-hidden style={styles.track}>
      {parts.map(({ share, tone }, index) => (
        <View
          key={index}
          style={{
            width: `${Math.min(Math.max(share || 0, 0), 1) * 100}%`,
            backgroundColor: tones[tone].bar,
          }}
        />
      ))}
    </View>
  );
}

/** Names a colour of a meter or a chart. */
export function LegendEntry({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={styles.legend}>
      <View style={[styles.swatch, { backgroundColor: tones[tone].bar }]} />
      <AppText variant="caption">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    height: size.bar,
    overflow: 'hidden',
    borderRadius: radius.bar,
    backgroundColor: colors.rule,
  },
  legend: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  swatch: { width: size.bar, height: size.bar, borderRadius: radius.bar - space.xxs },
});
