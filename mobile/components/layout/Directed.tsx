import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { directionProps } from '@/device/page';
import { useRightToLeft } from '@/stores/preferences';

/** Lays its content out in the language's direction. The app's root and each sheet need one. */
export function Directed({ style, ...view }: ViewProps): ReactNode {
  const direction = directionProps(useRightToLeft() ? 'rtl' : 'ltr');
  return <View {...view} {...direction} style={[style, direction.style]} />;
}
