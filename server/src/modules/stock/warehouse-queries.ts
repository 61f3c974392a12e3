import type { ListQuery, Page } from '@stewardry/contract';
import type { Holding, Warehouse, WarehouseQuery } from '@stewardry/contract/stock';
import { sql, type RawBuilder } from 'kysely';
import { fetchPage, matches, notFound, type OrgContext } from '#platform';
import { BY_ITEM_NAME } from './item-queries';
import { usable } from './usable';

const COLUMNS = [
  'w.id',
  'w.orgId',
  'w.name',
  'w.location',
  'w.archived',
  'w.version',
  sql<string | null>`(
    select c.id from counts c
    where c.org_id = w.org_id and c.warehouse_id = w.id and c.status = 'open')`.as('openCountId'),
] as const;

/** For a select list: the name of the warehouse whose id stands in `column`. */
export function warehouseName<Name extends string | null = string>(
  column: string,
): RawBuilder<Name> {
  return sql`(
    select named.name from warehouses named
    where named.org_id = current_org() and named.id = ${sql.ref(column)})`;
}

export function listWarehouses(
  { db, org }: OrgContext,
  query: WarehouseQuery,
): Promise<Page<Warehouse>> {
  const warehouses = db
    .selectFrom('warehouses as w')
    .select(COLUMNS)
    .where('w.orgId', '=', org.id)
    .where('w.archived', '=', query.archived ?? false)
    .where(matches('w.search', query.q));
  return fetchPage(warehouses, query, { direction: 'asc', keys: [['w.nameKey', 'text']] });
}

export function getWarehouse(
  { db, org }: OrgContext,
  id: string,
  { lock = false } = {},
): Promise<Warehouse> {
  return db
    .selectFrom('warehouses as w')
    .select(COLUMNS)
    .where('w.orgId', '=', org.id)
    .where('w.id', '=', id)
    .$if(lock, (query) => query.forUpdate())
    .executeTakeFirstOrThrow(notFound);
}

/** Refuses, on its field, a warehouse that is unknown or archived, and keeps it from being so. */
export async function requireWarehouse(
  { db, org }: OrgContext,
  field: string,
  id: string,
): Promise<Pick<Warehouse, 'id' | 'name'>> {
  const warehouse = await db
    .selectFrom('warehouses')
    .select(['id', 'name', 'archived'])
    .where('orgId', '=', org.id)
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
  return usable(field, warehouse);
}

export async function listHoldings(
  ctx: OrgContext,
  warehouseId: string,
  query: ListQuery,
): Promise<Page<Holding>> {
  const { db, org } = ctx;
  const holdings = db
    .selectFrom('items as i')
    .innerJoin('stockLevels as l', 'l.itemId', 'i.id')
    .select(['i.id', 'i.sku', 'i.name', 'i.unit', 'i.lowStock', 'i.lastPrice', 'l.onHand'])
    .select(sql<string | null>`round(l.on_hand * i.last_price, ${org.minorUnit})`.as('value'))
    .where('i.orgId', '=', org.id)
    .where('l.orgId', '=', org.id)
    .where('l.warehouseId', '=', warehouseId)
    .where('l.onHand', '>', sql.lit('0'))
    .where(matches('i.search', query.q));
  const [{ name }, page] = await Promise.all([
    getWarehouse(ctx, warehouseId),
    fetchPage(holdings, query, BY_ITEM_NAME),
  ]);
  return { ...page, items: page.items.map((holding) => ({ ...holding, warehouseName: name })) };
}
