import { suppliersApi, type Supplier } from '@stewardry/contract/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetForm, type AddFormProps, type PickerSource } from '@/components';
import { SupplierFields, useSupplierForm } from './SupplierForm';

function AddSupplierForm(props: AddFormProps<Supplier>): ReactNode {
  const form = useSupplierForm(props);
  return (
    <SheetForm form={form}>
      <SupplierFields form={form} />
    </SheetForm>
  );
}

export function useSupplierSource(): PickerSource<Supplier> {
  const { t } = useTranslation('suppliers');
  return {
    list: suppliersApi.list,
    get: suppliersApi.get,
    label: ({ name }) => name,
    description: ({ email, phone }) => email ?? phone ?? undefined,
    add: { label: t('add'), needs: 'suppliers.write', Form: AddSupplierForm },
  };
}
