import { router, type Href } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, TextOrNode, Touchable } from '@/components';
import { radius, size, space } from '@/constants/theme';
import { useFormat } from '@/hooks';

export interface Figure {
  amount: string;
  /** The address of the lines behind it, or what opens them. */
  href: Href | (() => void);
}

interface FigureLinkProps extends Figure {
  /** What the figure is, for screen readers. */
  name: string;
  /** Names a lesser figure, which is set smaller. */
  caption?: string;
  /** Sets the caption before the figure, and not above it. */
  oneLine?: boolean;
  strong?: boolean;
}

export function FigureLink({
  amount,
  href,
  name,
  caption,
  oneLine,
  strong,
}: FigureLinkProps): ReactNode {
  const text = useFormat().amount(amount);
  return (
    <Touchable
      aria-label={`${name}: ${text}`}
      onPress={typeof href === 'function' ? href : () => router.push(href)}
      style={[styles.target, caption === undefined && styles.bare, oneLine && styles.oneLine]}
    >
      <TextOrNode variant="caption" ink="quiet" style={styles.text}>
        {caption}
      </TextOrNode>
      <AppText
        figure
        ink="link"
        variant={caption ? 'caption' : strong ? 'strong' : 'body'}
        style={styles.text}
      >
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    justifyContent: 'center',
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    borderRadius: radius.bar,
  },
  // These two reach into the row's padding, and make the row no taller.
  bare: { alignItems: 'flex-end', marginVertical: -space.md, paddingVertical: space.md },
  oneLine: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'flex-start',
    justifyContent: 'flex-start',
    columnGap: space.sm,
    marginVertical: -space.md,
    paddingVertical: space.md,
  },
  text: { maxWidth: '100%' },
});
