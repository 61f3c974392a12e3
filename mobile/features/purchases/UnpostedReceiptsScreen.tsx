import { unpostedReceiptsReport, type UnpostedReceipts } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, LeadCard, LongTable, ReportScreen } from '@/components';
import { DayChip, useDayInAddress } from '@/features/books/DayChip';
import { useFormat } from '@/hooks';
import { StandingPill } from './statuses';

function Unposted({ to, rows, total }: UnpostedReceipts): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const day = format.day(to);
  if (rows.length === 0) {
    return (
      <EmptyState
        icon="checkmark-done-outline"
        title={t('unposted.empty.title')}
        message={t('unposted.empty.message', { day })}
      />
    );
  }
  return (
    <>
      <LeadCard
        title={t('unposted.lead', { day })}
        subtitle={t('unposted.why')}
        figure={format.money(total)}
      />
      <LongTable
        items={rows}
        href={({ orderId }) => `/orders/${orderId}`}
        columns={[
          { title: t('order.column'), slot: 'title', cell: ({ number }) => number },
          {
            title: t('supplier'),
            slot: 'subtitle',
            share: 1.5,
            cell: ({ supplierName }) => supplierName,
          },
          {
            title: t('expenseAccount'),
            share: 1.4,
            cell: ({ expenseAccountName }) => expenseAccountName,
          },
          {
            title: t('unposted.lastDelivery'),
            slot: 'subtitle',
            cell: ({ lastReceivedOn }) => format.shortDay(lastReceivedOn),
          },
          {
            title: t('common:status'),
            slot: 'badge',
            cell: ({ postingReversed }) => (
              <StandingPill
                plain
                standing={postingReversed ? 'posting_reversed' : 'partially_received'}
              />
            ),
          },
          { title: t('unposted.value'), slot: 'value', cell: ({ value }) => format.amount(value) },
        ]}
      />
    </>
  );
}

export function UnpostedReceiptsScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  const to = useDayInAddress();
  return (
    <ReportScreen
      title={t('unposted')}
      report={unpostedReceiptsReport}
      query={{ to }}
      filters={<DayChip />}
    >
      {(reply) => <Unposted {...reply} />}
    </ReportScreen>
  );
}
