import type { ComponentProps, ReactNode } from 'react';
import { Loaded } from '../feedback/Loaded';
import { Screen, type ScreenProps } from './Screen';

type LoadedScreenProps<Data> = Omit<ComponentProps<typeof Loaded<Data>>, 'frame'> &
  Pick<ScreenProps, 'title' | 'width'>;

/** For a screen that is built from its record: until that is read, a plain one with this title. */
export function LoadedScreen<Data>({
  title,
  width,
  ...loaded
}: LoadedScreenProps<Data>): ReactNode {
  return (
    <Loaded {...loaded} frame={(waiting) => <Screen {...{ title, width }}>{waiting}</Screen>} />
  );
}
