import type { ListQuery, Page } from '@stewardry/contract';
import type { PricePaid } from '@stewardry/contract/payables';
import { sql } from 'kysely';
import { getSupplier } from '#modules/suppliers';
import { fetchPage, matches, type OrgContext } from '#platform';

export async function listPricesPaid(
  ctx: OrgContext,
  supplierId: string,
  query: ListQuery,
): Promise<Page<PricePaid>> {
  const { db, org } = ctx;
  const prices = sql<PricePaid>`(
    select paid.*, i.sku, i.name as item_name, i.unit
    from (
      select distinct on (l.item_id) l.item_id, l.unit_price as last_price,
        min(l.unit_price) over item as lowest_price, max(l.unit_price) over item as highest_price,
        o.id as last_order_id, o.number as last_order_number, o.last_received_on
      from purchase_orders o
      join order_lines l on l.org_id = o.org_id and l.order_id = o.id
      where o.org_id = ${org.id} and o.supplier_id = ${supplierId} and l.received_qty > 0
      window item as (partition by l.item_id)
      order by l.item_id, o.last_received_on desc, o.id desc, l.position
    ) paid
    join items i on i.org_id = ${org.id} and i.id = paid.item_id
    where ${matches('i.search', query.q)})`;
  const [, page] = await Promise.all([
    getSupplier(ctx, supplierId),
    fetchPage(db.selectFrom(prices.as('p')).selectAll(), query, {
      direction: 'desc',
      keys: [
        ['lastReceivedOn', 'date'],
        ['itemId', 'uuid'],
      ],
    }),
  ]);
  return page;
}
