import { ordersApi, type Order } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Sheet, SheetForm, useApiForm } from '@/components';
import { ChargeFields } from './ChargeFields';

export function PostAgainSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('purchases');
  const { id, number, expenseAccountId, departmentId } = order;
  const form = useApiForm(ordersApi.postAgain, {
    params: { id },
    defaults: { expenseAccountId, departmentId },
    onSaved: onClose,
  });
  const receiptStands = order.entryId !== null;
  return (
    <Sheet title={t('postAgain.title', { number })} onClose={onClose}>
      <SheetForm form={form} submit={{ label: t('postAgain') }}>
        <AppText>{t('postAgain.message')}</AppText>
        <ChargeFields form={form} names={order} disabled={receiptStands} />
      </SheetForm>
    </Sheet>
  );
}
