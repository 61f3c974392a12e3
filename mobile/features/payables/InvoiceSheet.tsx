import { check, decimal, field, plusDays, type Day } from '@stewardry/contract';
import { settlementApi, type Settlement } from '@stewardry/contract/payables';
import { useEffect, useRef, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  Banner,
  FieldRow,
  MomentField,
  NumberField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
  type ApiForm,
} from '@/components';
import { useOrg, useToday } from '@/hooks';
import { useDifferenceText } from './useDifferenceText';

interface InvoiceValues {
  number: string;
  date: Day | null;
  dueDate: Day | null;
  amount: string | null;
}

interface InvoiceSheetProps {
  orderId: string;
  settlement: Settlement;
  onClose: () => void;
}

/** The due date follows the invoice date by the supplier's terms, until the user sets another. */
function useDueDateByTerms(
  { control, getValues, setValue }: ApiForm<InvoiceValues>,
  days: number,
): void {
  const date = useWatch({ control, name: 'date' });
  const suggested = useRef(getValues('dueDate'));
  useEffect(() => {
    if (!date || !check(field.day, date).ok || getValues('dueDate') !== suggested.current) return;
    suggested.current = plusDays(date, days);
    setValue('dueDate', suggested.current);
  }, [date, days, getValues, setValue]);
}

export function InvoiceSheet({ orderId, settlement, onClose }: InvoiceSheetProps): ReactNode {
  const { received, paymentTermsDays } = settlement;
  const { t } = useTranslation('payables');
  const { currency } = useOrg();
  const today = useToday();
  const describeDifference = useDifferenceText();
  const defaults: InvoiceValues = {
    number: '',
    date: today,
    dueDate: plusDays(today, paymentTermsDays),
    amount: received,
  };
  const form = useApiForm(settlementApi.recordInvoice, {
    params: { id: orderId },
    defaults,
    savedMessage: t('invoice.recorded'),
    onSaved: onClose,
  });
  useDueDateByTerms(form, paymentTermsDays);
  const amount = useWatch({ control: form.control, name: 'amount' });
  const isNumber = amount !== null && check(field.money(), amount).ok;
  const difference = isNumber && describeDifference(decimal(amount).minus(received));
  const label = t('invoice.record');
  return (
    <Sheet title={label} onClose={onClose}>
      <SheetForm form={form} submit={{ label }}>
        <TextField form={form} name="number" kind="code" label={t('invoice.number')} />
        <FieldRow>
          <MomentField form={form} name="date" label={t('invoice.date')} />
          <MomentField form={form} name="dueDate" label={t('invoice.dueDate')} />
        </FieldRow>
        <NumberField
          form={form}
          name="amount"
          label={t('amount.in', { currency })}
          hint={t('invoice.amount.hint')}
        />
        {difference ? (
          <Banner tone="warning" title={difference} message={t('invoice.differs')} />
        ) : null}
      </SheetForm>
    </Sheet>
  );
}
