import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type Tone } from '@/constants/theme';
import type { Command } from '../controls/command';
import { TextButton } from '../controls/TextButton';
import { Inline, Stack } from '../layout/Stack';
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
          <AppText variant="label" color={text}>
            {title}
          </AppText>
          <TextOrNode variant="caption" color={text}>
            {message}
          </TextOrNode>
          {action && (
            <Inline>
              <TextButton {...action} />
            </Inline>
          )}
        </Stack>
      </View>
    </Surface>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    borderRadius: radius.input,
  },
});
