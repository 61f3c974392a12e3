import { can, dayIn, type Day } from '@stewardry/contract';
import type { TrailDocument } from '@stewardry/contract/purchases';
import { sql } from 'kysely';
import type { OrgContext } from '#platform';
import { mayReadOrder, mayReadRequest } from './fragments';

/** A request, and an order until it is sent, are dated by when they were made. */
type TrailRow = Omit<TrailDocument, 'date'> & { date: Day | null; createdAt: string };

/** The documents of an order's purchase, newest first, but for the one that the reader has open. */
export async function paperTrail(
  ctx: OrgContext,
  orderId: string,
  openId: string,
): Promise<TrailDocument[]> {
  const { db, org, member } = ctx;
  const readsEntries = can(member.role, 'books.keep');
  const { rows } = await sql<TrailRow>`
    select d.*
    from purchase_orders o, lateral (
      select 'request' as type, r.id, r.number,
        null::date as date, r.created_at, r.est_total as amount,
        null::entry_source_kind as entry_kind, false as reversed,
        ${mayReadRequest(ctx)} as may_open
      from purchase_requests r where r.org_id = o.org_id and r.id = o.request_id
      union all
      select 'order', o.id, o.number, o.sent_on, o.created_at, o.total, null, false, true
      union all
      select g.kind::text, g.id, g.number, g.date, g.recorded_at, g.value, null, false,
        ${can(member.role, 'orders.read')}
      from receipts g where g.org_id = o.org_id and g.order_id = o.id
      union all
      select 'entry', e.id, e.number, e.date, e.posted_at, e.total, e.source_kind,
        e.status = 'reversed', ${readsEntries}
      from journal_entries e
      where e.org_id = o.org_id and e.source_id = o.id and ${can(member.role, 'suppliers.read')}
    ) d
    where o.org_id = ${org.id} and o.id = ${orderId} and ${mayReadOrder(ctx)} and d.id <> ${openId}
    order by d.id desc`.execute(db);
  return rows.map((row) => ({
    ...row,
    date: row.date ?? dayIn(org.timeZone, new Date(row.createdAt)),
  }));
}
