import { useIsFocused } from '@react-navigation/native';
import type { CSSProperties, PropsWithChildren, ReactNode } from 'react';

const IN_VIEW: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: '1 1 0px',
  contain: 'strict',
};

// Either way it is out of the keyboard's reach, but only the first keeps its layout for the return.
const PUT_AWAY: CSSProperties = CSS.supports('content-visibility', 'hidden')
  ? { ...IN_VIEW, contentVisibility: 'hidden' }
  : { display: 'none' };

export function TabPage({ children }: PropsWithChildren): ReactNode {
  return <div style={useIsFocused() ? IN_VIEW : PUT_AWAY}>{children}</div>;
}
