import type { DayRange } from '@stewardry/contract';
import {
  ACTIVITY_MODULES,
  activityApi,
  type Activity,
  type ActivityModule,
} from '@stewardry/contract/institution';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Avatar, ChoiceChip, ListScreen, PeriodChip, RecordChip } from '@/components';
import { useFormat } from '@/hooks';
import { ActivitySheet } from './ActivitySheet';
import { memberSource } from './member-source';

const pastAndPresentMembers = { ...memberSource, query: { withRemoved: true } };

export function ActivityScreen(): ReactNode {
  const { t } = useTranslation('institution');
  const format = useFormat();
  const { memberId } = useLocalSearchParams<{ memberId?: string }>();
  const [module, setModule] = useState<ActivityModule | null>(null);
  const [period, setPeriod] = useState<DayRange | null>(null);
  const [opened, setOpened] = useState<Activity>();
  const modules = anyOr(t('activity.allModules'), ACTIVITY_MODULES, (name) => t(`module.${name}`));
  const filters = (
    <>
      <RecordChip
        label={t('activity.person')}
        source={pastAndPresentMembers}
        value={memberId ?? null}
        onChange={(member) => router.setParams({ memberId: member?.id })}
      />
      <ChoiceChip
        label={t('activity.module')}
        choices={modules}
        value={module}
        onChange={setModule}
      />
      <PeriodChip offerAllTime value={period} onChange={setPeriod} />
    </>
  );
  return (
    <>
      <ListScreen
        destination="activity"
        endpoint={activityApi.list}
        query={{ memberId, module, ...period }}
        searchHint={t('activity.search')}
        filters={filters}
        filtered={Boolean(memberId ?? module ?? period)}
        columns={[
          { title: '', slot: 'leading', cell: ({ memberName }) => <Avatar name={memberName} /> },
          { title: t('activity.what'), slot: 'title', share: 3, cell: ({ text }) => text },
          { title: t('activity.person'), slot: 'subtitle', cell: ({ memberName }) => memberName },
          {
            title: t('activity.module'),
            share: 0.8,
            cell: (entry) => modules.find(({ value }) => value === entry.module)?.label,
          },
          {
            title: t('activity.when'),
            slot: 'subtitle',
            share: 1.2,
            cell: ({ at }) => format.instant(at),
          },
        ]}
        onPress={setOpened}
        empty={{
          icon: 'footsteps-outline',
          title: t('activity.empty.title'),
          message: t('activity.empty.message'),
        }}
      />
      {opened && <ActivitySheet entry={opened} onClose={() => setOpened(undefined)} />}
    </>
  );
}
