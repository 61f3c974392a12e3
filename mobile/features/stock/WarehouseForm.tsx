import { warehousesApi, type Warehouse } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SheetForm, TextField, useApiForm } from '@/components';

interface WarehouseFormProps {
  warehouse?: Warehouse;
  typed?: string;
  onSaved: (warehouse: Warehouse) => void;
}

export function WarehouseForm({ warehouse, typed = '', onSaved }: WarehouseFormProps): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const form = useApiForm(warehouse ? warehousesApi.update : warehousesApi.create, {
    params: { id: warehouse?.id },
    version: warehouse?.version,
    defaults: { name: warehouse?.name ?? typed, location: warehouse?.location ?? '' },
    onSaved,
  });
  return (
    <SheetForm form={form}>
      <TextField
        form={form}
        name="name"
        label={t('common:name')}
        autoFocus={!warehouse}
        onSubmitEditing={() => form.setFocus('location')}
      />
      <TextField
        form={form}
        name="location"
        label={t('warehouse.location')}
        placeholder={t('optional')}
        onSubmitEditing={form.submit}
      />
    </SheetForm>
  );
}
