import { ordersApi } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, goTo, Loaded, Row, RowCard, Section } from '@/components';
import { OrderPill } from '@/features/purchases/statuses';
import { useFormat } from '@/hooks';

const SHOWN_ON_PAGE = 5;

export function LatestOrders({ supplierId }: { supplierId: string }): ReactNode {
  const { t } = useTranslation(['suppliers', 'common']);
  const format = useFormat();
  const orders = useApiQuery(ordersApi.list, { query: { supplierId, limit: SHOWN_ON_PAGE } });
  const seeAll = { label: t('common:seeAll'), onPress: () => goTo('orders', { supplierId }) };
  return (
    <Section title={t('orders')} action={Boolean(orders.data?.nextCursor) && seeAll}>
      <Loaded query={orders}>
        {({ items }) => (
          <RowCard>
            {items.map((order) => (
              <Row
                key={order.id}
                title={order.number}
                subtitle={dotted(
                  format.shortDay(order.sentOn ?? format.dayOf(order.createdAt)),
                  order.departmentName,
                )}
                value={format.amount(order.total)}
                badge={<OrderPill order={order} />}
                href={`/orders/${order.id}`}
              />
            ))}
            {items.length === 0 && (
              <Row
                icon="cart-outline"
                title={t('orders.none')}
                subtitle={t('orders.none.detail')}
              />
            )}
          </RowCard>
        )}
      </Loaded>
    </Section>
  );
}
