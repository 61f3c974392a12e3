import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones, type Tone } from '@/constants/theme';
import { AppText } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';

export interface StatusLook {
  tone: Tone;
  icon?: IconName;
}

export function StatusPill({ label, tone, icon }: StatusLook & { label: string }): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: fill }]}>
      {icon && <Icon name={icon} size={size.smallIcon} color={text} />}
      <AppText variant="pill" color={text} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    maxWidth: '100%',
    paddingHorizontal: space.sm + space.xxs,
    paddingVertical: space.xxs,
    borderRadius: radius.input,
  },
  label: { flexShrink: 1 },
});
