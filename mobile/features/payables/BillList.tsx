import { AGES, payablesApi, type Age } from '@stewardry/contract/payables';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, ChoiceChip, dotted, ListScreen, RecordChip } from '@/components';
import { useSupplierSource } from '@/features/suppliers/useSupplierSource';
import { useFormat } from '@/hooks';
import { AgePill, useAgeName } from './ages';

/** The orders that are still to settle, in the order in which they fall due. */
export function BillList({ views }: { views: ReactNode }): ReactNode {
  const { t } = useTranslation(['payables', 'suppliers']);
  const format = useFormat();
  const nameOf = useAgeName();
  const suppliers = useSupplierSource();
  const { age, supplierId } = useLocalSearchParams<{ age?: Age; supplierId?: string }>();
  const filters = (
    <>
      {views}
      <ChoiceChip
        label={t('age')}
        choices={anyOr(t('age.any'), AGES, nameOf)}
        value={age ?? null}
        onChange={(chosen) => router.setParams({ age: chosen ?? undefined })}
      />
      <RecordChip
        label={t('suppliers:supplier')}
        source={suppliers}
        value={supplierId ?? null}
        onChange={(supplier) => router.setParams({ supplierId: supplier?.id })}
      />
    </>
  );
  return (
    <ListScreen
      destination="payables"
      endpoint={payablesApi.bills}
      query={{ age, supplierId }}
      searchHint={t('bills.search')}
      filters={filters}
      filtered={Boolean(age ?? supplierId)}
      columns={[
        {
          title: t('suppliers:supplier'),
          slot: 'title',
          share: 1.8,
          cell: (bill) => bill.supplierName,
        },
        {
          title: t('order'),
          slot: 'subtitle',
          cell: ({ number }) => number,
          phoneCell: (bill) =>
            dotted(
              bill.number,
              bill.age !== 'credit' && t('invoice.due', { day: format.shortDay(bill.dueDate) }),
            ),
        },
        { title: t('invoice'), cell: (bill) => bill.invoiceNumber ?? t('notInvoiced') },
        {
          title: t('invoice.dueDate'),
          cell: (bill) => bill.age !== 'credit' && format.day(bill.dueDate),
        },
        { title: t('age'), slot: 'badge', share: 1.2, cell: (bill) => <AgePill age={bill.age} /> },
        { title: t('owed'), slot: 'value', cell: (bill) => format.amount(bill.owed) },
      ]}
      href={({ id }) => `/orders/${id}`}
      empty={{ icon: 'wallet-outline', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}
