import { fixed, minorUnitOf } from '@stewardry/contract';
import {
  mostAllowed,
  settlementApi,
  type PaymentKind,
  type Settlement,
} from '@stewardry/contract/payables';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MomentField,
  NumberField,
  PickerField,
  Sheet,
  SheetForm,
  TextField,
  useApiForm,
} from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useFormat, useOrg, useToday } from '@/hooks';

const ENDPOINTS = { payment: settlementApi.recordPayment, refund: settlementApi.recordRefund };

interface PaymentSheetProps {
  kind: PaymentKind;
  orderId: string;
  settlement: Settlement;
  onClose: () => void;
}

export function PaymentSheet({ kind, orderId, settlement, onClose }: PaymentSheetProps): ReactNode {
  const { t } = useTranslation(['payables', 'common']);
  const format = useFormat();
  const { currency } = useOrg();
  const today = useToday();
  const accounts = useAccountSource({ type: 'asset' });
  const most = mostAllowed(kind, settlement.owed, settlement.paid);
  const form = useApiForm(ENDPOINTS[kind], {
    params: { id: orderId },
    defaults: {
      amount: fixed(most, minorUnitOf(currency)),
      accountId: settlement.usualAccountId,
      date: today,
      reference: '',
    },
    savedMessage: t(`${kind}.recorded`),
    onSaved: onClose,
  });
  const label = t(`${kind}.record`);
  return (
    <Sheet title={label} onClose={onClose}>
      <SheetForm form={form} submit={{ label }}>
        <NumberField
          form={form}
          name="amount"
          label={t('amount.in', { currency })}
          hint={t(`${kind}.amount.hint`, { amount: format.money(most) })}
        />
        <PickerField
          form={form}
          name="accountId"
          label={t(`${kind}.account`)}
          hint={t('account.hint')}
          source={accounts}
        />
        <MomentField form={form} name="date" label={t('common:date')} />
        <TextField
          form={form}
          name="reference"
          kind="code"
          label={t('reference')}
          hint={t('reference.hint')}
        />
      </SheetForm>
    </Sheet>
  );
}
