import { use } from 'react';
import type { ViewStyle } from 'react-native';
import { colors, radius, size } from '@/constants/theme';
import { Surface } from '../text/surface';

/** The box of every input: heavy on the ground, light within a card. */
export function useInputFrame({ invalid = false, focused = false }): ViewStyle {
  const onCard = use(Surface) === 'card';
  const resting = onCard ? colors.softOutline : colors.outline;
  const active = onCard ? colors.green : colors.brightGold;
  return {
    backgroundColor: colors.input,
    borderRadius: radius.input,
    borderWidth: onCard && !focused && !invalid ? size.hairline : size.outline,
    borderColor: focused ? active : invalid ? colors.red : resting,
  };
}
