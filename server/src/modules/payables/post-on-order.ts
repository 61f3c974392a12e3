import type { Day, Decimal } from '@stewardry/contract';
import { sideFor, type SourceKind } from '@stewardry/contract/books';
import { isPayable } from '@stewardry/contract/payables';
import type { Supplier } from '@stewardry/contract/suppliers';
import { payablesAccountId, postEntry } from '#modules/books';
import { adjustOwed, lockOrder, type LockedOrder } from '#modules/purchases';
import { getSupplier } from '#modules/suppliers';
import { conflict, invalid, type OrgContext } from '#platform';

export type PayableOrder = LockedOrder & { supplier: Supplier };

interface OrderPosting {
  kind: SourceKind;
  date: Day;
  reference: string;
  memo?: string | null;
  /** Above 0 where more is owed afterwards. */
  change: Decimal;
  /** The other side of the payables line. */
  accountId: string;
}

export async function lockPayableOrder(ctx: OrgContext, id: string): Promise<PayableOrder> {
  const order = await lockOrder(ctx, id);
  if (isPayable(order)) return { ...order, supplier: await getSupplier(ctx, order.supplierId) };
  const { number, postingReversed } = order;
  throw conflict(postingReversed ? 'payables.postingReversed' : 'payables.notPosted', { number });
}

export function refuseFutureDate({ today }: OrgContext, date: Day): void {
  if (date > today) throw invalid('date', 'payables.inFuture');
}

/** Changes what is owed on an order, in the books and on the order alike. Gives the entry's id. */
export async function postOnOrder(
  ctx: OrgContext,
  order: LockedOrder,
  { kind, date, reference, memo, change, accountId }: OrderPosting,
): Promise<string> {
  const { departmentId, supplierId } = order;
  const payables = {
    accountId: await payablesAccountId(ctx),
    supplierId,
    ...sideFor(change.neg()),
  };
  const other = { accountId, ...sideFor(change) };
  const debitFirst = change.gt(0) ? [other, payables] : [payables, other];
  await adjustOwed(ctx, order.id, change);
  const entry = await postEntry(ctx, {
    date,
    reference,
    sourceType: 'purchase',
    sourceKind: kind,
    sourceId: order.id,
    sourceNumber: order.number,
    lines: debitFirst.map((line) => ({ ...line, departmentId, memo })),
  });
  return entry.id;
}
