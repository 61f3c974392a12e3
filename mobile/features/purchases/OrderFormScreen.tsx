import {
  orderFields,
  ordersApi,
  requestsApi,
  type Order,
  type PurchaseRequest,
} from '@stewardry/contract/purchases';
import { warehousesApi } from '@stewardry/contract/stock';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiList, useApiQuery } from '@/api';
import {
  Banner,
  FieldRow,
  FormScreen,
  goBack,
  Loaded,
  MomentField,
  PickerField,
  Screen,
  Section,
  TextField,
  useApiForm,
} from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';
import { useWarehouseSource } from '@/features/stock/useWarehouseSource';
import { useSupplierSource } from '@/features/suppliers/useSupplierSource';
import { useFormat } from '@/hooks';
import { CurrentOrder } from './CurrentOrder';
import { blankLine, draftBody, draftLine, type DraftValues } from './draft-values';
import { DraftLines, DraftTotal } from './DraftLines';

interface OrderFormProps {
  /** The draft being edited. */
  order?: Order;
  /** The request that a new order starts from. */
  request?: PurchaseRequest;
  supplierId?: string;
  warehouseId?: string;
}

function OrderForm({ order, request, supplierId, warehouseId }: OrderFormProps): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const format = useFormat();
  const supplierSource = useSupplierSource();
  const warehouseSource = useWarehouseSource();
  const accountSource = useAccountSource({ type: 'expense' });
  const departmentSource = useDepartmentSource();
  const start = order ?? request;
  const defaults: DraftValues = {
    ...(request && { requestId: request.id }),
    supplierId: order?.supplierId ?? supplierId ?? null,
    warehouseId: order?.warehouseId ?? warehouseId ?? null,
    dueDate: order?.dueDate ?? request?.neededBy ?? null,
    expenseAccountId: start?.expenseAccountId ?? null,
    departmentId: start?.departmentId ?? null,
    lines: start?.lines.map((line) => draftLine(line, 'unitPrice')) ?? [blankLine('unitPrice')],
    note: order?.note ?? '',
  };
  const form = useApiForm(order ? ordersApi.update : ordersApi.create, {
    params: { id: order?.id },
    version: order?.version,
    schema: orderFields,
    defaults,
    toBody: draftBody,
    onSaved: ({ id }) => (order ? goBack(`/orders/${id}`) : router.replace(`/orders/${id}`)),
  });
  return (
    <FormScreen
      form={form}
      title={t(order ? 'order.edit' : 'order.new')}
      footer={<DraftTotal form={form} priceField="unitPrice" label={t('order.totalWithTax')} />}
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
      <FieldRow>
        <PickerField
          form={form}
          name="expenseAccountId"
          label={t('expenseAccount')}
          source={accountSource}
          initialLabel={start?.expenseAccountName}
        />
        <PickerField
          form={form}
          name="departmentId"
          label={t('common:department')}
          source={departmentSource}
          initialLabel={start?.departmentName}
          clearable
        />
      </FieldRow>
      <Section title={t('lines')}>
        <DraftLines form={form} priceField="unitPrice" />
      </Section>
      <TextField form={form} name="note" label={t('order.note')} multiline />
    </FormScreen>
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
  const frame = (waiting: ReactNode): ReactNode => (
    <Screen title={t('order.new')}>{waiting}</Screen>
  );
  // An institution's only warehouse needs no choosing.
  const formFor = (loaded?: PurchaseRequest): ReactNode => (
    <Loaded fresh query={warehouses} frame={frame}>
      {({ items: [first, second] }) => (
        <OrderForm
          request={loaded}
          supplierId={supplierId}
          warehouseId={second ? undefined : first?.id}
        />
      )}
    </Loaded>
  );
  if (requestId === '') return formFor();
  return (
    <Loaded fresh query={request} frame={frame}>
      {formFor}
    </Loaded>
  );
}

export function EditOrderScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  return (
    <CurrentOrder title={t('order.edit')}>{(order) => <OrderForm order={order} />}</CurrentOrder>
  );
}
