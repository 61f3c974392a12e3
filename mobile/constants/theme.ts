export const colors = {
  green: '#015023',
  deepGreen: '#1C352D',
  softGreen: '#6FA37C',
  gold: '#DABC4E',
  brightGold: '#FACC15',
  paleGold: '#F0D878',
  amber: '#C99A16',
  red: '#B3261E',
  khaki: '#B8AE7C',
  white: '#FFFFFF',
  ink: '#16241B',
  card: '#F5EFD3',
  input: '#FEFBEA',
  outline: '#0B1F14',
  softOutline: '#7C8069',
  rule: '#DDD4AC',
  disabled: '#E2DCC0',
  sideBar: 'rgba(11, 31, 20, 0.35)',
  backdrop: 'rgba(11, 31, 20, 0.7)',
  skeleton: 'rgba(245, 239, 211, 0.14)',
  clear: 'transparent',
} as const;

/** What text and lines look like on the green ground and on a cream card. */
export const surfaces = {
  ground: {
    text: colors.white,
    quiet: '#CFE0D2',
    link: colors.paleGold,
    error: '#F8D2C8',
    border: '#8FB09A',
    pressed: 'rgba(255, 255, 255, 0.2)',
  },
  card: {
    text: colors.ink,
    quiet: '#55604F',
    link: colors.green,
    error: '#8F1D14',
    border: colors.softOutline,
    pressed: 'rgba(1, 80, 35, 0.14)',
  },
} as const;
export type SurfaceName = keyof typeof surfaces;

export const tones = {
  good: { text: '#0B4A22', fill: '#CFE6C8', bar: colors.green },
  warning: { text: '#5A3A00', fill: '#F6D679', bar: colors.amber },
  bad: { text: '#8F1D14', fill: '#F8D2C8', bar: colors.red },
  neutral: { text: '#3F4A3C', fill: '#E2DCC0', bar: colors.khaki },
  brand: { text: colors.paleGold, fill: colors.green, bar: colors.softGreen },
} as const;
export type Tone = keyof typeof tones;

export const space = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;

export const radius = { bar: 5, input: 12, card: 20, pill: 999 } as const;

export const size = {
  hairline: 1,
  outline: 2,
  bar: 10,
  smallIcon: 15,
  icon: 22,
  largeIcon: 40,
  chip: 36,
  badge: 40,
  target: 44,
  tab: 48,
  input: 50,
  button: 52,
  raisedTab: 66,
  emblem: 84,
  textArea: 104,
  tile: 96,
  field: 130,
  chart: 200,
  sideBar: 236,
  column: 320,
  phone: 370,
  detailPane: 420,
  narrowPage: 440,
  sheet: 520,
  table: 600,
  mediumPage: 620,
  page: 760,
  widePage: 1180,
  desk: 1024,
} as const;

export type Weight = 'regular' | 'medium' | 'bold';

export const typeScale = {
  display: { fontSize: 32, lineHeight: 40, weight: 'bold' },
  title: { fontSize: 24, lineHeight: 32, weight: 'bold' },
  heading: { fontSize: 19, lineHeight: 26, weight: 'bold' },
  section: { fontSize: 17, lineHeight: 24, weight: 'medium' },
  button: { fontSize: 17, lineHeight: 22, weight: 'bold' },
  strong: { fontSize: 16, lineHeight: 22, weight: 'bold' },
  body: { fontSize: 16, lineHeight: 22, weight: 'regular' },
  label: { fontSize: 15, lineHeight: 20, weight: 'medium' },
  caption: { fontSize: 14, lineHeight: 19, weight: 'regular' },
  pill: { fontSize: 13, lineHeight: 18, weight: 'bold' },
  tab: { fontSize: 12, lineHeight: 16, weight: 'medium' },
} as const satisfies Record<string, { fontSize: number; lineHeight: number; weight: Weight }>;
export type TextVariant = keyof typeof typeScale;

/** Urbanist has no Arabic and its digits differ in width, so Plex sets Arabic and figures. */
export const fontFamilies = {
  urbanist: {
    regular: 'Urbanist_500Medium',
    medium: 'Urbanist_600SemiBold',
    bold: 'Urbanist_700Bold',
  },
  plex: {
    regular: 'IBMPlexSansArabic_500Medium',
    medium: 'IBMPlexSansArabic_500Medium',
    bold: 'IBMPlexSansArabic_600SemiBold',
  },
} as const satisfies Record<string, Record<Weight, string>>;
