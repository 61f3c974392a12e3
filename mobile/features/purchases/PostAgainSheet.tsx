import { ordersApi, type Order } from '@stewardry/contract/purchases';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, PickerField, Sheet, SheetForm, useApiForm } from '@/components';
import { useAccountSource } from '@/features/books/useAccountSource';
import { useDepartmentSource } from '@/features/institution/useDepartmentSource';

export function PostAgainSheet({
  order,
  onClose,
}: {
  order: Order;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation(['purchases', 'common']);
  const accountSource = useAccountSource({ type: 'expense' });
  const departmentSource = useDepartmentSource();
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
        <PickerField
          form={form}
          name="expenseAccountId"
          label={t('expenseAccount')}
          source={accountSource}
          initialLabel={order.expenseAccountName}
          disabled={receiptStands}
        />
        <PickerField
          form={form}
          name="departmentId"
          label={t('common:department')}
          source={departmentSource}
          initialLabel={order.departmentName}
          disabled={receiptStands}
          clearable
        />
      </SheetForm>
    </Sheet>
  );
}
