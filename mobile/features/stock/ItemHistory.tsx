import { itemsApi, movementsApi, type Item } from '@stewardry/contract/stock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, goTo, LineChartCard, Loaded, Row, RowCard, Section } from '@/components';
import { useFormat } from '@/hooks';
import { MOVEMENT_ICONS, useMovementWords } from './useMovementWords';

const RECENT_MOVEMENTS = 5;

export function RecentMovements({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation(['stock', 'common']);
  const words = useMovementWords();
  const movements = useApiQuery(movementsApi.list, {
    query: { itemId: item.id, limit: RECENT_MOVEMENTS },
  });
  return (
    <Section
      title={t('common:nav.movements')}
      action={{ label: t('common:seeAll'), onPress: () => goTo('movements', { itemId: item.id }) }}
    >
      <Loaded query={movements}>
        {({ items }) => (
          <RowCard>
            {items.map((movement) => (
              <Row
                key={movement.id}
                icon={MOVEMENT_ICONS[movement.kind]}
                title={words.what(movement)}
                subtitle={dotted(words.day(movement), words.where(movement), movement.reason)}
                value={words.change(movement)}
                badge={t('movement.leaves', { qty: words.balance(movement) })}
                href={`/movements/${movement.id}`}
              />
            ))}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}

export function ItemLevelChart({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation('stock');
  const format = useFormat();
  const history = useApiQuery(itemsApi.history, { params: { id: item.id } });
  return (
    <Loaded query={history}>
      {({ points }) => (
        <LineChartCard
          stepped
          title={t('item.level')}
          level={{ label: t('reorderLevel'), value: Number(item.reorderLevel) }}
          points={points.map(({ day, onHand }) => ({
            label: format.day(day, 'd MMM'),
            value: Number(onHand),
          }))}
        />
      )}
    </Loaded>
  );
}
