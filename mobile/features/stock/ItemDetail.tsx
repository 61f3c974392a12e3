import { itemsApi, type ItemWithStock } from '@stewardry/contract/stock';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import {
  Button,
  dotted,
  editCommand,
  Facts,
  LeadCard,
  Loaded,
  Row,
  RowCard,
  Screen,
  Section,
} from '@/components';
import { usePrintLabels } from '@/features/barcodes/usePrintLabels';
import { useItemSupply } from '@/features/purchases/useItemSupply';
import { useReorder } from '@/features/purchases/useReorder';
import { useCan, useFormat } from '@/hooks';
import { ItemLevelChart, RecentMovements } from './ItemHistory';
import { MovementButtons } from './MovementButtons';
import { useArchiving } from './useArchiving';
import { useItemStatus } from './useItemStatus';

interface ItemProps {
  item: ItemWithStock;
}

function ItemLead({ item }: ItemProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const supply = useItemSupply(item.id);
  const reorder = useReorder();
  const itemStatus = useItemStatus();
  const heading = { tag: item.sku, status: itemStatus(item), title: item.name };
  if (item.service) return <LeadCard {...heading} />;

  const coming = (key: 'onOrder' | 'requested'): string | undefined =>
    supply && supply[key] !== '0'
      ? t(`item.${key}`, { qty: format.quantity(supply[key]) })
      : undefined;
  return (
    <LeadCard
      {...heading}
      subtitle={dotted(
        t('item.reorderAt', { qty: format.quantity(item.reorderLevel) }),
        supply && (coming('onOrder') ?? t('item.noneOnOrder')),
        coming('requested'),
      )}
      figure={format.quantity(item.onHand)}
      unit={item.unit}
      action={
        item.lowStock && (
          <Button
            writes
            label={t('item.reorder')}
            pending={reorder.pending}
            onPress={() => reorder.run([item.id])}
          />
        )
      }
    />
  );
}

function StockByWarehouse({ item }: ItemProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const mayOpen = useCan('stock.value');
  return (
    <Section title={t('item.byWarehouse')}>
      <RowCard>
        {item.stock.length === 0 && <Row title={t('item.nowhere')} />}
        {item.stock.map(({ warehouseId, warehouseName, location, onHand }) => (
          <Row
            key={warehouseId}
            title={warehouseName}
            subtitle={location}
            value={format.quantity(onHand)}
            href={mayOpen && `/warehouses/${warehouseId}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function OpenOrders({ item }: ItemProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const orders = useItemSupply(item.id)?.orders ?? [];
  if (orders.length === 0) return null;
  return (
    <Section title={t('item.openOrders')}>
      <RowCard>
        {orders.map(({ id, number, supplierName, dueDate, outstanding }) => (
          <Row
            key={id}
            icon="cart-outline"
            title={number}
            subtitle={dotted(supplierName, dueDate && format.shortDay(dueDate))}
            value={format.quantity(outstanding)}
            href={`/orders/${id}`}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function ItemPage({ item }: ItemProps): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const hasHistory = useCan('stock.read') && item.lastMovedAt !== null;
  return (
    <>
      <ItemLead item={item} />
      {!item.service && !item.archived && <MovementButtons itemId={item.id} />}
      {!item.service && <StockByWarehouse item={item} />}
      <OpenOrders item={item} />
      {hasHistory && <RecentMovements item={item} />}
      {hasHistory && <ItemLevelChart item={item} />}
      <Section title={t('item.details')}>
        <Facts
          facts={[
            { label: t('unit'), value: item.unit },
            { label: t('barcode'), value: item.barcode, figure: true },
            {
              label: t('lastPrice'),
              value: item.lastPrice && format.price(item.lastPrice),
              figure: true,
            },
          ]}
        />
      </Section>
    </>
  );
}

export function ItemDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const item = useApiQuery(itemsApi.get, { params: { id } });
  const archiving = useArchiving(itemsApi.update, item.data);
  const printLabels = usePrintLabels();
  const mayEdit = useCan('items.write') && item.data !== undefined;
  return (
    <Screen
      title={t('item')}
      actions={[mayEdit && editCommand(t('common:edit'), () => router.push(`/items/${id}/edit`))]}
      menu={[
        mayEdit && {
          icon: 'pricetag-outline',
          label: t('item.printLabel'),
          writes: true,
          onPress: () => printLabels([{ id }]),
        },
        archiving,
      ]}
    >
      <Loaded query={item}>{(loaded) => <ItemPage item={loaded} />}</Loaded>
    </Screen>
  );
}
