import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText, Inline, Mark, Screen, useRoom } from '@/components';
import { size, space } from '@/constants/theme';
import { LanguageChips } from './LanguageChips';

interface WelcomeFrameProps {
  title: string;
  /** Under the mark, where that isn't the title. */
  heading?: string;
  lead: string;
  children: ReactNode;
}

/** The mark and a heading above each screen of signing in. */
export function WelcomeFrame({
  title,
  heading = title,
  lead,
  children,
}: WelcomeFrameProps): ReactNode {
  const { narrow } = useRoom();
  return (
    <Screen title={title} header={null} width="narrowPage">
      <View style={styles.middle}>
        <View style={styles.brand}>
          <Mark size={narrow ? size.button : size.tile} />
          <AppText role="heading" aria-level={1} variant="display" align="center">
            {heading}
          </AppText>
          <AppText ink="quiet" align="center" style={styles.lead}>
            {lead}
          </AppText>
        </View>
        {children}
      </View>
      <Inline centered>
        <LanguageChips />
      </Inline>
    </Screen>
  );
}

const styles = StyleSheet.create({
  middle: { flexGrow: 1, justifyContent: 'center', gap: space.md },
  brand: { alignItems: 'center', gap: space.xs, paddingBottom: space.lg },
  lead: { alignSelf: 'stretch' },
});
