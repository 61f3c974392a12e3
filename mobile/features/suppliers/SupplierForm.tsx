import {
  suppliersApi,
  USUAL_PAYMENT_TERMS_DAYS,
  type Supplier,
} from '@stewardry/contract/suppliers';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldRow, NumberField, TextField, useApiForm, type ApiForm } from '@/components';

type SupplierValues = Record<
  'name' | 'contactName' | 'email' | 'phone' | 'address' | 'taxNumber',
  string
> & { paymentTermsDays: string | null };

interface SupplierFormOptions {
  supplier?: Supplier;
  typed?: string;
  onSaved: (supplier: Supplier) => void;
}

export function useSupplierForm({
  supplier,
  typed = '',
  onSaved,
}: SupplierFormOptions): ApiForm<SupplierValues> {
  return useApiForm(supplier ? suppliersApi.update : suppliersApi.create, {
    params: { id: supplier?.id },
    version: supplier?.version,
    defaults: {
      name: supplier?.name ?? typed,
      contactName: supplier?.contactName ?? '',
      email: supplier?.email ?? '',
      phone: supplier?.phone ?? '',
      address: supplier?.address ?? '',
      taxNumber: supplier?.taxNumber ?? '',
      paymentTermsDays: supplier?.paymentTermsDays?.toString() ?? null,
    },
    onSaved,
  });
}

export function SupplierFields({ form }: { form: ApiForm<SupplierValues> }): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  return (
    <>
      <TextField form={form} name="name" label={t('common:name')} />
      <TextField form={form} name="contactName" label={t('contactName')} />
      <TextField
        form={form}
        name="email"
        kind="email"
        autoComplete="off"
        label={t('email')}
        hint={t('email.hint')}
      />
      <TextField form={form} name="phone" kind="phone" autoComplete="off" label={t('phone')} />
      <TextField form={form} name="address" label={t('address')} multiline />
      <FieldRow>
        <TextField form={form} name="taxNumber" kind="code" label={t('taxNumber')} />
        <NumberField
          form={form}
          name="paymentTermsDays"
          label={t('terms')}
          hint={t('terms.hint', { days: USUAL_PAYMENT_TERMS_DAYS })}
        />
      </FieldRow>
    </>
  );
}
