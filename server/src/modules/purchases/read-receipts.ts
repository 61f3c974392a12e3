import { sum, type Day } from '@stewardry/contract';
import type { Receipt, UnpostedReceipts } from '@stewardry/contract/purchases';
import { sql } from 'kysely';
import { memberName } from '#modules/institution';
import { notFound, type OrgContext } from '#platform';
import { accountName, LINE_ITEM } from './fragments';
import { paperTrail } from './trail';

export async function getReceipt(ctx: OrgContext, id: string): Promise<Receipt> {
  const { rows } = await sql<Omit<Receipt, 'trail'>>`
    select g.id, g.kind, g.number, g.date, g.delivery_note, g.reason, g.order_id, g.value,
      o.supplier_id, s.name as supplier_name, g.warehouse_id, w.name as warehouse_name,
      ${memberName('g.recordedBy')} as recorded_by_name,
      (select json_agg(json_build_object(${LINE_ITEM},
          'lineId', l.id, 'qty', c.qty::text, 'unitPrice', l.unit_price::text, 'value', c.value::text
        ) order by l.position)
        from receipt_lines c
        join order_lines l on l.org_id = c.org_id and l.id = c.line_id
        join items i on i.org_id = l.org_id and i.id = l.item_id
        where c.org_id = g.org_id and c.receipt_id = g.id) as lines
    from receipts g
    join purchase_orders o on o.org_id = g.org_id and o.id = g.order_id
    join suppliers s on s.org_id = o.org_id and s.id = o.supplier_id
    join warehouses w on w.org_id = g.org_id and w.id = g.warehouse_id
    where g.org_id = ${ctx.org.id} and g.id = ${id}`.execute(ctx.db);
  const [receipt] = rows;
  if (!receipt) throw notFound();
  return { ...receipt, trail: await paperTrail(ctx, receipt.orderId, id) };
}

/** For each order, the goods that had arrived by `to`, less what stood in the books on that day. */
export async function unpostedReceipts(
  { db, org, today }: OrgContext,
  query: { to?: Day | null },
): Promise<UnpostedReceipts> {
  const to = query.to ?? today;
  const { rows } = await sql<UnpostedReceipts['rows'][number]>`
    select o.id as order_id, o.number, s.name as supplier_name, goods.last_received_on,
      ${accountName('o.expenseAccountId')} as expense_account_name,
      (o.reversed_on <= ${to}) is true as posting_reversed, goods.value - books.value as value
    from purchase_orders o
    join suppliers s on s.org_id = o.org_id and s.id = o.supplier_id
    cross join lateral (
      select sum(case g.kind when 'receipt' then g.value else -g.value end) as value,
        max(g.date) filter (where g.kind = 'receipt') as last_received_on
      from receipts g where g.org_id = o.org_id and g.order_id = o.id and g.date <= ${to}
    ) goods
    cross join lateral (
      select coalesce(sum(
        case e.source_kind when 'receipt' then e.total when 'return' then -e.total end), 0) as value
      from journal_entries e
      where e.org_id = o.org_id and e.source_id = o.id and e.date <= ${to}
        and (e.status = 'posted' or ${to} < (
          select v.date from journal_entries v where v.org_id = e.org_id and v.source_id = e.id))
    ) books
    where o.org_id = ${org.id} and o.first_received_on <= ${to}
      and (o.posted_on is null or o.posted_on > ${to} or o.reversed_on is not null)
      and goods.value <> books.value
    order by goods.last_received_on, o.id`.execute(db);
  return { to, rows, total: sum(rows.map(({ value }) => value)).toFixed() };
}
