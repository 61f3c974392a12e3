import {
  stockReportsApi,
  warehousesApi,
  type StockValue,
  type Warehouse,
} from '@stewardry/contract/stock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { IconBadge, ListScreen, Sheet, SplitView, useArchivedFilter } from '@/components';
import { useCan, useFormat, useOrg } from '@/hooks';
import { useReportLinks } from './useReportLinks';
import { WarehouseDetail } from './WarehouseDetail';
import { WarehouseForm } from './WarehouseForm';

function WarehouseList(): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const { currency } = useOrg();
  const archivedFilter = useArchivedFilter();
  const [adding, setAdding] = useState(false);
  const values = useApiQuery(stockReportsApi.value).data?.rows;
  const reportLinks = useReportLinks();
  const mayAdd = useCan('stock.write');
  const held =
    (describe: (row: StockValue['rows'][number]) => string) =>
    ({ id }: Warehouse): string | undefined => {
      const row = values?.find(({ warehouseId }) => warehouseId === id);
      return row && describe(row);
    };
  return (
    <>
      <ListScreen
        destination="warehouses"
        endpoint={warehousesApi.list}
        searchHint={t('warehouse.search')}
        {...archivedFilter}
        columns={[
          { title: '', slot: 'leading', cell: () => <IconBadge name="business-outline" /> },
          { title: t('common:name'), slot: 'title', share: 1.4, cell: ({ name }) => name },
          {
            title: t('warehouse.location'),
            slot: 'subtitle',
            share: 1.8,
            cell: ({ location }) => location,
          },
          {
            title: t('items'),
            slot: 'badge',
            figure: true,
            cell: held(({ items }) => format.quantity(items)),
            phoneCell: held(({ items }) =>
              t('warehouse.items', { count: items, qty: format.quantity(items) }),
            ),
          },
          {
            title: t('valueIn', { currency }),
            slot: 'value',
            cell: held(({ value }) => format.amount(value)),
            phoneCell: held(({ value }) => format.money(value)),
          },
        ]}
        href={({ id }) => `/warehouses/${id}`}
        menu={reportLinks}
        create={mayAdd && { label: t('warehouse.add'), onPress: () => setAdding(true) }}
        empty={{
          icon: 'business-outline',
          title: t('warehouse.empty.title'),
          message: t('warehouse.empty.message'),
        }}
      />
      {adding && (
        <Sheet title={t('warehouse.add')} onClose={() => setAdding(false)}>
          <WarehouseForm onSaved={() => setAdding(false)} />
        </Sheet>
      )}
    </>
  );
}

export function WarehousesScreen(): ReactNode {
  return <SplitView List={WarehouseList} Detail={WarehouseDetail} />;
}
