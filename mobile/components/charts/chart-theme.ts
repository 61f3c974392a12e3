import type { CartesianChartTheme } from 'react-native-chart-kit/v2';
import { colors, fontFamilies, surfaces, typeScale } from '@/constants/theme';

export const chartTheme: CartesianChartTheme = {
  background: colors.card,
  plotBackground: colors.card,
  grid: colors.rule,
  axis: colors.rule,
  text: colors.ink,
  mutedText: surfaces.card.quiet,
  typography: { fontFamily: fontFamilies.plex.regular, axisLabelSize: typeScale.tab.fontSize },
  tooltip: {
    background: colors.input,
    border: colors.outline,
    text: colors.ink,
    mutedText: surfaces.card.quiet,
  },
};

const SUFFIXES = ['', 'k', 'M', 'B', 'T'];

/** `40k`, for an axis. */
export function shortFigure(value: number): string {
  const thousands = Math.min(
    Math.floor(Math.log10(Math.max(Math.abs(value), 1)) / 3),
    SUFFIXES.length - 1,
  );
  return `${Number((value / 1000 ** thousands).toPrecision(3))}${SUFFIXES[thousands]}`;
}

const LETTER_WIDTH = 7.5;
const FEWEST_LETTERS = 9;

/** As many of a label's words as fit this width. */
export function shortLabel(label: string, width: number): string {
  const most = Math.max(Math.floor(width / LETTER_WIDTH), FEWEST_LETTERS);
  if (label.length <= most) return label;
  const wordsEnd = label.lastIndexOf(' ', most - 1);
  return `${label.slice(0, wordsEnd > most / 2 ? wordsEnd : most - 1)}…`;
}
