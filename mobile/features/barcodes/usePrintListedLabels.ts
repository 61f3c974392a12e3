import { MAX_PAGE_SIZE } from '@stewardry/contract';
import { itemsApi, type ItemQuery, type ListedItem } from '@stewardry/contract/stock';
import { useTranslation } from 'react-i18next';
import { showFailure, useCall } from '@/api';
import { showToast } from '@/stores/overlays';
import { usePrintLabels } from './usePrintLabels';

/** Prints a label for every item that a query lists. */
export function usePrintListedLabels(query: ItemQuery): () => void {
  const { t } = useTranslation('stock');
  const call = useCall();
  const printLabels = usePrintLabels();
  async function readFrom(cursor: string | null): Promise<ListedItem[]> {
    const page = await call(itemsApi.list, { query: { ...query, cursor, limit: MAX_PAGE_SIZE } });
    return page.nextCursor ? [...page.items, ...(await readFrom(page.nextCursor))] : page.items;
  }
  return function print() {
    readFrom(null).then(
      (items) => (items.length > 0 ? printLabels(items) : showToast(t('item.noLabels'))),
      (error: unknown) => showFailure(error, print),
    );
  };
}
