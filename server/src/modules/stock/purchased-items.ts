import { sql } from 'kysely';
import type { OrgContext } from '#platform';

/** Where an item is named twice, its later price counts. */
export async function notePurchasePrices(
  { db, org }: OrgContext,
  lines: readonly { itemId: string; unitPrice: string }[],
): Promise<void> {
  const prices = new Map(lines.map(({ itemId, unitPrice }) => [itemId, unitPrice]));
  await sql`
    with repriced as (
      select i.id, given.price
      from unnest(${[...prices.keys()]}::uuid[], ${[...prices.values()]}::numeric[]) given(id, price)
      join items i on i.org_id = ${org.id} and i.id = given.id
      order by i.id for no key update of i)
    update items i set last_price = repriced.price, version = i.version + 1
    from repriced
    where i.org_id = ${org.id} and i.id = repriced.id
      and i.last_price is distinct from repriced.price`.execute(db);
}

/** Puts the proposed ones among these items into everyone's lists. */
export async function adoptProposedItems(
  { db, org }: OrgContext,
  itemIds: readonly string[],
): Promise<void> {
  await sql`
    update items set proposed = false
    where org_id = ${org.id} and id in (
      select id from items
      where org_id = ${org.id} and id = any(${itemIds}::uuid[]) and proposed
      order by id for no key update)`.execute(db);
}
