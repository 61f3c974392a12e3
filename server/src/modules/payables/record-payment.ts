import { translate } from '@stewardry/contract';
import {
  mostAllowed,
  netPaid,
  outflowOf,
  type Payment,
  type PaymentInput,
  type PaymentKind,
} from '@stewardry/contract/payables';
import { claimAccount } from '#modules/books';
import { logActivity } from '#modules/institution';
import { conflict, invalid, newId, type OrgContext } from '#platform';
import { lockPayableOrder, postOnOrder, refuseFutureDate } from './post-on-order';
import { findPayments, getPayment } from './settlement';

export async function recordPayment(
  ctx: OrgContext,
  orderId: string,
  kind: PaymentKind,
  { amount, accountId, date = ctx.today, reference }: PaymentInput,
): Promise<Payment> {
  refuseFutureDate(ctx, date);
  const order = await lockPayableOrder(ctx, orderId);
  const { number } = order;
  const most = mostAllowed(kind, order.owed, netPaid(await findPayments(ctx, 'orderId', orderId)));
  if (most.eq(0)) throw conflict(`payables.nothingOpen.${kind}`, { number });
  if (most.lt(amount))
    throw invalid('amount', `payables.tooMuch.${kind}`, { most: most.toFixed() });
  await claimAccount(ctx, 'accountId', accountId, ['asset']);

  const entryId = await postOnOrder(ctx, order, {
    kind,
    date,
    reference: translate(ctx.language, `payables.reference.${kind}`, {
      supplier: order.supplier.name,
    }),
    memo: reference,
    change: outflowOf({ kind, amount }).neg(),
    accountId,
  });
  const payment = { id: newId(), orderId, kind, date, amount, accountId, reference, entryId };
  await ctx.db
    .insertInto('supplierPayments')
    .values({ ...payment, orgId: ctx.org.id, recordedBy: ctx.member.id })
    .execute();
  const after = await getPayment(ctx, payment.id);
  await logActivity(ctx, `payables.log.${kind}`, {
    params: { amount, number },
    link: `/orders/${orderId}`,
    after,
  });
  return after;
}
