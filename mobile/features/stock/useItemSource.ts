import { itemsApi, type Item } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import { dotted, type PickerSource } from '@/components';
import { useCan, useFormat } from '@/hooks';
import { AddItemForm, ProposeItemForm } from './ItemForm';

/** Goods and services, or with `goodsOnly` just what can be kept in a warehouse. */
export function useItemSource({ goodsOnly = false } = {}): PickerSource<Item> {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const mayAdd = useCan('items.write');
  return {
    list: itemsApi.list,
    get: itemsApi.get,
    query: goodsOnly ? { service: false } : undefined,
    label: ({ name }) => name,
    description: ({ sku, service, onHand, unit }) =>
      dotted(
        sku,
        service ? t('item.service') : t('item.inStock', { qty: format.quantity(onHand), unit }),
      ),
    add: mayAdd
      ? { label: t('item.add'), needs: 'items.write', Form: AddItemForm }
      : { label: t('item.propose'), needs: 'member', Form: ProposeItemForm },
  };
}
