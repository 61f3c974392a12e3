import { orderNeedsApproval, ordersApi, type Order } from '@stewardry/contract/purchases';
import { useTranslation } from 'react-i18next';
import { useAction } from '@/api';
import type { Command } from '@/components';
import { useOverBudgetQuestion } from '@/features/budget/useOverBudgetQuestion';
import { useOrg } from '@/hooks';

/** Sends a draft, after asking about the budget and saying where the order will go. */
export function useSendOrder(order: Order): Command {
  const { t } = useTranslation('purchases');
  const { role, approvalThreshold } = useOrg();
  const send = useAction(ordersApi.send);
  const askIfOverBudget = useOverBudgetQuestion();
  const { id, number, supplierEmail } = order;
  const forApproval = orderNeedsApproval(order, role, approvalThreshold);
  const label = t(forApproval ? 'send.forApproval' : 'send');

  const consequence = (): string => {
    if (forApproval) return t(order.estimate ? 'send.aboveEstimate' : 'send.noRequest');
    return supplierEmail ? t('send.byMail', { email: supplierEmail }) : t('send.byHand');
  };
  const onPress = async (): Promise<void> => {
    const question = {
      title: t('send.title', { number }),
      message: consequence(),
      confirmLabel: label,
    };
    if (await askIfOverBudget({ orderId: id }, question)) send.run({ params: { id } });
  };
  return { label, pending: send.pending, onPress };
}
