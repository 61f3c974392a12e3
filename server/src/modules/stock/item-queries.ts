import { plusDays, type Page } from '@stewardry/contract';
import {
  barcodeKey,
  type Item,
  type ItemHistory,
  type ItemQuery,
  type ItemWithStock,
  type ListedItem,
} from '@stewardry/contract/stock';
import { sql, type SqlBool } from 'kysely';
import { startOfDay } from '#modules/institution';
import {
  fetchPage,
  isOneOf,
  matches,
  notFound,
  onePage,
  Refusal,
  type OrgContext,
} from '#platform';
import { byId, usable } from './usable';

const HISTORY_WEEKS = 26;

export const ITEM_COLUMNS = [
  'i.id',
  'i.orgId',
  'i.sku',
  'i.barcode',
  'i.name',
  'i.unit',
  'i.reorderLevel',
  'i.lastPrice',
  'i.onHand',
  'i.lowStock',
  'i.service',
  'i.proposed',
  'i.archived',
  'i.lastMovedAt',
  'i.version',
] as const;

export const BY_ITEM_NAME = {
  direction: 'asc',
  keys: [
    ['i.nameKey', 'text'],
    ['i.id', 'uuid'],
  ],
} as const;

const stock = sql<ItemWithStock['stock']>`(
  select coalesce(json_agg(json_build_object('warehouseId', w.id, 'warehouseName', w.name,
    'location', w.location, 'onHand', coalesce(l.on_hand, 0)::text) order by w.name_key), '[]')
  from warehouses w
  left join stock_levels l on l.org_id = i.org_id and l.item_id = i.id and l.warehouse_id = w.id
  where w.org_id = i.org_id and not w.archived and not i.service)`.as('stock');

export function listItems(
  { db, org, member }: OrgContext,
  query: ItemQuery,
): Promise<Page<ListedItem>> {
  const { lowStock, service, warehouseId, archived = false } = query;
  const held = sql<string>`(
    select on_hand from stock_levels
    where org_id = i.org_id and item_id = i.id and warehouse_id = ${warehouseId})`;
  // The page is found in the index alone, and only its own rows are read.
  let found = db
    .selectFrom('items as i')
    .select('i.id')
    .where('i.orgId', '=', org.id)
    .where('i.archived', '=', sql.lit(archived))
    .where(matches('i.search', query.q))
    .where(sql<SqlBool>`(not i.proposed or i.proposed_by = ${member.id})`);
  if (lowStock !== undefined) found = found.where('i.lowStock', '=', sql.lit(lowStock));
  if (service !== undefined) found = found.where('i.service', '=', sql.lit(service));
  if (warehouseId) {
    found = found.where(sql<SqlBool>`i.id in (
      select item_id from stock_levels
      where org_id = ${org.id} and warehouse_id = ${warehouseId} and on_hand > 0)`);
  }
  const items = db
    .selectFrom('items as i')
    .select(ITEM_COLUMNS)
    .$if(Boolean(warehouseId), (chosen) => chosen.select(held.as('inWarehouse')))
    .where('i.orgId', '=', org.id)
    .where(sql<SqlBool>`i.id = any(array${onePage(found, query, BY_ITEM_NAME)})`);
  return fetchPage(items, { limit: query.limit }, BY_ITEM_NAME);
}

export function getItem({ db, org }: OrgContext, id: string): Promise<ItemWithStock> {
  return db
    .selectFrom('items as i')
    .select([...ITEM_COLUMNS, stock])
    .where('i.orgId', '=', org.id)
    .where('i.id', '=', id)
    .executeTakeFirstOrThrow(notFound);
}

/** The item of the first code that is a barcode, or else of the first that is a SKU. */
export async function findItemByCodes(
  ctx: OrgContext,
  codes: readonly string[],
): Promise<{ code: string; item: ItemWithStock } | null> {
  // A two-dimensional code may hold any bytes, and no stored text holds NUL.
  const texts = codes.filter((code) => !code.includes('\0')).map((code) => code.trim());
  const { rows } = await sql<{ code: string; id: string }>`
    select c.code, found.id
    from unnest(${texts}::text[], ${texts.map(barcodeKey)}::text[]) with ordinality c(code, key, n),
    lateral (
      select id, 1 as rank from items where org_id = ${ctx.org.id} and barcode_key = c.key
      union all
      select id, 2 from items where org_id = ${ctx.org.id} and sku_key = (select lower(c.code))
      offset 0) found
    order by found.rank, c.n limit 1`.execute(ctx.db);
  const [match] = rows;
  return match ? { code: match.code, item: await getItem(ctx, match.id) } : null;
}

export async function lookUpItem(ctx: OrgContext, code: string): Promise<ItemWithStock> {
  const match = await findItemByCodes(ctx, [code]);
  if (!match) throw new Refusal(404, 'stock.unknownBarcode');
  return match.item;
}

/** Refuses, on its field, an item that is unknown or archived, and keeps the rest from being so. */
export async function requireItems(
  { db, org }: OrgContext,
  idsByField: Record<string, string>,
): Promise<Map<string, Item>> {
  const found = await db
    .selectFrom('items as i')
    .select(ITEM_COLUMNS)
    .where('i.orgId', '=', org.id)
    .where(isOneOf('i.id', Object.values(idsByField)))
    .orderBy('i.id')
    .forKeyShare()
    .execute()
    .then(byId);
  for (const [field, id] of Object.entries(idsByField)) usable(field, found.get(id));
  return found;
}

export async function getItemHistory(ctx: OrgContext, id: string): Promise<ItemHistory> {
  const { db, org, today } = ctx;
  const days = Array.from({ length: HISTORY_WEEKS + 1 }, (_, week) => plusDays(today, -7 * week));
  const ends = days.map((day) => startOfDay(org.timeZone, plusDays(day, 1)));
  const weekly = sql<ItemHistory['points'][number]>`
    select day, coalesce((
      select m.balance from movements m
      where m.org_id = ${org.id} and m.item_id = ${id} and m.at < days.ends_at
      order by m.at desc, m.seq desc limit 1), 0) as on_hand
    from unnest(${days}::date[], ${ends}::timestamptz[]) days (day, ends_at)
    order by day`;
  const [, { rows }] = await Promise.all([getItem(ctx, id), weekly.execute(db)]);
  return { points: rows };
}
