import { minorUnitOf, sum, typedOrZero } from '@stewardry/contract';
import {
  consignableQty,
  consignedValue,
  ordersApi,
  type ConsignmentKind,
  type Order,
  type OrderLine,
} from '@stewardry/contract/purchases';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FieldRow,
  FormScreen,
  goBack,
  LeadCard,
  MomentField,
  NumberField,
  PickerField,
  Row,
  RowCard,
  Section,
  TextField,
  useApiForm,
  type ApiForm,
} from '@/components';
import { ScanButton } from '@/features/barcodes/ScanButton';
import { useWarehouseSource } from '@/features/stock/useWarehouseSource';
import { useFormat, useOrg, useToday } from '@/hooks';
import { showToast } from '@/stores/overlays';
import { consignmentBody, consignmentSchema, type ConsignmentValues } from './consignment-form';
import { CurrentOrder } from './CurrentOrder';

interface ConsignmentProps {
  kind: ConsignmentKind;
  order: Order;
}

interface PartProps extends ConsignmentProps {
  form: ApiForm<ConsignmentValues>;
  lines: readonly OrderLine[];
}

/** What the entered quantities are worth, and what confirming them will do. */
function Outcome({ kind, order, form, lines }: PartProps): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  const minorUnit = minorUnitOf(useOrg().currency);
  const typed = useWatch({ control: form.control, name: 'quantities' });
  const stated = lines.map((line, index) => ({ line, qty: typedOrZero(typed[index]) }));
  const value = sum(stated.map(({ line, qty }) => consignedValue(kind, line, qty, minorUnit)));
  const posts =
    kind === 'return'
      ? order.postedOn !== null
      : stated.every(({ line, qty }) => qty.eq(consignableQty(kind, line)));
  return (
    <RowCard>
      <Row
        title={t(`${kind}.value`)}
        subtitle={t(`${kind}.${posts ? 'posts' : 'staysOpen'}`)}
        value={format.money(value)}
      />
    </RowCard>
  );
}

function Quantities({ kind, form, lines }: Omit<PartProps, 'order'>): ReactNode {
  const { t } = useTranslation('purchases');
  const format = useFormat();
  return (
    <Section title={t(`${kind}.quantities`)}>
      <RowCard>
        {lines.map((line, index) => (
          <Row
            key={line.id}
            title={
              <FieldRow>
                <>
                  <AppText variant="strong">{line.itemName}</AppText>
                  <AppText variant="caption" ink="quiet">
                    {t(`${kind}.limit`, {
                      qty: format.quantity(consignableQty(kind, line)),
                      unit: line.unit,
                    })}
                  </AppText>
                </>
                <NumberField
                  form={form}
                  name={`quantities.${index}`}
                  label={t('line.qtyOf', { name: line.itemName })}
                  placeholder={t('line.qty')}
                  hideLabel
                />
              </FieldRow>
            }
          />
        ))}
      </RowCard>
    </Section>
  );
}

function ConsignmentForm({ kind, order }: ConsignmentProps): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const warehouseSource = useWarehouseSource();
  // The fields keep their places, even if the order is read again meanwhile.
  const [lines] = useState(() => order.lines.filter((line) => consignableQty(kind, line).gt(0)));
  const receiving = kind === 'receipt';
  const defaults: ConsignmentValues = {
    date: useToday(),
    deliveryNote: '',
    reason: '',
    warehouseId: order.warehouseId,
    quantities: lines.map((line) => (receiving ? consignableQty(kind, line).toFixed() : null)),
  };
  const form = useApiForm(receiving ? ordersApi.receive : ordersApi.return, {
    params: { id: order.id },
    defaults,
    schema: consignmentSchema(kind, lines),
    toBody: (values) => consignmentBody(lines, values),
    savedMessage: t(`${kind}.saved`),
    onSaved: () => goBack(`/orders/${order.id}`),
  });
  const findLine = (itemId: string | undefined): void => {
    const index = lines.findIndex((line) => line.itemId === itemId);
    if (index < 0) showToast(t('line.notOnOrder'));
    else form.setFocus(`quantities.${index}`);
  };
  return (
    <FormScreen
      form={form}
      title={t(receiving ? 'receive' : 'return')}
      accessory={<ScanButton onScanned={({ item }) => findLine(item?.id)} />}
      footer={<Outcome {...{ kind, order, form, lines }} />}
      submit={{ label: t(`${kind}.confirm`) }}
    >
      <LeadCard tag={order.number} title={order.supplierName} subtitle={order.warehouseName} />
      <FieldRow>
        <MomentField form={form} name="date" label={t('common:date')} />
        {receiving ? (
          <TextField
            form={form}
            name="deliveryNote"
            label={t('receipt.deliveryNote')}
            kind="code"
          />
        ) : (
          <PickerField
            form={form}
            name="warehouseId"
            label={t('return.warehouse')}
            source={warehouseSource}
            initialLabel={order.warehouseName}
          />
        )}
      </FieldRow>
      <Quantities {...{ kind, form, lines }} />
      {!receiving && <TextField form={form} name="reason" label={t('return.reason')} />}
    </FormScreen>
  );
}

export function ReceiveScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  return (
    <CurrentOrder action="receive" title={t('receive')}>
      {(order) => <ConsignmentForm kind="receipt" order={order} />}
    </CurrentOrder>
  );
}

export function ReturnScreen(): ReactNode {
  const { t } = useTranslation('purchases');
  return (
    <CurrentOrder action="return" title={t('return')}>
      {(order) => <ConsignmentForm kind="return" order={order} />}
    </CurrentOrder>
  );
}
