import { decimal, plusDays, translate, type Decimal } from '@stewardry/contract';
import type { Invoice, InvoiceInput } from '@stewardry/contract/payables';
import { USUAL_PAYMENT_TERMS_DAYS } from '@stewardry/contract/suppliers';
import { firstOpenDay } from '#modules/books';
import { logActivity } from '#modules/institution';
import { conflict, explainViolation, invalid, newId, type OrgContext } from '#platform';
import {
  lockPayableOrder,
  postOnOrder,
  refuseFutureDate,
  type PayableOrder,
} from './post-on-order';
import { findInvoices, getInvoice, stands } from './settlement';

const explainTakenNumber = explainViolation({
  supplier_invoices_number_taken: () => invalid('number', 'payables.invoiceNumberTaken'),
});

async function postDifference(
  ctx: OrgContext,
  order: PayableOrder,
  invoice: InvoiceInput,
  change: Decimal,
): Promise<string> {
  // An invoice keeps its own date, which may lie before the goods' posting or in a locked period.
  const earliest = order.postedOn && order.postedOn > invoice.date ? order.postedOn : invoice.date;
  return postOnOrder(ctx, order, {
    kind: 'invoice_difference',
    date: await firstOpenDay(ctx, earliest),
    reference: translate(ctx.language, 'payables.reference.invoice', {
      invoice: invoice.number,
      supplier: order.supplier.name,
    }),
    change,
    accountId: order.expenseAccountId,
  });
}

export async function recordInvoice(
  ctx: OrgContext,
  orderId: string,
  input: InvoiceInput,
): Promise<Invoice> {
  const { number, date, amount } = input;
  refuseFutureDate(ctx, date);
  const order = await lockPayableOrder(ctx, orderId);
  const { supplier } = order;
  const standing = (await findInvoices(ctx, 'orderId', orderId)).find(stands);
  if (standing) throw conflict('payables.alreadyInvoiced', { invoice: standing.number });

  const difference = decimal(amount).minus(order.postedAmount);
  const entryId = difference.eq(0) ? null : await postDifference(ctx, order, input, difference);
  const id = newId();
  await ctx.db
    .insertInto('supplierInvoices')
    .values({
      ...input,
      orgId: ctx.org.id,
      id,
      orderId,
      supplierId: supplier.id,
      dueDate:
        input.dueDate ?? plusDays(date, supplier.paymentTermsDays ?? USUAL_PAYMENT_TERMS_DAYS),
      difference: difference.toFixed(),
      entryId,
      recordedBy: ctx.member.id,
    })
    .execute()
    .catch(explainTakenNumber);
  const after = await getInvoice(ctx, id);
  await logActivity(ctx, 'payables.log.invoice', {
    params: { invoice: number, amount, number: order.number },
    link: `/orders/${orderId}`,
    after,
  });
  return after;
}
