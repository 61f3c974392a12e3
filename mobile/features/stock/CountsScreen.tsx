import { COUNT_STATUSES, countsApi, type CountStatus } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Chips, ListScreen, PickerField, Sheet, SheetForm, useApiForm } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { CountStatusPill } from './CountStatusPill';
import { useWarehouseSource } from './useWarehouseSource';

function StartCountForm({ onOpen }: { onOpen: (id: string) => void }): ReactNode {
  const { t } = useTranslation('stock');
  const warehouses = useWarehouseSource();
  const [openCountId, setOpenCountId] = useState<string | null>();
  const form = useApiForm(countsApi.start, {
    defaults: { warehouseId: null as string | null },
    onSaved: ({ id }) => onOpen(id),
  });
  const submit = openCountId
    ? { label: t('count.continue'), onPress: () => onOpen(openCountId) }
    : { label: t('count.start') };
  return (
    <SheetForm form={form} submit={submit}>
      <PickerField
        form={form}
        name="warehouseId"
        label={t('warehouse')}
        hint={t(openCountId ? 'count.alreadyOpen' : 'count.startHint')}
        source={warehouses}
        onPicked={(warehouse) => setOpenCountId(warehouse?.openCountId)}
      />
    </SheetForm>
  );
}

export function CountsScreen(): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const [status, setStatus] = useState<CountStatus | null>(null);
  const [starting, setStarting] = useState(false);
  const mayStart = useCan('stock.write');
  const statuses = COUNT_STATUSES.map((value) => ({ value, label: t(`count.status.${value}`) }));
  const open = (id: string): void => {
    setStarting(false);
    router.push(`/counts/${id}`);
  };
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
            choices={[{ value: null, label: t('common:all') }, ...statuses]}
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
      {starting && (
        <Sheet title={t('count.start')} onClose={() => setStarting(false)}>
          <StartCountForm onOpen={open} />
        </Sheet>
      )}
    </>
  );
}
