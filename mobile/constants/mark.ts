import { colors } from './theme';

/** The mark, an arcade under a pediment, as SVG paths in a square of 100. */
export const MARK_PATHS = [
  { d: 'M50 6 92 33H8Z', fill: colors.gold, stroke: colors.gold, strokeWidth: 4 },
  {
    d: 'M19 78V55a10.33 10.33 0 0 1 20.67 0v23V55a10.33 10.33 0 0 1 20.66 0v23V55A10.33 10.33 0 0 1 81 55v23',
    fill: 'none',
    stroke: colors.card,
    strokeWidth: 5.5,
  },
  { d: 'M9 90H91', fill: 'none', stroke: colors.gold, strokeWidth: 7 },
] as const;
