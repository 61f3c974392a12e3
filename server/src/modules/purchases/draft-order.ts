import { decimal } from '@stewardry/contract';
import type { Order, OrderChanges, OrderFields, OrderInput } from '@stewardry/contract/purchases';
import { logActivity, takeNumber } from '#modules/institution';
import { adoptProposedItems } from '#modules/stock';
import { invalid, newId, nextVersion, type OrgContext } from '#platform';
import {
  lockOrderFor,
  lockRequest,
  requireRequestAllows,
  saveOrder,
  saveRequest,
} from './documents';
import { itemNames } from './fragments';
import { readRequestLines, totalOf, writeOrderLines } from './lines';
import { aboutOrder } from './notices';
import { getOrder } from './read-orders';
import { requireReferences } from './references';
import { recordOrderEvent } from './timeline';

type Lines = OrderFields['lines'];

async function filledFromRequest(ctx: OrgContext, input: OrderInput): Promise<OrderInput> {
  if (!input.requestId) return input;
  const request = await lockRequest(ctx, input.requestId, () =>
    invalid('requestId', 'common.unknownRecord'),
  );
  requireRequestAllows(request, 'order');
  const lines = await readRequestLines(ctx, request.id);
  return {
    departmentId: request.departmentId,
    expenseAccountId: request.expenseAccountId ?? undefined,
    dueDate: request.neededBy,
    lines: lines.map(({ estUnitCost, ...line }) => ({ ...line, unitPrice: estUnitCost })),
    ...input,
  };
}

function positiveTotal(ctx: OrgContext, lines: Lines): string {
  const total = totalOf(ctx, lines);
  if (decimal(total).eq(0)) throw invalid('lines', 'purchases.noTotal');
  return total;
}

async function placeLines(ctx: OrgContext, orderId: string, lines: Lines): Promise<void> {
  await adoptProposedItems(
    ctx,
    lines.map(({ itemId }) => itemId),
  );
  await writeOrderLines(ctx, orderId, lines);
}

export async function createOrder(ctx: OrgContext, input: OrderInput): Promise<Order> {
  const { lines, expenseAccountId, ...fields } = await filledFromRequest(ctx, input);
  if (!expenseAccountId) throw invalid('expenseAccountId', 'common.required');
  if (!lines) throw invalid('lines', 'common.required');
  await requireReferences(ctx, { ...fields, expenseAccountId, lines });
  const order = {
    ...fields,
    id: newId(),
    requestId: fields.requestId ?? null,
    expenseAccountId,
    total: positiveTotal(ctx, lines),
    number: await takeNumber(ctx, 'PO'),
  };
  await ctx.db
    .insertInto('purchaseOrders')
    .values({ ...order, orgId: ctx.org.id, itemNames: itemNames(lines), createdAt: ctx.now })
    .execute();
  await placeLines(ctx, order.id, lines);
  await Promise.all([
    order.requestId && saveRequest(ctx, order.requestId, { status: 'ordered', orderId: order.id }),
    recordOrderEvent(ctx, order, 'order_drafted'),
    logActivity(ctx, 'purchases.log.orderDrafted', { ...aboutOrder(order), after: order }),
  ]);
  return getOrder(ctx, order.id);
}

export async function updateOrder(
  ctx: OrgContext,
  id: string,
  { version, lines, ...fields }: OrderChanges,
): Promise<Order> {
  const order = await lockOrderFor(ctx, id, 'edit');
  await requireReferences(ctx, { ...fields, lines });
  const after = { ...fields, total: lines ? positiveTotal(ctx, lines) : order.total };
  await saveOrder(ctx, id, {
    ...after,
    ...(lines && { itemNames: itemNames(lines) }),
    awaitingApproval: false,
    version: nextVersion(order, version),
  });
  if (lines) await placeLines(ctx, id, lines);
  if (order.awaitingApproval) await recordOrderEvent(ctx, order, 'order_withdrawn');
  const before = Object.fromEntries(Object.entries(order).filter(([name]) => name in after));
  await logActivity(ctx, 'purchases.log.orderChanged', { ...aboutOrder(order), before, after });
  return getOrder(ctx, id);
}
