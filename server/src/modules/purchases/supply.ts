import { can, translate } from '@stewardry/contract';
import {
  MAX_PURCHASE_LINES,
  type ItemSupply,
  type PurchaseRequest,
  type RequestInput,
} from '@stewardry/contract/purchases';
import { sql } from 'kysely';
import { requireItems } from '#modules/stock';
import { conflict, isOneOf, notFound, type OrgContext } from '#platform';
import { createRequest } from './draft-request';
import { IS_TO_RECEIVE } from './fragments';

// A request counts until it has an order, and from then on the order's own lines do.
const ON_ITS_WAY = sql`(
  select l.item_id, l.qty as requested, 0 as on_order
  from purchase_requests r join request_lines l on l.org_id = r.org_id and l.request_id = r.id
  where r.org_id = current_org() and (r.status = 'submitted' or r.status = 'approved')
  union all
  select l.item_id, l.qty, 0
  from purchase_orders o join order_lines l on l.org_id = o.org_id and l.order_id = o.id
  where o.org_id = current_org() and o.status = 'draft'
  union all
  select l.item_id, 0, l.qty - l.received_qty
  from purchase_orders o join order_lines l on l.org_id = o.org_id and l.order_id = o.id
  where o.org_id = current_org() and ${IS_TO_RECEIVE})`;

async function openOrdersFor(
  { db, org }: OrgContext,
  itemId: string,
): Promise<ItemSupply['orders']> {
  const { rows } = await sql<ItemSupply['orders'][number]>`
    select o.id, o.number, o.due_date, s.name as supplier_name,
      sum(l.qty - l.received_qty) as outstanding
    from order_lines l
    join purchase_orders o on o.org_id = l.org_id and o.id = l.order_id
    join suppliers s on s.org_id = o.org_id and s.id = o.supplier_id
    where l.org_id = ${org.id} and l.item_id = ${itemId} and l.received_qty < l.qty
      and ${IS_TO_RECEIVE}
    group by o.id, o.number, o.due_date, s.name
    order by o.due_date, o.id`.execute(db);
  return rows;
}

export async function getItemSupply(ctx: OrgContext, itemId: string): Promise<ItemSupply> {
  const [{ rows }, orders] = await Promise.all([
    sql<Omit<ItemSupply, 'orders'>>`
      select coalesce(sum(w.requested), 0) as requested, coalesce(sum(w.on_order), 0) as on_order
      from items i left join ${ON_ITS_WAY} w on w.item_id = i.id
      where i.org_id = ${ctx.org.id} and i.id = ${itemId}
      group by i.id`.execute(ctx.db),
    can(ctx.member.role, 'orders.read') ? openOrdersFor(ctx, itemId) : [],
  ]);
  if (!rows[0]) throw notFound();
  return { ...rows[0], orders };
}

/**
 * Drafts a request that fills items up to twice their reorder level. What is on its way counts as
 * stock, and so do the caller's own drafts, so that asking twice doesn't order twice.
 */
export async function reorderItems(
  ctx: OrgContext,
  itemIds?: readonly string[],
): Promise<PurchaseRequest> {
  const { db, org, member } = ctx;
  if (itemIds) {
    await requireItems(
      ctx,
      Object.fromEntries(itemIds.map((id, index) => [`itemIds.${index}`, id])),
    );
  }
  const wanted = itemIds ? isOneOf('id', itemIds) : sql`expected <= reorder_level`;
  const { rows: lines } = await sql<RequestInput['lines'][number]>`
    with coming as (
      select item_id, sum(qty) as qty from (
        select item_id, requested + on_order as qty from ${ON_ITS_WAY} w
        union all
        select l.item_id, l.qty
        from purchase_requests r join request_lines l on l.org_id = r.org_id and l.request_id = r.id
        where r.org_id = ${org.id} and r.requester_id = ${member.id} and r.status = 'draft'
      ) parts group by item_id
    ), stocked as (
      select i.id, i.name, i.last_price, i.reorder_level, i.on_hand + coalesce(c.qty, 0) as expected,
        greatest(2 * i.reorder_level, 1) as target
      from items i left join coming c on c.item_id = i.id
      where i.org_id = ${org.id} and not (i.service or i.proposed or i.archived)
    )
    select id as item_id, ceil(target - expected) as qty, coalesce(last_price, 0) as est_unit_cost
    from stocked where ${wanted} and expected < target
    order by name limit ${MAX_PURCHASE_LINES}`.execute(db);
  if (lines.length === 0) throw conflict('purchases.nothingToReorder');
  return createRequest(ctx, { purpose: translate(ctx.language, 'purchases.restock'), lines });
}
