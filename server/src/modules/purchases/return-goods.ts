import { decimal } from '@stewardry/contract';
import type { Order, ReturnInput } from '@stewardry/contract/purchases';
import { invalid, type OrgContext } from '#platform';
import { matchLines, recordConsignment, requireConsignmentDay, takesAll } from './consignment';
import { lockOrderFor, saveOrder } from './documents';
import { readOrderLines } from './lines';
import { postReturn, totalsAfter } from './posting';
import { getOrder } from './read-orders';
import { requireReferences } from './references';
import { recordOrderEvent } from './timeline';

export async function returnGoods(ctx: OrgContext, id: string, input: ReturnInput): Promise<Order> {
  const date = input.date ?? ctx.today;
  const order = await lockOrderFor(ctx, id, 'return');
  if (order.lastReceivedOn && date < order.lastReceivedOn) {
    throw invalid('date', 'purchases.returnBeforeDelivery', { date: order.lastReceivedOn });
  }
  const [orderLines] = await Promise.all([
    readOrderLines(ctx, id),
    requireConsignmentDay(ctx, date),
  ]);
  const lines = matchLines(ctx, 'return', orderLines, input.lines);
  const warehouseId = input.warehouseId ?? order.warehouseId;
  await requireReferences(ctx, { warehouseId });
  const returned = await recordConsignment(ctx, order, {
    ...input,
    kind: 'return',
    date,
    warehouseId,
    lines,
  });

  // Where the receipt entry stands reversed, the return is posted with it, when that is done again.
  if (order.postedOn === null) {
    const nothingLeft = takesAll('return', orderLines, lines);
    await saveOrder(ctx, id, { status: nothingLeft ? 'sent' : 'partially_received' });
  } else if (order.entryId !== null) {
    await postReturn(ctx, order, returned, date);
    await saveOrder(ctx, id, totalsAfter(order, decimal(returned.value).neg()));
  }
  await recordOrderEvent(ctx, order, 'returned', input.reason);
  return getOrder(ctx, id);
}
