import { decimal, type Day } from '@stewardry/contract';
import { sql, type RawBuilder } from 'kysely';
import { Refusal, type Hooks, type OrgContext, type Tables } from '#platform';
import { lockOrder, saveOrder } from './documents';
import { laterOf, totalsAfter } from './posting';

interface GoodsEntry {
  id: string;
  orderId: string;
  kind: Tables.EntrySourceKind | null;
  total: string;
}

function postingOrder(entryId: string | RawBuilder<unknown>): RawBuilder<string> {
  return sql`(
    select posting_order from journal_lines
    where org_id = current_org() and entry_id = ${entryId} and line_no = 1)`;
}

/** Refuses to reverse an entry while a later one of its order, of these kinds, stands. */
export async function refuseIfRestedOn(
  { db, org }: OrgContext,
  entry: { id: string; orderId: string },
  kinds: readonly Tables.EntrySourceKind[],
): Promise<void> {
  const resting = await db
    .selectFrom('journalEntries as e')
    .select(['id', 'number'])
    .where((eb) => eb.and({ orgId: org.id, sourceId: entry.orderId, status: 'posted' }))
    .where('sourceKind', 'in', kinds)
    .where(postingOrder(sql.ref('e.id')), '>', postingOrder(entry.id))
    .orderBy(postingOrder(sql.ref('e.id')), 'desc')
    .execute();
  if (resting.length === 0) return;
  throw new Refusal(409, 'purchases.restedOn', {
    params: { numbers: resting.map(({ number }) => number).join(', ') },
    extra: { links: resting.map(({ id, number }) => ({ label: number, link: `/journal/${id}` })) },
  });
}

async function markReversed(ctx: OrgContext, entry: GoodsEntry, date: Day): Promise<void> {
  const order = await lockOrder(ctx, entry.orderId);
  const reversedOn = laterOf(date, order.reversedOn);
  if (entry.kind === 'receipt') {
    await refuseIfRestedOn(ctx, entry, ['return', 'invoice_difference', 'payment', 'refund']);
    const totals = totalsAfter(order, decimal(entry.total).neg());
    return saveOrder(ctx, order.id, { ...totals, reversedOn, entryId: null });
  }
  await refuseIfRestedOn(ctx, entry, ['refund']);
  await ctx.db
    .updateTable('receipts')
    .set({ entryId: null })
    .where((eb) => eb.and({ orgId: ctx.org.id, orderId: order.id, entryId: entry.id }))
    .execute();
  return saveOrder(ctx, order.id, { ...totalsAfter(order, entry.total), reversedOn });
}

/** A receipt or return entry that is reversed in the journal is voided on its order. Stock stays. */
export const markReversedPostings: Hooks['afterPosting'] = async (ctx, postings) => {
  for (const { reversesId, date } of postings) {
    if (!reversesId) continue;
    const entry = await ctx.db
      .selectFrom('journalEntries')
      .select(['id', 'sourceId as orderId', 'sourceKind as kind', 'total'])
      .where((eb) => eb.and({ orgId: ctx.org.id, id: reversesId, sourceType: 'purchase' }))
      .where('sourceKind', 'in', ['receipt', 'return'])
      .$narrowType<{ orderId: string }>()
      .executeTakeFirst();
    if (entry) await markReversed(ctx, entry, date);
  }
};
