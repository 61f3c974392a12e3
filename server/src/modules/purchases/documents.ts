import { allows } from '@stewardry/contract';
import {
  orderAllows,
  orderStage,
  REQUEST_TRANSITIONS,
  type OrderAction,
  type RequestAction,
} from '@stewardry/contract/purchases';
import { sql, type Selectable, type UpdateObject } from 'kysely';
import { conflict, notFound, type OrgContext, type Refusal, type Tables } from '#platform';

export type LockedRequest = Selectable<Tables.PurchaseRequests>;
export type LockedOrder = Selectable<Tables.PurchaseOrders> & { postingReversed: boolean };
export type OrderUpdate = UpdateObject<Tables.DB, 'purchaseOrders'>;

export function lockRequest(
  { db, org }: OrgContext,
  id: string,
  whenMissing: () => Refusal = notFound,
): Promise<LockedRequest> {
  return db
    .selectFrom('purchaseRequests')
    .selectAll()
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(whenMissing);
}

/** Whatever changes an order, its lines or what is owed on it holds this lock. */
export async function lockOrder({ db, org }: OrgContext, id: string): Promise<LockedOrder> {
  const order = await db
    .selectFrom('purchaseOrders')
    .selectAll()
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
  return { ...order, postingReversed: order.reversedOn !== null };
}

export function requireRequestAllows(
  { status, number }: LockedRequest,
  action: RequestAction,
): void {
  if (!allows(REQUEST_TRANSITIONS, status, action)) {
    throw conflict(`purchases.request.is.${status}`, { number });
  }
}

export function requireOrderAllows(order: LockedOrder, action: OrderAction): void {
  if (!orderAllows(order, action)) {
    throw conflict(`purchases.order.is.${orderStage(order)}`, { number: order.number });
  }
}

export async function lockOrderFor(
  ctx: OrgContext,
  id: string,
  action: OrderAction,
): Promise<LockedOrder> {
  const order = await lockOrder(ctx, id);
  requireOrderAllows(order, action);
  return order;
}

export async function saveRequest(
  { db, org }: OrgContext,
  id: string,
  changes: UpdateObject<Tables.DB, 'purchaseRequests'>,
): Promise<void> {
  await db
    .updateTable('purchaseRequests')
    .set({ version: sql`version + 1`, ...changes })
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .execute();
}

export async function saveOrder(
  { db, org }: OrgContext,
  id: string,
  changes: OrderUpdate,
): Promise<void> {
  await db
    .updateTable('purchaseOrders')
    .set({ version: sql`version + 1`, ...changes })
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .execute();
}
