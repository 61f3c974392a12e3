import { requestsApi, type Order, type PurchaseRequest } from '@stewardry/contract/purchases';
import { warehousesApi } from '@stewardry/contract/stock';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiQuery } from '@/api';
import { Banner, FieldRow, LoadedScreen, MomentField, PickerField, TextField } from '@/components';
import { useWarehouseSource } from '@/features/stock/useWarehouseSource';
import { useSupplierSource } from '@/features/suppliers/useSupplierSource';
import { useFormat } from '@/hooks';
import { CurrentOrder } from './CurrentOrder';
import { draftLines } from './draft-values';
import { DraftForm, useDraftForm } from './DraftForm';

interface OrderFormProps {
  /** The draft being edited. */
  order?: Order;
  /** The request that a new order starts from. */
  request?: PurchaseRequest;
  supplierId?: string;
  warehouseId?: string;
}

function OrderForm({ order, request, supplierId, warehouseId }: OrderFormProps): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const supplierSource = useSupplierSource();
  const warehouseSource = useWarehouseSource();
  const start = order ?? request;
  const form = useDraftForm('order', order, {
    ...(request && { requestId: request.id }),
    supplierId: order?.supplierId ?? supplierId ?? null,
    warehouseId: order?.warehouseId ?? warehouseId ?? null,
    dueDate: order?.dueDate ?? request?.neededBy ?? null,
    expenseAccountId: start?.expenseAccountId ?? null,
    departmentId: start?.departmentId ?? null,
    lines: draftLines(start?.lines, 'unitPrice'),
    note: order?.note ?? '',
  });
  return (
    <DraftForm
      kind="order"
      names={start}
      form={form}
      title={t(order ? 'order.edit' : 'order.new')}
      lastField={<TextField form={form} name="note" label={t('order.note')} multiline />}
      submit={{ label: t('order.save') }}
    >
      {request && (
        <Banner
          tone="neutral"
          icon="document-text-outline"
          title={t('order.fromRequest', {
            number: request.number,
            estimate: format.money(request.estTotal),
          })}
          message={request.purpose}
        />
      )}
      {order?.awaitingApproval && <Banner tone="warning" title={t('order.editWithdraws')} />}
      <PickerField
        form={form}
        name="supplierId"
        label={t('supplier')}
        source={supplierSource}
        initialLabel={order?.supplierName}
      />
      <FieldRow>
        <PickerField
          form={form}
          name="warehouseId"
          label={t('order.deliverTo')}
          source={warehouseSource}
          initialLabel={order?.warehouseName}
        />
        <MomentField form={form} name="dueDate" label={t('order.due')} clearable />
      </FieldRow>
    </DraftForm>
  );
}

export function NewOrderScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  const { requestId = '', supplierId } = useLocalSearchParams<{
    requestId?: string;
    supplierId?: string;
  }>();
  const request = useApiQuery(requestsApi.get, {
    params: { id: requestId },
    enabled: requestId !== '',
  });
  const warehouses = useApiList(warehousesApi.list, { query: { limit: 2 } });
  // An institution's only warehouse needs no choosing.
  const formFor = (loaded?: PurchaseRequest): ReactNode => (
    <LoadedScreen fresh query={warehouses} title={t('order.new')}>
      {({ items: [first, second] }) => (
        <OrderForm
          request={loaded}
          supplierId={supplierId}
          warehouseId={second ? undefined : first?.id}
        />
      )}
    </LoadedScreen>
  );
  if (requestId === '') return formFor();
  return (
    <LoadedScreen fresh query={request} title={t('order.new')}>
      {formFor}
    </LoadedScreen>
  );
}

export function EditOrderScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  return (
    <CurrentOrder action="edit" title={t('order.edit')}>
      {(order) => <OrderForm order={order} />}
    </CurrentOrder>
  );
}
