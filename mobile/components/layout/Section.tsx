import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/constants/theme';
import type { Command } from '../controls/command';
import { TextButton } from '../controls/TextButton';
import { AppText } from '../text/AppText';
import { Stack } from './Stack';

interface SectionProps {
  title: string;
  action?: Command | false;
  children?: ReactNode;
}

export function Section({ title, action, children }: SectionProps): ReactNode {
  return (
    <View>
      <View style={styles.heading}>
        <AppText role="heading" aria-level={2} variant="section" style={styles.title}>
          {title}
        </AppText>
        {action && <TextButton {...action} />}
      </View>
      <Stack>{children}</Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: size.chip },
  title: { flex: 1 },
});
