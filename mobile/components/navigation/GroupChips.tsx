import type { Org } from '@stewardry/contract/institution';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DESTINATIONS,
  destinationsIn,
  TABS_BY_ROLE,
  type DestinationName,
  type GroupName,
} from '@/constants/destinations';
import { OrgContext, useIsDesk, useOrg } from '@/hooks';
import { ChipRow, Chips } from '../controls/Chips';
import { choicesOf } from '../controls/choices';
import { goTo } from './navigate';

const THIRDS = ['start', 'middle', 'end'] as const;

function withoutOwnTab(org: Org, group: GroupName): DestinationName[] {
  return destinationsIn(org, group).filter((name) => !TABS_BY_ROLE[org.role].includes(name));
}

/** The group under which a phone shows a destination: none if it has a tab of its own. */
export function useGroupOf(name: DestinationName | undefined): GroupName | undefined {
  const org = use(OrgContext);
  const isDesk = useIsDesk();
  const group = name && DESTINATIONS[name].group;
  if (!group || !org || isDesk) return undefined;
  const names = withoutOwnTab(org, group);
  return names.length > 1 && names.includes(name) ? group : undefined;
}

export function GroupChips({
  group,
  current,
}: {
  group: GroupName;
  current: DestinationName;
}): ReactNode {
  const { t } = useTranslation();
  const names = withoutOwnTab(useOrg(), group);
  const third = Math.floor(((names.indexOf(current) + 0.5) / names.length) * THIRDS.length);
  return (
    <ChipRow prominent reveal={THIRDS[third]}>
      <Chips
        label={t(`nav.${group}`)}
        choices={choicesOf(names, (name) => t(`nav.${name}`))}
        value={current}
        onChange={(name) => goTo(name)}
      />
    </ChipRow>
  );
}
