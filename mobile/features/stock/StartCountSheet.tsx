import { countsApi, warehousesApi, type Warehouse } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { Loaded, PickerField, Sheet, SheetForm, useApiForm } from '@/components';
import { useWarehouseSource } from './useWarehouseSource';

interface StartCountFormProps {
  /** The institution's warehouse, if it has just one. */
  only: Warehouse | undefined;
  onOpen: (countId: string) => void;
}

function StartCountForm({ only, onOpen }: StartCountFormProps): ReactNode {
  const { t } = useTranslation('stock');
  const warehouses = useWarehouseSource();
  const [openCountId, setOpenCountId] = useState(only?.openCountId);
  const form = useApiForm(countsApi.start, {
    defaults: { warehouseId: only?.id ?? null },
    onSaved: ({ id }) => onOpen(id),
  });
  const submit = openCountId
    ? { label: t('count.continue'), onPress: () => onOpen(openCountId) }
    : { label: t('count.start') };
  return (
    <SheetForm form={form} submit={submit}>
      <PickerField
        form={form}
        name="warehouseId"
        label={t('warehouse')}
        hint={t(openCountId ? 'count.alreadyOpen' : 'count.startHint')}
        source={warehouses}
        onPicked={(warehouse) => setOpenCountId(warehouse?.openCountId)}
      />
    </SheetForm>
  );
}

export function StartCountSheet({ onClose }: { onClose: () => void }): ReactNode {
  const { t } = useTranslation('stock');
  const warehouses = useApiQuery(warehousesApi.list, { query: { limit: 2 } });
  const open = (id: string): void => {
    onClose();
    router.push(`/counts/${id}`);
  };
  return (
    <Sheet title={t('count.start')} onClose={onClose}>
      <Loaded fresh query={warehouses}>
        {({ items }) => (
          <StartCountForm only={items.length === 1 ? items[0] : undefined} onOpen={open} />
        )}
      </Loaded>
    </Sheet>
  );
}
