import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size, space, tones } from '@/constants/theme';
import { Card } from '../layout/Card';
import { AppText, TextOrNode } from '../text/AppText';
import { Icon } from '../text/Icon';
import type { StatusLook } from './StatusPill';

export interface TimelineStep extends StatusLook {
  title: string;
  /** Who and when. */
  subtitle?: string;
  note?: string | null;
}

/** What has happened to a record, oldest first. */
export function Timeline({ steps }: { steps: readonly TimelineStep[] }): ReactNode {
  return (
    <Card>
      <View role="list">
        {steps.map(({ title, subtitle, note, tone, icon = 'checkmark' }, index) => {
          const continues = index < steps.length - 1;
          return (
            <View key={index} role="listitem" style={styles.step}>
              <View style={styles.rail}>
                <View style={[styles.dot, { backgroundColor: tones[tone].fill }]}>
                  <Icon name={icon} size={size.smallIcon} color={tones[tone].text} />
                </View>
                {continues && <View style={styles.thread} />}
              </View>
              <View style={[styles.words, continues && styles.spaced]}>
                <AppText variant="strong">{title}</AppText>
                <TextOrNode variant="caption" ink="quiet">
                  {subtitle}
                </TextOrNode>
                <TextOrNode>{note}</TextOrNode>
              </View>
            </View>
          );
        })}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: space.md },
  rail: { alignItems: 'center' },
  dot: {
    width: space.xxl,
    height: space.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  thread: { flex: 1, width: size.outline, backgroundColor: colors.rule },
  words: { flex: 1, gap: space.xxs, paddingTop: space.xxs },
  spaced: { paddingBottom: space.lg },
});
