import { ORDER_FILTERS, orderAllows, ordersApi } from '@stewardry/contract/purchases';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { anyOr, Chips, ListScreen, RecordChip, SplitView } from '@/components';
import { useSupplierSource } from '@/features/suppliers/useSupplierSource';
import { useCan, useFormat, useOrg } from '@/hooks';
import { OrderDetail } from './OrderDetail';
import { OrderPill } from './statuses';

function OrderList(): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const { currency } = useOrg();
  const buys = useCan('orders.write');
  const receives = useCan('orders.receive');
  const supplierSource = useSupplierSource();
  const { supplierId, ...address } = useLocalSearchParams<{
    filter?: string;
    supplierId?: string;
  }>();
  const filter = ORDER_FILTERS.find((known) => known === address.filter);
  const filters = (
    <>
      {supplierId ? (
        <RecordChip
          label={t('supplier')}
          source={supplierSource}
          value={supplierId}
          onChange={(supplier) => router.setParams({ supplierId: supplier?.id })}
        />
      ) : null}
      <Chips
        label={t('order.filter')}
        choices={anyOr(t('common:all'), ORDER_FILTERS, (value) => t(`order.filter.${value}`))}
        value={filter ?? null}
        onChange={(chosen) => router.setParams({ filter: chosen ?? undefined })}
      />
    </>
  );
  return (
    <ListScreen
      destination="orders"
      title={t('orders')}
      endpoint={ordersApi.list}
      query={{ filter, supplierId }}
      searchHint={t('order.search')}
      filters={filters}
      filtered={filter !== undefined || supplierId !== undefined}
      menu={[
        {
          label: t('unposted'),
          icon: 'hourglass-outline',
          onPress: () => router.push('/reports/unposted-receipts'),
        },
      ]}
      columns={[
        {
          title: t('order.column'),
          slot: 'title',
          share: 1.25,
          cell: ({ number }) => number,
          phoneCell: ({ supplierName }) => supplierName,
        },
        {
          title: t('supplier'),
          slot: 'subtitle',
          share: 2,
          cell: ({ supplierName }) => supplierName,
          phoneCell: ({ number }) => number,
        },
        {
          title: t('order.due'),
          slot: 'subtitle',
          share: 1.1,
          cell: ({ dueDate }) => dueDate && format.shortDay(dueDate),
          phoneCell: (order) =>
            order.dueDate &&
            orderAllows(order, 'receive') &&
            t('order.dueOn', { day: format.shortDay(order.dueDate) }),
        },
        {
          title: t('common:status'),
          slot: 'badge',
          share: 1.3,
          cell: (order) => <OrderPill plain order={order} />,
        },
        filter === 'unpaid'
          ? {
              title: t('order.owedIn', { currency }),
              slot: 'value',
              cell: ({ owed }) => format.amount(owed),
              phoneCell: ({ owed }) => t('order.owed', { amount: format.money(owed) }),
            }
          : {
              title: t('order.totalIn', { currency }),
              slot: 'value',
              cell: ({ total }) => format.amount(total),
              phoneCell: ({ total }) => format.money(total),
            },
      ]}
      href={({ id }) => `/orders/${id}`}
      swipeActions={(order) => [
        receives &&
          orderAllows(order, 'receive') && {
            label: t('receive.short'),
            icon: 'download-outline',
            writes: true,
            onPress: () => router.push(`/orders/${order.id}/receive`),
          },
      ]}
      create={
        buys && {
          label: t('order.new'),
          onPress: () => router.push({ pathname: '/orders/new', params: { supplierId } }),
        }
      }
      empty={{
        icon: 'cart-outline',
        title: t('order.empty.title'),
        message: t(buys ? 'order.empty.message' : 'order.empty.readOnly'),
      }}
    />
  );
}

export function OrdersScreen(): ReactNode {
  return <SplitView List={OrderList} Detail={OrderDetail} />;
}
