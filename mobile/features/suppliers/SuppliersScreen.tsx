import { suppliersApi } from '@stewardry/contract/suppliers';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, ListScreen, SplitView, useArchivedFilter } from '@/components';
import { useCan } from '@/hooks';
import { SupplierDetail } from './SupplierDetail';

function SupplierList(): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  const mayWrite = useCan('suppliers.write');
  const archivedFilter = useArchivedFilter();
  return (
    <ListScreen
      destination="suppliers"
      endpoint={suppliersApi.list}
      searchHint={t('search')}
      {...archivedFilter}
      columns={[
        { title: '', slot: 'leading', cell: ({ name }) => <Avatar name={name} /> },
        { title: t('common:name'), slot: 'title', share: 1.5, cell: ({ name }) => name },
        {
          title: t('contactName'),
          slot: 'subtitle',
          cell: ({ contactName }) => contactName,
          phoneCell: ({ email, contactName }) => contactName ?? email,
        },
        { title: t('email'), share: 1.8, cell: ({ email }) => email },
        { title: t('taxNumber'), spare: true, cell: ({ taxNumber }) => taxNumber },
      ]}
      href={({ id }) => `/suppliers/${id}`}
      create={mayWrite && { label: t('add'), onPress: () => router.push('/suppliers/new') }}
      empty={{ icon: 'storefront-outline', title: t('empty.title'), message: t('empty.message') }}
    />
  );
}

export function SuppliersScreen(): ReactNode {
  return <SplitView List={SupplierList} Detail={SupplierDetail} />;
}
