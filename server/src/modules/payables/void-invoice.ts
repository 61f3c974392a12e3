import { decimal, type Day } from '@stewardry/contract';
import type { ReversalInput } from '@stewardry/contract/books';
import type { Invoice } from '@stewardry/contract/payables';
import { reverseEntry } from '#modules/books';
import { logActivity } from '#modules/institution';
import { adjustOwed, lockOrder, refuseIfRestedOn } from '#modules/purchases';
import { conflict, type OrgContext } from '#platform';
import { getInvoice, stands } from './settlement';

/** The order's side of voiding. An invoice's entry, if it has one, has just been reversed. */
export async function markInvoiceVoided(
  ctx: OrgContext,
  { id, orderId, entryId, number, difference }: Invoice,
  voidedOn: Day,
  reason?: string | null,
): Promise<void> {
  const order = await lockOrder(ctx, orderId);
  // Payments rest on an invoice only once they have reached into what it added.
  if (entryId && decimal(difference).gt(0) && decimal(difference).gt(order.owed)) {
    await refuseIfRestedOn(ctx, { id: entryId, orderId }, ['payment']);
  }
  await ctx.db
    .updateTable('supplierInvoices')
    .set({ voidedOn })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .where('voidedOn', 'is', null)
    .returning('id')
    .executeTakeFirstOrThrow(() => conflict('payables.alreadyVoided'));
  await Promise.all([
    adjustOwed(ctx, orderId, decimal(difference).neg()),
    logActivity(ctx, 'payables.log.voided.invoice', {
      params: { invoice: number, number: order.number },
      link: `/orders/${orderId}`,
      before: { voidedOn: null },
      after: { voidedOn, reason },
    }),
  ]);
}

export async function voidInvoice(
  ctx: OrgContext,
  id: string,
  input: ReversalInput,
): Promise<Invoice> {
  const invoice = await getInvoice(ctx, id);
  if (!stands(invoice)) throw conflict('payables.alreadyVoided');
  await lockOrder(ctx, invoice.orderId);
  if (invoice.entryId) await reverseEntry(ctx, invoice.entryId, input);
  else await markInvoiceVoided(ctx, invoice, ctx.today, input.reason);
  return getInvoice(ctx, id);
}
