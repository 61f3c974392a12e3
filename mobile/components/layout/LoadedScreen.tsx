import type { ComponentProps, ReactNode } from 'react';
import { Loaded } from '../feedback/Loaded';
import { Screen } from './Screen';

type LoadedScreenProps<Data> = Omit<ComponentProps<typeof Loaded<Data>>, 'frame'> & {
  title: string;
};

/** For a screen that is built from its record: until that is read, a plain one with this title. */
export function LoadedScreen<Data>({ title, ...loaded }: LoadedScreenProps<Data>): ReactNode {
  return <Loaded {...loaded} frame={(waiting) => <Screen title={title}>{waiting}</Screen>} />;
}
