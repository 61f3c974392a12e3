import type { ReactNode } from 'react';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { fontFamilies, typeScale, type TextVariant } from '@/constants/theme';
import { textEdge } from '@/device/page';
import { ARABIC, fromTheRight, PART_SEPARATOR } from '@/locales/direction';
import { useRightToLeft } from '@/stores/preferences';
import { breakWell } from './breakWell';
import { useSurface } from './surface';

// Headings start large, so the phone's text size setting enlarges them less.
const MOST_GROWTH: Partial<Record<TextVariant, number>> = {
  display: 1.25,
  title: 1.4,
  heading: 1.7,
};

export type Ink = 'text' | 'quiet' | 'link' | 'error';

interface Lettering {
  variant?: TextVariant;
  /** Digits of one width, for figures that stand in a column. */
  figure?: boolean;
  align?: 'start' | 'center' | 'end';
}

export interface AppTextProps extends TextProps, Lettering {
  ink?: Ink;
  /** For text on a fill of its own, such as a pill or a button. */
  color?: string;
}

export function useLettering({ variant = 'body', figure, align = 'start' }: Lettering): TextStyle {
  const rightToLeft = useRightToLeft();
  const { weight, fontSize, lineHeight } = typeScale[variant];
  const plex = figure === true || rightToLeft;
  return {
    fontFamily: fontFamilies[plex ? 'plex' : 'urbanist'][weight],
    // Plex looks larger than Urbanist at one size, and Arabic needs taller lines.
    fontSize: plex ? fontSize - 1 : fontSize,
    lineHeight: rightToLeft ? lineHeight + 3 : lineHeight,
    textAlign: align === 'center' ? align : textEdge(align, rightToLeft),
  };
}

export function AppText({
  variant = 'body',
  figure,
  align,
  ink = 'text',
  color,
  style,
  children,
  ...text
}: AppTextProps): ReactNode {
  // Urbanist has no Arabic, and the figures' typeface has.
  const holdsArabic = typeof children === 'string' && ARABIC.test(children);
  const lettering = useLettering({ variant, figure: figure === true || holdsArabic, align });
  const surface = useSurface();
  const rightToLeft = useRightToLeft();
  return (
    <Text
      maxFontSizeMultiplier={MOST_GROWTH[variant]}
      {...text}
      style={[lettering, { color: color ?? surface[ink] }, style]}
    >
      {typeof children === 'string'
        ? breakWell(
            rightToLeft ? fromTheRight(children) : children,
            text.numberOfLines !== undefined,
          )
        : children}
    </Text>
  );
}

/** Sets plain text as given, and leaves anything else as it is. */
export function TextOrNode({ children, ...text }: AppTextProps): ReactNode {
  if (children === '') return null;
  const isText = typeof children === 'string' || typeof children === 'number';
  return isText ? <AppText {...text}>{children}</AppText> : children;
}

/** Joins the parts of a subtitle, leaving out the blank ones. */
export function dotted(...parts: (string | null | undefined | false)[]): string {
  return parts.filter(Boolean).join(PART_SEPARATOR);
}
