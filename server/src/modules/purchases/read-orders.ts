import type { Page } from '@stewardry/contract';
import type {
  Order,
  OrderFilter,
  OrderLine,
  OrderQuery,
  OrderSummary,
} from '@stewardry/contract/purchases';
import { sql, type RawBuilder, type SelectQueryBuilder, type SqlBool } from 'kysely';
import {
  approversFor,
  decidableBy,
  departmentName,
  mayDecide,
  memberName,
} from '#modules/institution';
import {
  fetchPage,
  forbidden,
  isOneOf,
  matches,
  matchesByIndex,
  notFound,
  searchable,
  type OrgContext,
  type Tables,
} from '#platform';
import { accountName, IS_TO_RECEIVE, LINE_ITEM, mayReadOrder } from './fragments';
import { timelineOf } from './timeline';
import { paperTrail } from './trail';

type Orders = SelectQueryBuilder<
  Tables.DB & { o: Tables.PurchaseOrders } & { s: Tables.Suppliers } & { w: Tables.Warehouses },
  'o' | 's' | 'w',
  OrderSummary
>;

export function orderFilter({ today }: OrgContext, filter: OrderFilter): RawBuilder<SqlBool> {
  if (filter === 'unpaid') return sql`o.owed > 0`;
  return filter === 'overdue' ? sql`(${IS_TO_RECEIVE} and o.due_date < ${today})` : IS_TO_RECEIVE;
}

const COLUMNS = [
  's.name as supplierName',
  's.email as supplierEmail',
  's.address as supplierAddress',
  'w.name as warehouseName',
  'w.location as warehouseLocation',
  accountName<string>('o.expenseAccountId').as('expenseAccountName'),
  departmentName('o.departmentId').as('departmentName'),
  memberName<string | null>('o.submittedBy').as('submittedByName'),
  sql<boolean>`o.reversed_on is not null`.as('postingReversed'),
  sql<string | null>`(
    select r.est_total from purchase_requests r where r.org_id = o.org_id and r.id = o.request_id
  )`.as('estimate'),
  sql<OrderLine[]>`(
    select json_agg(json_build_object(${LINE_ITEM},
      'id', l.id, 'qty', l.qty::text, 'unitPrice', l.unit_price::text, 'value', l.value::text,
      'receivedQty', l.received_qty::text, 'returnedQty', l.returned_qty::text
    ) order by l.position)
    from order_lines l join items i on i.org_id = l.org_id and i.id = l.item_id
    where l.org_id = o.org_id and l.order_id = o.id
  )`.as('lines'),
] as const;

function selectOrders(ctx: OrgContext): Orders {
  return ctx.db
    .selectFrom('purchaseOrders as o')
    .innerJoin('suppliers as s', 's.id', 'o.supplierId')
    .innerJoin('warehouses as w', 'w.id', 'o.warehouseId')
    .selectAll('o')
    .select(COLUMNS)
    .select(sql<boolean>`${orderFilter(ctx, 'overdue')} is true`.as('overdue'))
    .where(sql<SqlBool>`o.org_id = ${ctx.org.id} and s.org_id = o.org_id and w.org_id = o.org_id`);
}

async function searchFor({ db, org }: OrgContext, q: string): Promise<RawBuilder<SqlBool>> {
  const suppliers = await db
    .selectFrom('suppliers')
    .select('id')
    .where('orgId', '=', org.id)
    .where(matches('sortName', q))
    .execute();
  const supplierIds = suppliers.map(({ id }) => id);
  return sql`(${matchesByIndex('o.search', q)} or ${isOneOf('o.supplierId', supplierIds)})`;
}

export async function listOrders(ctx: OrgContext, query: OrderQuery): Promise<Page<OrderSummary>> {
  const { q, filter, status, supplierId } = query;
  // The page is found in the orders alone, so that a search passes over rows without joining them.
  let found = ctx.db
    .selectFrom(searchable('purchaseOrders', q).as('o'))
    .select('o.id')
    .where('o.orgId', '=', ctx.org.id)
    .where(mayReadOrder(ctx));
  if (filter) found = found.where(orderFilter(ctx, filter));
  if (status) found = found.where('o.status', '=', sql.lit(status));
  if (supplierId) found = found.where('o.supplierId', '=', supplierId);
  if (q) found = found.where(await searchFor(ctx, q));
  const page = await fetchPage(found, query, { direction: 'desc', keys: [['o.id', 'uuid']] });
  const ids = page.items.map(({ id }) => id);
  const items = await selectOrders(ctx)
    .where(isOneOf('o.id', ids))
    .orderBy('o.id', 'desc')
    .execute();
  return { ...page, items };
}

/** The orders awaiting approval that the caller may decide, oldest first. */
export function awaitingOrders(ctx: OrgContext): Promise<OrderSummary[]> {
  return selectOrders(ctx)
    .where(sql<SqlBool>`o.status = 'draft' and o.awaiting_approval`)
    .where(decidableBy(ctx, 'o.departmentId', 'o.submittedBy'))
    .orderBy('o.submittedAt')
    .execute();
}

const MAIL = sql<Order['mail']>`(
  select json_build_object('to', o.mailed_to, 'status', m.status)
  from outgoing_mail m where m.id = o.mail_id
)`.as('mail');

export async function getOrder(ctx: OrgContext, id: string): Promise<Order> {
  const [{ readable, submittedBy, ...order }, timeline, trail] = await Promise.all([
    selectOrders(ctx)
      .select([MAIL, 'o.submittedBy', mayReadOrder(ctx).as('readable')])
      .where('o.id', '=', id)
      .executeTakeFirstOrThrow(notFound),
    timelineOf(ctx, 'orderId', id),
    paperTrail(ctx, id, id),
  ]);
  if (!readable) throw forbidden();
  const [approvers, decides] = await Promise.all([
    order.awaitingApproval ? approversFor(ctx, order.departmentId, submittedBy) : [],
    order.awaitingApproval && mayDecide(ctx, order.departmentId, submittedBy),
  ]);
  const waitingFor = approvers.map(({ name }) => name);
  return { ...order, timeline, trail, waitingFor, mayDecide: decides };
}
