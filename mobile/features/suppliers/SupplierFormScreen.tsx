import { suppliersApi, type Supplier } from '@stewardry/contract/suppliers';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { FormScreen, goBack, LoadedScreen } from '@/components';
import { SupplierFields, useSupplierForm } from './SupplierForm';

export function SupplierFormScreen({ supplier }: { supplier?: Supplier }): ReactNode {
  const { t } = useTranslation('suppliers');
  const form = useSupplierForm({
    supplier,
    onSaved: ({ id }) =>
      supplier ? goBack(`/suppliers/${id}`) : router.replace(`/suppliers/${id}`),
  });
  return (
    <FormScreen title={t(supplier ? 'edit' : 'add')} form={form}>
      <SupplierFields form={form} />
    </FormScreen>
  );
}

export function EditSupplierScreen(): ReactNode {
  const { t } = useTranslation('suppliers');
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useApiQuery(suppliersApi.get, { params: { id } });
  return (
    <LoadedScreen fresh query={read} title={t('edit')}>
      {(supplier) => <SupplierFormScreen supplier={supplier} />}
    </LoadedScreen>
  );
}
