import { DarkTheme, type Theme } from '@react-navigation/native';
// Imported by its other name, MD3LightTheme, the theme brings all of Paper into the bundle.
import { configureFonts, DefaultTheme, type MD3Theme } from 'react-native-paper';
import { colors, fontFamilies, surfaces, tones } from './theme';

export const paperTheme: MD3Theme = {
  ...DefaultTheme,
  fonts: configureFonts({
    config: { fontFamily: fontFamilies.urbanist.regular, letterSpacing: 0 },
  }),
  colors: {
    ...DefaultTheme.colors,
    primary: colors.green,
    onPrimary: colors.white,
    primaryContainer: tones.good.fill,
    secondary: colors.gold,
    secondaryContainer: colors.gold,
    background: colors.input,
    surface: colors.card,
    surfaceVariant: colors.rule,
    onSurface: colors.ink,
    onSurfaceVariant: surfaces.card.quiet,
    outline: colors.outline,
    outlineVariant: colors.rule,
    error: surfaces.card.error,
    inverseSurface: colors.outline,
    inverseOnSurface: colors.white,
    inversePrimary: colors.paleGold,
  },
};

export const navigationTheme: Theme = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    primary: colors.gold,
    background: colors.deepGreen,
    card: colors.green,
  },
};
