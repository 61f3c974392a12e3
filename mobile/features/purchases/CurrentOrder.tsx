import {
  orderAllows,
  ordersApi,
  orderStage,
  type Order,
  type OrderAction,
} from '@stewardry/contract/purchases';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { EmptyState, LoadedScreen, Screen } from '@/components';
import { useSay } from '@/hooks';

interface CurrentOrderProps {
  title: string;
  /** What the form will do. */
  action: OrderAction;
  children: (order: Order) => ReactNode;
}

function IfAllowed({
  order,
  title,
  action,
  children,
}: CurrentOrderProps & { order: Order }): ReactNode {
  const { t } = useTranslation('purchases');
  const say = useSay();
  // Once the form is shown it stays: it holds the user's input.
  const [wasAllowed] = useState(orderAllows(order, action));
  if (wasAllowed || orderAllows(order, action)) return children(order);
  const { id, number } = order;
  const stage = orderStage(order);
  return (
    <Screen title={title}>
      <EmptyState
        icon="cart-outline"
        title={t(`status.${stage}`)}
        message={say(`purchases.order.is.${stage}`, { number })}
        action={{ label: t('order.open'), onPress: () => router.replace(`/orders/${id}`) }}
      />
    </Screen>
  );
}

/** Gives a form the server's current copy of the order that the address names. */
export function CurrentOrder(props: CurrentOrderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const read = useApiQuery(ordersApi.get, { params: { id } });
  return (
    <LoadedScreen fresh query={read} title={props.title}>
      {(order) => <IfAllowed {...props} order={order} />}
    </LoadedScreen>
  );
}
