import type { PropsWithChildren, ReactNode } from 'react';

/** Holds a top-level screen. A phone puts away those out of view by itself. */
export function TabPage({ children }: PropsWithChildren): ReactNode {
  return children;
}
