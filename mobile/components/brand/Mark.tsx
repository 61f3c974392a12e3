import type { ReactNode } from 'react';
import Svg, { Path } from 'react-native-svg';
import { MARK_PATHS } from '@/constants/mark';

export function Mark({ size }: { size: number }): ReactNode {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      {MARK_PATHS.map((path) => (
        <Path key={path.d} {...path} strokeLinecap="round" strokeLinejoin="round" />
      ))}
    </Svg>
  );
}
