import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { size, space } from '@/constants/theme';
import { useRoom } from '../layout/useRoom';
import { TextOrNode } from '../text/AppText';

export interface RowWordsProps {
  title: ReactNode;
  subtitle?: ReactNode;
  /** The figure at the end. */
  value?: ReactNode;
  /** A status pill or a small remark, under the figure. */
  badge?: ReactNode;
}

/** A row's words and figures. A long figure or pill drops under the words before it squeezes them. */
export function RowWords(props: RowWordsProps): ReactNode {
  const { fontScale, largeText, narrow } = useRoom();
  const title = <TextOrNode variant="strong">{props.title}</TextOrNode>;
  const subtitle = Boolean(props.subtitle) && (
    <TextOrNode variant="caption" ink="quiet">
      {props.subtitle}
    </TextOrNode>
  );
  const value = Boolean(props.value) && (
    <TextOrNode variant="strong" figure align="end" style={styles.bounded}>
      {props.value}
    </TextOrNode>
  );
  const badge = Boolean(props.badge) && (
    <TextOrNode variant="caption" ink="quiet" align="end" style={styles.bounded}>
      {props.badge}
    </TextOrNode>
  );
  const line = (words: ReactNode, end: ReactNode, style?: ViewStyle): ReactNode => (
    <View style={[styles.line, style]}>
      <View style={[styles.words, { flexBasis: size.textArea * fontScale }]}>{words}</View>
      {end && <View style={[styles.end, largeText && styles.endInLine]}>{end}</View>}
    </View>
  );

  // In pairs, a wide pill takes no room from the title, nor a long figure from the subtitle.
  const inPairs = subtitle && !largeText && (narrow ? value || badge : value && badge);
  if (inPairs) {
    return (
      <View style={styles.pairs}>
        {line(title, value, styles.topAligned)}
        {line(subtitle, badge)}
      </View>
    );
  }
  return line(
    <>
      {title}
      {subtitle}
    </>,
    (value || badge) && (
      <>
        {value}
        {badge}
      </>
    ),
    styles.fill,
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  pairs: { flex: 1, gap: space.xxs },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: space.md,
    rowGap: space.xxs,
  },
  topAligned: { alignItems: 'flex-start' },
  words: { flexGrow: 1, flexShrink: 1, gap: space.xxs },
  end: { alignItems: 'flex-end', gap: space.xs, maxWidth: '100%' },
  endInLine: {
    flexDirection: 'row-reverse',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  bounded: { maxWidth: '100%' },
});
