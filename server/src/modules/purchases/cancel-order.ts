import type { NoteInput, Order } from '@stewardry/contract/purchases';
import { firstOpenDay } from '#modules/books';
import { logActivity } from '#modules/institution';
import type { OrgContext } from '#platform';
import { lockOrderFor, saveOrder, saveRequest, type LockedOrder } from './documents';
import { readOrderLines } from './lines';
import { aboutOrder, tellRequester } from './notices';
import { postOrder, receivedValue } from './posting';
import { getOrder } from './read-orders';
import { recordOrderEvent } from './timeline';

async function closeShort(ctx: OrgContext, order: LockedOrder): Promise<void> {
  const value = receivedValue(ctx, await readOrderLines(ctx, order.id));
  const date = await firstOpenDay(ctx, order.lastReceivedOn ?? ctx.today);
  const posted = await postOrder(ctx, order, value, date);
  await saveOrder(ctx, order.id, { status: 'cancelled', ...posted });
}

async function callOff(ctx: OrgContext, { id, requestId }: LockedOrder): Promise<void> {
  await saveOrder(ctx, id, { status: 'cancelled', awaitingApproval: false });
  if (requestId) await saveRequest(ctx, requestId, { status: 'approved', orderId: null });
}

export async function cancelOrder(
  ctx: OrgContext,
  id: string,
  { note }: NoteInput,
): Promise<Order> {
  const order = await lockOrderFor(ctx, id, 'cancel');
  const outcome = order.status === 'partially_received' ? 'closed_short' : 'cancelled';
  await (outcome === 'closed_short' ? closeShort(ctx, order) : callOff(ctx, order));
  await Promise.all([
    recordOrderEvent(ctx, order, outcome, note),
    logActivity(ctx, `purchases.log.${outcome}`, {
      ...aboutOrder(order),
      before: { status: order.status },
      after: { status: 'cancelled' },
    }),
    order.sentOn && tellRequester(ctx, order, `purchases.notice.${outcome}`),
  ]);
  return getOrder(ctx, id);
}
