import { warehousesApi, type Warehouse } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import type { PickerSource } from '@/components';
import { WarehouseForm } from './WarehouseForm';

export function useWarehouseSource(): PickerSource<Warehouse> {
  const { t } = useTranslation('stock');
  return {
    list: warehousesApi.list,
    get: warehousesApi.get,
    label: ({ name }) => name,
    description: ({ location }) => location ?? undefined,
    add: { label: t('warehouse.add'), needs: 'stock.write', Form: WarehouseForm },
  };
}
