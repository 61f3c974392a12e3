import { itemSupplyApi, type ItemSupply } from '@stewardry/contract/purchases';
import { useApiQuery } from '@/api';

/** What is requested and on order of an item. Undefined until it is known. */
export function useItemSupply(itemId: string | null | undefined): ItemSupply | undefined {
  return useApiQuery(itemSupplyApi.get, { params: { id: itemId ?? '' }, enabled: Boolean(itemId) })
    .data;
}
