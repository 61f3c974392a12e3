import { translate, type DayRange } from '@stewardry/contract';
import {
  statementLineTitle,
  supplierStatementReport,
  type SupplierStatement,
} from '@stewardry/contract/payables';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  Facts,
  LongTable,
  PeriodChip,
  ReportScreen,
  useCurrentFiscalYear,
} from '@/components';
import { useFormat } from '@/hooks';
import { useLanguage } from '@/stores/preferences';

function StatementLines({ lines }: Pick<SupplierStatement, 'lines'>): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const language = useLanguage();
  const format = useFormat();
  if (lines.length === 0) {
    return (
      <EmptyState
        icon="reader-outline"
        title={t('statement.empty.title')}
        message={t('statement.empty.message')}
      />
    );
  }
  return (
    <LongTable
      items={lines}
      columns={[
        { title: t('common:date'), slot: 'subtitle', cell: ({ date }) => format.day(date) },
        {
          title: translate(language, 'payables.column.details'),
          slot: 'title',
          share: 1.4,
          cell: (line) => translate(language, statementLineTitle(line)),
        },
        { title: t('order'), slot: 'subtitle', cell: (line) => line.orderNumber },
        { title: t('invoice'), cell: (line) => line.invoiceNumber },
        { title: t('entry'), cell: (line) => line.entryNumber },
        { title: t('amount'), slot: 'value', cell: ({ amount }) => format.amount(amount) },
        {
          title: t('balance'),
          slot: 'badge',
          figure: true,
          cell: ({ balance }) => format.amount(balance),
        },
      ]}
      href={({ orderId }) => `/orders/${orderId}`}
    />
  );
}

export function StatementScreen(): ReactNode {
  const { t } = useTranslation('suppliers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const language = useLanguage();
  const format = useFormat();
  const { from, to } = useCurrentFiscalYear();
  const [period, setPeriod] = useState<DayRange | null>({ from, to });
  return (
    <ReportScreen
      report={supplierStatementReport}
      params={{ id }}
      query={period ?? {}}
      filters={<PeriodChip offerAllTime value={period} onChange={setPeriod} />}
    >
      {({ supplierName, opening, closing, lines }) => (
        <>
          <Facts
            facts={[
              { label: t('supplier'), value: supplierName, href: `/suppliers/${id}` },
              {
                label: translate(language, 'payables.statement.opening'),
                value: format.money(opening),
                figure: true,
              },
              {
                label: translate(language, 'payables.statement.closing'),
                value: format.money(closing),
                figure: true,
                strong: true,
              },
            ]}
          />
          <StatementLines lines={lines} />
        </>
      )}
    </ReportScreen>
  );
}
