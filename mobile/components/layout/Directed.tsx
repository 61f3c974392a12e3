import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { directionProps } from '@/device/page';
import { useRightToLeft } from '@/stores/preferences';

interface DirectedProps extends ViewProps {
  /** In place of the language's direction. */
  rightToLeft?: boolean;
}

/** Lays its content out in the language's direction. The app's root and each sheet need one. */
export function Directed({ rightToLeft, style, ...view }: DirectedProps): ReactNode {
  const byLanguage = useRightToLeft();
  const direction = directionProps((rightToLeft ?? byLanguage) ? 'rtl' : 'ltr');
  return <View {...view} {...direction} style={[style, direction.style]} />;
}
