import type { Day } from '@stewardry/contract';
import type { ReversalInput } from '@stewardry/contract/books';
import { outflowOf, type Payment } from '@stewardry/contract/payables';
import { reverseEntry } from '#modules/books';
import { logActivity } from '#modules/institution';
import { adjustOwed, lockOrder, refuseIfRestedOn } from '#modules/purchases';
import { conflict, type OrgContext } from '#platform';
import { getPayment, stands } from './settlement';

/** The order's side of voiding a payment or refund whose entry has just been reversed. */
export async function markPaymentVoided(
  ctx: OrgContext,
  payment: Payment,
  voidedOn: Day,
): Promise<void> {
  const { id, orderId, entryId, kind, amount } = payment;
  const { number } = await lockOrder(ctx, orderId);
  if (kind === 'payment') await refuseIfRestedOn(ctx, { id: entryId, orderId }, ['refund']);
  await Promise.all([
    ctx.db
      .updateTable('supplierPayments')
      .set({ voidedOn })
      .where('orgId', '=', ctx.org.id)
      .where('id', '=', id)
      .execute(),
    adjustOwed(ctx, orderId, outflowOf(payment)),
    logActivity(ctx, `payables.log.voided.${kind}`, {
      params: { amount, number },
      link: `/orders/${orderId}`,
      before: { voidedOn: null },
      after: { voidedOn },
    }),
  ]);
}

export async function voidPayment(
  ctx: OrgContext,
  id: string,
  input: ReversalInput,
): Promise<Payment> {
  const payment = await getPayment(ctx, id);
  if (!stands(payment)) throw conflict('payables.alreadyVoided');
  await lockOrder(ctx, payment.orderId);
  await reverseEntry(ctx, payment.entryId, input);
  return getPayment(ctx, id);
}
