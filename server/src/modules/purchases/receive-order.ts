import { decimal } from '@stewardry/contract';
import type { Order, ReceiptInput } from '@stewardry/contract/purchases';
import { notePurchasePrices } from '#modules/stock';
import type { OrgContext } from '#platform';
import { matchLines, recordConsignment, requireConsignmentDay, takesAll } from './consignment';
import { lockOrderFor, saveOrder } from './documents';
import { readOrderLines } from './lines';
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
  const order = await lockOrderFor(ctx, id, 'receive');
  const [orderLines] = await Promise.all([
    readOrderLines(ctx, id),
    requireConsignmentDay(ctx, date),
  ]);
  const lines = matchLines(ctx, 'receipt', orderLines, input.lines);
  const { warehouseId, firstReceivedOn } = order;

  const paidFor = lines.map(({ line }) => line).filter(({ unitPrice }) => decimal(unitPrice).gt(0));
  await notePurchasePrices(ctx, paidFor);
  await recordConsignment(ctx, order, { ...input, kind: 'receipt', date, warehouseId, lines });

  const complete = takesAll('receipt', orderLines, lines);
  // No earlier than this delivery's day, which is open, so it is open too.
  const lastReceivedOn = laterOf(date, order.lastReceivedOn);
  const posted = complete && (await postOrder(ctx, order, order.total, lastReceivedOn));
  await Promise.all([
    saveOrder(ctx, id, {
      status: complete ? 'received' : 'partially_received',
      firstReceivedOn: firstReceivedOn && firstReceivedOn < date ? firstReceivedOn : date,
      lastReceivedOn,
      ...posted,
    }),
    recordOrderEvent(ctx, order, complete ? 'received' : 'partly_received'),
    tellRequester(ctx, order, `purchases.notice.${complete ? 'arrived' : 'partlyArrived'}`),
  ]);
  return getOrder(ctx, id);
}
