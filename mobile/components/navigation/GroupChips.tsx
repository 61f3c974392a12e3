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
import { goTo } from './navigate';

/** The group under which a phone shows a destination: none if it has a tab of its own. */
export function useGroupOf(name: DestinationName | undefined): GroupName | undefined {
  const org = use(OrgContext);
  const isDesk = useIsDesk();
  const group = name && DESTINATIONS[name].group;
  if (!group || !org || isDesk || TABS_BY_ROLE[org.role].includes(name)) return undefined;
  return destinationsIn(org, group).length > 1 ? group : undefined;
}

export function GroupChips({
  group,
  current,
}: {
  group: GroupName;
  current: DestinationName;
}): ReactNode {
  const { t } = useTranslation();
  const names = destinationsIn(useOrg(), group);
  const choices = names.map((name) => ({ value: name, label: t(`nav.${name}`) }));
  return (
    <ChipRow showEnd={names.indexOf(current) >= names.length / 2}>
      <Chips
        label={t(`nav.${group}`)}
        choices={choices}
        value={current}
        onChange={(name) => goTo(name)}
      />
    </ChipRow>
  );
}
