import { Children, type ComponentProps, type ReactNode } from 'react';
import { space } from '@/constants/theme';
import type { Stack } from '../layout/Stack';

/** As blocks, since a browser lays out every line of a flex column again for each key typed in one. */
export function LineStack({ gap = 'md', children }: ComponentProps<typeof Stack>): ReactNode {
  const line = {
    display: 'flex',
    flexDirection: 'column',
    gap: space[gap],
    paddingTop: space[gap],
  } as const;
  return (
    <div style={{ marginTop: -space[gap] }}>
      {Children.map(children, (child) => child && <div style={line}>{child}</div>)}
    </div>
  );
}
