import type { DayRange } from '@stewardry/contract';
import { stockUseReport, type StockUse } from '@stewardry/contract/stock';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LeadCard,
  PeriodChip,
  RecordTable,
  ReportScreen,
  useCurrentFiscalYear,
} from '@/components';
import { useFormat } from '@/hooks';
import { useValueColumns } from './useValueColumns';

function UseByDepartment({ from, to, rows, total }: StockUse): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const valueColumns = useValueColumns(rows, total);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="exit-outline"
        title={t('report.noUse.title')}
        message={t('report.noUse.message')}
      />
    );
  }
  return (
    <>
      <LeadCard
        title={t('report.useOf')}
        subtitle={t('report.useBasis')}
        figure={format.money(total)}
      />
      <RecordTable
        items={rows}
        href={({ departmentId }) => ({
          pathname: '/reports/stock-use-items',
          params: { from, to, ...(departmentId && { departmentId }) },
        })}
        columns={[
          {
            title: t('common:department'),
            slot: 'title',
            share: 1.6,
            cell: ({ departmentName }) => departmentName ?? t('report.noDepartment'),
          },
          {
            title: t('report.issues'),
            slot: 'subtitle',
            figure: true,
            cell: ({ issues }) => format.quantity(issues),
            phoneCell: ({ issues }) =>
              t('report.issueCount', { count: issues, qty: format.quantity(issues) }),
          },
          ...valueColumns,
        ]}
      />
    </>
  );
}

export function StockUseScreen(): ReactNode {
  const { t } = useTranslation('stock');
  const { from, to } = useCurrentFiscalYear();
  const [period, setPeriod] = useState<DayRange | null>({ from, to });
  return (
    <ReportScreen
      title={t('report.use')}
      report={stockUseReport}
      query={{ ...period }}
      filters={<PeriodChip value={period} onChange={setPeriod} />}
    >
      {(use) => <UseByDepartment {...use} />}
    </ReportScreen>
  );
}
