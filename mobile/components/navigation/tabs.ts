import type { Role } from '@stewardry/contract';
import { use } from 'react';
import {
  DESTINATIONS,
  TABS_BY_ROLE,
  type DestinationName,
  type GroupName,
} from '@/constants/destinations';
import { OrgContext, useIsDesk } from '@/hooks';

/** The tab that leads to a destination: its own, or its group's. */
export function tabOf(role: Role, name: DestinationName): DestinationName | GroupName | undefined {
  return TABS_BY_ROLE[role].find((tab) => tab === name || tab === DESTINATIONS[name].group);
}

/** Whether a phone reaches a destination by no tab, so that it needs a way back. */
export function useIsOffTabs(name: DestinationName | undefined): boolean {
  const org = use(OrgContext);
  return !useIsDesk() && org !== null && name !== undefined && !tabOf(org.role, name);
}
