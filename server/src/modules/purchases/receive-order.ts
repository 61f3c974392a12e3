import { decimal } from '@stewardry/contract';
import type { Order, ReceiptInput } from '@stewardry/contract/purchases';
import { notePurchasePrices } from '#modules/stock';
import type { OrgContext } from '#platform';
import { matchLines, recordConsignment, requireConsignmentDay, takesAll } from './consignment';
import { lockOrderFor, saveOrder } from './documents';
import { readOrderLines, totalOf } from './lines';
import { tellRequester } from './notices';
import { laterOf, postOrder } from './posting';
import { getOrder } from './read-orders';
import { recordOrderEvent } from './timeline';

export async function receiveOrder(
  ctx: OrgContext,
  id: string,
  input: ReceiptInput,
): Promise<Order> {
  const date = input.date ?? ctx.today;
  // Statements run in the order given, so the lines are read under the lock.
  const [order, orderLines] = await Promise.all([
    lockOrderFor(ctx, id, 'receive'),
    readOrderLines(ctx, id),
  ]);
  const { warehouseId, firstReceivedOn } = order;
  const lines = matchLines(ctx, 'receipt', orderLines, input.lines);
  const paidFor = lines.map(({ line }) => line).filter(({ unitPrice }) => decimal(unitPrice).gt(0));
  const complete = takesAll('receipt', orderLines, lines);
  // No earlier than this delivery's day, which must be open, so it is open too.
  const lastReceivedOn = laterOf(date, order.lastReceivedOn);

  await Promise.all([requireConsignmentDay(ctx, date), notePurchasePrices(ctx, paidFor)]);
  const [, posted] = await Promise.all([
    recordConsignment(ctx, order, { ...input, kind: 'receipt', date, warehouseId, lines }),
    // Valued anew: the currency, and so its places, may have changed since the order was made.
    complete && postOrder(ctx, order, totalOf(ctx, orderLines), lastReceivedOn),
    recordOrderEvent(ctx, order, complete ? 'received' : 'partly_received'),
    tellRequester(ctx, order, `purchases.notice.${complete ? 'arrived' : 'partlyArrived'}`),
  ]);
  const [, received] = await Promise.all([
    saveOrder(ctx, id, {
      status: complete ? 'received' : 'partially_received',
      firstReceivedOn: firstReceivedOn && firstReceivedOn < date ? firstReceivedOn : date,
      lastReceivedOn,
      ...posted,
    }),
    getOrder(ctx, id),
  ]);
  return received;
}
