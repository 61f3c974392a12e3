import { movementsApi, type Movement } from '@stewardry/contract/stock';
import type { Href } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, Facts, LeadCard, Loaded, Screen, Section, type Fact } from '@/components';
import { MovementTrail } from '@/features/purchases/PaperTrail';
import { useFormat } from '@/hooks';
import { useMovementWords } from './useMovementWords';

function documentOf({ refType, refId }: Movement): Href | false {
  if (refId === null) return false;
  return refType === 'count' ? `/counts/${refId}` : `/receipts/${refId}`;
}

function MovementPage({ movement }: { movement: Movement }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const format = useFormat();
  const words = useMovementWords();
  const levelIn = (id: string | null, name: string | null, qty: string | null): Fact | false =>
    name !== null &&
    qty !== null && {
      label: name,
      value: format.quantity(qty),
      figure: true,
      href: id !== null && `/warehouses/${id}`,
    };
  return (
    <>
      <LeadCard
        tag={movement.sku}
        title={words.what(movement)}
        subtitle={dotted(movement.itemName, words.where(movement))}
        figure={words.change(movement)}
        unit={movement.unit}
      />
      <Facts
        facts={[
          { label: t('item'), value: movement.itemName, href: `/items/${movement.itemId}` },
          { label: t('movement.document'), value: movement.refNumber, href: documentOf(movement) },
          { label: t('movement.reason'), value: movement.reason },
          { label: t('movement.by'), value: movement.byName },
          { label: t('common:date'), value: format.instant(movement.at) },
        ]}
      />
      <Section title={t('movement.afterwards')}>
        <Facts
          facts={[
            levelIn(movement.warehouseId, movement.warehouseName, movement.warehouseBalance),
            levelIn(movement.toWarehouseId, movement.toWarehouseName, movement.toWarehouseBalance),
            levelIn(null, t('movement.allWarehouses'), movement.balance),
          ]}
        />
      </Section>
      {movement.refId !== null && movement.refType !== 'count' && (
        <MovementTrail receiptId={movement.refId} />
      )}
    </>
  );
}

export function MovementDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('stock');
  const movement = useApiQuery(movementsApi.get, { params: { id } });
  return (
    <Screen title={t('movement')}>
      <Loaded query={movement}>{(loaded) => <MovementPage movement={loaded} />}</Loaded>
    </Screen>
  );
}
