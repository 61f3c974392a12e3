import {
  decimal,
  lineValue,
  sum,
  translate,
  type Day,
  type Decimal,
  type DecimalLike,
} from '@stewardry/contract';
import { sql } from 'kysely';
import { payablesAccountId, postEntry } from '#modules/books';
import type { OrgContext } from '#platform';
import type { LockedOrder } from './documents';

export function receivedValue(
  { org }: OrgContext,
  lines: readonly { receivedQty: string; unitPrice: string }[],
): Decimal {
  return sum(lines.map((line) => lineValue(line.receivedQty, line.unitPrice, org.minorUnit)));
}

/**
 * Posts goods received, expense against payables, or goods returned, the other way round. Gives
 * the entry's id, or null for goods that cost nothing.
 */
async function postGoods(
  ctx: OrgContext,
  order: LockedOrder,
  kind: 'receipt' | 'return',
  value: DecimalLike,
  date: Day,
): Promise<string | null> {
  if (decimal(value).eq(0)) return null;
  const amount = decimal(value).toFixed();
  const { departmentId, supplierId, number } = order;
  const expense = { accountId: order.expenseAccountId, departmentId };
  const payables = { accountId: await payablesAccountId(ctx), departmentId, supplierId };
  const [debited, credited] = kind === 'receipt' ? [expense, payables] : [payables, expense];
  const entry = await postEntry(ctx, {
    date,
    reference: translate(ctx.language, `purchases.entry.${kind}`, { number }),
    sourceType: 'purchase',
    sourceKind: kind,
    sourceId: order.id,
    sourceNumber: number,
    lines: [
      { ...debited, debit: amount },
      { ...credited, credit: amount },
    ],
  });
  return entry.id;
}

/** For invoice differences, payments and refunds. Receipts and returns keep `owed` themselves. */
export async function adjustOwed(
  { db, org }: OrgContext,
  orderId: string,
  change: DecimalLike,
): Promise<void> {
  await db
    .updateTable('purchaseOrders')
    .set({ owed: sql`owed + ${decimal(change).toFixed()}` })
    .where('orgId', '=', org.id)
    .where('id', '=', orderId)
    .execute();
}

/** The order's totals once `change` more of its goods, or less, stands in the books. */
export function totalsAfter(
  order: LockedOrder,
  change: DecimalLike,
): Pick<LockedOrder, 'postedAmount' | 'owed'> {
  return {
    postedAmount: decimal(order.postedAmount).plus(change).toFixed(),
    owed: decimal(order.owed).plus(change).toFixed(),
  };
}

export function laterOf(day: Day, other: Day | null): Day {
  return other !== null && other > day ? other : day;
}

/** Posts an order's one receipt entry, and gives what to save on the order. */
export async function postOrder(
  ctx: OrgContext,
  order: LockedOrder,
  value: DecimalLike,
  date: Day,
): Promise<Partial<LockedOrder>> {
  const entryId = await postGoods(ctx, order, 'receipt', value, date);
  return { entryId, postedOn: date, ...totalsAfter(order, value) };
}

/** Posts a return that was made after the order's posting, and notes the entry on it. */
export async function postReturn(
  ctx: OrgContext,
  order: LockedOrder,
  { id, value }: { id: string; value: string },
  date: Day,
): Promise<void> {
  await ctx.db
    .updateTable('receipts')
    .set({ entryId: await postGoods(ctx, order, 'return', value, date) })
    .where('orgId', '=', ctx.org.id)
    .where('id', '=', id)
    .execute();
}
