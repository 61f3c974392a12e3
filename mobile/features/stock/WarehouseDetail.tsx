import {
  countsApi,
  stockReportsApi,
  warehousesApi,
  type Warehouse,
} from '@stewardry/contract/stock';
import { router } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction, useApiQuery } from '@/api';
import {
  dotted,
  editCommand,
  goTo,
  LeadCard,
  ListScreen,
  Sheet,
  StatusPill,
  type Command,
} from '@/components';
import { useCan, useFormat, useOrg } from '@/hooks';
import { MovementButtons } from './MovementButtons';
import { useArchiving } from './useArchiving';
import { useItemStatus } from './useItemStatus';
import { WarehouseForm } from './WarehouseForm';

function WarehouseLead({ warehouse }: { warehouse: Warehouse }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const { id, name, location, archived, openCountId } = warehouse;
  const held = useApiQuery(stockReportsApi.value, { query: { warehouseId: id } }).data?.rows[0];
  const counting = openCountId !== null && (
    <StatusPill tone="warning" icon="clipboard-outline" label={t('warehouse.beingCounted')} />
  );
  return (
    <>
      <LeadCard
        title={name}
        status={archived ? <StatusPill tone="neutral" label={t('common:archived')} /> : counting}
        subtitle={dotted(
          location,
          held && t('warehouse.items', { count: held.items, qty: format.quantity(held.items) }),
        )}
        figure={held && format.money(held.value)}
      />
      {!archived && <MovementButtons warehouseId={id} />}
    </>
  );
}

function useCounting(warehouse: Warehouse | undefined): Command | false {
  const { t } = useTranslation('stock');
  const start = useAction(countsApi.start, { onSaved: ({ id }) => router.push(`/counts/${id}`) });
  if (!useCan('stock.write') || !warehouse || warehouse.archived) return false;
  const { id, openCountId } = warehouse;
  return {
    icon: 'clipboard-outline',
    label: t(openCountId ? 'count.continue' : 'count.start'),
    writes: true,
    onPress: () =>
      openCountId
        ? router.push(`/counts/${openCountId}`)
        : start.run({ body: { warehouseId: id } }),
  };
}

export function WarehouseDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const { currency } = useOrg();
  const warehouse = useApiQuery(warehousesApi.get, { params: { id } }).data;
  const [editing, setEditing] = useState(false);
  const archiving = useArchiving(warehousesApi.update, warehouse);
  const counting = useCounting(warehouse);
  const itemStatus = useItemStatus();
  const mayEdit = useCan('stock.write') && warehouse !== undefined;
  const mayReadMovements = useCan('stock.read');
  return (
    <>
      <ListScreen
        title={t('warehouse')}
        endpoint={warehousesApi.holdings}
        params={{ id }}
        searchHint={t('item.search')}
        lead={() => warehouse && <WarehouseLead warehouse={warehouse} />}
        columns={[
          { title: t('item'), slot: 'title', share: 2, cell: ({ name }) => name },
          { title: t('sku'), slot: 'subtitle', cell: ({ sku }) => sku },
          { title: t('common:status'), slot: 'badge', cell: itemStatus },
          {
            title: t('onHand'),
            slot: 'value',
            cell: ({ onHand, unit }) => `${format.quantity(onHand)} ${unit}`,
          },
          {
            title: t('valueIn', { currency }),
            slot: 'subtitle',
            figure: true,
            cell: ({ value }) => value && format.amount(value),
            phoneCell: ({ value }) => value && format.money(value),
          },
        ]}
        href={(holding) => `/items/${holding.id}`}
        menu={[
          mayEdit && editCommand(t('warehouse.edit'), () => setEditing(true)),
          counting,
          mayReadMovements && {
            icon: 'swap-horizontal-outline',
            label: t('common:nav.movements'),
            onPress: () => goTo('movements', { warehouseId: id }),
          },
          archiving,
        ]}
        empty={{
          icon: 'cube-outline',
          title: t('warehouse.bare.title'),
          message: t('warehouse.bare.message'),
        }}
      />
      {editing && (
        <Sheet title={t('warehouse.edit')} onClose={() => setEditing(false)}>
          <WarehouseForm warehouse={warehouse} onSaved={() => setEditing(false)} />
        </Sheet>
      )}
    </>
  );
}
