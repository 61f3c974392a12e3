import { orderAllows, ordersApi, type Order } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api';
import { dotted, Facts, LeadCard, LoadedScreen, Screen, Section } from '@/components';
import { CanWeAffordIt } from '@/features/budget/CanWeAffordIt';
import { OrderPayments } from '@/features/payables/OrderPayments';
import { useCan, useFormat } from '@/hooks';
import { OrderNotices } from './OrderNotices';
import { OrderLines, OrderStages } from './OrderProgress';
import { PaperTrail } from './PaperTrail';
import { PurchaseTimeline } from './PurchaseTimeline';
import { OrderPill } from './statuses';
import { useOrderCommands } from './useOrderCommands';

const MAIL_POLL_MS = 3000;

function OrderFacts({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const readsSuppliers = useCan('suppliers.read');
  const readsStock = useCan('stock.read');
  const readsAccounts = useCan('accounts.read');
  return (
    <Section title={t('details')}>
      <Facts
        facts={[
          {
            label: t('supplier'),
            value: order.supplierName,
            href: readsSuppliers && `/suppliers/${order.supplierId}`,
          },
          {
            label: t('order.deliverTo'),
            value: order.warehouseName,
            href: readsStock && `/warehouses/${order.warehouseId}`,
          },
          {
            label: t('expenseAccount'),
            value: order.expenseAccountName,
            href: readsAccounts && `/accounts/${order.expenseAccountId}`,
          },
          { label: t('common:department'), value: order.departmentName },
          order.mail?.status === 'sent' && { label: t('mail.to'), value: order.mail.to },
          { label: t('order.note'), value: order.note },
        ]}
      />
    </Section>
  );
}

function OrderPage({ order }: { order: Order }): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const buys = useCan('orders.write');
  const { sheet, ...commands } = useOrderCommands(order);
  const { id, dueDate, waitingFor } = order;
  const isOpen = orderAllows(order, 'cancel');
  // Reads the order again until its mail has gone or failed.
  useApiQuery(ordersApi.get, {
    params: { id },
    enabled: order.mail?.status === 'queued',
    refetchInterval: MAIL_POLL_MS,
  });
  return (
    <Screen title={t('order')} {...commands}>
      <LeadCard
        tag={order.number}
        status={<OrderPill order={order} />}
        title={order.supplierName}
        subtitle={dotted(
          t('order.to', { warehouse: order.warehouseName }),
          isOpen && dueDate && t('order.dueOn', { day: format.shortDay(dueDate) }),
        )}
        figure={format.money(order.total)}
      >
        <OrderStages order={order} />
      </LeadCard>
      <OrderNotices order={order} />
      <OrderPayments order={order} />
      {order.status === 'draft' && (order.mayDecide || buys) && <CanWeAffordIt orderId={id} />}
      <OrderLines order={order} />
      <PaperTrail trail={order.trail} />
      <OrderFacts order={order} />
      <PurchaseTimeline
        events={order.timeline}
        next={
          order.awaitingApproval && t('next.approvers', { names: waitingFor.join(t('next.or')) })
        }
      />
      {sheet}
    </Screen>
  );
}

export function OrderDetail({ id }: { id: string }): ReactNode {
  const { t } = useTranslation('purchases');
  const order = useApiQuery(ordersApi.get, { params: { id } });
  return (
    <LoadedScreen query={order} title={t('order')}>
      {(loaded) => <OrderPage order={loaded} />}
    </LoadedScreen>
  );
}
