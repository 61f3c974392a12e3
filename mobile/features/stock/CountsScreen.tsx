import { COUNT_STATUSES, countsApi, type CountStatus } from '@stewardry/contract/stock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Chips, ListScreen } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { CountStatusPill } from './CountStatusPill';
import { StartCountSheet } from './StartCountSheet';

export function CountsScreen(): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const [status, setStatus] = useState<CountStatus | null>(null);
  const [starting, setStarting] = useState(false);
  const mayStart = useCan('stock.write');
  return (
    <>
      <ListScreen
        destination="counts"
        endpoint={countsApi.list}
        query={{ status }}
        searchHint={t('count.search')}
        filters={
          <Chips
            label={t('common:status')}
            choices={anyOr(t('common:all'), COUNT_STATUSES, (value) => t(`count.status.${value}`))}
            value={status}
            onChange={setStatus}
          />
        }
        filtered={status !== null}
        columns={[
          { title: t('warehouse'), slot: 'title', share: 1.6, cell: (row) => row.warehouseName },
          { title: t('count'), slot: 'subtitle', cell: (row) => row.number },
          {
            title: t('count.started'),
            slot: 'subtitle',
            cell: (row) => format.shortDay(format.dayOf(row.startedAt)),
          },
          {
            title: t('common:status'),
            slot: 'badge',
            cell: (row) => <CountStatusPill status={row.status} />,
          },
          {
            title: t('count.counted'),
            figure: true,
            cell: (row) => format.quantity(row.countedLines),
          },
          {
            title: t('count.filter.differences'),
            figure: true,
            cell: (row) => format.quantity(row.differingLines),
          },
        ]}
        href={({ id }) => `/counts/${id}`}
        create={mayStart && { label: t('count.start'), onPress: () => setStarting(true) }}
        empty={{
          icon: 'clipboard-outline',
          title: t('count.empty.title'),
          message: t('count.empty.message'),
        }}
      />
      {starting && <StartCountSheet onClose={() => setStarting(false)} />}
    </>
  );
}
