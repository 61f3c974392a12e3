import { check, field } from '@stewardry/contract';
import { unpostedReceiptsReport, type UnpostedReceipts } from '@stewardry/contract/purchases';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  FieldFrame,
  LeadCard,
  MomentInput,
  RecordTable,
  ReportScreen,
} from '@/components';
import { useFormat, useToday } from '@/hooks';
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
      <RecordTable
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
  const today = useToday();
  const address = useLocalSearchParams<{ to?: string }>();
  const [day, setDay] = useState<string | null>(address.to ?? today);
  const asOf = (
    <FieldFrame label={t('unposted.asOf')}>
      <MomentInput mode="date" label={t('unposted.asOf')} value={day} onChange={setDay} />
    </FieldFrame>
  );
  return (
    <ReportScreen
      report={unpostedReceiptsReport}
      query={{ to: check(field.day, day).ok ? day : today }}
      filters={asOf}
    >
      {(reply) => <Unposted {...reply} />}
    </ReportScreen>
  );
}
