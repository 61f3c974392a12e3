import { kpisApi, type Kpi } from '@stewardry/contract/performance';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconBadge, ListScreen, useArchivedFilter } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { KpiSheet } from './KpiSheet';

/** `views` are the chips that lead to the screen's other views. */
export function KpiList({ views }: { views: ReactNode }): ReactNode {
  const { t } = useTranslation(['performance', 'common']);
  const format = useFormat();
  const mayDefine = useCan('kpis.write');
  const archived = useArchivedFilter();
  const [adding, setAdding] = useState(false);
  const openNew = ({ id }: Kpi): void => {
    setAdding(false);
    router.push(`/performance/${id}`);
  };
  return (
    <>
      <ListScreen
        destination="performance"
        endpoint={kpisApi.list}
        {...archived}
        searchHint={t('kpi.search')}
        filters={
          <>
            {views}
            {archived.filters}
          </>
        }
        columns={[
          { title: '', slot: 'leading', cell: () => <IconBadge name="trending-up" /> },
          { title: t('kpi.title'), slot: 'title', share: 2, cell: ({ name }) => name },
          { title: t('common:period'), slot: 'subtitle', cell: (kpi) => t(`period.${kpi.period}`) },
          {
            title: t('kpi.appliesTo'),
            slot: 'subtitle',
            cell: ({ departmentName }) => departmentName ?? t('kpi.everyone'),
          },
          { title: t('kpi.target'), slot: 'value', cell: ({ target }) => format.quantity(target) },
          { title: t('kpi.unit'), slot: 'badge', cell: ({ unit }) => unit },
        ]}
        href={({ id }) => `/performance/${id}`}
        create={mayDefine && { label: t('kpi.add'), onPress: () => setAdding(true) }}
        empty={{
          icon: 'trending-up',
          title: t('kpi.empty.title'),
          message: t(mayDefine ? 'kpi.empty.message' : 'kpi.empty.askHr'),
        }}
      />
      {adding && <KpiSheet onSaved={openNew} onClose={() => setAdding(false)} />}
    </>
  );
}
