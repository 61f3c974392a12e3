import { decimal, sum, type Day } from '@stewardry/contract';
import type { Order, RepostingInput } from '@stewardry/contract/purchases';
import { firstOpenDay } from '#modules/books';
import { logActivity } from '#modules/institution';
import { conflict, type OrgContext } from '#platform';
import { lockOrderFor, saveOrder } from './documents';
import { readOrderLines } from './lines';
import { aboutOrder } from './notices';
import { laterOf, postOrder, postReturn, receivedValue, totalsAfter } from './posting';
import { getOrder } from './read-orders';
import { requireReferences } from './references';

function unpostedReturns(
  { db, org }: OrgContext,
  orderId: string,
): Promise<{ id: string; date: Day; value: string }[]> {
  return db
    .selectFrom('receipts')
    .select(['id', 'date', 'value'])
    .where((eb) => eb.and({ orgId: org.id, orderId, afterPosting: true }))
    .where('entryId', 'is', null)
    .orderBy('id')
    .execute();
}

/**
 * Posts an order's reversed receipt and return entries again, on the day of the reversal. Where
 * the receipt entry was reversed, nothing of the order stands, so its account and department may change.
 */
export async function postAgain(
  ctx: OrgContext,
  id: string,
  input: RepostingInput,
): Promise<Order> {
  const stored = await lockOrderFor(ctx, id, 'postAgain');
  const order = { ...stored, ...input };
  const before = { expenseAccountId: stored.expenseAccountId, departmentId: stored.departmentId };
  const receiptStands = order.entryId !== null;
  const moved =
    order.expenseAccountId !== before.expenseAccountId ||
    order.departmentId !== before.departmentId;
  if (moved && receiptStands) throw conflict('purchases.receiptEntryStands');
  await requireReferences(ctx, input);

  const date = await firstOpenDay(ctx, order.reversedOn ?? ctx.today);
  const received = receiptStands ? decimal(0) : receivedValue(ctx, await readOrderLines(ctx, id));
  const posted = !receiptStands && (await postOrder(ctx, order, received, date));
  const returns = await unpostedReturns(ctx, id);
  for (const returned of returns)
    await postReturn(ctx, order, returned, laterOf(date, returned.date));

  await saveOrder(ctx, id, {
    ...input,
    ...posted,
    ...totalsAfter(order, received.minus(sum(returns.map(({ value }) => value)))),
    postedOn: laterOf(date, order.postedOn),
    reversedOn: null,
  });
  const after = { ...before, ...input };
  await logActivity(ctx, 'purchases.log.postedAgain', { ...aboutOrder(order), before, after });
  return getOrder(ctx, id);
}
