import type { ReactNode } from 'react';
import { Circle, G, Text } from 'react-native-svg';
import { colors, fontFamilies, size, space, typeScale } from '@/constants/theme';

interface LabelledDotProps {
  x: number;
  y: number;
  label?: string;
  /** Which part of the label stands over the dot. At an edge, it has to lean inwards. */
  anchor: 'start' | 'middle' | 'end';
  /** For a dip, where the line would cross a label above it. */
  below: boolean;
}

/** A point of a line chart, with its value written beside it. */
export function LabelledDot({ x, y, label, anchor, below }: LabelledDotProps): ReactNode {
  const lettering = {
    x,
    y: below ? y + space.xl : y - space.md,
    textAnchor: anchor,
    fontFamily: fontFamilies.plex.bold,
    fontSize: typeScale.tab.fontSize,
  };
  return (
    <G>
      <Circle cx={x} cy={y} r={size.bar / 2} fill={colors.green} stroke={colors.card} />
      {label !== undefined && (
        <>
          {/* A halo, so that the label reads where a line runs behind it. */}
          <Text {...lettering} stroke={colors.card} strokeWidth={space.xs} strokeLinejoin="round">
            {label}
          </Text>
          <Text {...lettering} fill={colors.ink}>
            {label}
          </Text>
        </>
      )}
    </G>
  );
}
