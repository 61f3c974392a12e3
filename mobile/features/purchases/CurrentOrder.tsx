import { ordersApi, type Order } from '@stewardry/contract/purchases';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useApiQuery } from '@/api';
import { Loaded, Screen } from '@/components';

interface CurrentOrderProps {
  title: string;
  children: (order: Order) => ReactNode;
}

/** Gives a form the server's current copy of the order that the address names. */
export function CurrentOrder({ title, children }: CurrentOrderProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const order = useApiQuery(ordersApi.get, { params: { id } });
  return (
    <Loaded fresh query={order} frame={(waiting) => <Screen title={title}>{waiting}</Screen>}>
      {children}
    </Loaded>
  );
}
