import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import type { Command } from '../controls/command';
import { TextButton } from '../controls/TextButton';
import { Stack } from '../layout/Stack';
import { AppText, TextOrNode } from '../text/AppText';
import { Icon, type IconName } from '../text/Icon';
import { Surface } from '../text/surface';

type BannerTone = Exclude<Tone, 'brand'>;

const ICONS: Record<BannerTone, IconName> = {
  good: 'checkmark-circle',
  warning: 'warning',
  bad: 'alert-circle',
  neutral: 'information-circle',
};

interface BannerProps {
  tone: BannerTone;
  title: string;
  message?: string | null;
  icon?: IconName;
  action?: Command | false;
}

export function Banner({
  tone,
  title,
  message,
  icon = ICONS[tone],
  action,
}: BannerProps): ReactNode {
  const { text, fill } = tones[tone];
  return (
    <Surface value="card">
      <View
        role={tone === 'bad' ? 'alert' : 'status'}
        style={[styles.banner, { backgroundColor: fill }]}
      >
        <Icon name={icon} color={text} />
        <Stack grow gap="xxs">
          <AppText variant={message ? 'strong' : 'label'} color={text}>
            {title}
          </AppText>
          <TextOrNode variant="caption" color={text}>
            {message}
          </TextOrNode>
          {action && (
            <View style={styles.action}>
              <TextButton {...action} />
            </View>
          )}
        </Stack>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.input,
  },
  // The button's own padding would set it apart from the words above.
  action: {
    flexDirection: 'row',
    marginStart: -space.xs,
    marginTop: -space.xs,
    marginBottom: -space.sm,
  },
});
