import { can } from '@stewardry/contract';
import { sql, type RawBuilder } from 'kysely';
import type { OrgContext } from '#platform';
import { orderFilter } from './read-orders';

export interface PurchasesCounts {
  myOpenRequests: number;
  toOrder: number;
  toReceive: number;
  overdue: number;
}

/** What Home's tiles show. A count that the caller's role may not read is 0. */
export function purchasesCounts(ctx: OrgContext): Promise<PurchasesCounts> {
  const { db, org, member } = ctx;
  const requests = (test: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*)::int from purchase_requests r where r.org_id = ${org.id} and ${test})`;
  const orders = (test: RawBuilder<unknown>): RawBuilder<number> =>
    sql`(select count(*)::int from purchase_orders o
      where o.org_id = ${org.id} and ${test} and ${can(member.role, 'orders.read')})`;
  return db
    .selectNoFrom([
      requests(
        sql`r.requester_id = ${member.id} and (r.status = 'submitted' or r.status = 'approved')`,
      ).as('myOpenRequests'),
      requests(sql`r.status = 'approved' and ${can(member.role, 'orders.write')}`).as('toOrder'),
      orders(orderFilter(ctx, 'toReceive')).as('toReceive'),
      orders(orderFilter(ctx, 'overdue')).as('overdue'),
    ])
    .executeTakeFirstOrThrow();
}
