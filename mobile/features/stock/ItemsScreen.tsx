import { itemsApi, type ItemQuery } from '@stewardry/contract/stock';
import { router, useLocalSearchParams } from 'expo-router';
import { use, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Chips,
  choicesOf,
  ListScreen,
  RecordChip,
  SplitContext,
  SplitView,
} from '@/components';
import { usePrintListedLabels } from '@/features/barcodes/usePrintListedLabels';
import { useReorder } from '@/features/purchases/useReorder';
import { useCan, useFormat } from '@/hooks';
import { ItemDetail } from './ItemDetail';
import { useCodeLookup } from './useCodeLookup';
import { useItemStatus } from './useItemStatus';
import { useReportLinks } from './useReportLinks';
import { useWarehouseSource } from './useWarehouseSource';

const FILTERS = {
  goods: { service: false },
  low: { lowStock: true },
  services: { service: true },
  archived: { archived: true },
} satisfies Record<string, ItemQuery>;
const FILTER_NAMES = Object.keys(FILTERS) as (keyof typeof FILTERS)[];

function ItemList(): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const params = useLocalSearchParams<{ filter?: string; warehouseId?: string }>();
  const filter = FILTER_NAMES.find((name) => name === params.filter) ?? 'goods';
  const { warehouseId } = params;
  const query = { ...FILTERS[filter], warehouseId };
  const split = use(SplitContext);
  const lookUp = useCodeLookup(({ id }) => (split ? split.open(id) : router.push(`/items/${id}`)));
  const warehouses = useWarehouseSource();
  const itemStatus = useItemStatus();
  const printLabels = usePrintListedLabels(query);
  const reportLinks = useReportLinks();
  const reorder = useReorder();
  const mayAdd = useCan('items.write');

  return (
    <ListScreen
      destination="items"
      endpoint={itemsApi.list}
      query={query}
      searchHint={t('item.search')}
      onSearchSubmit={lookUp}
      filters={
        <>
          <Chips
            label={t('item.filter')}
            choices={choicesOf(FILTER_NAMES, (name) => t(`item.filter.${name}`))}
            value={filter}
            onChange={(name) => router.setParams({ filter: name })}
          />
          <RecordChip
            label={t('warehouse')}
            source={warehouses}
            value={warehouseId ?? null}
            onChange={(chosen) => router.setParams({ warehouseId: chosen?.id })}
          />
        </>
      }
      filtered={filter !== 'goods' || warehouseId !== undefined}
      lead={({ items }) =>
        filter === 'low' &&
        items.length > 0 && (
          <Button
            writes
            secondary
            icon="cart-outline"
            label={t('item.reorderAll')}
            pending={reorder.pending}
            onPress={() => reorder.run()}
          />
        )
      }
      columns={[
        { title: t('item'), slot: 'title', share: 2, cell: ({ name }) => name },
        { title: t('sku'), slot: 'subtitle', share: 1.2, cell: ({ sku }) => sku },
        { title: t('common:status'), slot: 'badge', share: 1.1, cell: itemStatus },
        {
          title: t('reorderLevel'),
          figure: true,
          spare: true,
          cell: ({ service, reorderLevel }) => !service && format.quantity(reorderLevel),
        },
        {
          title: t('onHand'),
          slot: 'value',
          cell: ({ service, inWarehouse, onHand, unit }) =>
            !service && `${format.quantity(inWarehouse ?? onHand)} ${unit}`,
        },
      ]}
      href={({ id }) => `/items/${id}`}
      menu={[
        {
          icon: 'pricetags-outline',
          label: t('item.printLabels'),
          writes: true,
          onPress: printLabels,
        },
        ...reportLinks,
      ]}
      create={mayAdd && { label: t('item.add'), onPress: () => router.push('/items/new') }}
      empty={{
        icon: 'cube-outline',
        title: t('item.empty.title'),
        message: t('item.empty.message'),
      }}
    />
  );
}

export function ItemsScreen(): ReactNode {
  return <SplitView List={ItemList} Detail={ItemDetail} />;
}
