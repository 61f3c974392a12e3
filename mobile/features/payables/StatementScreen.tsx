import {
  statementLineTitle,
  supplierStatementReport,
  type SupplierStatement,
} from '@stewardry/contract/payables';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  LeadCard,
  LongTable,
  PeriodChip,
  ReportScreen,
  useCurrentFiscalYear,
} from '@/components';
import { usePeriodInAddress } from '@/features/books/addresses';
import { FigureStrip } from '@/features/books/FigureStrip';
import { useFormat, useSay } from '@/hooks';

function StatementLines({ lines }: Pick<SupplierStatement, 'lines'>): ReactNode {
  const { t } = useTranslation(['payables', 'books', 'common']);
  const say = useSay();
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
          title: say('payables.column.details'),
          slot: 'title',
          share: 1.4,
          cell: (line) => say(statementLineTitle(line)),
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
          phoneCell: ({ balance }) =>
            t('books:ledger.balanceAfter', { amount: format.amount(balance) }),
        },
      ]}
      href={({ orderId }) => `/orders/${orderId}`}
    />
  );
}

export function StatementScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const say = useSay();
  const format = useFormat();
  const [period, setPeriod] = usePeriodInAddress(useCurrentFiscalYear());
  return (
    <ReportScreen
      report={supplierStatementReport}
      params={{ id }}
      query={period ?? {}}
      filters={<PeriodChip offerAllTime value={period} onChange={setPeriod} />}
    >
      {({ supplierName, opening, closing, lines }) => (
        <>
          <LeadCard
            title={supplierName}
            subtitle={say('payables.statement.closing')}
            figure={format.money(closing)}
            action={<FigureStrip figures={[[say('payables.statement.opening'), opening]]} />}
          />
          <StatementLines lines={lines} />
        </>
      )}
    </ReportScreen>
  );
}
