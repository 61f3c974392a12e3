import { stockValueReport, type StockValue } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LeadCard, RecordTable, ReportScreen } from '@/components';
import { useFormat } from '@/hooks';
import { useValueColumns } from './useValueColumns';

function ValueByWarehouse({ day, rows, total }: StockValue): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const valueColumns = useValueColumns(rows, total);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="business-outline"
        title={t('warehouse.empty.title')}
        message={t('warehouse.bare.message')}
      />
    );
  }
  return (
    <>
      <LeadCard
        title={t('report.valueOf')}
        subtitle={t('report.valueBasis', { day: format.day(day) })}
        figure={format.money(total)}
      />
      <RecordTable
        items={rows}
        href={({ warehouseId }) => `/warehouses/${warehouseId}`}
        columns={[
          { title: t('warehouse'), slot: 'title', share: 1.6, cell: (row) => row.warehouseName },
          {
            title: t('items'),
            slot: 'subtitle',
            figure: true,
            cell: ({ items }) => format.quantity(items),
            phoneCell: ({ items }) =>
              t('warehouse.items', { count: items, qty: format.quantity(items) }),
          },
          ...valueColumns,
        ]}
      />
    </>
  );
}

export function StockValueScreen(): ReactNode {
  return (
    <ReportScreen report={stockValueReport}>
      {(value) => <ValueByWarehouse {...value} />}
    </ReportScreen>
  );
}
