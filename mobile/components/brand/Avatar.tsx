import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, size as sizes } from '@/constants/theme';
import { AppText } from '../text/AppText';

const PUNCTUATION = /[!-/:-@[-`{-~–—«»“”]/g;
// Most Arabic family names and institutions begin with it.
const ARABIC_ARTICLE = /^ال(?=..)/;

function initials(name: string): string {
  const words = name.replace(PUNCTUATION, '').trim().split(/\s+/);
  const letters = words.map((word) => [...word.replace(ARABIC_ARTICLE, '')][0] ?? '');
  // The non-joiner keeps Arabic initials from reading as a word.
  return letters.slice(0, 2).join('\u200C').toUpperCase();
}

export function Avatar({ name, size = sizes.badge }: { name: string; size?: number }): ReactNode {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size }]}>
      <AppText
        variant={size >= sizes.emblem ? 'display' : 'pill'}
        color={colors.ink}
        allowFontScaling={false}
      >
        {initials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: sizes.outline,
    borderColor: colors.input,
    backgroundColor: colors.gold,
  },
});
