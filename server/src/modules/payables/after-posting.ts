import { sql } from 'kysely';
import { Refusal, type Hooks, type OrgContext } from '#platform';
import { findInvoices, findPayments } from './settlement';
import { markInvoiceVoided } from './void-invoice';
import { markPaymentVoided } from './void-payment';

/** An invoice that matched its order has no entry, and still rests on the order's receipt entry. */
async function refuseIfInvoiced({ db, org }: OrgContext, entryId: string): Promise<void> {
  const { rows } = await sql<{ invoice: string; orderId: string; number: string }>`
    select i.number as invoice, i.order_id, e.source_number as number
    from journal_entries e
    join supplier_invoices i
      on i.org_id = e.org_id and i.order_id = e.source_id and i.voided_on is null
    where e.org_id = ${org.id} and e.id = ${entryId} and e.source_kind = 'receipt'`.execute(db);
  const [resting] = rows;
  if (!resting) return;
  throw new Refusal(409, 'payables.invoiceRestsOnIt', {
    params: resting,
    extra: { links: [{ label: resting.number, link: `/orders/${resting.orderId}` }] },
  });
}

/** Reversing an entry voids its invoice, payment or refund, wherever the reversal was asked for. */
export const voidReversedPayables: Hooks['afterPosting'] = async (ctx, postings) => {
  for (const { reversesId, date } of postings) {
    if (!reversesId) continue;
    const [[invoice], [payment]] = await Promise.all([
      findInvoices(ctx, 'entryId', reversesId),
      findPayments(ctx, 'entryId', reversesId),
      refuseIfInvoiced(ctx, reversesId),
    ]);
    if (invoice) await markInvoiceVoided(ctx, invoice, date);
    if (payment) await markPaymentVoided(ctx, payment, date);
  }
};
