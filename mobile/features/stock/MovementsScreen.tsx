import type { DayRange } from '@stewardry/contract';
import { MOVEMENT_KINDS, movementsApi } from '@stewardry/contract/stock';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  anyOr,
  Chip,
  ChoiceChip,
  dotted,
  IconBadge,
  ListScreen,
  PeriodChip,
  RecordChip,
  SplitView,
  useRoom,
} from '@/components';
import { useCan } from '@/hooks';
import { MovementDetail } from './MovementDetail';
import { useItemSource } from './useItemSource';
import { MOVEMENT_ICONS, useMovementWords } from './useMovementWords';
import { useReportLinks } from './useReportLinks';
import { useWarehouseSource } from './useWarehouseSource';

type MovementParams = Partial<Record<'kind' | 'itemId' | 'warehouseId' | 'refId', string>>;

function MovementList(): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const { itemId, warehouseId, refId, ...params } = useLocalSearchParams<MovementParams>();
  const kind = MOVEMENT_KINDS.find((known) => known === params.kind);
  const [period, setPeriod] = useState<DayRange | null>(null);
  const query = { kind, itemId, warehouseId, refId, ...period };
  const words = useMovementWords(warehouseId);
  const items = useItemSource({ goodsOnly: true });
  const warehouses = useWarehouseSource();
  const reportLinks = useReportLinks();
  const { narrow } = useRoom();
  const mayMove = useCan('stock.write');
  const kinds = anyOr(t('movement.allKinds'), MOVEMENT_KINDS, (value) =>
    t(`movement.done.${value}`),
  );

  const filters = (
    <>
      {refId !== undefined && (
        <Chip
          selected
          icon="close"
          label={t('movement.oneDocument')}
          onPress={() => router.setParams({ refId: undefined })}
        />
      )}
      <RecordChip
        label={t('item')}
        source={items}
        value={itemId ?? null}
        onChange={(chosen) => router.setParams({ itemId: chosen?.id })}
      />
      <RecordChip
        label={t('warehouse')}
        source={warehouses}
        value={warehouseId ?? null}
        onChange={(chosen) => router.setParams({ warehouseId: chosen?.id })}
      />
      <ChoiceChip
        label={t('movement.kind')}
        choices={kinds}
        value={kind ?? null}
        onChange={(chosen) => router.setParams({ kind: chosen ?? undefined })}
      />
      <PeriodChip offerAllTime value={period} onChange={setPeriod} />
    </>
  );

  return (
    <ListScreen
      destination="movements"
      endpoint={movementsApi.list}
      query={query}
      searchHint={t('movement.search')}
      filters={filters}
      filtered={Object.values(query).some(Boolean)}
      columns={[
        !narrow && {
          title: '',
          slot: 'leading',
          cell: (row) => <IconBadge name={MOVEMENT_ICONS[row.kind]} />,
        },
        { title: t('common:date'), share: 0.8, cell: words.day },
        {
          title: t('item'),
          slot: 'title',
          share: 1.7,
          cell: (row) => row.itemName,
          phoneCell: (row) => (itemId ? words.what(row) : row.itemName),
        },
        {
          title: t('movement'),
          slot: 'subtitle',
          share: 1.8,
          cell: (row) => dotted(words.what(row), row.reason),
          phoneCell: (row) =>
            itemId
              ? dotted(words.day(row), words.where(row), row.byName, row.reason)
              : dotted(words.day(row), words.what(row)),
        },
        { title: t('warehouse'), share: 1.1, spare: true, cell: words.where },
        { title: t('movement.by'), spare: true, cell: (row) => row.byName },
        { title: t('quantity'), slot: 'value', share: 0.7, cell: words.change },
        {
          title: t('movement.balance'),
          slot: 'badge',
          figure: true,
          share: 0.7,
          cell: words.balance,
          phoneCell: (row) => t('movement.leaves', { qty: words.balance(row) }),
        },
      ]}
      href={({ id }) => `/movements/${id}`}
      menu={reportLinks}
      create={mayMove && { label: t('movement.new'), onPress: () => router.push('/movements/new') }}
      empty={{
        icon: 'swap-horizontal-outline',
        title: t('movement.empty.title'),
        message: t('movement.empty.message'),
      }}
    />
  );
}

export function MovementsScreen(): ReactNode {
  return <SplitView List={MovementList} Detail={MovementDetail} />;
}
