import { can, dayIn, type Day, type Permission } from '@stewardry/contract';
import type { Org } from '@stewardry/contract/institution';
import { createContext, use } from 'react';
import { useMinute } from './useMinute';

export const OrgContext = createContext<Org | null>(null);

/** The active institution, and the user's place in it. */
export function useOrg(): Org {
  const org = use(OrgContext);
  if (!org) throw new Error('This screen needs an active institution');
  return org;
}

export function useCan(permission: Permission): boolean {
  return can(useOrg().role, permission);
}

/** Today in the institution's time zone. */
export function useToday(): Day {
  const { timeZone } = useOrg();
  return dayIn(timeZone, useMinute());
}
